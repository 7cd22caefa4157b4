import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { alertIfRisky } from '@/features/alerts/risky-alert';
import { queueDeletion } from '@/features/checks/scans.repository';
import { clearHistory } from '@/features/history/deletions';
import { usePreferences } from '@/features/preferences/preferences.store';
import { beginSession } from '@/features/session/session.store';
import { readAll } from '@/lib/database';
import { readRetiredTokens, readToken } from '@/lib/token-storage';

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

async function launchIntoTabWith(name, ...troubles) {
  await world.backend.disturb(...troubles);
  await launchIntoTab(name);
}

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
  await press('button', 'Theme, Same as phone');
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

test("a second phone takes the account's language", async () => {
  await world.backend.call(world.token, 'PUT', '/me', { language: 'ta' });
  await beginSession(await world.backend.signIn(world.user.email));
  launchApp();
  await screen.findByText('வரலாறு');
  await seeOnServer({ language: 'ta', pushToken: `polling:${world.user.id}` });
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

test('it counts what the server holds, and asks even if it cannot count', async () => {
  for (const name of ['one', 'two']) {
    await checkElsewhere(world, `https://${name}.example/`, { createdAt: daysAgo(45) });
  }
  await launchIntoTabWith('Settings', { on: 'GET /scans', fault: 'cut' });
  await press('button', 'Keep history for, Forever');
  await press('radio', '30 days');
  await screen.findByText('Delete checks older than 30 days?');
  await press('button', 'Cancel');

  await world.backend.disturb({ on: 'GET /scans?', fault: 'cut' });
  await press('button', 'Keep history for, Forever');
  await press('radio', '30 days');
  await screen.findByText('Delete 2 older checks?');
  expect((await askServer()).body.retentionDays).toBeNull();
});

test('an offline sign-out sends what was left, and revokes the token, once it can', async () => {
  await checkHere('https://cleared.example/');
  await launchIntoTab('Settings');
  act(goOffline);
  await act(() => clearHistory(world.user.id));
  fireEvent(await screen.findByLabelText('Auto-open Safe links'), 'valueChange', false);
  await pressAndConfirm('Sign out');
  await screen.findByRole('button', { name: 'Sign in' });

  act(goOnline);
  await waitFor(async () => expect(await readRetiredTokens()).toEqual([]));
  expect((await askServer()).status).toBe(401);
  const { token, user } = await world.backend.signIn(world.user.email);
  expect([await targetsOnServer({ ...world, token }), user.autoOpenSafe]).toEqual([[], false]);
});

test('a refused token erases what the server held, as does a launch after one', async () => {
  await storeScan({ userId: 'refused-earlier', syncedAt: 1 });
  await checkHere('https://sent.example/');
  await world.backend.behave({ fails: true });
  await checkHere('https://failed.example/');
  await world.backend.call(world.token, 'DELETE', '/account');
  launchApp();
  await screen.findByText(/You have been signed out/);
  await waitFor(async () => expect(await targetsHere()).toEqual(['https://failed.example/']));
  expect(await rowsOf('verdictCache')).toEqual([]);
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

describe('when the reply to "Delete account" is lost', () => {
  async function seeErased() {
    await screen.findByText('Your account has been deleted.');
    expect(screen.queryByText(/You have been signed out/)).toBeNull();
    expect(await targetsHere()).toEqual([]);
  }

  beforeEach(() => storeScan({ status: 'failed', verdict: null }));

  test('the app finds out at once', async () => {
    await launchIntoTabWith('Settings', { on: 'DELETE /account', fault: 'lost' });
    await pressAndConfirm('Delete account');
    await seeErased();
  });

  test('or says that it cannot tell, and finds out when the connection returns', async () => {
    await launchIntoTab('Settings');
    await seeOnServer({ pushToken: `polling:${world.user.id}` });
    await world.backend.disturb({ on: 'DELETE /account', fault: 'lost', thenAll: 'cut' });
    await pressAndConfirm('Delete account');
    await screen.findByText('Your account may already be deleted');
    await press('button', 'Close');
    act(goOffline);
    await world.backend.disturb();
    act(goOnline);
    await seeErased();
  });

  test('a request that never arrived is not taken for a deletion later', async () => {
    await launchIntoTabWith('Settings', { on: 'DELETE /account', fault: 'cut' });
    await pressAndConfirm('Delete account');
    await screen.findByText('Your account is not deleted yet');
    await world.backend.call(world.token, 'DELETE', '/auth/session');
    await press('button', 'Retry');
    await screen.findByText(/You have been signed out/);
    expect(await targetsHere()).toHaveLength(1);
  });
});
