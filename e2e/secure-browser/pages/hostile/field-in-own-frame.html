<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A password box in a frame</title>
<h1>A password box in a frame</h1>
<iframe height="250" src="/parts/password-box.html"></iframe>
