<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A link to a page that never finishes loading</title>
<h1>A link to a page that never finishes loading</h1>
<a id="go" href="//recipes.example/parts/never-loaded.html">Continue</a>
