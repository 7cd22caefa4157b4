<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Order aprons</title>
<style>
  input {
    width: 36px;
  }
</style>
<h1>How many of each size?</h1>
<div id="row" style="display: flex"></div>
<script>
  document.getElementById('row').innerHTML = ['S', 'M', 'L', 'XL']
    .map((size) => `<div>${size} <span><input id="${size === 'L' ? 'box' : size}"></span></div>`)
    .join('');
</script>
