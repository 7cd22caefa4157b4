import { randomInt } from 'node:crypto';
import { digest, newSecret } from '../secrets.js';
import { MINUTE_MS } from '../time.js';

// An attempt is one pass through the sign-in page. It has three secrets, each stored as a hash:
// its own, held by the page; the code, sent by mail; and the grant (OAuth's authorization code),
// which the right code earns and the app exchanges for a session.

export const CODE_MINUTES = 10;
const CODE_TRIES = 5;
const GRANT_MINUTES = 2;

// Six digits alone could be found from their hash by trying them all.
const codeHashOf = (attempt, code) => digest(`${attempt} ${code}`);

export async function startAttempt(db, { email, language, codeChallenge, redirectUri }) {
  const attempt = newSecret();
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await db
    .insertInto('signIns')
    .values({
      attemptHash: digest(attempt),
      email,
      language,
      codeChallenge,
      redirectUri,
      codeHash: codeHashOf(attempt, code),
      triesLeft: CODE_TRIES,
      expiresAt: Date.now() + CODE_MINUTES * MINUTE_MS,
    })
    .execute();
  return { attempt, code };
}

export async function dropAttempt(db, attempt) {
  await db.deleteFrom('signIns').where('attemptHash', '=', digest(attempt)).execute();
}

/** Resolves to `{ grant }` for the right code, or else to `{ canRetry }`. */
export async function tryCode(db, { attempt, code, redirectUri }) {
  const attemptHash = digest(attempt);
  // The try is spent before the code is compared, so guesses sent at once get no extra tries.
  const row = await db
    .updateTable('signIns')
    .set((eb) => ({ triesLeft: eb('triesLeft', '-', 1) }))
    .where('attemptHash', '=', attemptHash)
    .where('redirectUri', '=', redirectUri)
    .where('triesLeft', '>', 0)
    .where('expiresAt', '>', Date.now())
    .returning(['codeHash', 'triesLeft'])
    .executeTakeFirst();
  if (row?.codeHash !== codeHashOf(attempt, code)) return { canRetry: row?.triesLeft > 0 };

  // The same for both submissions of a double tap, so it does not matter which one the app gets.
  const grant = digest(`grant ${attempt} ${code}`);
  await db
    .updateTable('signIns')
    .set({ grantHash: digest(grant), expiresAt: Date.now() + GRANT_MINUTES * MINUTE_MS })
    .where('attemptHash', '=', attemptHash)
    .execute();
  return { grant };
}

/** Spends a grant, even on a wrong verifier. Resolves to `{ email, language }` or undefined. */
export async function redeemGrant(db, { grant, codeVerifier, redirectUri }) {
  const row = await db
    .deleteFrom('signIns')
    .where('grantHash', '=', digest(grant))
    .returningAll()
    .executeTakeFirst();
  const isValid =
    row?.expiresAt > Date.now() &&
    row.redirectUri === redirectUri &&
    row.codeChallenge === digest(codeVerifier);
  return isValid ? { email: row.email, language: row.language } : undefined;
}

export async function removeExpiredSignIns(db) {
  await db.deleteFrom('signIns').where('expiresAt', '<=', Date.now()).execute();
}
