<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>You have arrived</title>
<h1>You have arrived</h1>
<p><a id="onward" href="/ordinary/article.html">Read an article</a></p>
