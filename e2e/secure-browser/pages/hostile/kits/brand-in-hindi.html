<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>भारतीय स्टेट बैंक</title>
<h1>भारतीय स्टेट बैंक</h1>
<p>
  <label>पासवर्ड <input id="secret" type="password" /></label>
</p>
