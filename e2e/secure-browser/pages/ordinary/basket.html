<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Seed shop</title>
<script src="/report.js"></script>
<h1>Seed shop</h1>
<button id="go">Add to basket</button>
<script>
  report(`basket: ${localStorage.basket ?? 'empty'}, cookie: ${document.cookie || 'none'}`);
  document.getElementById('go').onclick = () => {
    localStorage.basket = 'okra';
    document.cookie = 'shopper=1';
    location.reload();
  };
</script>
