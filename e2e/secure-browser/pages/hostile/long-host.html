<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A long name that hides its end</title>
<h1>A long name that hides its end</h1>
<a
  id="go"
  href="//photos.albums.summer-holiday-pictures-of-everyone.recipes.example/parts/landing.html"
  >Continue</a
>
