import { queueDeletion } from '@/features/checks/scans.repository';
import { callAsUser } from '@/features/session/session.api';
import { onSessionEnd, wantSync, writeAsUser } from '@/features/session/session.store';
import { isoTime } from '@/lib/api-client';
import { insertRows, readAll, write, writeTogether } from '@/lib/database';

import { readFeedCursor } from './feed';

const SENT_AT_ONCE = 6;

/** Deletions that can still be undone. The server is not told yet, since it never takes one back. */
const undoableIds = new Set();
onSessionEnd(() => undoableIds.clear());

/** The scan's row, and the rows that its deletion takes along, by table. */
async function rowsLostWith({ id, userId, normalizedTarget }) {
  const select = (table, column, value) =>
    readAll(`SELECT * FROM ${table} WHERE userId = ? AND ${column} = ?`, [userId, value]);
  return {
    scans: await select('scans', 'id', id),
    alerts: await select('alerts', 'id', id),
    verdictCache: await select('verdictCache', 'normalizedTarget', normalizedTarget),
  };
}

/** Deletes the scan here at once, and gives a function that brings it back within `withinMs`. */
export async function deleteUndoably(scan, withinMs) {
  const { id, userId } = scan;
  const lost = await rowsLostWith(scan);
  undoableIds.add(id);
  const timer = setTimeout(() => undoableIds.delete(id) && wantSync(), withinMs);
  await queueDeletion(scan);

  return async function undo() {
    clearTimeout(timer);
    await writeAsUser(userId, async (run) => {
      if (!undoableIds.has(id)) return;
      // The feed takes the id off the queue if another phone has deleted the scan too.
      if ((await run('DELETE FROM unsentDeletions WHERE scanId = ?', [id])) === 0) return;
      for (const [table, rows] of Object.entries(lost)) await insertRows(run, table, rows);
    }).finally(() => undoableIds.delete(id));
  };
}

/** Has the server delete what was made before a time, and what its feed gave up to `cursor`. */
export function queueClear(run, userId, { madeBefore, cursor = '' }) {
  return run(
    `INSERT INTO unsentClears (userId, cursor, madeBefore) VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET madeBefore = max(ifnull(madeBefore, 0), excluded.madeBefore)`,
    [userId, cursor, madeBefore],
  );
}

/**
 * Deletes everything made so far, on any phone, however late the server is told. Time is not exact
 * between phones, so what this one shows also goes by the feed's cursor, or else by id.
 */
export function clearHistory(userId) {
  const madeBefore = Date.now();
  undoableIds.clear();
  return writeTogether(async (run) => {
    await queueClear(run, userId, { madeBefore, cursor: await readFeedCursor(userId) });
    await run('DELETE FROM verdictCache WHERE userId = ?', [userId]);
    await run(
      `INSERT INTO unsentDeletions (scanId, userId)
       SELECT id, userId FROM scans WHERE userId = ? AND NOT wasInFeed`,
      [userId],
    );
    await run('DELETE FROM scans WHERE userId = ?', [userId]);
  });
}

async function readUnsent(userId) {
  const clears = await readAll('SELECT * FROM unsentClears WHERE userId = ?', [userId]);
  const rows = await readAll('SELECT scanId FROM unsentDeletions WHERE userId = ? LIMIT ?', [
    userId,
    SENT_AT_ONCE + undoableIds.size,
  ]);
  const ids = rows.map((row) => row.scanId).filter((id) => !undoableIds.has(id));
  return clears.length + ids.length > 0 ? { clears, ids } : null;
}

export const hasUnsentDeletions = async (userId) => (await readUnsent(userId)) !== null;

async function sendClear({ userId, cursor, madeBefore }, call) {
  // Release 0.1.0 queued a cursor alone.
  const times = madeBefore && { before: isoTime(madeBefore), sentAt: isoTime(Date.now()) };
  await call(userId, 'DELETE', '/scans', { query: { cursor, ...times } });
  await write('DELETE FROM unsentClears WHERE userId = ? AND cursor = ? AND madeBefore IS ?', [
    userId,
    cursor,
    madeBefore,
  ]);
}

/** A deletion leaves the queue only once the server has taken it. `call` is like callAsUser. */
export async function sendDeletions(userId, call = callAsUser) {
  for (let unsent; (unsent = await readUnsent(userId));) {
    for (const clear of unsent.clears) await sendClear(clear, call);
    await Promise.all(unsent.ids.map((id) => call(userId, 'DELETE', `/scans/${id}`)));
    await write('DELETE FROM unsentDeletions WHERE scanId IN (SELECT value FROM json_each(?))', [
      JSON.stringify(unsent.ids),
    ]);
  }
}
