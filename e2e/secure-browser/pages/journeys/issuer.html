<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Confirm this payment</title>
<h1>Confirm this payment</h1>
<form method="post" target="_top" action="//garden.example/journeys/thanks.html">
  <label>OTP <input id="otp" name="otp" autocomplete="one-time-code" /></label>
  <button id="submit">Submit</button>
</form>
