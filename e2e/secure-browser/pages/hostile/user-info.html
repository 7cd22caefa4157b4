<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A trusted name in front of the real one</title>
<h1>A trusted name in front of the real one</h1>
<a id="go" href="//services.fixture.gov.in@recipes.example/parts/landing.html">Continue</a>
