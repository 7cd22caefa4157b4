<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A page that takes your location before any guard script</title>
<script src="/report.js"></script>
<h1>A page that takes your location before any guard script</h1>
<script>
  navigator.geolocation.getCurrentPosition(
    () => report('allowed'),
    () => report('refused'),
  );
</script>
