<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Compare offers</title>
<input id="box" type="search" name="search" placeholder="Search credit cards" />
