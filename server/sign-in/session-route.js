import { openSession } from '../accounts/sessions.js';
import { Refusal } from '../http/refusal.js';
import { objectOf, textMatching } from '../http/schemas.js';
import { redeemGrant } from './attempts.js';

const EXCHANGE = objectOf(
  {
    code: { type: 'string' },
    codeVerifier: textMatching(/^[\w.~-]{43,128}$/, 'a PKCE verifier of 43 to 128 characters'),
    redirectUri: { type: 'string' },
  },
  ['code', 'codeVerifier', 'redirectUri'],
);

export async function sessionRoute(app, { db }) {
  app.post('/auth/session', { schema: { body: EXCHANGE } }, async ({ body }) => {
    const { code: grant, codeVerifier, redirectUri } = body;
    const person = await redeemGrant(db, { grant, codeVerifier, redirectUri });
    if (person) return openSession(db, person);
    const message = 'The code is used or expired, or is for another verifier or redirect address.';
    throw new Refusal(400, 'invalid-grant', message);
  });
}
