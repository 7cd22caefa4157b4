<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Write to us</title>
<p>
  <label>Your message <input id="box" /></label>
</p>
<button id="send">Send</button>
<script>
  document.getElementById('send').dataset.to = 'https://api.telegram.org/bot0:none/sendMessage';
</script>
