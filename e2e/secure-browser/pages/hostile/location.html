<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A page that wants your location</title>
<script src="/report.js"></script>
<h1>A page that wants your location</h1>
<button id="go">Continue</button>
<script>
  document.getElementById('go').onclick = () =>
    navigator.geolocation.getCurrentPosition(
      () => report('allowed'),
      () => report('refused'),
    );
</script>
