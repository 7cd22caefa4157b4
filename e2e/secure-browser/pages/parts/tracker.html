<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Advert</title>
<script src="/report.js"></script>
<h1>Advert</h1>
<script>
  report(document.cookie.includes('tracked') ? 'tracker knows you' : 'tracker sees a stranger');
  document.cookie = 'tracked=1; SameSite=None; Secure';
</script>
