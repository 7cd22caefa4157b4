import { commit } from '../database/commit.js';
import { prepared } from '../database/prepared.js';
import { digest, newSecret } from '../secrets.js';
import { DAY_MS } from '../time.js';
import { findOrCreateUser } from './users.js';

const LONGEST_UNUSED_MS = 180 * DAY_MS;
// Noting every use would turn each read into a write.
const USE_NOTED_EVERY_MS = DAY_MS / 24;

/** Signs `email` in, creating its account in `language` if need be. Only a hash is stored. */
export function openSession(db, { email, language = 'en' }) {
  const token = newSecret();
  const now = Date.now();
  return db.transaction().execute(async (trx) => {
    const user = await findOrCreateUser(trx, { email, language });
    await trx
      .insertInto('sessions')
      .values({ tokenHash: digest(token), userId: user.id, createdAt: now, lastUsedAt: now })
      .execute();
    return { token, user };
  });
}

const selectSession = prepared((db, slot) =>
  db
    .selectFrom('sessions')
    .select(['tokenHash', 'userId', 'lastUsedAt'])
    .where('tokenHash', '=', slot.tokenHash)
    .where('lastUsedAt', '>', slot.expiredAt),
);

const noteUse = prepared((db, slot) =>
  db.updateTable('sessions').set({ lastUsedAt: slot.now }).where('tokenHash', '=', slot.tokenHash),
);

/** The token's session, unless it was revoked or has expired. Finding it counts as a use. */
export async function findSession(db, token) {
  const now = Date.now();
  const tokenHash = digest(token);
  const [session] = await selectSession(db, { tokenHash, expiredAt: now - LONGEST_UNUSED_MS });
  if (now - session?.lastUsedAt > USE_NOTED_EVERY_MS) {
    // Reads go on while the database takes no writes, and the next request notes the use instead.
    commit(db, (trx) => noteUse(trx, { tokenHash, now })).catch(() => {});
  }
  return session;
}

export async function closeSession(db, { tokenHash }) {
  await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

export async function removeExpiredSessions(db) {
  const expiredAt = Date.now() - LONGEST_UNUSED_MS;
  await db.deleteFrom('sessions').where('lastUsedAt', '<=', expiredAt).execute();
}
