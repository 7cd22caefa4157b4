<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Pay for your seeds</title>
<h1>Scan this code to pay ₹500</h1>
<canvas width="200" height="200" aria-label="QR code"></canvas>
