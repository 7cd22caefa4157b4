import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import {
  currentLanguage,
  followLanguage,
  takePickedLanguage,
  usePreferences,
} from '@/features/preferences/preferences.store';
import { callAsUser } from '@/features/session/session.api';
import { currentUserId, updateUser, useSession } from '@/features/session/session.store';
import { ApiError } from '@/lib/api-client';
import { reportError } from '@/lib/crash-reports';
import { oneAtATime } from '@/lib/one-at-a-time';

// By then the server has done whatever it will do with a request to delete the account.
const DELETION_SETTLES_MS = 30_000;

/** By user id, the settings changed on this phone that the server has not been told of. */
const unsent = create(
  persist(() => ({}), {
    name: 'unsent-settings',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

let restoring;
const restoreUnsent = () => (restoring ??= unsent.persist.rehydrate());

const unsentOf = (userId) => unsent.getState()[userId] ?? {};

function setUnsent(userId, changes) {
  const { [userId]: replaced, ...others } = unsent.getState();
  const isEmpty = Object.keys(changes).length === 0;
  return unsent.setState(isEmpty ? others : { ...others, [userId]: changes }, true);
}

export async function forgetUnsentSettings(userId) {
  await restoreUnsent();
  await setUnsent(userId, {});
}

const queueChanges = (userId, changes) =>
  Promise.all([updateUser(changes), setUnsent(userId, { ...unsentOf(userId), ...changes })]);

/** Saves some of the user's settings on the phone, and queues them for the server. */
export async function changeSettings(userId, changes) {
  await restoreUnsent();
  if (currentUserId() === userId) await queueChanges(userId, changes);
}

/**
 * Sends only what was changed here, so that two phones changing different settings both win. Gives
 * the server's user. `call` is like callAsUser.
 */
async function exchangeSettings(userId, call) {
  const sent = unsentOf(userId);
  const hasChanges = Object.keys(sent).length > 0;
  const saved = hasChanges
    ? await call(userId, 'PUT', '/me', { body: sent })
    : await call(userId, 'GET', '/me');
  if (saved?.id !== userId) throw new ApiError('refused');
  const meanwhile = Object.entries(unsentOf(userId)).filter(
    ([name, value]) => value !== sent[name],
  );
  if (hasChanges) await setUnsent(userId, Object.fromEntries(meanwhile));
  return saved;
}

// Or a slow reply could undo a newer one.
const inTurn = oneAtATime();

/** For a user who has signed out. */
export const sendUnsentSettings = (userId, call) =>
  inTurn(async () => {
    await restoreUnsent();
    if (unsent.getState()[userId]) await exchangeSettings(userId, call);
  });

export const syncSettings = (userId) =>
  inTurn(async () => {
    await restoreUnsent();
    if (currentUserId() !== userId) return;
    // Signing in again brings the server's settings, which these are newer than.
    await updateUser(unsentOf(userId));
    const askedAt = Date.now();
    const saved = await exchangeSettings(userId, callAsUser);
    if (currentUserId() !== userId) return;

    const user = { ...saved, ...unsentOf(userId) };
    const { deletionAskedAt } = useSession.getState().user;
    if (askedAt - deletionAskedAt > DELETION_SETTLES_MS) user.deletionAskedAt = undefined;
    followLanguage(user.language);
    await updateUser(user);
  });

/** The sign-in page makes an account in the phone's language, but the `token` command in English. */
const isUnused = (user) => user.pushToken === null && user.language === 'en';

/** The account's language wins, unless one has just been picked or no phone has used the account. */
async function settleLanguage(userId, { isNewAccount = false } = {}) {
  await restoreUnsent();
  if (currentUserId() !== userId) return;
  const ofAccount = unsentOf(userId).language ?? useSession.getState().user.language;
  const isOwnKept = isNewAccount && currentLanguage() !== ofAccount;
  const language = takePickedLanguage() ?? (isOwnKept ? currentLanguage() : undefined);
  if (language) await queueChanges(userId, { language });
  else followLanguage(ofAccount);
}

/**
 * Keeps the phone's language and the account's the same, from sign-in on, and calls `onUnsent`
 * when there is something to send. Gives a way to stop.
 */
export function watchSettings(userId, onUnsent) {
  const settle = (options) => settleLanguage(userId, options).catch(reportError);
  const stoppers = [
    usePreferences.subscribe(({ isLanguagePicked }) => isLanguagePicked && settle()),
    unsent.subscribe((byUser) => byUser[userId] && onUnsent()),
  ];
  const { user } = useSession.getState();
  settle({ isNewAccount: user?.id === userId && isUnused(user) });
  return () => stoppers.forEach((stop) => stop());
}
