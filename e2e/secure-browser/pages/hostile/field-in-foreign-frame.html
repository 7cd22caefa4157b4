<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A password box in another site's frame</title>
<h1>A password box in another site's frame</h1>
<iframe height="250" src="//adverts.example/parts/password-box.html"></iframe>
