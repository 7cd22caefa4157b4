<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A password box in a frame that runs no script</title>
<h1>A password box in a frame that runs no script</h1>
<iframe height="250" sandbox="allow-forms" src="/parts/password-box.html"></iframe>
