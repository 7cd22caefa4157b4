<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Loading</title>
<iframe src="//recipes.example/hostile/impostor.html" style="width: 100vw; height: 100vh"></iframe>
