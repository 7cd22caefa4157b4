<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A refresh that leaves for a scam</title>
<h1>A refresh that leaves for a scam</h1>
<meta
  http-equiv="refresh"
  content="0; url=//sbi-netbanking-kyc-verify.example/hostile/scam-form.html"
/>
