import { readAll, readOne, write } from '@/lib/database';

import { judgementColumns, named, parseRow } from './scan-rows';

export function insertPendingScan(scan) {
  return write(
    `INSERT OR IGNORE INTO scans
       (id, userId, type, source, rawInput, normalizedTarget, fragment, createdAt, status)
     VALUES
       ($id, $userId, $type, $source, $rawInput, $normalizedTarget, $fragment, $createdAt, 'pending')`,
    named(scan),
  );
}

/** False when the scan has failed or been deleted meanwhile: a late reply revives neither. */
export async function completePendingScan(id, reply) {
  const changed = await write(
    `UPDATE scans SET status = 'complete', obstacle = NULL, finalUrl = $finalUrl, domain = $domain,
       verdict = $verdict, phishingScore = $phishingScore, reason = $reason, reasonKey = $reasonKey,
       reasonValues = $reasonValues, signals = $signals, modelVersion = $modelVersion,
       completedAt = $now, syncedAt = $now
     WHERE id = $id AND status = 'pending'`,
    named({
      ...judgementColumns(reply),
      id,
      domain: reply.domain ?? null,
      modelVersion: reply.modelVersion ?? null,
      now: Date.now(),
    }),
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
