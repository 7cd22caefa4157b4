import {
  ANSWER_FIELDS,
  fromColumns,
  PHONE_FIELDS,
  REQUEST_FIELDS,
  toColumns,
  verdictFor,
} from '@engine';

const ASKED_FIELDS = { ...REQUEST_FIELDS, ...PHONE_FIELDS };
const SCAN_FIELDS = { ...ASKED_FIELDS, ...ANSWER_FIELDS };

/** The columns of a scan that has not been answered, from a scan or from what starts one. */
export function requestColumns(scan) {
  const { id, userId, normalizedTarget, createdAt } = scan;
  return { id, userId, normalizedTarget, createdAt, ...toColumns(ASKED_FIELDS, scan) };
}

/** The columns that hold these fields of the server's answer. */
export const answerColumns = (reply, fields = ANSWER_FIELDS) => ({
  ...toColumns(fields, reply),
  // The reply's own verdict is not read, so that badge and gauge cannot disagree.
  verdict: verdictFor(reply.phishingScore),
});

export const parseRow = (row, fields = SCAN_FIELDS) => ({ ...row, ...fromColumns(fields, row) });

/** expo-sqlite binds `$name` from an object whose keys carry the dollar sign. */
export const named = (values) =>
  Object.fromEntries(Object.entries(values).map(([name, value]) => [`$${name}`, value]));

/** `(a, b) VALUES ($a, $b)` */
export const asValues = (row) => `(${Object.keys(row)}) VALUES (${Object.keys(named(row))})`;
