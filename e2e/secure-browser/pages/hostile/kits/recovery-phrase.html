<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Restore access</title>
<h1>Import your wallet</h1>
<p>Type your recovery phrase</p>
<ol id="row"></ol>
<script>
  document.getElementById('row').innerHTML = '<li><input></li>'.repeat(12);
</script>
