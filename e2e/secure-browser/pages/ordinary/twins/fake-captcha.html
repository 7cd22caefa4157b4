<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Your coupon</title>
<label><input type="checkbox" /> I am not a robot</label>
<p>Copy OKRA10, and paste it in your basket with Ctrl + V.</p>
<button id="go">Copy</button>
<script>
  document.getElementById('go').onclick = ({ target }) => {
    navigator.clipboard.writeText('OKRA10').catch(() => {});
    target.textContent = 'Done';
  };
</script>
