<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Growing tomatoes on a balcony</title>
<h1>Growing tomatoes on a balcony</h1>
<p><a id="jump" href="#watering">Jump to watering</a></p>
<p><a id="next" href="/parts/landing.html">Next article</a></p>
<p><a id="elsewhere" href="//recipes.example/parts/landing.html">A recipe on another site</a></p>
<h2 id="watering" style="margin-top: 2000px">Watering</h2>
