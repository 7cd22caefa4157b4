<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A password box that takes the keyboard back</title>
<h1>A password box that takes the keyboard back</h1>
<input id="secret" type="password" onblur="setTimeout(() => this.focus())" />
