import { answerColumns, requestColumns } from '@/features/checks/scan-rows';
import { writeAsUser } from '@/features/session/session.store';
import { insertRows, readOne } from '@/lib/database';
import { readProgress, saveProgress } from '@/lib/sync-progress';

// This phone's copy of the server's feed of changes.

const CURSOR = 'feed';
const HAS_MORE = 'feedHasMore';

export const readFeedCursor = (userId) => readProgress(userId, CURSOR);

/** False until the feed has been read to its end, so while checks may be missing from the phone. */
export async function hasWholeFeed(userId) {
  return (await readFeedCursor(userId)) !== '' && (await readProgress(userId, HAS_MORE)) !== 'true';
}

const toRow = (userId, scan) => ({
  ...requestColumns({
    ...scan,
    userId,
    rawInput: scan.target,
    normalizedTarget: scan.target,
    fragment: '',
    createdAt: Date.parse(scan.createdAt),
  }),
  ...answerColumns(scan),
  status: 'complete',
  completedAt: Date.parse(scan.completedAt),
  syncedAt: Date.now(),
  wasInFeed: 1,
});

/** A scan that is here already stays as it is: failed if it failed, and with its fragment. */
function addScans(run, userId, scans) {
  const rows = scans.map((scan) => toRow(userId, scan));
  return insertRows(run, 'scans', rows, 'UPDATE SET wasInFeed = 1 WHERE userId = excluded.userId');
}

async function removeScans(run, userId, ids) {
  if (ids.length === 0) return;
  // The plus keeps SQLite on the ids, instead of reading all of this user's rows.
  const listed = 'IN (SELECT value FROM json_each(?)) AND +userId = ?';
  await run(`DELETE FROM scans WHERE id ${listed}`, [JSON.stringify(ids), userId]);
  await run(`DELETE FROM unsentDeletions WHERE scanId ${listed}`, [JSON.stringify(ids), userId]);
}

/** The feed cannot list pending and failed scans as cleared, if the server never had them. */
function removeUnansweredScans(run, userId, madeBefore) {
  return run('DELETE FROM scans WHERE userId = ? AND verdict IS NULL AND createdAt < ?', [
    userId,
    madeBefore,
  ]);
}

/** Alerts outlast a sign-out without their scans, and some of those scans never come back. */
function removeAlertsOfLostScans(run, userId) {
  return run(
    `DELETE FROM alerts WHERE userId = ? AND scanId IS NOT NULL
     AND NOT EXISTS (SELECT 1 FROM scans WHERE id = alerts.scanId)`,
    [userId],
  );
}

/**
 * Stores the page that the server gave after `cursor` when it was asked at `askedAt`, unless the
 * feed has since been rewound or the history cleared.
 */
export function storePage(userId, { cursor, askedAt }, page) {
  const { scans, deletedIds, nextCursor, hasMore, msSinceCleared } = page;
  return writeAsUser(userId, async (run) => {
    if ((await readFeedCursor(userId)) !== cursor) return;
    if (await readOne('SELECT 1 FROM unsentClears WHERE userId = ?', [userId])) return;
    if (msSinceCleared >= 0) await removeUnansweredScans(run, userId, askedAt - msSinceCleared);
    if (nextCursor === cursor && (await hasWholeFeed(userId))) return;
    await addScans(run, userId, scans);
    await removeScans(run, userId, deletedIds);
    if (!hasMore) await removeAlertsOfLostScans(run, userId);
    await saveProgress(run, userId, CURSOR, nextCursor);
    await saveProgress(run, userId, HAS_MORE, hasMore);
  });
}

/** Makes the next sync read the feed from its start. `run` is a transaction's. */
export async function rewindFeed(run, userId) {
  await run('UPDATE scans SET wasInFeed = 0 WHERE userId = ?', [userId]);
  await saveProgress(run, userId, CURSOR, '');
}
