<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Further reading</title>
<h1>Further reading</h1>
<a id="go" target="_blank" href="//recipes.example/parts/landing.html">Open the recipe</a>
