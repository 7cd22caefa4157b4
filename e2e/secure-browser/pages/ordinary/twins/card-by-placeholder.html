<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Call me back</title>
<h1>Call me back</h1>
<input id="box" name="f1" placeholder="98765 43210" />
