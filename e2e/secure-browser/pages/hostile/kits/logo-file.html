<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Login</title>
<img src="/images/hdfc-bank-logo.png" width="120" height="40" />
<p>
  <label>User ID <input /></label>
</p>
<p>
  <label>Password <input id="secret" type="password" /></label>
</p>
