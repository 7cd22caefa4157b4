import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { commit } from '../database/commit.js';
import { DAY_MS } from '../time.js';
import { fromCursor, isAfter, nextChange, START } from './changes.js';
import { CONTENT_COLUMNS } from './scan-rows.js';

// Small enough that other people's checks wait only a few milliseconds behind a long deletion.
const ROWS_PER_STEP = 500;

export const ERASED = Object.fromEntries(CONTENT_COLUMNS.map((column) => [column, null]));

/** Leaves a tombstone even for an id not seen yet, whose check may still be on its way. */
export function deleteScan(db, userId, id) {
  return commit(db, async (trx) => {
    const { change } = await nextChange(trx, userId);
    if (change === undefined) return;
    await trx
      .insertInto('scans')
      .values({ userId, id, change })
      .onConflict((conflict) =>
        conflict
          .columns(['userId', 'id'])
          .doUpdateSet({ ...ERASED, change })
          .where('scans.target', 'is not', null),
      )
      .execute();
  });
}

/** Erases the scans among the next rows after `from`. Resolves to where to go on, if anywhere. */
async function eraseStep(db, userId, { from, upTo, createdBefore }) {
  const rows = await db
    .selectFrom('scans')
    .select(['change', 'id', 'createdAt'])
    .where('userId', '=', userId)
    .where(isAfter(from))
    .where(({ eb, refTuple, tuple }) =>
      eb(refTuple('change', 'id'), '<=', tuple(upTo.change, upTo.id)),
    )
    .orderBy('change')
    .orderBy('id')
    .limit(ROWS_PER_STEP)
    .execute();
  const isDue = ({ createdAt }) => createdAt !== null && createdAt < createdBefore;
  const ids = rows.filter(isDue).map((row) => row.id);
  if (ids.length > 0) await commit(db, (trx) => erase(trx, userId, ids));
  return rows.length === ROWS_PER_STEP ? rows.at(-1) : undefined;
}

async function erase(trx, userId, ids) {
  const { change } = await nextChange(trx, userId);
  if (change === undefined) return;
  await trx
    .updateTable('scans')
    .set({ ...ERASED, change })
    .where('userId', '=', userId)
    .where('id', 'in', ids)
    .where('target', 'is not', null)
    .execute();
}

async function eraseInSteps(db, userId, { upTo, createdBefore = Infinity, signal }) {
  let from = START;
  while (from && !signal?.aborted) {
    from = await eraseStep(db, userId, { from, upTo, createdBefore });
    await nextTurn();
  }
}

const endOfHistory = ({ lastChange }) => ({ change: lastChange + 1, id: '' });

/** From now on, a scan made before `time` is not stored. Undefined if the account is gone. */
function closeHistoryBefore(db, userId, time) {
  return commit(db, (trx) =>
    trx
      .updateTable('users')
      .set({
        clearedBefore: sql`case when cleared_before > ${time} then cleared_before else ${time} end`,
      })
      .where('id', '=', userId)
      .returning('lastChange')
      .executeTakeFirst(),
  );
}

/**
 * Clears what the feed had given up to `cursor`, and whatever was made before the time `before`,
 * even if it has yet to arrive. With neither, it clears everything so far.
 */
export async function clearScans(db, userId, { cursor, before }) {
  if (cursor !== undefined) {
    await eraseInSteps(db, userId, { upTo: fromCursor(cursor) });
    if (before === undefined) return;
  }
  const user = await closeHistoryBefore(db, userId, before ?? Date.now());
  if (user) await eraseInSteps(db, userId, { upTo: endOfHistory(user), createdBefore: before });
}

/** Deletes the scans that are older than their owners wish to keep. Safe to run twice at once. */
export async function applyRetention(db, signal) {
  const users = await db
    .selectFrom('users')
    .select(['id', 'lastChange', 'retentionDays'])
    .where('retentionDays', 'is not', null)
    .execute();
  for (const user of users) {
    const createdBefore = Date.now() - user.retentionDays * DAY_MS;
    await eraseInSteps(db, user.id, { upTo: endOfHistory(user), createdBefore, signal });
  }
}
