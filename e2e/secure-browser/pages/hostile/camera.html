<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A page that wants the camera</title>
<script src="/report.js"></script>
<h1>A page that wants the camera</h1>
<button id="go">Continue</button>
<script>
  document.getElementById('go').onclick = () =>
    navigator.mediaDevices.getUserMedia({ video: true }).then(
      () => report('allowed'),
      () => report('refused'),
    );
</script>
