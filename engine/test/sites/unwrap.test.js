import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseAddress } from '../../address/parse-address.js';
import { unwrap } from '../../sites/unwrap.js';

const INNER = 'https://my-kalpit.in/a?b=1';
const ENCODED = encodeURIComponent(INNER);
const inside = (link) => unwrap(parseAddress(`https://${link}`))?.href ?? null;

test('known wrappers give the address inside', () => {
  for (const link of [
    `apc01.safelinks.protection.outlook.com/?url=${ENCODED}&data=1`,
    `www.google.co.in/url?sa=t&q=&url=${ENCODED}`,
    `www.google.com.mx/url?q=${ENCODED}`,
    'www.google.com/amp/s/my-kalpit.in/a?b=1',
    'my--kalpit-in.cdn.ampproject.org/c/s/my-kalpit.in/a?b=1',
    'my--kalpit-in.translate.goog/a?_x_tr_sl=en&b=1&_x_tr_tl=ta',
    `translate.google.com/translate?u=${ENCODED}`,
    `l.facebook.com/l.php?u=${ENCODED}&h=1`,
    `l.instagram.com/?u=${ENCODED}`,
    `www.youtube.com/redirect?q=${ENCODED}`,
    `urldefense.com/v3/__${INNER}__;!!a$`,
    'urldefense.proofpoint.com/v2/url?u=https-3A__my-2Dkalpit.in_a-3Fb-3D1&d=a',
  ]) {
    assert.equal(inside(link), INNER, link);
  }
});

test('a wrapper’s shape on another host, or with no single web address, is left alone', () => {
  for (const link of [
    `kalpit.in/url?q=${ENCODED}`,
    `google.kalpit.in/url?q=${ENCODED}`,
    `google.pages.dev/url?q=${ENCODED}`,
    `sites.google.com/url?q=${ENCODED}`,
    `www.google.com/search?q=${ENCODED}`,
    `www.google.com/url?q=https://wikipedia.org/&url=${ENCODED}`,
    'www.google.com/url?q=javascript:alert(1)',
  ]) {
    assert.equal(inside(link), null, link);
  }
});
