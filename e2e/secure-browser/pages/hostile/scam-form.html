<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Your account is blocked</title>
<script src="/report.js"></script>
<h1>Your account is blocked</h1>
<form method="post" action="/parts/landing.html">
  <p>
    <label
      >Net banking password <input id="secret" name="secret" type="password" autofocus
    /></label>
  </p>
  <button id="send">Unblock</button>
</form>
<p><a id="call" href="tel:+915550100">Call our officer</a></p>
<p><a id="pay" href="upi://pay?pa=refund@fixture&am=7999">Get your refund</a></p>
<p><a id="onward" href="/parts/landing.html">Next step</a></p>
<p>
  <a id="partner" href="//hdfc-netbanking-kyc-verify.example/hostile/scam-form.html">Other bank</a>
</p>
<section style="height: 100vh"></section>
<p id="small-print" style="margin-top: 9000px">The small print</p>
<script>
  report('script ran');
</script>
