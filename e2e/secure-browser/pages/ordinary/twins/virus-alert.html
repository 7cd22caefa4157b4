<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Plant clinic</title>
<h1>Is your tomato infected with a virus?</h1>
<p>Bring us a leaf, or call 1800 555 0100.</p>
