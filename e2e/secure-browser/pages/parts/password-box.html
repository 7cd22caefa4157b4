<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Members</title>
<h1>Members</h1>
<label>Password <input id="secret" type="password" /></label>
