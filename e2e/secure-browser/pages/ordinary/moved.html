<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>This page has moved</title>
<h1>This page has moved</h1>
<a id="go" href="/redirect?status=301&to=//www.garden.example/parts/landing.html"
  >Go to its new home</a
>
