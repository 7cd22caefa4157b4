import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { isSqlite } from './database.js';
import { isOutage } from './outage.js';

// Long enough to outlast our own copying of the log, or another process's passing query.
const PAUSES_MS = [0, 10, 30, 100];
const RETRY_MS = 500;
const retries = new WeakMap();

async function emptyLog(db) {
  try {
    for (const pause of PAUSES_MS) {
      await sleep(pause);
      const { rows } = await sql`pragma wal_checkpoint(truncate)`.execute(db);
      if (rows[0].busy === 0) return true;
    }
  } catch (error) {
    if (!isOutage(error)) throw error;
  }
  return false;
}

/**
 * SQLite overwrites deleted rows, but its files keep their old pages until its log is emptied.
 * That cannot be done while another process, such as a backup, is reading them, so it is then tried
 * again in the background until it works.
 */
export async function scrubDeletedRows(db) {
  if (!isSqlite(db) || (await emptyLog(db))) return;
  // A retry fails once the database is closed. The next start scrubs, too.
  const retry = () => scrubDeletedRows(db).catch(() => {});
  clearTimeout(retries.get(db));
  retries.set(db, setTimeout(retry, RETRY_MS).unref());
}
