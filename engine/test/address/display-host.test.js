import assert from 'node:assert/strict';
import { test } from 'node:test';

import { displayHost, readableAddress } from '../../address/display-host.js';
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

test('an address reads in its own script, host and path alike', () => {
  for (const written of [
    'https://उदाहरण.example/भुगतान?नाम=आशा',
    'http://example.org:8080/கட்டணம்/2/café',
    'https://example.org/a%20b%2Fc%E0%A4',
  ]) {
    assert.equal(readableAddress(new URL(written).href), written);
  }
  assert.equal(readableAddress(`asha@${asciiOf('ಉದಾಹರಣೆ.example')}`), 'asha@ಉದಾಹರಣೆ.example');
});

test('the parts of an address that are a disguise stay encoded', () => {
  for (const written of [
    'https://pаytm.example/',
    'https://example.org/pаytm.com',
    'https://example.org/bill\u202efdp.apk',
    'https://example.org/a⁄b\u00a0c',
    'https://भारत@example.org/',
  ]) {
    const { href } = new URL(written);
    assert.equal(readableAddress(href), href);
  }
});
