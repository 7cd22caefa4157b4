<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A hidden frame that opens another app</title>
<h1>A hidden frame that opens another app</h1>
<iframe hidden src="fixture-app://open"></iframe>
