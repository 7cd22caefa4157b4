import { readOne } from './database';

/** How far a piece of background work has got for a user, as text; '' before it has begun. */
export async function readProgress(userId, name) {
  const sql = 'SELECT value FROM syncProgress WHERE userId = ? AND name = ?';
  return (await readOne(sql, [userId, name]))?.value ?? '';
}

/** `run` is a transaction's, so that progress is saved together with the work that made it. */
export function saveProgress(run, userId, name, value) {
  return run('INSERT OR REPLACE INTO syncProgress VALUES (?, ?, ?)', [userId, name, String(value)]);
}
