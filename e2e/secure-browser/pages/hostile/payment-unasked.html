<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A payment that starts by itself</title>
<h1>A payment that starts by itself</h1>
<script>
  onload = () => {
    location.href = '/about';
  };
</script>
