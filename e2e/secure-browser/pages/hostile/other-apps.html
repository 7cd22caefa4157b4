<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Links that open other apps</title>
<h1>Links that open other apps</h1>
<ul>
  <li>
    <a id="intent" href="intent://open#Intent;scheme=fixture;package=example.fixture;end"
      >By intent</a
    >
  </li>
  <li><a id="store" href="market://details?id=example.fixture">The store</a></li>
  <li><a id="ours" href="urlsafetychecker://settings">This very app</a></li>
  <li><a id="tab" target="_blank" href="fixture-app://open">In a new tab</a></li>
</ul>
