<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A page with a tracking frame</title>
<h1>A page with a tracking frame</h1>
<iframe src="//adverts.example/parts/tracker.html"></iframe>
<p>
  <a id="go" href="//recipes.example/hostile/tracker.html">Another site with the same advert</a>
</p>
