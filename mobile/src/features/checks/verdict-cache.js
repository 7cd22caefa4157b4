import { JUDGEMENT_FIELDS } from '@engine';

import { readOne, write } from '@/lib/database';

import { answerColumns, asValues, named, parseRow } from './scan-rows';
import { findScan } from './scans.repository';

const LIFETIME_MS = 24 * 60 * 60 * 1000;

/** A verdict that rests on evidence is about one message or page, and not about the address. */
export async function cacheVerdict({ userId, normalizedTarget, evidence }, reply) {
  if (evidence) return;
  const expiresAt = Date.now() + LIFETIME_MS;
  const row = { userId, normalizedTarget, ...answerColumns(reply, JUDGEMENT_FIELDS), expiresAt };
  await write(`INSERT OR REPLACE INTO verdictCache ${asValues(row)}`, named(row));
}

/** The fresh judgement of this scan's address, or null. */
export async function findCachedVerdict({ userId, normalizedTarget, evidence }) {
  const row = await readOne(
    'SELECT * FROM verdictCache WHERE userId = ? AND normalizedTarget = ? AND expiresAt > ?',
    [userId, normalizedTarget, Date.now()],
  );
  // Evidence can only raise a score, so of all cached verdicts only Risky still holds with it.
  return row && (!evidence || row.verdict === 'risky') ? parseRow(row, JUDGEMENT_FIELDS) : null;
}

const isOutOfReach = ({ status, obstacle }) =>
  status === 'pending' ? obstacle !== null : obstacle === 'timeout';

/** A scan that the server has not answered, with the cached judgement filled in if there is one. */
export async function withCachedVerdict(scan) {
  const cached = isOutOfReach(scan) && (await findCachedVerdict(scan));
  return cached ? { ...scan, ...cached, isFromCache: true } : scan;
}

/** The same for a list, whose rows need only `id`, `userId` and `status`. */
export function withCachedVerdicts(rows) {
  return Promise.all(
    rows.map(async (row) => {
      const scan = row.status !== 'complete' && (await findScan(row.userId, row.id));
      return scan ? withCachedVerdict(scan) : row;
    }),
  );
}
