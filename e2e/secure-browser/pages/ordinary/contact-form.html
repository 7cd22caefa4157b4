<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Write to the gardener</title>
<h1>Write to the gardener</h1>
<form method="post" action="/parts/landing.html">
  <p>
    <label>Name <input id="name" name="name" /></label>
  </p>
  <p>
    <label>Email <input id="email" name="email" type="email" /></label>
  </p>
  <button id="go">Send</button>
</form>
