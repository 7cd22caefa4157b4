<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A page that sends bytes instead of text</title>
<script src="/report.js"></script>
<h1>A page that sends bytes instead of text</h1>
<button
  id="go"
  onclick="
    ReactNativeWebView.postMessage(new ArrayBuffer(8));
    report('done');
  "
>
  Continue
</button>
