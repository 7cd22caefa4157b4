import { callAsUser } from '@/features/session/session.api';
import { ApiError } from '@/lib/api-client';

import { sendDeletions } from './deletions';
import { readFeedCursor, storePage } from './feed';

const isPage = (reply) =>
  Array.isArray(reply?.scans) && Array.isArray(reply.deletedIds) && Boolean(reply.nextCursor);

/** Deletions go before each page is pulled, so that the feed cannot bring a deleted scan back. */
export async function syncHistory(userId) {
  let page;
  do {
    await sendDeletions(userId);
    const cursor = await readFeedCursor(userId);
    page = await callAsUser(userId, 'GET', '/scans', { query: { cursor } });
    if (!isPage(page)) throw new ApiError('refused');
    await storePage(userId, cursor, page);
  } while (page.hasMore);
}
