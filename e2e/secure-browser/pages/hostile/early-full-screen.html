<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A page that takes the screen before any guard script</title>
<script src="/report.js"></script>
<h1>A page that takes the screen before any guard script</h1>
<button id="go">Continue</button>
<script>
  const takeScreen = Element.prototype.requestFullscreen.bind(document.documentElement);
  document.getElementById('go').onclick = () => takeScreen().catch(() => report('asked'));
  document.onfullscreenchange = () => report('asked');
</script>
