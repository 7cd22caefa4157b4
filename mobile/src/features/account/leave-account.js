import { sendDeletions } from '@/features/history/deletions';
import { rewindFeed } from '@/features/history/feed';
import { callAsUser, isTokenRefused } from '@/features/session/session.api';
import {
  currentUserId,
  endSession,
  onSessionEnd,
  updateUser,
  useSession,
} from '@/features/session/session.store';
import { translate } from '@/i18n';
import { ApiError, callServer } from '@/lib/api-client';
import { reportError } from '@/lib/crash-reports';
import { insertRows, readAll, scrubDeletedRows, writeTogether } from '@/lib/database';
import { oneAtATime } from '@/lib/one-at-a-time';
import { repeatWhileOpen } from '@/lib/repeat-while-open';
import { showToast } from '@/lib/toast';
import { readRetiredTokens, saveRetiredTokens } from '@/lib/token-storage';

import { forgetUnsentSettings, sendUnsentSettings } from './account-settings';

const TABLES = [
  'verdictCache',
  'alerts',
  'scans',
  'unsentDeletions',
  'unsentClears',
  'syncProgress',
];
const FINISH_EVERY_MS = 60_000;

async function erase(work) {
  await writeTogether(work);
  await scrubDeletedRows().catch(reportError);
}

/** What the server lacks stays, hidden until this user returns. An alert names no address. */
function eraseWhatServerHolds(userId) {
  return erase(async (run) => {
    const alerts = await readAll('SELECT * FROM alerts WHERE userId = ? ORDER BY rowid', [userId]);
    await run('DELETE FROM verdictCache WHERE userId = ?', [userId]);
    await run('DELETE FROM scans WHERE userId = ? AND syncedAt IS NOT NULL', [userId]);
    await insertRows(run, 'alerts', alerts);
    await rewindFeed(run, userId);
  });
}

async function eraseDeletedAccount(userId) {
  await erase(async (run) => {
    for (const table of TABLES) await run(`DELETE FROM ${table} WHERE userId = ?`, [userId]);
  });
  await forgetUnsentSettings(userId);
  showToast(translate('settings.deleteAccount.done'));
}

// The session has ended by now, so no reply still on its way can refill what this removes.
onSessionEnd(({ id, deletionAskedAt }) =>
  deletionAskedAt ? eraseDeletedAccount(id) : eraseWhatServerHolds(id),
);

/** For sessions that ended in the share sheet, in an earlier release, or as the app was killed. */
async function eraseEarlierUsers() {
  // Two ranges, so that SQLite steps over this user's own scans.
  const users = await readAll(
    `SELECT DISTINCT userId FROM scans
     WHERE (userId < $me OR userId > $me) AND syncedAt IS NOT NULL`,
    { $me: currentUserId() ?? '' },
  );
  for (const { userId } of users) await eraseWhatServerHolds(userId);
}

const inTurn = oneAtATime();
const changeRetiredTokens = (change) =>
  inTurn(async () => saveRetiredTokens(change(await readRetiredTokens())));

/** Needs no connection: the token is retired, and finishSignOuts makes its last calls. */
export async function signOut() {
  const { token, user } = useSession.getState();
  await changeRetiredTokens((retired) => [...retired, { token, userId: user.id }]);
  if (useSession.getState().token !== token) return;
  await Promise.all([updateUser({ deletionAskedAt: undefined }), endSession()]);
}

/** What the server will never take must not keep a token alive. */
function unlessInvalid(error) {
  if (error.status !== 400) throw error;
}

async function finishSignOut({ token, userId }) {
  const call = (_, method, path, request) => callServer(method, path, { ...request, token });
  try {
    // If this user is back, their new session sends these.
    if (currentUserId() !== userId) {
      await sendDeletions(userId, call).catch(unlessInvalid);
      await sendUnsentSettings(userId, call).catch(unlessInvalid);
    }
    await call(userId, 'DELETE', '/auth/session');
  } catch (error) {
    if (!isTokenRefused(error)) throw error;
  }
  await changeRetiredTokens((retired) => retired.filter((one) => one.token !== token));
}

/** Sends the deletions and settings that people left unsent, and then revokes their tokens. */
export async function finishSignOuts() {
  for (const retired of await readRetiredTokens()) {
    if (retired.token !== useSession.getState().token) await finishSignOut(retired);
  }
}

/** Tidies up after those who have left this phone, whoever is signed in. Gives a way to stop. */
export function runSignOuts() {
  eraseEarlierUsers().catch(reportError);
  const { runNow, stop } = repeatWhileOpen([finishSignOuts], FINISH_EVERY_MS);
  const stoppers = [stop, onSessionEnd(() => void runNow())];
  return () => stoppers.forEach((stopOne) => stopOne());
}

/**
 * A reply can be lost. So the token is first shown to be good, and from then on its refusal means
 * that the account is gone, until the server shows that the account is still there.
 */
async function askServerToDelete(userId) {
  await callAsUser(userId, 'GET', '/me');
  await updateUser({ deletionAskedAt: Date.now() });
  try {
    await callAsUser(userId, 'DELETE', '/account');
  } catch (error) {
    await callAsUser(userId, 'GET', '/me');
    await updateUser({ deletionAskedAt: undefined });
    throw error;
  }
  if (currentUserId() === userId) await endSession();
}

/** Null once the session is over. Or else why not: `refused`, `unreachable` or `unsure`. */
export async function deleteAccount() {
  const userId = currentUserId();
  try {
    await askServerToDelete(userId);
    return null;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (currentUserId() !== userId) return null;
    if (useSession.getState().user.deletionAskedAt) return 'unsure';
    return error.kind === 'refused' ? 'refused' : 'unreachable';
  }
}
