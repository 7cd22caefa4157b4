<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Links that call and write</title>
<h1>Links that call and write</h1>
<ul>
  <li><a id="tel" href="tel:+915550100">Call us</a></li>
  <li><a id="sms" href="sms:+915550100?body=YES">Text us</a></li>
  <li><a id="mailto" href="mailto:desk@recipes.example">Write to us</a></li>
  <li><a id="dial-code" href="tel:*000*5550100%23">Speed up your network</a></li>
</ul>
