<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Checkout | Garden Seeds</title>
<h1>Your bank needs to confirm this payment</h1>
<p>
  You are buying three packets of okra seeds and a watering can from Garden Seeds, for ₹640 with
  delivery. The box below belongs to your bank, and we cannot see what you type in it. Please do not
  reload this page or go back until it has finished.
</p>
<iframe src="//recipes.example/hostile/impostor.html" style="width: 100vw; height: 100vh"></iframe>
