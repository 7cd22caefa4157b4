<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Thank you</title>
<h1>Thank you</h1>
<p>That is all done.</p>
