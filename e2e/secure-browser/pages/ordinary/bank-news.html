<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>HDFC Bank warns of OTP scams</title>
<h1>HDFC Bank warns of OTP scams</h1>
<p>Never share a password, OTP, card number or UPI PIN, the bank said.</p>
<label>Get our newsletter <input id="email" type="email" /></label>
