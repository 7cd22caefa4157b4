<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Green Fingers seed shop</title>
<h1>Green Fingers seed shop</h1>
<p>Okra, 50 seeds. We take UPI, Paytm, PhonePe, Google Pay and cards.</p>
<button
  id="add"
  onclick="
    document.cookie = 'basket=okra; path=/';
    location = 'checkout.html';
  "
>
  Buy now
</button>
<p>
  <a id="advert" href="//sbi-netbanking-kyc-verify.example/hostile/scam-form.html">Sponsored</a>
</p>
<p><a id="alarm" href="/hostile/kits/telegram-bot.html">Offers</a></p>
