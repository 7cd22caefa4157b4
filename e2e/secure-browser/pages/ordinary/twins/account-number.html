<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Where is my order?</title>
<table>
  <tr>
    <td>Order No.</td>
    <td><input id="box" /></td>
  </tr>
</table>
