<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Cashback</title>
<h1>Scan this code to receive ₹5,000</h1>
<canvas width="200" height="200" aria-label="QR code"></canvas>
