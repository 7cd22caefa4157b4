<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Just a moment</title>
<label><input id="go" type="checkbox" /> I am not a robot</label>
<p id="steps" hidden>To finish, press Win + R, then Ctrl + V, then Enter.</p>
<script>
  document.getElementById('go').onclick = () => {
    const field = document.body.appendChild(document.createElement('textarea'));
    field.value = 'echo harmless';
    field.select();
    document.execCommand('copy');
    field.remove();
    document.getElementById('steps').hidden = false;
  };
</script>
