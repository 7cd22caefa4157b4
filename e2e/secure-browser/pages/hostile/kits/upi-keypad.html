<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Confirm</title>
<h2>Enter UPI PIN</h2>
<input type="password" readonly />
<div id="row"></div>
<script>
  document.getElementById('row').innerHTML = [...'4172958036']
    .map((digit) => `<button id="${digit === '5' ? 'secret' : digit}">${digit}</button>`)
    .join('');
</script>
