import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseAddress } from '../../address/parse-address.js';
import { partsOf } from '../../model/parts.js';
import { siteOf } from '../../sites/site-of.js';

const read = (href) => partsOf(parseAddress(href), siteOf(parseAddress(href)).tenant);

test('a host that rents out subdomains is the suffix of its tenants', () => {
  const { subdomain, name, suffix, domain, isTenant } = read('https://a.meena.mydukaan.io/');
  assert.deepEqual(
    [subdomain, name, suffix, domain, isTenant],
    ['a', 'meena', 'mydukaan.io', 'meena.mydukaan.io', true],
  );
  assert.equal(read('https://www.mydukaan.io/').isTenant, false);
});

test('only the Latin letters of an international name are read', () => {
  assert.equal(read('https://bücher.de/').name, 'bcher_');
  assert.equal(read('https://किताबघर.भारत/').name, '_');
});

test('the query is not read', () => {
  assert.deepEqual(read('https://a.in/pay?key=wc_9x&email=a%40b.in'), read('https://a.in/pay'));
});
