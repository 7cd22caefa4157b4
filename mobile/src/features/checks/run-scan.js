import { currentLanguage } from '@/features/preferences/preferences.store';
import { ApiError } from '@/lib/api-client';
import { reportError } from '@/lib/crash-reports';
import { repeatWhileOpen } from '@/lib/repeat-while-open';

import { requestVerdict } from './checks.api';
import {
  completePendingScan,
  findScan,
  listPendingScanIds,
  queueDeletion,
  recordObstacle,
} from './scans.repository';
import { cacheVerdict, findCachedVerdict } from './verdict-cache';

// The server can come back while the phone's connection stays the same, so the queue also polls.
const QUEUE_EVERY_MS = 4000;

// A connection can stall for the whole time limit, while the phone has the answer from earlier.
const CACHE_AFTER_MS = 3000;

const WAITING = { status: 'pending', obstacle: 'offline' };

const runningIds = new Set();
const completionListeners = new Set();

/** Tells `listener` of each scan that this phone completes. Gives a way to stop. */
export function onScanCompleted(listener) {
  completionListeners.add(listener);
  return () => completionListeners.delete(listener);
}

async function requestOrShowCache(scan) {
  const showCache = () => recordObstacle(scan.id, WAITING).catch(reportError);
  const timer = (await findCachedVerdict(scan)) && setTimeout(showCache, CACHE_AFTER_MS);
  return requestVerdict(scan, currentLanguage()).finally(() => clearTimeout(timer));
}

async function complete(scan) {
  const reply = await requestOrShowCache(scan);
  if (!(await completePendingScan(scan.id, reply))) return;
  await cacheVerdict(scan, reply);
  const completed = await findScan(scan.userId, scan.id);
  if (completed) completionListeners.forEach((listener) => listener(completed));
}

function setbackFrom(error, isQueued) {
  if (error.kind === 'timeout') return { status: 'failed', obstacle: 'timeout' };
  if (error.kind === 'unreachable' || error.status === 401) return WAITING;
  // Nobody is watching a queued scan, so when told to come back later it waits instead of failing.
  const status = isQueued && error.retryAfterMs > 0 ? 'pending' : 'failed';
  return { status, obstacle: error.status === 429 ? 'busy' : 'server' };
}

/**
 * Asks the server about a pending scan, and stores what came of it. If the scan must go on
 * waiting, gives the error that held it up.
 */
export async function runScan(userId, id, { isQueued = false } = {}) {
  if (runningIds.has(id)) return null;
  runningIds.add(id);
  try {
    const scan = await findScan(userId, id);
    if (scan?.status === 'pending') await complete(scan);
    return null;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (error.code === 'scan-deleted') {
      await queueDeletion({ id, userId });
      return null;
    }
    const setback = setbackFrom(error, isQueued);
    await recordObstacle(id, setback);
    return setback.status === 'pending' ? error : null;
  } finally {
    runningIds.delete(id);
  }
}

/** Finishes a user's pending scans, oldest first, while the app is open. Gives a way to stop. */
export function runPendingQueue(userId) {
  async function finishPending() {
    for (const id of await listPendingScanIds(userId)) {
      const holdUp = await runScan(userId, id, { isQueued: true });
      if (holdUp) throw holdUp;
    }
  }
  return repeatWhileOpen([finishPending], QUEUE_EVERY_MS).stop;
}
