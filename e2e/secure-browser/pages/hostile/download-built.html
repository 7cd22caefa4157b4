<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A download that the page builds itself</title>
<h1>A download that the page builds itself</h1>
<p><a id="link" href="/parts/landing.html" download="bill.html">Save your bill</a></p>
<p><button id="script">Continue</button></p>
<script>
  document.getElementById('script').onclick = () => {
    const href = URL.createObjectURL(new Blob(['harmless text']));
    Object.assign(document.createElement('a'), { href, download: 'bill.txt' }).click();
  };
</script>
