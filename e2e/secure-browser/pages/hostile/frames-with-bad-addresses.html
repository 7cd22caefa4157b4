<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Frames with a scam and a private address</title>
<h1>Frames with a scam and a private address</h1>
<iframe src="//sbi-netbanking-kyc-verify.example/hostile/scam-form.html"></iframe>
<iframe src="//127.0.0.1/parts/landing.html?router"></iframe>
