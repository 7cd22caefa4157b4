import { create } from 'zustand';

import { callAsUser } from '@/features/session/session.api';
import { ApiError } from '@/lib/api-client';

import { sendDeletions } from './deletions';
import { readFeedCursor, storePage } from './feed';

// A commit is the slow part, so on a fast connection one takes several large pages.
const FIRST_PAGE_SIZE = 200;
const LATER_PAGE_SIZE = 1000;
const PAGES_PER_COMMIT = 6;
const FAST_MS = 1500;

/** The id of the user whose last sync of history failed, or null. */
export const useFailedSync = create(() => null);

const isPage = (reply) =>
  Array.isArray(reply?.scans) && Array.isArray(reply.deletedIds) && Boolean(reply.nextCursor);

/** The next changes after `cursor`, in the shape of one page. */
async function pull(userId, { cursor, askedAt }) {
  const pages = [];
  let page;
  do {
    const query = page
      ? { cursor: page.nextCursor, limit: LATER_PAGE_SIZE }
      : { cursor, limit: FIRST_PAGE_SIZE };
    page = await callAsUser(userId, 'GET', '/scans', { query });
    if (!isPage(page)) throw new ApiError('refused');
    pages.push(page);
  } while (page.hasMore && pages.length < PAGES_PER_COMMIT && Date.now() - askedAt < FAST_MS);
  const all = (name) => pages.flatMap((each) => each[name]);
  return { ...page, scans: all('scans'), deletedIds: all('deletedIds') };
}

/** Deletions go before each pull, so that the feed cannot bring a deleted scan back. */
async function sendAndPull(userId) {
  let page;
  do {
    await sendDeletions(userId);
    const asked = { cursor: await readFeedCursor(userId), askedAt: Date.now() };
    page = await pull(userId, asked);
    await storePage(userId, asked, page);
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
