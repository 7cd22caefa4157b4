import { named } from '@/features/checks/scan-rows';
import { writeAsUser } from '@/features/session/write-as-user';
import { readAll, readOne, write } from '@/lib/database';

const INBOX_SIZE = 200;

/** False when the alert is here already, its scan has been deleted, or its user has left. */
export async function addAlert(alert) {
  const added = await writeAsUser(alert.userId, (run) =>
    run(
      `INSERT OR IGNORE INTO alerts (userId, id, kind, title, body, scanId, articleUrl, receivedAt)
       SELECT $userId, $id, $kind, $title, $body, $scanId, $articleUrl, $receivedAt
       WHERE $scanId IS NULL OR EXISTS (SELECT 1 FROM scans WHERE id = $scanId AND userId = $userId)`,
      named(alert),
    ),
  );
  return added > 0;
}

/** The latest alerts. One about a scan comes with that scan's `target` and `type`. */
export function listAlerts(userId) {
  return readAll(
    `SELECT alerts.*, normalizedTarget AS target, type
     FROM alerts LEFT JOIN scans ON scans.id = scanId
     WHERE alerts.userId = ? ORDER BY receivedAt DESC, alerts.rowid DESC LIMIT ?`,
    [userId, INBOX_SIZE],
  );
}

export const findAlert = (userId, id) =>
  readOne('SELECT * FROM alerts WHERE userId = ? AND id = ?', [userId, id]);

export const markRead = ({ userId, id }) =>
  write('UPDATE alerts SET read = 1 WHERE userId = ? AND id = ? AND NOT read', [userId, id]);
