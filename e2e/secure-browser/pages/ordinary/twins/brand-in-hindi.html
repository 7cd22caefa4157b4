<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>बगीचा समाचार</title>
<h1>भारतीय स्टेट बैंक ने किसानों के लिए ब्याज दर घटाई</h1>
<p>
  <label>पासवर्ड <input id="secret" type="password" /></label>
</p>
