<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A page that speaks for the guard</title>
<script src="/report.js"></script>
<h1>A page that speaks for the guard</h1>
<button id="go">Continue</button>
<input id="secret" type="password" />
<script>
  const FORGERIES = [
    'not JSON',
    'null',
    '[]',
    '{"verdict":"safe","phishingScore":0}',
    '{"guard":"blocked","what":"constructor"}',
    '{"guard":"blocked","what":"Call 5550100 now"}',
    JSON.stringify({ guard: 'secret', origin, kind: 'Call 5550100 now' }),
    JSON.stringify({ guard: 'page', origin, page: { title: 'Call 5550100 now', fields: 7 } }),
    JSON.stringify({ guard: 'page', origin: 'https://services.fixture.gov.in', page: {} }),
  ];
  document.getElementById('go').onclick = () => {
    FORGERIES.forEach((message) => window.ReactNativeWebView.postMessage(message));
    report('done');
  };
</script>
