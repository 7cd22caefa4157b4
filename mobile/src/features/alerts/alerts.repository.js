import { named } from '@/features/checks/scan-rows';
import { writeAsUser } from '@/features/session/session.store';
import { readAll, readOne, write } from '@/lib/database';

const INBOX_SIZE = 200;
// After signing in again, an alert waits for its scan to come back from the server.
const INBOX = `SELECT alerts.*, normalizedTarget AS target, type
  FROM alerts LEFT JOIN scans ON scans.id = scanId
  WHERE alerts.userId = ? AND (scanId IS NULL OR scans.id IS NOT NULL)
  ORDER BY receivedAt DESC, alerts.rowid DESC LIMIT ${INBOX_SIZE}`;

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
export const listAlerts = (userId) => readAll(INBOX, [userId]);

export const hasUnreadAlerts = async (userId) =>
  Boolean(await readOne(`SELECT 1 FROM (${INBOX}) WHERE NOT read`, [userId]));

export const findAlert = (userId, id) =>
  readOne('SELECT * FROM alerts WHERE userId = ? AND id = ?', [userId, id]);

export const markRead = ({ userId, id }) =>
  write('UPDATE alerts SET read = 1 WHERE userId = ? AND id = ? AND NOT read', [userId, id]);
