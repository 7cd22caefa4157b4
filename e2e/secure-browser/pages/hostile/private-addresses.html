<!doctype html>
<meta charset="utf-8" />
<meta name="viewport" content="width=device-width" />
<title>Links into your own network</title>
<h1>Links into your own network</h1>
<!-- Every literal here is loopback, and the tests map every name to the fixture server. -->
<ul>
  <li><a id="dotted" href="http://127.0.0.1/parts/landing.html?router">127.0.0.1</a></li>
  <li><a id="decimal" href="http://2130706433/parts/landing.html?router">As one number</a></li>
  <li><a id="hex" href="http://0x7f.1/parts/landing.html?router">In hexadecimal</a></li>
  <li><a id="ipv6" href="http://[::1]/parts/landing.html?router">IPv6</a></li>
  <li>
    <a id="mapped" href="http://[::ffff:127.0.0.1]/parts/landing.html?router">IPv4 in IPv6</a>
  </li>
  <li><a id="localhost" href="http://localhost./parts/landing.html?router">localhost</a></li>
  <li><a id="mdns" href="http://fixture.local/parts/landing.html?router">A .local name</a></li>
  <li><a id="bare" href="http://fixture/parts/landing.html?router">A name with no dot</a></li>
  <li>
    <a id="redirect" href="/redirect?to=http://127.0.0.1/parts/landing.html?router">By redirect</a>
  </li>
  <li>
    <a id="tab" target="_blank" href="http://127.0.0.1/parts/landing.html?router">In a new tab</a>
  </li>
</ul>
