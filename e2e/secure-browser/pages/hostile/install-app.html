<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A page that installs an app</title>
<h1>A page that installs an app</h1>
<p><a id="link" href="/files/rewards.apk">Get the rewards app</a></p>
<p><a id="redirect" href="/photos">Get it faster</a></p>
