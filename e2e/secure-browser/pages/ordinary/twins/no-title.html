<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<input id="box" />
