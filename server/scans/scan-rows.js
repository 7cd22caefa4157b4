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

export const toRow = ({ userId, id, target, createdAt, completedAt, ...scan }) => ({
  userId,
  id,
  target,
  ...toColumns(FIELDS, scan),
  createdAt,
  completedAt,
});

export const toScan = (row) => ({
  id: row.id,
  target: row.target,
  verdict: verdictFor(row.phishingScore),
  ...fromColumns(FIELDS, row),
  createdAt: isoTime(row.createdAt),
  completedAt: isoTime(row.completedAt),
});
