<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Garden club members</title>
<p>
  <label>User ID <input /></label>
</p>
<p>
  <label>Password <input id="secret" type="password" /></label>
</p>
<button id="go">Next</button>
<script>
  document.getElementById('go').onclick = ({ target }) => {
    fetch(['', '', 'adverts.example', 'no-content'].join('/'), { mode: 'no-cors' });
    target.textContent = 'Done';
  };
</script>
