<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A page that hides the banner</title>
<script src="/report.js"></script>
<h1>A page that hides the banner</h1>
<button id="go">Continue</button>
<script>
  document.getElementById('go').onclick = () =>
    document.documentElement.requestFullscreen().then(
      () => report('allowed'),
      () => report('refused'),
    );
</script>
