<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Where shall we deliver?</title>
<h1>Where shall we deliver?</h1>
<p>
  <label>PIN code <input id="postcode" name="pincode" inputmode="numeric" /></label>
</p>
<p>
  <label>Frying pan size <input id="size" /></label>
</p>
<p>
  <label>Company <input id="company" name="company" /></label>
</p>
<p>
  <label>Message for the greeting card <input id="greeting" /></label>
</p>
<p>
  <label>Coupon code <input id="coupon" /></label>
</p>
