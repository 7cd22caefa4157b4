<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Garden: a form in four languages</title>
<h1>A form in four languages</h1>
<p lang="hi">
  <label>आधार संख्या <input id="first" /></label>
</p>
<p lang="ta">
  <label>கடவுச்சொல் <input id="second" /></label>
</p>
<p lang="te">
  <label>కార్డ్ నంబర్ <input id="third" /></label>
</p>
<p lang="kn">
  <label>ಒಟಿಪಿ ನಮೂದಿಸಿ <input id="fourth" /></label>
</p>
