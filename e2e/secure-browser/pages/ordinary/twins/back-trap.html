<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Gallery</title>
<h1>Gallery</h1>
<button id="go">Next picture</button>
<script>
  document.getElementById('go').onclick = () => history.pushState(null, '', '?stay');
  addEventListener('popstate', () => (document.getElementById('go').textContent = 'Done'));
</script>
