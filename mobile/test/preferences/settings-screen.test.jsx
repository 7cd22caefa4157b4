import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { alertIfRisky } from '@/features/alerts/risky-alert';
import { queueDeletion } from '@/features/checks/scans.repository';
import { chooseLanguage, usePreferences } from '@/features/preferences/preferences.store';
import { readAll } from '@/lib/database';
import { readToken } from '@/lib/token-storage';

import {
  checkElsewhere,
  checkHere,
  daysAgo,
  rowsOf,
  storeScan,
  targetsHere,
  targetsOnServer,
} from '../history/support/scans';
import { launchIntoTab, press } from '../history/support/screens';
import { launchApp, withSignedInPhone } from '../support/app';
import { goOffline, goOnline } from '../support/network';

const world = withSignedInPhone();

const askServer = () => world.backend.call(world.token, 'GET', '/me');
const seeOnServer = (settings) =>
  waitFor(async () => expect((await askServer()).body).toMatchObject(settings));

async function pressAndConfirm(name) {
  await press('button', name);
  await screen.findByRole('button', { name: 'Cancel' });
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
}

test('every control is saved, and so is the push token', async () => {
  await launchIntoTab('Settings');
  for (const name of ['Suspicious-link alerts', 'Security updates', 'Auto-open Safe links']) {
    fireEvent(await screen.findByLabelText(name), 'valueChange', false);
  }
  await press('button', 'Keep history for, Forever');
  await press('radio', '365 days');
  await press('button', 'Theme, Same as the phone');
  await press('radio', 'Dark');
  await press('button', 'Language, English');
  await press('radio', /हिन्दी/);

  await seeOnServer({
    notifySuspicious: false,
    notifyUpdates: false,
    autoOpenSafe: false,
    retentionDays: 365,
    language: 'hi',
    pushToken: `polling:${world.user.id}`,
  });
  expect(usePreferences.getState()).toEqual({ language: 'hi', appearance: 'dark' });
});

test("the phone's language stands at sign-in", async () => {
  chooseLanguage('te');
  launchApp();
  await seeOnServer({ language: 'te' });
  expect(usePreferences.getState().language).toBe('te');
});

test('a shorter retention asks before it deletes, and then deletes everywhere', async () => {
  await checkElsewhere(world, 'https://old.example/', { createdAt: daysAgo(45) });
  await checkElsewhere(world, 'https://new.example/');
  await launchIntoTab('Settings');
  await waitFor(async () => expect(await targetsHere()).toHaveLength(2));

  await press('button', 'Keep history for, Forever');
  await press('radio', '30 days');
  await screen.findByText('Delete 1 older check?');
  await press('button', 'Cancel');
  expect(await targetsHere()).toHaveLength(2);

  await press('button', 'Keep history for, Forever');
  await press('radio', '30 days');
  await press('button', 'Delete');
  await seeOnServer({ retentionDays: 30 });
  await waitFor(async () => expect(await targetsOnServer(world)).toEqual(['https://new.example/']));
  expect(await targetsHere()).toEqual(['https://new.example/']);
});

test('signing out revokes the token, and keeps only what the server lacks', async () => {
  await checkHere('https://sent.example/');
  await world.backend.behave({ fails: true });
  await checkHere('https://failed.example/');
  await launchIntoTab('Settings');
  await pressAndConfirm('Sign out');

  await screen.findByRole('button', { name: 'Sign in' });
  await waitFor(async () => expect((await askServer()).status).toBe(401));
  expect(await targetsHere()).toEqual(['https://failed.example/']);
  expect([await rowsOf('verdictCache'), await readToken()]).toEqual([[], null]);
});

test('deleting the account says so when it cannot, and then leaves nothing', async () => {
  await world.backend.behave({ score: 85 });
  await alertIfRisky(await checkHere('https://prize.example/', 'share'));
  await storeScan({ userId: 'someone-else', target: 'https://theirs.example/' });
  goOffline();
  await queueDeletion(await checkHere('https://unsent.example/'));
  await launchIntoTab('Settings');
  fireEvent(await screen.findByLabelText('Security updates'), 'valueChange', false);

  await pressAndConfirm('Delete account');
  await screen.findByText('Your account is not deleted yet');
  await screen.findByText(/could not reach the server/);
  expect(await rowsOf('alerts')).toHaveLength(1);

  act(goOnline);
  await press('button', 'Retry');
  await screen.findByText('Your account has been deleted.');
  expect((await askServer()).status).toBe(401);
  const tables = await readAll(`SELECT name FROM sqlite_master WHERE type = 'table'`);
  const left = await Promise.all(tables.map(({ name }) => rowsOf(name)));
  expect(left.flat()).toMatchObject([{ userId: 'someone-else' }]);
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(stored.join()).not.toContain(world.user.id);
});
