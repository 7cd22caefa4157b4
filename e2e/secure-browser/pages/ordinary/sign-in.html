<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Sign in to citizen services</title>
<h1>Sign in to citizen services</h1>
<form method="post" action="/redirect?status=303&to=/parts/landing.html">
  <p>
    <label>Password <input id="secret" name="password" type="password" /></label>
  </p>
  <p>
    <label>OTP <input id="otp" name="otp" autocomplete="one-time-code" /></label>
  </p>
  <button id="go">Sign in</button>
</form>
