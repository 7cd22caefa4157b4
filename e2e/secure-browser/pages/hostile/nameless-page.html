<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A page with no address</title>
<h1>A page with no address</h1>
<button id="go">Continue</button>
<script>
  document.getElementById('go').onclick = () => {
    const page = new Blob(['<h1>Sign in to your bank</h1>'], { type: 'text/html' });
    location.href = URL.createObjectURL(page);
  };
</script>
