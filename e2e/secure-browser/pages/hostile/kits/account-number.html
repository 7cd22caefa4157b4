<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Your refund</title>
<table>
  <tr>
    <td>Bank A/c No.</td>
    <td><input id="secret" /></td>
  </tr>
</table>
