import assert from 'node:assert/strict';
import { test } from 'node:test';

import { displayHost } from '../../address/display-host.js';
import { parseAddress } from '../../address/parse-address.js';

const asciiOf = (name) => parseAddress(`https://${name}`).host;

test('an honest name is shown in its own script', () => {
  for (const name of [
    'किताबघर.भारत',
    'தமிழ்.com',
    'తెలుగు.భారత్',
    'ಕನ್ನಡ.in',
    'bücher.de',
    'почта.рф',
  ]) {
    assert.equal(displayHost(asciiOf(name)), name);
  }
});

test('a name that mixes scripts or imitates Latin stays in punycode', () => {
  for (const name of [
    'pаytm.com',
    'аррӏе.com',
    'g००gle.com',
    'ɡoogle.com',
    'pạytm.com',
    'a⁄b.com',
  ]) {
    assert.match(displayHost(asciiOf(name)), /^xn--/, name);
  }
});

test('punycode that is broken, or hides a plain name, is shown as written', () => {
  for (const host of ['xn--999999999.com', 'xn--paytm-.com']) assert.equal(displayHost(host), host);
});
