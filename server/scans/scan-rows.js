import {
  ANSWER_FIELDS,
  fromColumns,
  REQUEST_FIELDS,
  toColumns,
  verdictFor,
} from '../../engine/index.js';
import { isoTime } from '../time.js';

const FIELDS = { ...REQUEST_FIELDS, ...ANSWER_FIELDS };

/** What a scan holds besides its id, all of which a deletion erases. */
export const CONTENT_COLUMNS = [...Object.keys(FIELDS), 'target', 'createdAt', 'completedAt'];

export const isTombstone = (row) => row.target === null;

// Object.assign, here and on a check's way here: as spreads, these were a fifth of its time.

/** Makes a row of the fields in `parts`, of which a later one overrides an earlier. */
export function toRow(...parts) {
  const scan = Object.assign({}, ...parts);
  const { userId, id, target, createdAt, completedAt } = scan;
  return Object.assign(toColumns(FIELDS, scan), { userId, id, target, createdAt, completedAt });
}

export const toScan = (row) =>
  Object.assign(
    { id: row.id, target: row.target, verdict: verdictFor(row.phishingScore) },
    fromColumns(FIELDS, row),
    { createdAt: isoTime(row.createdAt), completedAt: isoTime(row.completedAt) },
  );
