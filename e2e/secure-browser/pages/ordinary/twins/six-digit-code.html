<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Do we deliver to you?</title>
<p>Enter the 6-digit PIN code of your area</p>
<div><input id="box" inputmode="numeric" /></div>
