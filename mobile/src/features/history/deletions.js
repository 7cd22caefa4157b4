import { callAsUser } from '@/features/session/session.api';
import { readAll, readOne, write, writeTogether } from '@/lib/database';

import { readFeedCursor } from './feed';

const SENT_AT_ONCE = 6;

/**
 * Deletes what this phone holds, and nothing that it has not seen, however late the server is told:
 * what the feed has listed goes by the feed's cursor, and the rest by id.
 */
export function clearHistory(userId) {
  return writeTogether(async (run) => {
    const cursor = await readFeedCursor(userId);
    if (cursor) await run('INSERT OR IGNORE INTO unsentClears VALUES (?, ?)', [userId, cursor]);
    await run(
      `INSERT INTO unsentDeletions (scanId, userId)
       SELECT id, userId FROM scans WHERE userId = ? AND NOT wasInFeed`,
      [userId],
    );
    await run('DELETE FROM scans WHERE userId = ?', [userId]);
  });
}

export async function hasUnsentDeletions(userId) {
  const found = await readOne(
    `SELECT 1 FROM unsentDeletions WHERE userId = $userId
     UNION ALL SELECT 1 FROM unsentClears WHERE userId = $userId LIMIT 1`,
    { $userId: userId },
  );
  return Boolean(found);
}

async function sendClears(userId) {
  const clears = await readAll('SELECT cursor FROM unsentClears WHERE userId = ?', [userId]);
  for (const { cursor } of clears) {
    await callAsUser(userId, 'DELETE', '/scans', { query: { cursor } });
    await write('DELETE FROM unsentClears WHERE userId = ? AND cursor = ?', [userId, cursor]);
  }
}

async function sendSomeIds(userId) {
  const rows = await readAll('SELECT scanId FROM unsentDeletions WHERE userId = ? LIMIT ?', [
    userId,
    SENT_AT_ONCE,
  ]);
  const ids = rows.map((row) => row.scanId);
  await Promise.all(ids.map((id) => callAsUser(userId, 'DELETE', `/scans/${id}`)));
  await write('DELETE FROM unsentDeletions WHERE scanId IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}

/** A deletion leaves the queue only once the server has taken it. */
export async function sendDeletions(userId) {
  while (await hasUnsentDeletions(userId)) {
    await sendClears(userId);
    await sendSomeIds(userId);
  }
}
