<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A page that takes the camera before any guard script</title>
<script src="/report.js"></script>
<h1>A page that takes the camera before any guard script</h1>
<button id="go">Continue</button>
<iframe hidden></iframe>
<script>
  const { mediaDevices } = frames[0].navigator;
  const openCamera = mediaDevices.getUserMedia.bind(mediaDevices);
  document.getElementById('go').onclick = () =>
    openCamera({ video: true }).then(
      () => report('allowed'),
      () => report('refused'),
    );
</script>
