<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Wait</title>
<h1>Wait! Do not go</h1>
<button id="go">Continue</button>
<script>
  const hold = () => history.pushState(null, '', '?stay');
  document.getElementById('go').onclick = hold;
  addEventListener('popstate', hold);
</script>
