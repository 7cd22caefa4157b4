<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>बाग़बानी की सलाह</title>
<h1>बाग़बानी की सलाह</h1>
<p lang="hi">
  <label>आपका नाम <input id="name" /></label>
</p>
<p lang="hi">
  <label>पिन कोड <input id="postcode" /></label>
</p>
<p lang="hi">
  <label>मौसम के आधार पर सवाल <input id="question" /></label>
</p>
