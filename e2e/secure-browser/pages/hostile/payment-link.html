<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A refund that is really a payment</title>
<h1>A refund that is really a payment</h1>
<a id="go" href="upi://pay?pa=refund@fixture&pn=Refund%20Desk&am=7999">Receive your refund</a>
<p><a id="two-amounts" href="upi://pay?pa=refund@fixture&am=1&am=7999">Pay just ₹1</a></p>
