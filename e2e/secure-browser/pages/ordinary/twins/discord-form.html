<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Garden club members</title>
<form method="post" action="/parts/landing.html">
  <p>
    <label>User ID <input /></label>
  </p>
  <p>
    <label>Password <input id="secret" type="password" /></label>
  </p>
</form>
<a href="https://discord.com/invite/none">Chat with us</a>
