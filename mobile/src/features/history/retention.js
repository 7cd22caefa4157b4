import { millisecondsInDay } from 'date-fns/constants';

import { useSession } from '@/features/session/session.store';
import { writeAsUser } from '@/features/session/write-as-user';
import { moveBookmark, readBookmark } from '@/lib/bookmarks';
import { readOne, write } from '@/lib/database';

import { rewindFeed } from './feed';

const BOOKMARK = 'expiredBefore';
const OLD_SCANS = 'FROM scans WHERE userId = ? AND createdAt < ?';

const oldestKept = (days) => (days ? Date.now() - days * millisecondsInDay : 0);

export async function countScansOlderThan(userId, days) {
  const { count } = await readOne(`SELECT count(*) AS count ${OLD_SCANS}`, [
    userId,
    oldestKept(days),
  ]);
  return count;
}

/** For when the user has agreed to it: these scans go from every phone, whatever is chosen later. */
export function deleteScansOlderThan(userId, days) {
  return write(`INSERT INTO unsentDeletions (scanId, userId) SELECT id, userId ${OLD_SCANS}`, [
    userId,
    oldestKept(days),
  ]);
}

/**
 * Removes expired scans and cache entries from this phone only; the server expires its own. A phone
 * with a wrong clock or an outdated setting therefore destroys nothing, and once it knows better it
 * fetches what it removed too early.
 */
export function applyRetention(userId) {
  return writeAsUser(userId, async (run) => {
    const cutoff = oldestKept(useSession.getState().user.retentionDays);
    const hasRemovedTooMuch = cutoff < Number(await readBookmark(userId, BOOKMARK));
    if (hasRemovedTooMuch) await rewindFeed(run, userId);
    const removed = await run(`DELETE ${OLD_SCANS}`, [userId, cutoff]);
    if (removed > 0 || hasRemovedTooMuch) await moveBookmark(run, userId, BOOKMARK, cutoff);
    await run('DELETE FROM verdictCache WHERE expiresAt <= ?', [Date.now()]);
  });
}
