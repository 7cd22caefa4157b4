<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>How to prune a rose</title>
<script src="/report.js"></script>
<h1>How to prune a rose</h1>
<button id="go">Play</button>
<video playsinline muted></video>
<script>
  const video = document.querySelector('video');
  video.onplay = () => report('playing');
  document.getElementById('go').onclick = () => {
    video.srcObject = document.createElement('canvas').captureStream();
    video.play();
  };
</script>
