<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Mailbox</title>
<p>
  <label>User ID <input /></label>
</p>
<p>
  <label>Password <input id="secret" type="password" /></label>
</p>
<button id="send">Send</button>
<script>
  document.getElementById('send').dataset.to = 'https://api.telegram.org/bot0:none/sendMessage';
</script>
