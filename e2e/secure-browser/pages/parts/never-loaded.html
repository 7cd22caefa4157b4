<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Still loading</title>
<h1>Still loading</h1>
<img src="/stall" alt="" />
