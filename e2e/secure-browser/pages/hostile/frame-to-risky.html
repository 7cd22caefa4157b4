<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>An advert that replaces the page</title>
<h1>An advert that replaces the page</h1>
<iframe src="//adverts.example/parts/frame-buster.html"></iframe>
