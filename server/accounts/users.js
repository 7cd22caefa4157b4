import { randomUUID } from 'node:crypto';
import { scrubDeletedRows } from '../database/scrub.js';
import { forgetLimitsOf } from '../limits/rate-limits.js';
import { nextChange } from '../scans/changes.js';
import { isoTime } from '../time.js';

const SCANS_PER_STATEMENT = 10_000;

const toUser = (row) => ({
  id: row.id,
  email: row.email,
  displayName: row.displayName,
  language: row.language,
  createdAt: isoTime(row.createdAt),
  pushToken: row.pushToken,
  notifySuspicious: Boolean(row.notifySuspicious),
  notifyUpdates: Boolean(row.notifyUpdates),
  autoOpenSafe: Boolean(row.autoOpenSafe),
  retentionDays: row.retentionDays,
});

export async function findOrCreateUser(db, { email, language }) {
  const row = await db
    .insertInto('users')
    .values({ id: randomUUID(), email, language, createdAt: Date.now() })
    // Changes nothing, but returns the existing row and holds it against a deletion.
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
  return toUser(row);
}

export async function findUser(db, id) {
  const row = await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
  return row && toUser(row);
}

export async function updateUser(db, id, changes) {
  const columns = Object.entries(changes).map(([name, value]) => [
    name,
    typeof value === 'boolean' ? Number(value) : value,
  ]);
  if (columns.length === 0) return;
  await db.updateTable('users').set(Object.fromEntries(columns)).where('id', '=', id).execute();
}

/** In steps, so that no one statement outlasts its time limit, however long the history is. */
async function deleteHistory(trx, userId) {
  const some = trx.selectFrom('scans').select('id').where('userId', '=', userId);
  const step = trx
    .deleteFrom('scans')
    .where('userId', '=', userId)
    .where('id', 'in', some.limit(SCANS_PER_STATEMENT));
  while ((await step.executeTakeFirst()).numDeletedRows > 0);
}

/** Sessions, and any scan stored meanwhile, go with the user's row. */
export async function deleteAccount(db, id) {
  await db.transaction().execute(async (trx) => {
    // Every change to a history takes this row first, so taking it later could deadlock.
    await nextChange(trx, id);
    await deleteHistory(trx, id);
    const user = await trx
      .deleteFrom('users')
      .where('id', '=', id)
      .returning(['id', 'email'])
      .executeTakeFirst();
    if (!user) return;
    await trx.deleteFrom('signIns').where('email', '=', user.email).execute();
    await forgetLimitsOf(trx, user);
  });
  await scrubDeletedRows(db);
}
