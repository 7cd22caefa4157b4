<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Your booking</title>
<h1>Your booking</h1>
<script>
  document.cookie = 'traveller=1; path=/';
</script>
<p><a id="ticket" href="/files/ticket.pdf">Download your ticket</a></p>
