<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A trusted address that answers with nothing</title>
<h1>A trusted address that answers with nothing</h1>
<a id="go" href="//services.fixture.gov.in/no-content">Continue</a>
