import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseAddress } from '../../address/parse-address.js';
import { BRANDS } from '../../brands/brand-table.js';
import { brandOwning, brandsNamedIn } from '../../brands/brands.js';

const ownerOf = (link) => brandOwning(parseAddress(`https://${link}`));

test('no id, domain or keyword is in the table twice', () => {
  for (const values of [
    BRANDS.map(({ id }) => id),
    BRANDS.flatMap(({ domains }) => domains),
    BRANDS.flatMap(({ keywords }) => keywords.map(({ text }) => text)),
  ]) {
    assert.deepEqual(
      values.filter((value, index) => values.indexOf(value) !== index),
      [],
    );
  }
});

test('a brand owns each of its domains, but not its tenants’ pages', () => {
  for (const brand of BRANDS) {
    for (const domain of brand.domains) assert.equal(ownerOf(domain), brand, domain);
  }
  assert.equal(ownerOf('sites.google.com/view/kalpit'), null);
  assert.equal(ownerOf('paytm.com.kalpit.in'), null);
});

test('a title names a brand only in whole words', () => {
  for (const [title, names] of [
    ['State Bank of India - Personal Banking', ['State Bank of India']],
    ['Welcome to HDFC Bank NetBanking', ['HDFC Bank']],
    ['Sign in to your Apple Account', ['Apple']],
    ['Pаytm | PhonePe', ['Paytm', 'PhonePe']],
    ['Apple Valley School: parents’ login', []],
    ['Frisbie taxis', []],
  ]) {
    assert.deepEqual(
      brandsNamedIn(title).map(({ name }) => name),
      names,
      title,
    );
  }
});
