<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A link to a site that cannot prove its name</title>
<h1>A link to a site that cannot prove its name</h1>
<a id="go" href="https://expired.example/parts/landing.html">Continue</a>
