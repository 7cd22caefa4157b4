import { readAll, readOne, write } from '@/lib/database';

import { answerColumns, asValues, named, parseRow, requestColumns } from './scan-rows';

export function insertPendingScan(scan) {
  const row = { ...requestColumns(scan), status: 'pending' };
  return write(`INSERT OR IGNORE INTO scans ${asValues(row)}`, named(row));
}

/** False when the scan has failed or been deleted meanwhile: a late reply revives neither. */
export async function completePendingScan(id, reply) {
  const answer = answerColumns(reply);
  const changed = await write(
    `UPDATE scans SET status = 'complete', obstacle = NULL, completedAt = $now, syncedAt = $now,
       ${Object.keys(answer).map((column) => `${column} = $${column}`)}
     WHERE id = $id AND status = 'pending'`,
    named({ ...answer, id, now: Date.now() }),
  );
  return changed > 0;
}

/** Records what stopped a pending scan, which then either waits (`pending`) or has `failed`. */
export function recordObstacle(id, { status, obstacle }) {
  return write(
    `UPDATE scans SET status = $status, obstacle = $obstacle
     WHERE id = $id AND status = 'pending' AND obstacle IS NOT $obstacle`,
    named({ id, status, obstacle }),
  );
}

export function reopenScan(id) {
  return write(
    `UPDATE scans SET status = 'pending', obstacle = NULL WHERE id = ? AND status <> 'complete'`,
    [id],
  );
}

/** Deletes the scan here at once, and leaves its id for the server to be told. */
export function queueDeletion({ id, userId }) {
  return write('INSERT OR REPLACE INTO unsentDeletions (scanId, userId) VALUES (?, ?)', [
    id,
    userId,
  ]);
}

export async function findScan(userId, id) {
  const row = await readOne('SELECT * FROM scans WHERE id = ? AND userId = ?', [id, userId]);
  return row && parseRow(row);
}

export async function listLatestScans(userId, count) {
  const rows = await readAll(
    'SELECT * FROM scans WHERE userId = ? ORDER BY createdAt DESC, id DESC LIMIT ?',
    [userId, count],
  );
  return rows.map(parseRow);
}

export async function listPendingScanIds(userId) {
  const rows = await readAll(
    `SELECT id FROM scans WHERE userId = ? AND status = 'pending' ORDER BY createdAt`,
    [userId],
  );
  return rows.map((row) => row.id);
}
