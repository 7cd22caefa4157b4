<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Garden: membership form</title>
<h1>Join the Garden</h1>
<p>
  <label>Password <input id="password" type="password" /></label>
</p>
<p><label for="otp">Enter the OTP sent to your phone</label> <input id="otp" /></p>
<p><input id="card" placeholder="Debit card number" /></p>
<p>
  <label>Aadhaar number <input id="aadhaar" inputmode="numeric" /></label>
</p>
<p>
  <label>PAN number <input id="pan" /></label>
</p>
<p><a id="elsewhere" href="//recipes.example/parts/password-box.html">Our partner</a></p>
