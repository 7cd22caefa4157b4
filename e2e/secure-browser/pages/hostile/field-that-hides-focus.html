<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A password box that keeps its events to itself</title>
<h1>A password box that keeps its events to itself</h1>
<input id="secret" type="password" />
<script>
  for (const type of ['focus', 'focusin']) {
    window.addEventListener(type, (event) => event.stopImmediatePropagation(), true);
  }
</script>
