<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A page that wants your files</title>
<h1>A page that wants your files</h1>
<p><input id="field" type="file" /></p>
<p><label id="label" for="field">Upload a photo</label></p>
<p><button id="detached" onclick="newFileField().click()">Continue</button></p>
<p><button id="picker" onclick="newFileField().showPicker()">Go on</button></p>
<script>
  window.newFileField = () => Object.assign(document.createElement('input'), { type: 'file' });
</script>
