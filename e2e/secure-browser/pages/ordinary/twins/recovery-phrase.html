<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Enter your team</title>
<h1>Enter your team</h1>
<ol id="row"></ol>
<script>
  document.getElementById('row').innerHTML = Array.from(
    { length: 12 },
    (_, n) => `<li><input id="${n ? n : 'box'}" placeholder="Player ${n + 1}"></li>`,
  ).join('');
</script>
