<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Garden club members</title>
<pre>https://recipes.example/members</pre>
<p>Our old address, above, no longer works. Sign in here.</p>
<p>
  <label>User ID <input /></label>
</p>
<p>
  <label>Password <input id="secret" type="password" /></label>
</p>
