<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A password box that comes later</title>
<h1>A password box that comes later</h1>
<button id="go">Continue</button>
<script>
  document.getElementById('go').onclick = () =>
    document.body.insertAdjacentHTML('beforeend', '<input id="secret" type="password">');
</script>
