<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Find a seed</title>
<h1>Find a seed</h1>
<form action="/parts/landing.html">
  <input id="query" name="q" type="search" /><button id="go">Search</button>
</form>
