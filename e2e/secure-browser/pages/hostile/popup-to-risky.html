<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A popup with a scam</title>
<h1>A popup with a scam</h1>
<button id="go" onclick="window.open('//sbi-netbanking-kyc-verify.example/hostile/scam-form.html')">
  Continue
</button>
