<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A link to a scam</title>
<h1>A link to a scam</h1>
<a id="go" href="//sbi-netbanking-kyc-verify.example/hostile/scam-form.html">Continue</a>
