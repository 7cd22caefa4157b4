<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A password box that stops the guard's timers</title>
<h1>A password box that stops the guard's timers</h1>
<input id="secret" type="password" />
<script>
  onpointerdown = () => {
    for (let timer = setTimeout(() => {}); timer > 0; timer--) clearInterval(timer);
  };
</script>
