import { commit } from '../database/commit.js';
import { prepared, preparedWrite } from '../database/prepared.js';
import { fromCursor, isAfter, nextChange, toCursor } from './changes.js';
import { ERASED } from './deletion.js';
import { CONTENT_COLUMNS, isTombstone, toScan } from './scan-rows.js';

const COLUMNS = ['userId', 'id', 'change', ...CONTENT_COLUMNS];

// If our clock has been set back, a clearing must not take the checks that are still to come.
const isPast = (time) => time !== null && time <= Date.now();

const selectScan = prepared((db, slot) =>
  db.selectFrom('scans').selectAll().where('userId', '=', slot.userId).where('id', '=', slot.id),
);

const insertScan = preparedWrite((db, slot) =>
  db
    .insertInto('scans')
    .values(Object.fromEntries(COLUMNS.map((column) => [column, slot[column]])))
    .onConflict((conflict) => conflict.columns(['userId', 'id']).doNothing()),
);

/** The row under this id, which may be a tombstone, or undefined. */
export async function findScanRow(db, { userId, id }) {
  const [row] = await selectScan(db, { userId, id });
  return row;
}

/**
 * Resolves, once it is on disk, to the row that now holds this id: the given one, or else an
 * earlier scan or tombstone. Undefined if the account is gone. A scan that was certainly made
 * before the history was last cleared, by `madeBy`, is stored as a tombstone.
 */
export function saveScanRow(db, scanRow, madeBy) {
  return commit(db, async (trx) => {
    const { change, clearedBefore } = await nextChange(trx, scanRow.userId);
    if (change === undefined) return undefined;
    const isCleared = isPast(clearedBefore) && madeBy < clearedBefore;
    const row = isCleared ? { ...scanRow, ...ERASED } : scanRow;
    const isNew = await insertScan(trx, Object.assign(row, { change }));
    return isNew ? row : findScanRow(trx, row);
  });
}

/** An age and not a time, so that a phone can place it on its own clock. */
async function msSinceCleared(db, userId) {
  const { clearedBefore = null } =
    (await db
      .selectFrom('users')
      .select('clearedBefore')
      .where('id', '=', userId)
      .executeTakeFirst()) ?? {};
  return isPast(clearedBefore) ? Date.now() - clearedBefore : undefined;
}

/** One page of what changed after `cursor`, oldest change first. */
export async function readFeed(db, userId, { cursor, limit }) {
  const from = fromCursor(cursor);
  const rows = await db
    .selectFrom('scans')
    .select(['id', 'change', ...CONTENT_COLUMNS])
    .where('userId', '=', userId)
    .where(isAfter(from))
    .orderBy('change')
    .orderBy('id')
    .limit(limit + 1)
    .execute();
  const page = rows.slice(0, limit);
  return {
    scans: page.filter((row) => !isTombstone(row)).map(toScan),
    deletedIds: page.filter(isTombstone).map((row) => row.id),
    nextCursor: toCursor(page.at(-1) ?? from),
    hasMore: rows.length > limit,
    msSinceCleared: await msSinceCleared(db, userId),
  };
}

export async function countScans(db, userId, createdBefore) {
  const { count } = await db
    .selectFrom('scans')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('userId', '=', userId)
    .where('createdAt', '<', createdBefore)
    .executeTakeFirstOrThrow();
  return count;
}
