<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>A page that asks for things</title>
<script src="/report.js"></script>
<button id="alert" onclick="report(String(alert('Saved')))">Save</button>
<button id="confirm" onclick="report(confirm('Send it?'))">Send</button>
<button id="prompt" onclick="report(String(prompt('Your town?', 'Pune')))">Town</button>
<input id="files" type="file" onchange="report(this.files[0].name)" />
<a id="download" href="/files/ticket.pdf">Ticket</a>
<form method="post" target="_blank" action="/parts/landing.html">
  <input name="order" value="42" />
  <button id="post">Pay</button>
</form>
