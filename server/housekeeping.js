import { setTimeout } from 'node:timers/promises';
import { removeExpiredSessions } from './accounts/sessions.js';
import { scrubDeletedRows } from './database/scrub.js';
import { removeSpentWindows } from './limits/rate-limits.js';
import { logError } from './log.js';
import { applyRetention } from './scans/deletion.js';
import { removeExpiredSignIns } from './sign-in/attempts.js';
import { DAY_MS, MINUTE_MS } from './time.js';

const RETRY_MS = 10 * MINUTE_MS;

/** Resolves to the time until the next round. */
async function tidy(db, signal) {
  try {
    // For an account that was deleted just before the last stop.
    await scrubDeletedRows(db);
    await removeExpiredSessions(db);
    await removeExpiredSignIns(db);
    await removeSpentWindows(db);
    await applyRetention(db, signal);
    return DAY_MS;
  } catch (error) {
    logError('housekeeping-failed', error);
    return RETRY_MS;
  }
}

/**
 * Removes what has expired, now and then daily. Every server does, since doing it twice is
 * harmless. Returns a function that stops it and resolves when it has stopped.
 */
export function startHousekeeping(db) {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function run() {
    while (!signal.aborted) {
      const pause = await tidy(db, signal);
      // The wait rejects only when it is cut short by stopping.
      await setTimeout(pause, undefined, { signal }).catch(() => {});
    }
  }

  const running = run();
  return () => {
    stopping.abort();
    return running;
  };
}
