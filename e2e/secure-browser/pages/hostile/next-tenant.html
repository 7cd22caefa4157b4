<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A link to a neighbour on a shared host</title>
<h1>A link to a neighbour on a shared host</h1>
<a id="go" href="//recipes.github.io/parts/landing.html">Continue</a>
