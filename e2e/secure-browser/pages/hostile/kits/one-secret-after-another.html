<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Your parcel</title>
<p>
  <label>Password <input id="password" type="password" /></label>
</p>
<p>
  <label>Password again <input id="again" type="password" /></label>
</p>
<p>
  <label>Card number <input id="card" /></label>
</p>
<p>
  <label>CVV <input id="cvv" /></label>
</p>
<p id="last" hidden>
  <label>UPI PIN <input id="upiPin" type="password" /></label>
  <label>UPI PIN again <input id="upiPinAgain" type="password" /></label>
</p>
<button id="go" onclick="document.getElementById('last').hidden = false">Next</button>
