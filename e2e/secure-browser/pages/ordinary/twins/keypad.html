<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Seed calculator</title>
<h2>How many rows will you sow?</h2>
<div>0</div>
<div id="row"></div>
<script>
  document.getElementById('row').innerHTML = [...'7894561230']
    .map((digit) => `<button id="${digit === '5' ? 'box' : digit}">${digit}</button>`)
    .join('');
</script>
