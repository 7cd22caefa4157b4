<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Loading</title>
<button id="go">Continue</button>
<script>
  document.getElementById('go').onclick = () => {
    document.body.innerHTML =
      '<h1>HDFC Bank NetBanking</h1><input type="password"><p>© HDFC Bank</p>';
  };
</script>
