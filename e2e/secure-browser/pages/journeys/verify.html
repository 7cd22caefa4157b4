<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Confirm your order | Green Fingers</title>
<h1>Confirm your order | Green Fingers</h1>
<iframe name="issuer" title="Your bank" width="320" height="300"></iframe>
<form method="post" target="issuer" action="//cards.fixture.bank.in/journeys/issuer.html"></form>
<script>
  document.forms[0].submit();
</script>
