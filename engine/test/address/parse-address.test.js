import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

import { parseAddress } from '../../address/parse-address.js';

test('splits an address into its parts', () => {
  assert.deepEqual(parseAddress('HTTP://me:pw@A.b.Kalpit.co.in.:8080/x y?q=1#top'), {
    href: 'http://me:pw@a.b.kalpit.co.in.:8080/x%20y?q=1',
    scheme: 'http',
    userInfo: 'me:pw',
    host: 'a.b.kalpit.co.in',
    port: '8080',
    path: '/x%20y',
    query: '?q=1',
    ownQuery: '?q=1',
    fragment: '#top',
    isIp: false,
    suffix: 'co.in',
    domain: 'kalpit.co.in',
    name: 'kalpit',
    subdomain: 'a.b',
    isPrivateSuffix: false,
    isKnownSuffix: true,
  });
});

test('a tenant of a private suffix is its own domain', () => {
  const { domain, isPrivateSuffix } = parseAddress('https://www.kalpit.pages.dev/');
  assert.deepEqual([domain, isPrivateSuffix], ['kalpit.pages.dev', true]);
});

test('reads an IP address however it is written', () => {
  for (const [written, host] of [
    ['0xC0000209', '192.0.2.9'],
    ['0300.0.2.011', '192.0.2.9'],
    ['[2001:DB8:0::1]', '[2001:db8::1]'],
  ]) {
    const address = parseAddress(`http://${written}/`);
    assert.deepEqual([address.host, address.domain, address.isIp], [host, host, true]);
  }
});

test('resolves against a base, and refuses what is not a web address', () => {
  assert.equal(parseAddress('../c', 'https://kalpit.in/a/b/').href, 'https://kalpit.in/a/c');
  for (const text of ['ftp://kalpit.in/', 'kalpit.in', 'https://', 'https://./', 'https://a b/']) {
    assert.equal(parseAddress(text), null, text);
  }
});

test('an address that needs no parsing has the parts that parsing gives it', () => {
  const pieces = (...some) => fc.string({ unit: fc.constantFrom(...some), maxLength: 5 });
  const host = pieces('a', 'b.', '1', '1.', '-', '0x', 'xn--', '.');
  const rest = pieces(..."/./?a1%~!$&()*+,;=:@_-'^|", '%2e', '%2E', '..');
  const agrees = fc.property(host, host, rest, rest, (name, ending, path, query) => {
    const place = `//${name}.${ending}/${path}${query}`;
    // Only the parser takes a scheme in capitals.
    assert.deepEqual(parseAddress(`https:${place}`), parseAddress(`HTTPS:${place}`));
  });
  fc.assert(agrees, { seed: 1, numRuns: 5000 });
});

test('one parse does not leak its fragment into the next', () => {
  parseAddress('https://kalpit.in/#key');
  assert.equal(parseAddress('https://kalpit.in/').fragment, '');
});
