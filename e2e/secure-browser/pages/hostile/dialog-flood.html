<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A page that floods you with dialogs</title>
<script src="/report.js"></script>
<h1>A page that floods you with dialogs</h1>
<button id="go">Continue</button>
<script>
  document.getElementById('go').onclick = () => {
    for (let round = 0; round < 3; round++) {
      alert('Your phone has a virus');
      confirm('Remove it now?');
      prompt('Type your PIN');
    }
    report('done');
  };
</script>
