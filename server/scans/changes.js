import { sql } from 'kysely';
import { prepared } from '../database/prepared.js';

// Each row of a user's history has a position: the number of the change that last wrote it, then
// its id. A cursor is a position, and the feed is the rows after it.

export const START = { change: 0, id: '' };
export const CURSOR_PATTERN = /^(\d{1,15}\.[\w-]{0,64})?$/;

export const toCursor = ({ change, id }) => `${change}.${id}`;

export function fromCursor(cursor) {
  if (!cursor) return START;
  const [change, id] = cursor.split('.');
  return { change: Number(change), id };
}

export const isAfter = ({ change, id }) => sql`(change, id) > (${change}, ${id})`;

// Never behind the clock, so that cursors still work on a database restored from a backup.
const advanceChange = prepared((db, slot) =>
  db
    .updateTable('users')
    .set({
      lastChange: sql`case when last_change < ${slot.now} then ${slot.now} else last_change + 1 end`,
    })
    .where('id', '=', slot.userId)
    .returning(['lastChange as change', 'clearedBefore']),
);

/**
 * Numbers a change to a user's history: `{ change, clearedBefore }`, or `{}` if the account is gone.
 * This locks the user's row until `trx` ends, so changes commit in the order of their numbers,
 * whichever server makes them, and a reader can never pass one that is still to appear.
 */
export async function nextChange(trx, userId) {
  const [user] = await advanceChange(trx, { userId, now: Date.now() });
  return user ?? {};
}
