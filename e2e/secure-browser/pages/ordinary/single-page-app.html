<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Plant diary</title>
<script src="/report.js"></script>
<h1>Plant diary</h1>
<button id="go">Open March</button>
<script>
  document.getElementById('go').onclick = () => {
    history.pushState(null, '', '?month=march');
    report('March');
  };
  onpopstate = () => report('all months');
</script>
