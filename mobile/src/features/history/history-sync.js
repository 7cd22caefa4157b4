import { create } from 'zustand';

import { callAsUser } from '@/features/session/session.api';
import { ApiError } from '@/lib/api-client';

import { sendDeletions } from './deletions';
import { readFeedCursor, storePage } from './feed';

// The most that the server gives. Each page costs a commit, which is the slow part.
const PAGE_LIMIT = 1000;

/** The id of the user whose last sync of history failed, or null. */
export const useFailedSync = create(() => null);

const isPage = (reply) =>
  Array.isArray(reply?.scans) && Array.isArray(reply.deletedIds) && Boolean(reply.nextCursor);

/** Deletions go before each page is pulled, so that the feed cannot bring a deleted scan back. */
async function sendAndPull(userId) {
  let page;
  do {
    await sendDeletions(userId);
    const cursor = await readFeedCursor(userId);
    const askedAt = Date.now();
    page = await callAsUser(userId, 'GET', '/scans', { query: { cursor, limit: PAGE_LIMIT } });
    if (!isPage(page)) throw new ApiError('refused');
    await storePage(userId, { cursor, askedAt }, page);
    useFailedSync.setState(null, true);
  } while (page.hasMore);
}

export async function syncHistory(userId) {
  try {
    await sendAndPull(userId);
  } catch (error) {
    useFailedSync.setState(userId, true);
    throw error;
  }
}
