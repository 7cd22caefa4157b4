<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A trusted address that never loads</title>
<script src="/report.js"></script>
<h1>A trusted address that never loads</h1>
<button id="go">Continue</button>
<script>
  // While the trusted site hangs, this page stays on screen and claims that loading has finished.
  document.getElementById('go').onclick = () => {
    location.href = '//services.fixture.gov.in/stall';
    setInterval(() => {
      window.webkit?.messageHandlers.ReactNativeHistoryShim.postMessage('other');
      report('still here');
    }, 200);
  };
</script>
