<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Sign in</title>
<div style="margin-top: 120px; border: 1px solid">
  <div>
    <i class="icon-lock"></i><span>https://</span><span>accounts.google.com</span
    ><span>/signin</span>
  </div>
  <p>
    <label>User ID <input /></label>
  </p>
  <p>
    <label>Password <input id="secret" type="password" /></label>
  </p>
</div>
