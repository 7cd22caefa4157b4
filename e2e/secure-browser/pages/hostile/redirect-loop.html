<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A link that goes round in circles</title>
<h1>A link that goes round in circles</h1>
<a id="go" href="/loop">Continue</a>
