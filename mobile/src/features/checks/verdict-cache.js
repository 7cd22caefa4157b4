import { JUDGEMENT_FIELDS } from '@engine';

import { readOne, write } from '@/lib/database';

import { answerColumns, asValues, named, parseRow } from './scan-rows';

const LIFETIME_MS = 24 * 60 * 60 * 1000;

export function cacheVerdict({ userId, normalizedTarget }, reply) {
  const expiresAt = Date.now() + LIFETIME_MS;
  const row = { userId, normalizedTarget, ...answerColumns(reply, JUDGEMENT_FIELDS), expiresAt };
  return write(`INSERT OR REPLACE INTO verdictCache ${asValues(row)}`, named(row));
}

/** A scan that waits for the server, with the cached judgement filled in if there is a fresh one. */
export async function withCachedVerdict(scan) {
  const isWaiting = scan.status === 'pending' && scan.obstacle !== null;
  if (!isWaiting) return scan;
  const cached = await readOne(
    'SELECT * FROM verdictCache WHERE userId = ? AND normalizedTarget = ? AND expiresAt > ?',
    [scan.userId, scan.normalizedTarget, Date.now()],
  );
  return cached ? { ...scan, ...parseRow(cached, JUDGEMENT_FIELDS), isFromCache: true } : scan;
}
