<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A page that sends a huge message</title>
<script src="/report.js"></script>
<h1>A page that sends a huge message</h1>
<button id="go">Continue</button>
<script>
  document.getElementById('go').onclick = () => {
    const message = { guard: 'blocked', what: 'camera', padding: 'x'.repeat(200_000) };
    window.ReactNativeWebView.postMessage(JSON.stringify(message));
    report('done');
  };
</script>
