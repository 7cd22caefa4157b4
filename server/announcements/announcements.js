import { randomUUID } from 'node:crypto';
import { isoTime } from '../time.js';

const PAGE_SIZE = 100;

async function lastPosition(db) {
  const { last } = await db
    .selectFrom('announcements')
    .select(({ fn }) => fn.max('position').as('last'))
    .executeTakeFirstOrThrow();
  return last ?? 0;
}

/** Publishes a security update to everyone, or to those who read `language`. */
export async function publishAnnouncement(db, { title, body, articleUrl, language }) {
  const announcement = { id: randomUUID(), title, body, articleUrl, language };
  // A position is taken only once the one before it is committed, so no reader passes over one.
  let published;
  while (!published) {
    published = await db
      .insertInto('announcements')
      .values({ ...announcement, position: (await lastPosition(db)) + 1, publishedAt: Date.now() })
      .onConflict((conflict) => conflict.column('position').doNothing())
      .returning('id')
      .executeTakeFirst();
  }
}

/** What was published after the cursor `after`, and since the user's account was made. */
export async function readAnnouncements(db, userId, after) {
  const last = await lastPosition(db);
  const rows = await db
    .selectFrom(['announcements as news', 'users'])
    .select(['news.id', 'title', 'body', 'articleUrl', 'publishedAt', 'position'])
    .where('users.id', '=', userId)
    .where('position', '>', Number(after ?? 0))
    .where('position', '<=', last)
    .whereRef('publishedAt', '>=', 'users.createdAt')
    .where((eb) =>
      eb('news.language', 'is', null).or('news.language', '=', eb.ref('users.language')),
    )
    .orderBy('position')
    .limit(PAGE_SIZE)
    .execute();
  return {
    announcements: rows.map(({ position, ...row }) => ({
      ...row,
      publishedAt: isoTime(row.publishedAt),
    })),
    nextCursor: String(rows.length === PAGE_SIZE ? rows.at(-1).position : last),
  };
}
