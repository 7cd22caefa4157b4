import { callAsUser } from '@/features/session/session.api';
import { writeAsUser } from '@/features/session/write-as-user';
import { ApiError } from '@/lib/api-client';
import { moveBookmark, readBookmark } from '@/lib/bookmarks';
import { repeatWhileOpen } from '@/lib/repeat-while-open';

const POLL_EVERY_MS = 60_000;
const BOOKMARK = 'announcements';

async function poll(userId, handler) {
  const after = await readBookmark(userId, BOOKMARK);
  const reply = await callAsUser(userId, 'GET', '/announcements', { query: { after } });
  if (!Array.isArray(reply?.announcements)) throw new ApiError('refused');

  for (const { id, title, body, articleUrl, publishedAt } of reply.announcements) {
    const sentAt = Date.parse(publishedAt);
    await handler({ kind: 'security_update', id, title, body, articleUrl, sentAt });
  }
  if (reply.nextCursor === after) return;
  await writeAsUser(userId, (run) => moveBookmark(run, userId, BOOKMARK, reply.nextCursor));
}

/** The PushChannel that asks our own server for announced updates while the app is open. */
export const createPollingChannel = (userId) => ({
  // The server sends nothing to any one phone, so all of a user's phones share a token.
  register: async () => `polling:${userId}`,
  onMessage: (handler) => repeatWhileOpen([() => poll(userId, handler)], POLL_EVERY_MS).stop,
});
