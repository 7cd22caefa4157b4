import { readOne } from './database';

/** How far a piece of background work has got for a user, as text; '' before it has begun. */
export async function readBookmark(userId, name) {
  const sql = 'SELECT value FROM bookmarks WHERE userId = ? AND name = ?';
  return (await readOne(sql, [userId, name]))?.value ?? '';
}

/** `run` is a transaction's, so that a bookmark moves together with the work that it marks. */
export function moveBookmark(run, userId, name, value) {
  return run('INSERT OR REPLACE INTO bookmarks VALUES (?, ?, ?)', [userId, name, String(value)]);
}
