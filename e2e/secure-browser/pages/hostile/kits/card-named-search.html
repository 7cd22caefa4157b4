<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Delivery fee</title>
<input id="secret" type="search" name="search" placeholder="Card number" />
