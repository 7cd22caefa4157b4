import { randomBytes } from 'node:crypto';
import { commit } from './database/commit.js';
import { isOutage, isUnwritable } from './database/outage.js';

// More than any one check stores, so that the last few free pages do not pass for room.
const TRIAL_BYTES = 48 * 1024;

const tryWriting = (db) =>
  commit(db, async (trx) => {
    const filler = randomBytes(TRIAL_BYTES).toString('base64');
    await trx.insertInto('trialWrites').values({ filler }).execute();
    await trx.deleteFrom('trialWrites').execute();
  });

/**
 * `GET /health`. A full disk still answers reads, so once a write has failed for want of room, the
 * route tries writing until that works again. Call this before any other route is registered.
 */
export async function healthRoute(app, db) {
  let hasRoom = true;
  const notice = (error) => (hasRoom &&= !isUnwritable(error));

  await tryWriting(db).catch((error) => {
    if (!isOutage(error)) throw error;
    notice(error);
  });
  app.addHook('onError', async (request, reply, error) => notice(error));

  app.get('/health', async () => {
    if (hasRoom) {
      await db.selectFrom('users').select('id').limit(1).execute();
    } else {
      await tryWriting(db);
      hasRoom = true;
    }
    return { status: 'ok' };
  });
}
