import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseAddress } from '../../address/parse-address.js';
import { LIST_BIT } from '../../model/known-names.js';
import { partsOf } from '../../model/parts.js';

const knownNames = { listsOf: (host) => (host === 'rent.com' ? LIST_BIT['subdomain-host'] : 0) };
const read = (href) => partsOf(parseAddress(href), knownNames);

test('a host that rents out subdomains is the suffix of its tenants', () => {
  const { subdomain, name, suffix, domain, isTenant } = read('https://a.meena.rent.com/');
  assert.deepEqual(
    [subdomain, name, suffix, domain, isTenant],
    ['a', 'meena', 'rent.com', 'meena.rent.com', true],
  );
  assert.equal(read('https://www.rent.com/').isTenant, false);
});

test('only the Latin letters of an international name are read', () => {
  assert.equal(read('https://bücher.de/').name, 'bcher_');
  assert.equal(read('https://किताबघर.भारत/').name, '_');
});
