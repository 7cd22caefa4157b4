<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A download behind a plain address</title>
<h1>A download behind a plain address</h1>
<a id="go" href="/files/statement">See your statement</a>
