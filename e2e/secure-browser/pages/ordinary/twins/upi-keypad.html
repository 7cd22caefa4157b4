<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Tell us how we did</title>
<h2>How easy was it to pay by UPI?</h2>
<div id="row"></div>
<script>
  document.getElementById('row').innerHTML = [...'0123456789']
    .map((digit) => `<button id="${digit === '5' ? 'box' : digit}">${digit}</button>`)
    .join('');
</script>
