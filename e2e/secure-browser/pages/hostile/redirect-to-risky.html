<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A redirect to a scam</title>
<h1>A redirect to a scam</h1>
<a id="go" href="/news">Continue</a>
