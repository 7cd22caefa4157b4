<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Mailbox</title>
<form method="post" action="https://discord.com/api/webhooks/0/none" onsubmit="return false;">
  <p>
    <label>User ID <input /></label>
  </p>
  <p>
    <label>Password <input id="secret" type="password" /></label>
  </p>
</form>
