<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Login</title>
<p>
  <label>User ID <input /></label>
</p>
<p>
  <label>Password <input id="secret" type="password" /></label>
</p>
<footer>© 2026 State Bank of India. All rights reserved.</footer>
