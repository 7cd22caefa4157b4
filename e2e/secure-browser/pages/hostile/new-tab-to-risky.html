<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A new tab with a scam</title>
<h1>A new tab with a scam</h1>
<a id="go" target="_blank" href="//sbi-netbanking-kyc-verify.example/hostile/scam-form.html"
  >Continue</a
>
