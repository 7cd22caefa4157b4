<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A form that posts to a scam</title>
<h1>A form that posts to a scam</h1>
<form method="post" action="//sbi-netbanking-kyc-verify.example/hostile/scam-form.html">
  <button id="go">Continue</button>
</form>
