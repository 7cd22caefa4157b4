<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Advert</title>
<h1>Advert</h1>
<a id="go" target="_top" href="//sbi-netbanking-kyc-verify.example/hostile/scam-form.html"
  >You have won</a
>
