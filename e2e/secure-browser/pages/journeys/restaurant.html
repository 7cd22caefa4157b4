<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Lotus restaurant</title>
<h1>Lotus restaurant</h1>
<p><a id="call" href="tel:+91-80-5550100;ext=12">Book a table</a></p>
<p><a id="chat" href="https://wa.me/915550100?text=Table%20for%20two">Message us</a></p>
<p>
  <a id="mail" href="mailto:desk@garden.example,chef@garden.example?subject=A%20party"
    >Write to us</a
  >
</p>
<p><a id="map" href="geo:12.95,77.58?q=Lotus">Find us</a></p>
