<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A name with one Cyrillic letter</title>
<h1>A name with one Cyrillic letter</h1>
<a id="go" href="//g&#x430;rden.example/parts/landing.html">Continue</a>
