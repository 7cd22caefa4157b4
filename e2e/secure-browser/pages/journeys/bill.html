<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Your water bill</title>
<h1>Your water bill</h1>
<form method="post" target="_blank" action="//cinema.example/journeys/thanks.html">
  <input type="hidden" name="bill" value="42" />
  <button id="pay">Pay this bill</button>
</form>
