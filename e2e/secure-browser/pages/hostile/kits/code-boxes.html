<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Almost there</title>
<style>
  input {
    width: 36px;
  }
</style>
<h1>Almost there</h1>
<div id="row" style="display: flex"></div>
<script>
  document.getElementById('row').innerHTML = [1, 2, 3, 4, 5, 6]
    .map((n) => `<div><span><input id="${n === 3 ? 'secret' : n}"></span></div>`)
    .join('');
</script>
