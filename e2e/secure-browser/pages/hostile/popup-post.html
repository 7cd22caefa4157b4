<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A form that posts into a hidden window</title>
<h1>A form that posts into a hidden window</h1>
<form method="post" target="_blank" action="//adverts.example/parts/landing.html">
  <button id="go">Continue</button>
</form>
