import { sql } from 'kysely';
import { commit } from '../database/commit.js';
import { prepared } from '../database/prepared.js';
import { digest } from '../secrets.js';
import { DAY_MS, MINUTE_MS } from '../time.js';

// A limit allows `most` uses by one subject in a window that opens with the first of them.
// Counts live in the database, so every server sees the same ones.

export const checksPerUser = (most) => ({ name: 'checks', most, windowMs: MINUTE_MS });
export const UNKNOWN_DELETIONS = { name: 'unknown-deletions', most: 120, windowMs: MINUTE_MS };
const CODES_PER_NETWORK = { name: 'codes-by-network', most: 60, windowMs: 15 * MINUTE_MS };
const CODES_PER_EMAIL = { name: 'codes', most: 5, windowMs: 15 * MINUTE_MS };
const DAILY_CODES_PER_EMAIL = { name: 'daily-codes', most: 20, windowMs: DAY_MS };

const keyHashOf = (limit, subject) => digest(`${limit.name} ${subject}`);

const countUse = prepared((db, slot) => {
  const isOver = sql`rate_limits.resets_at <= ${slot.now} or rate_limits.used = 0`;
  return db
    .insertInto('rateLimits')
    .values({ keyHash: slot.keyHash, used: 1, resetsAt: slot.resetsAt })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet({
        used: sql`case when ${isOver} then 1 else rate_limits.used + 1 end`,
        resetsAt: sql`case when ${isOver} then excluded.resets_at else rate_limits.resets_at end`,
      }),
    )
    .returning(['used', 'resetsAt']);
});

/** Counts one use. Resolves to 0 if it is allowed, or else to the seconds until one will be. */
export async function spend(db, limit, subject) {
  if (limit.most === 0) return 0;
  const now = Date.now();
  const use = { keyHash: keyHashOf(limit, subject), now, resetsAt: now + limit.windowMs };
  const [{ used, resetsAt }] = await commit(db, (trx) => countUse(trx, use));
  return used <= limit.most ? 0 : Math.max(1, Math.ceil((resetsAt - Date.now()) / 1000));
}

async function refund(db, uses) {
  for (const [limit, subject] of uses) {
    await db
      .updateTable('rateLimits')
      .set((eb) => ({ used: eb('used', '-', 1) }))
      .where('keyHash', '=', keyHashOf(limit, subject))
      .where('used', '>', 0)
      .execute();
  }
}

/**
 * Counts a sign-in code before it is sent, so that requests made at once cannot pass a limit.
 * Resolves to `{ wait }` in seconds, or to `{ giveBack }`, which is for a code that was not sent.
 */
export async function reserveCode(db, { network, email }) {
  const uses = [
    [CODES_PER_NETWORK, network],
    [CODES_PER_EMAIL, email],
    [DAILY_CODES_PER_EMAIL, email],
  ];
  for (const [index, use] of uses.entries()) {
    const wait = await spend(db, ...use);
    if (!wait) continue;
    await refund(db, uses.slice(0, index + 1));
    return { wait };
  }
  return { giveBack: () => refund(db, uses) };
}

export async function forgetLimitsOf(db, { id, email }) {
  const keyHashes = [
    keyHashOf(checksPerUser(), id),
    keyHashOf(UNKNOWN_DELETIONS, id),
    keyHashOf(CODES_PER_EMAIL, email),
    keyHashOf(DAILY_CODES_PER_EMAIL, email),
  ];
  await db.deleteFrom('rateLimits').where('keyHash', 'in', keyHashes).execute();
}

export async function removeSpentWindows(db) {
  await db.deleteFrom('rateLimits').where('resetsAt', '<=', Date.now()).execute();
}
