<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Delivery fee</title>
<h1>Delivery fee</h1>
<input id="secret" name="f1" placeholder="0000 0000 0000 0000" />
