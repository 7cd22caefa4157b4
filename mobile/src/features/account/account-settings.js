import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { callAsUser } from '@/features/session/session.api';
import { currentUserId, updateUser, useSession } from '@/features/session/session.store';
import { ApiError } from '@/lib/api-client';
import { reportError } from '@/lib/crash-reports';

import {
  chooseLanguage,
  currentLanguage,
  usePreferences,
} from '@/features/preferences/preferences.store';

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

/** Saves some of the user's settings on the phone, and queues them for the server. */
export async function changeSettings(userId, changes) {
  await restoreUnsent();
  if (currentUserId() !== userId) return;
  await Promise.all([updateUser(changes), setUnsent(userId, { ...unsentOf(userId), ...changes })]);
}

/** Sends only what was changed here, so that two phones changing different settings both win. */
export async function syncSettings(userId) {
  await restoreUnsent();
  if (currentUserId() !== userId) return;
  const sent = unsentOf(userId);
  const hasChanges = Object.keys(sent).length > 0;
  // Signing in again brings the server's settings, which these are newer than.
  await updateUser(sent);
  const saved = hasChanges
    ? await callAsUser(userId, 'PUT', '/me', { body: sent })
    : await callAsUser(userId, 'GET', '/me');
  if (saved?.id !== userId) throw new ApiError('refused');
  if (currentUserId() !== userId) return;

  const changedMeanwhile = Object.fromEntries(
    Object.entries(unsentOf(userId)).filter(([name, value]) => value !== sent[name]),
  );
  const user = { ...saved, ...changedMeanwhile };
  const saving = [updateUser(user), hasChanges && setUnsent(userId, changedMeanwhile)];
  if (user.language !== currentLanguage()) chooseLanguage(user.language);
  await Promise.all(saving);
}

async function keepLanguage(userId) {
  await restoreUnsent();
  const saved = unsentOf(userId).language ?? useSession.getState().user?.language;
  if (saved !== currentLanguage()) await changeSettings(userId, { language: currentLanguage() });
}

/**
 * Makes the phone's language the account's, from sign-in on, and calls `onUnsent` when there is
 * something to send. Gives a way to stop.
 */
export function watchSettings(userId, onUnsent) {
  const onPreferences = () => keepLanguage(userId).catch(reportError);
  const stoppers = [
    usePreferences.subscribe(onPreferences),
    unsent.subscribe((byUser) => byUser[userId] && onUnsent()),
  ];
  onPreferences();
  return () => stoppers.forEach((stop) => stop());
}
