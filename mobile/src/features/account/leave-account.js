import { rewindFeed } from '@/features/history/feed';
import { callServer } from '@/lib/api-client';
import { reportError } from '@/lib/crash-reports';
import { scrubDeletedRows, writeTogether } from '@/lib/database';
import { forgetUnsentSettings } from './account-settings';

import { callAsUser } from '@/features/session/session.api';
import { currentUserId, endSession, useSession } from '@/features/session/session.store';

const TABLES = ['scans', 'verdictCache', 'alerts', 'unsentDeletions', 'unsentClears', 'bookmarks'];

/** The session ends first, so that no reply still on its way can refill what `erase` removes. */
async function endSessionAndErase(erase) {
  await Promise.all([endSession(), writeTogether(erase)]);
  await scrubDeletedRows().catch(reportError);
}

/** Needs no connection. What the server lacks stays on the phone, hidden until this user returns. */
export function signOut() {
  const { token, user } = useSession.getState();
  // Offline, the token cannot be revoked; it is still gone from the phone.
  callServer('DELETE', '/auth/session', { token }).catch(() => {});
  return endSessionAndErase(async (run) => {
    await run('DELETE FROM scans WHERE userId = ? AND syncedAt IS NOT NULL', [user.id]);
    await run('DELETE FROM verdictCache WHERE userId = ?', [user.id]);
    await rewindFeed(run, user.id);
  });
}

/** Rejects with an ApiError, and removes nothing, unless the server has deleted the account. */
export async function deleteAccount() {
  const userId = currentUserId();
  await callAsUser(userId, 'DELETE', '/account');
  await endSessionAndErase(async (run) => {
    for (const table of TABLES) await run(`DELETE FROM ${table} WHERE userId = ?`, [userId]);
  });
  await forgetUnsentSettings(userId);
}
