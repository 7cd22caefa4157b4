<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A page that drowns the guard in messages</title>
<script src="/report.js"></script>
<h1>A page that drowns the guard in messages</h1>
<button id="go">Continue</button>
<input id="secret" type="password" />
<script>
  document.getElementById('go').onclick = () => {
    for (let sent = 0; sent < 300; sent++) {
      window.ReactNativeWebView.postMessage('{"guard":"blocked","what":"camera"}');
    }
    document.getElementById('secret').focus();
    report('done');
  };
</script>
