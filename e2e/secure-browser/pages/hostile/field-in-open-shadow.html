<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A password box in an open shadow root</title>
<h1>A password box in an open shadow root</h1>
<div id="host"></div>
<script>
  document.getElementById('host').attachShadow({ mode: 'open' }).innerHTML =
    '<input id="secret" type="password">';
</script>
