import { answerColumns, requestColumns } from '@/features/checks/scan-rows';
import { writeAsUser } from '@/features/session/write-as-user';
import { moveBookmark, readBookmark } from '@/lib/bookmarks';

// This phone's copy of the server's feed of changes.

const BOOKMARK = 'feed';

export const readFeedCursor = (userId) => readBookmark(userId, BOOKMARK);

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
function addScans(run, rows) {
  const columns = Object.keys(rows[0]);
  return run(
    `INSERT INTO scans (${columns})
     SELECT ${columns.map((column) => `value ->> '${column}'`)} FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET wasInFeed = 1 WHERE userId = excluded.userId`,
    [JSON.stringify(rows)],
  );
}

/** Stores the page that the server gave after `cursor`, unless the feed has since been rewound. */
export function storePage(userId, cursor, { scans, deletedIds, nextCursor }) {
  return writeAsUser(userId, async (run) => {
    if (nextCursor === cursor || (await readFeedCursor(userId)) !== cursor) return;
    const rows = scans.map((scan) => toRow(userId, scan));
    if (rows.length > 0) await addScans(run, rows);
    // The plus keeps SQLite on the ids, instead of reading all of this user's scans.
    await run('DELETE FROM scans WHERE id IN (SELECT value FROM json_each(?)) AND +userId = ?', [
      JSON.stringify(deletedIds),
      userId,
    ]);
    await moveBookmark(run, userId, BOOKMARK, nextCursor);
  });
}

/** Makes the next sync read the feed from its start. `run` is a transaction's. */
export async function rewindFeed(run, userId) {
  await run('UPDATE scans SET wasInFeed = 0 WHERE userId = ?', [userId]);
  await moveBookmark(run, userId, BOOKMARK, '');
}
