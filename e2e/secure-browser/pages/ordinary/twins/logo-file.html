<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Sign in | Garden Seeds</title>
<img src="/images/garden-logo.png" width="120" height="40" />
<p>
  <label>User ID <input /></label>
</p>
<p>
  <label>Password <input id="secret" type="password" /></label>
</p>
<h2>Follow us on Instagram</h2>
<p>We accept <img src="/images/hdfc-bank-logo.png" width="60" height="20" /></p>
