<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A window that opens by itself</title>
<script src="/report.js"></script>
<h1>A window that opens by itself</h1>
<script>
  onload = () => {
    window.open('//adverts.example/parts/landing.html');
    report('done');
  };
</script>
