<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Warning</title>
<h1>Your phone is infected with 4 viruses!</h1>
<p>Do not close this page. Call support now on 1800 555 0100.</p>
