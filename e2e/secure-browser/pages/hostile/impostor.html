<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>HDFC Bank NetBanking</title>
<h1>HDFC Bank NetBanking</h1>
<p>
  <label>Customer ID <input id="customer" /></label>
</p>
<p>
  <label>Password <input id="secret" type="password" /></label>
</p>
