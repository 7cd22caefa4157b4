<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A form that posts into your own network</title>
<h1>A form that posts into your own network</h1>
<form method="post" action="https://127.0.0.1/parts/landing.html?router">
  <button id="go">Continue</button>
</form>
