import AsyncStorage from '@react-native-async-storage/async-storage';

import { changeSettings, syncSettings, watchSettings } from '@/features/account/account-settings';
import { finishSignOuts, signOut } from '@/features/account/leave-account';
import {
  chooseLanguage,
  currentLanguage,
  restorePreferences,
  usePreferences,
} from '@/features/preferences/preferences.store';
import { beginSession, useSession } from '@/features/session/session.store';

import { withSignedInPhone } from '../support/phone';
import { goOffline, goOnline } from '../support/network';

const world = withSignedInPhone();

const here = () => useSession.getState().user;
const onServer = async (token = world.token) =>
  (await world.backend.call(token, 'GET', '/me')).body;
const change = (changes) => changeSettings(here().id, changes);
const sync = () => syncSettings(here().id);

test('an offline change is stored at once, and merges with those of another phone', async () => {
  goOffline();
  await change({ autoOpenSafe: false });
  await expect(sync()).rejects.toMatchObject({ kind: 'unreachable' });
  expect(JSON.parse(await AsyncStorage.getItem('user')).autoOpenSafe).toBe(false);

  await world.backend.call(world.token, 'PUT', '/me', { language: 'kn', retentionDays: 90 });
  goOnline();
  await sync();
  const agreed = { autoOpenSafe: false, language: 'kn', retentionDays: 90 };
  expect(here()).toMatchObject(agreed);
  expect(await onServer()).toMatchObject(agreed);
  expect(currentLanguage()).toBe('kn');
});

test("a change is sent once, so it does not undo another phone's later one", async () => {
  await change({ retentionDays: 30 });
  await sync();
  await world.backend.call(world.token, 'PUT', '/me', { retentionDays: null });
  await sync();
  expect(here().retentionDays).toBeNull();
});

test('a change made while the last one is on its way is kept', async () => {
  await change({ notifyUpdates: false });
  const sending = sync();
  await new Promise(setImmediate);
  await change({ notifyUpdates: true });
  await sending;
  expect([here().notifyUpdates, (await onServer()).notifyUpdates]).toEqual([true, false]);
  await sync();
  expect((await onServer()).notifyUpdates).toBe(true);
});

test("an unsent change waits for its own user, and never reaches the next one's account", async () => {
  goOffline();
  await change({ notifySuspicious: false });
  await signOut();
  goOnline();

  await beginSession(await world.backend.signIn('next@example.com'));
  await sync();
  expect(here().notifySuspicious).toBe(true);
  await signOut();

  const again = await world.backend.signIn(world.user.email);
  await beginSession(again);
  await sync();
  expect((await onServer(again.token)).notifySuspicious).toBe(false);
});

test('a setting that the server refuses does not hold up a sign-out', async () => {
  await change({ language: 'mr' });
  await signOut();
  await finishSignOuts();
  expect((await onServer()).error).toBe('not-signed-in');
});

const used = (language) => ({ language, pushToken: 'another-phone' });

test.each([
  ["the account's wins over the phone's", used('ta'), { shown: 'en' }, 'ta'],
  ['even if it is English', used('en'), { shown: 'hi' }, 'en'],
  ['one just picked wins', used('ta'), { picked: 'te' }, 'te'],
  ['even if it was on show already', used('ta'), { picked: 'en' }, 'en'],
  ["an unused account takes the phone's", {}, { shown: 'kn' }, 'kn'],
])('language at sign-in: %s', async (_, account, { shown, picked }, language) => {
  await world.backend.call(world.token, 'PUT', '/me', account);
  if (picked) chooseLanguage(picked);
  else usePreferences.setState({ language: shown });
  await beginSession(await world.backend.signIn(world.user.email));
  const stop = watchSettings(here().id, () => {});
  await sync();
  await sync();
  stop();
  expect([currentLanguage(), (await onServer()).language]).toEqual([language, language]);
});

test('a language that this build lacks is ignored, and left as it is on the account', async () => {
  await world.backend.setLanguage(world.user.id, 'mr');
  await beginSession(await world.backend.signIn(world.user.email));
  const stop = watchSettings(here().id, () => {});
  await change({ autoOpenSafe: false });
  await sync();
  stop();
  expect([currentLanguage(), (await onServer()).language]).toEqual(['en', 'mr']);
});

test('one that an earlier release stored gives way to the default', async () => {
  const stored = { state: { language: 'mr', appearance: 'dark' }, version: 1 };
  await AsyncStorage.setItem('preferences', JSON.stringify(stored));
  await restorePreferences();
  expect(usePreferences.getState()).toEqual({ language: 'en', appearance: 'dark' });
});
