import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseAddress } from '../../address/parse-address.js';
import { singleUseBy } from '../../sites/single-use.js';

const TOKENS = ['9f8e7d6c5b4a3f2e', 'kQzRtYwPaSdFgHjK', '11112222-3333-4444-8555-666677778888'];
const JWT = 'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiI0MiJ9.c2lnbmF0dXJl';

function assertAll(expected, places) {
  for (const place of places.trim().split(/\s+/)) {
    for (const token of TOKENS) {
      const href = place.replace('TOKEN', token).replace('JWT', JWT);
      assert.equal(singleUseBy(parseAddress(href, 'https://kalpit.in/')), expected, href);
    }
  }
}

test('a path that names an action, with something to say whose, is single-use', () => {
  assertAll(
    'path',
    `/magic-link?t=TOKEN /magic/TOKEN /password/reset/TOKEN /set-password?token=TOKEN
    /forgot-password/TOKEN /account/createPassword.aspx?u=TOKEN /login/TOKEN /login?token=TOKEN
    /auth/TOKEN /users/sign_in/TOKEN /oauth/callback?code=TOKEN /__/auth/action?oobCode=TOKEN
    /confirm-email/TOKEN /email/verify/42 /activate.php?key=TOKEN /unsubscribe?email=a@b.in
    /unsubscribe/a@b.in /optout?phone=9000000001 /leave/approve?id=42 /expenses/42/reject
    /approveLeave?id=42 /events/7/rsvp?going=yes /invitation/TOKEN/accept /appointment/cancel/42
    /vote?option=2 /coupon/redeem/TOKEN /secret/TOKEN /go/JWT /team/join/TOKEN
    https://privnote.com/aB3x https://pwpush.com/p/abc https://unsubscribe.kalpit.in/?u=42`,
  );
});

test('so is a query that holds a secret or a command', () => {
  assertAll(
    'query',
    `/?token=TOKEN /?t=JWT /download?access_token=TOKEN /home?ticket=TOKEN /story/7?verify=TOKEN
    /event?action=RESPOND&eid=TOKEN /?unsubscribe=a@b.in /index.php?do=delete&id=7
    /app?code=TOKEN&state=1`,
  );
});

test('a word or a token alone, a product, an article or a tracking tag is not', () => {
  assertAll(
    null,
    `/login /reset-password /reset-password?lang=hi /order/TOKEN /login?next=/orders/TOKEN
    /blog/how-to-reset-your-router-in-2027 /products/magic-masala?variant=41234567890123
    /magic-masala?variant=41234567890123 /products/wedding-invitation?variant=41234567890123
    /how-to-verify-a-pan-card-online/12345 /unsubscribe?utm_source=mail&fbclid=TOKEN
    /videos?pageToken=TOKEN /author/TOKEN /search?q=reset+password&sort=new /?code=IN
    https://privnote.com/`,
  );
});
