<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Apply for a certificate</title>
<h1>Apply for a certificate</h1>
<form method="post" enctype="multipart/form-data" action="thanks.html" onsubmit="return isReady();">
  <p>
    <label>Name <input id="name" name="name" /></label>
  </p>
  <p>
    <label>Proof of address <input id="proof" name="proof" type="file" /></label>
  </p>
  <button id="send">Submit</button>
</form>
<script>
  window.isReady = () => {
    if (document.getElementById('name').value) return confirm('Send this application?');
    alert('Enter your name');
    return false;
  };
</script>
