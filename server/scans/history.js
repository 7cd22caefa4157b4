import { commit } from '../database/commit.js';
import { prepared } from '../database/prepared.js';
import { fromCursor, isAfter, nextChange, toCursor } from './changes.js';
import { CONTENT_COLUMNS, isTombstone, toScan } from './scan-rows.js';

const COLUMNS = ['userId', 'id', 'change', ...CONTENT_COLUMNS];

const selectScan = prepared((db, slot) =>
  db.selectFrom('scans').selectAll().where('userId', '=', slot.userId).where('id', '=', slot.id),
);

const insertScan = prepared((db, slot) =>
  db
    .insertInto('scans')
    .values(Object.fromEntries(COLUMNS.map((column) => [column, slot[column]])))
    .onConflict((conflict) => conflict.columns(['userId', 'id']).doNothing())
    .returning('id'),
);

/** The row under this id, which may be a tombstone, or undefined. */
export async function findScanRow(db, { userId, id }) {
  const [row] = await selectScan(db, { userId, id });
  return row;
}

/**
 * Resolves, once it is on disk, to the row that now holds this id: the given one, or else an
 * earlier scan or tombstone. Undefined if the account is gone.
 */
export function saveScanRow(db, row) {
  return commit(db, async (trx) => {
    const change = await nextChange(trx, row.userId);
    if (change === undefined) return undefined;
    const inserted = await insertScan(trx, { ...row, change });
    return inserted.length > 0 ? row : findScanRow(trx, row);
  });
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
  };
}
