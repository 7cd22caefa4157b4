import { prepared } from '../database/prepared.js';
import { digest, newSecret } from '../secrets.js';
import { findOrCreateUser } from './users.js';

/** Signs `email` in, creating its account in `language` if need be. Only a hash is stored. */
export function openSession(db, { email, language = 'en' }) {
  const token = newSecret();
  return db.transaction().execute(async (trx) => {
    const user = await findOrCreateUser(trx, { email, language });
    await trx
      .insertInto('sessions')
      .values({ tokenHash: digest(token), userId: user.id, createdAt: Date.now() })
      .execute();
    return { token, user };
  });
}

const selectSession = prepared((db, slot) =>
  db.selectFrom('sessions').select(['tokenHash', 'userId']).where('tokenHash', '=', slot.tokenHash),
);

export async function findSession(db, token) {
  const [session] = await selectSession(db, { tokenHash: digest(token) });
  return session;
}

export async function closeSession(db, { tokenHash }) {
  await db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}
