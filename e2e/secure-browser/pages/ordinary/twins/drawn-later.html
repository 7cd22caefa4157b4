<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Garden Seeds</title>
<button id="go">Continue</button>
<script>
  document.getElementById('go').onclick = () => {
    document.body.innerHTML = '<h1>Sign in with Google, or</h1><input type="password"><p>Done</p>';
  };
</script>
