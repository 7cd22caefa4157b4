import { readOne, write } from '@/lib/database';

import { judgementColumns, named, parseRow } from './scan-rows';

const LIFETIME_MS = 24 * 60 * 60 * 1000;

export function cacheVerdict({ userId, normalizedTarget }, reply) {
  return write(
    `INSERT OR REPLACE INTO verdictCache
       (userId, normalizedTarget, finalUrl, verdict, phishingScore, reason, reasonKey, reasonValues,
        signals, expiresAt)
     VALUES
       ($userId, $normalizedTarget, $finalUrl, $verdict, $phishingScore, $reason, $reasonKey,
        $reasonValues, $signals, $expiresAt)`,
    named({
      ...judgementColumns(reply),
      userId,
      normalizedTarget,
      expiresAt: Date.now() + LIFETIME_MS,
    }),
  );
}

/** A scan that waits for the server, with the cached judgement filled in if there is a fresh one. */
export async function withCachedVerdict(scan) {
  const isWaiting = scan.status === 'pending' && scan.obstacle !== null;
  if (!isWaiting) return scan;
  const cached = await readOne(
    'SELECT * FROM verdictCache WHERE userId = ? AND normalizedTarget = ? AND expiresAt > ?',
    [scan.userId, scan.normalizedTarget, Date.now()],
  );
  return cached ? { ...scan, ...parseRow(cached), isFromCache: true } : scan;
}
