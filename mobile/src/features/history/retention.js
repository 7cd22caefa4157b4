import { millisecondsInDay } from 'date-fns/constants';

import { callAsUser } from '@/features/session/session.api';
import { useSession, writeAsUser } from '@/features/session/session.store';
import { ApiError, isoTime } from '@/lib/api-client';
import { readOne } from '@/lib/database';
import { readProgress, saveProgress } from '@/lib/sync-progress';

import { queueClear, sendDeletions } from './deletions';
import { rewindFeed } from './feed';

const EXPIRED_BEFORE = 'expiredBefore';
const OLD_SCANS = 'FROM scans WHERE userId = ? AND createdAt < ?';
// Someone is waiting for the question that the count goes into.
const COUNT_WITHIN_MS = 3000;

const oldestKept = (days) => (days ? Date.now() - days * millisecondsInDay : 0);

async function countEverywhere(userId, cutoff) {
  await sendDeletions(userId);
  const query = { before: isoTime(cutoff), sentAt: isoTime(Date.now()) };
  const onServer = await callAsUser(userId, 'GET', '/scans/count', { query });
  const here = await readOne(`SELECT count(*) AS count ${OLD_SCANS}`, [userId, cutoff]);
  return Math.max(onServer.count, here.count);
}

/** Null if the server does not say, since it may hold scans that this phone lacks. */
export async function countScansOlderThan(userId, days) {
  let timer;
  const tooLate = new Promise((resolve) => (timer = setTimeout(resolve, COUNT_WITHIN_MS, null)));
  try {
    return await Promise.race([countEverywhere(userId, oldestKept(days)), tooLate]);
  } catch (error) {
    if (error instanceof ApiError) return null;
    throw error;
  } finally {
    clearTimeout(timer);
  }
}

/** Removes this phone's copies, and fetches again what an earlier, later cutoff removed. */
async function expireBefore(run, userId, cutoff) {
  const hasRemovedTooMuch = cutoff < Number(await readProgress(userId, EXPIRED_BEFORE));
  if (hasRemovedTooMuch) await rewindFeed(run, userId);
  const removed = await run(`DELETE ${OLD_SCANS}`, [userId, cutoff]);
  if (removed > 0 || hasRemovedTooMuch) await saveProgress(run, userId, EXPIRED_BEFORE, cutoff);
}

/** For when the user has agreed to it: these scans go from every phone, whatever is chosen later. */
export function deleteScansOlderThan(userId, days) {
  const cutoff = oldestKept(days);
  return writeAsUser(userId, async (run) => {
    await queueClear(run, userId, { madeBefore: cutoff });
    await expireBefore(run, userId, cutoff);
  });
}

/**
 * Removes expired scans and cache entries from this phone only; the server expires its own. A phone
 * with a wrong clock or an outdated setting therefore destroys nothing, and once it knows better it
 * fetches what it removed too early.
 */
export function applyRetention(userId) {
  return writeAsUser(userId, async (run) => {
    await expireBefore(run, userId, oldestKept(useSession.getState().user.retentionDays));
    await run('DELETE FROM verdictCache WHERE expiresAt <= ?', [Date.now()]);
  });
}
