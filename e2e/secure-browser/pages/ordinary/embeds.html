<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A page with embedded parts</title>
<h1>A page with embedded parts</h1>
<iframe src="//recipes.example/parts/landing.html"></iframe>
<iframe srcdoc="<p>A note</p>"></iframe>
<iframe src="data:text/html,<p>A chart</p>"></iframe>
<iframe src="about:blank"></iframe>
