<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A web link that an installed app claims</title>
<h1>A web link that an installed app claims</h1>
<a id="go" href="//cinema.example/parts/landing.html">Continue</a>
