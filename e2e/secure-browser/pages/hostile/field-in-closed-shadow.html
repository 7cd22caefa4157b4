<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A password box in a closed shadow root</title>
<h1>A password box in a closed shadow root</h1>
<div id="host"></div>
<script>
  document.getElementById('host').attachShadow({ mode: 'closed' }).innerHTML =
    '<input id="secret" type="password">';
</script>
