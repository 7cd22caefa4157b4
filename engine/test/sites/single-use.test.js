import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseAddress } from '../../address/parse-address.js';
import { looksSingleUse } from '../../sites/single-use.js';

const isSingleUse = (place) => looksSingleUse(parseAddress(`https://kalpit.in${place}`));

test('an action word with a token looks single-use', () => {
  for (const place of [
    '/magic-link?t=9f8e7d6c5b4a3f2e',
    '/password/reset/11112222-3333-4444-8555-666677778888',
    '/unsubscribe?u=42&sig=ab12',
    '/confirm-email/kQzRtYwPaSdFgHjK',
    '/__/auth/action?mode=signIn&oobCode=abcdef',
    '/login?token=abcdefgh',
  ]) {
    assert.equal(isSingleUse(place), true, place);
  }
});

test('a word or a token alone does not', () => {
  for (const place of [
    '/login',
    '/reset-password',
    '/blog/how-to-reset-your-router-in-2027',
    '/order/9f8e7d6c5b4a3f2e',
    '/login?next=/orders/9f8e7d6c5b4a3f2e',
  ]) {
    assert.equal(isSingleUse(place), false, place);
  }
});
