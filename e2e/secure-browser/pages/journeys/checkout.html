<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Checkout | Green Fingers</title>
<h1>Checkout | Green Fingers</h1>
<p>Okra, ₹250</p>
<p>
  <a
    id="upi"
    href="intent://pay?pa=seeds@fixture&pn=Green%20Fingers&am=250.00#Intent;scheme=upi;package=example.pay;end"
    >Pay by UPI</a
  >
</p>
<form method="post" action="verify.html">
  <p>
    <label>Card number <input id="card" name="card" autocomplete="cc-number" /></label>
  </p>
  <p>
    <label>CVV <input id="cvv" name="cvv" autocomplete="cc-csc" /></label>
  </p>
  <button id="pay">Pay by card</button>
</form>
