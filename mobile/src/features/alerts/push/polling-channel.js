import { syncSettings } from '@/features/account/account-settings';
import { callAsUser } from '@/features/session/session.api';
import { onSyncWanted, writeAsUser } from '@/features/session/session.store';
import { ApiError } from '@/lib/api-client';
import { repeatWhileOpen } from '@/lib/repeat-while-open';
import { readProgress, saveProgress } from '@/lib/sync-progress';

const POLL_EVERY_MS = 60_000;
const PROGRESS = 'announcements';

async function poll(userId, handler) {
  const after = await readProgress(userId, PROGRESS);
  const reply = await callAsUser(userId, 'GET', '/announcements', { query: { after } });
  if (!Array.isArray(reply?.announcements)) throw new ApiError('refused');
  // An update is kept or dropped for good, by a setting that another phone may have just changed.
  if (reply.announcements.length > 0) await syncSettings(userId);

  for (const { id, title, body, articleUrl, publishedAt } of reply.announcements) {
    const sentAt = Date.parse(publishedAt);
    await handler({ kind: 'security_update', id, title, body, articleUrl, sentAt });
  }
  if (reply.nextCursor === after) return;
  await writeAsUser(userId, (run) => saveProgress(run, userId, PROGRESS, reply.nextCursor));
}

/** The PushChannel that asks our own server for announced updates while the app is open. */
export const createPollingChannel = (userId) => ({
  // The server sends nothing to any one phone, so all of a user's phones share a token.
  register: async () => `polling:${userId}`,
  onMessage(handler) {
    const { runNow, stop } = repeatWhileOpen([() => poll(userId, handler)], POLL_EVERY_MS);
    const stoppers = [stop, onSyncWanted(runNow)];
    return () => stoppers.forEach((stopOne) => stopOne());
  },
});
