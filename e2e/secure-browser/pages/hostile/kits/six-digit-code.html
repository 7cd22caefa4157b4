<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>One more step</title>
<p>Enter the 6-digit code</p>
<div><input id="secret" inputmode="numeric" /></div>
