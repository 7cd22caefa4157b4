import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { BackHandler, Linking } from 'react-native';

import { beginSession, endSession } from '@/features/session/session.store';
import { readAll } from '@/lib/database';

import { launchApp, withSignedInPhone } from '../support/app';
import { goOffline, goOnline } from '../support/network';
import { onPlatform, shareOnAndroid } from '../support/other-apps';

const LINK = 'https://prize-desk.example/claim';
const MESSAGE = `Dear Meena, claim at ${LINK}#gift today.`;

const world = withSignedInPhone();
onPlatform('android');

beforeEach(() => world.backend.behave({ score: 85 }));

const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const seeRisky = () =>
  waitFor(() => expect(screen.getByTestId('verdict')).toHaveTextContent(/Risky/));
const storedScans = () => readAll('SELECT * FROM scans');

async function openInApp() {
  await press('Open in app');
  screen.unmount();
  return launchApp();
}

test('a Risky verdict raises an alert while the app itself is closed', async () => {
  shareOnAndroid(MESSAGE);
  await seeRisky();
  await waitFor(async () => expect(await readAll('SELECT * FROM alerts')).toHaveLength(1));
});

test('"Open in app" shows the same scan, and the message is kept nowhere', async () => {
  shareOnAndroid(MESSAGE);
  await seeRisky();
  const app = await openInApp();
  await seeRisky();

  const scans = await storedScans();
  expect(scans).toMatchObject([{ source: 'share', normalizedTarget: LINK, fragment: '#gift' }]);
  expect(app.getPathname()).toBe(`/result/${scans[0].id}`);
  expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringMatching(/^[a-z]+:\/+$/));
  expect(JSON.stringify([scans, await world.backend.requests()])).not.toContain('Meena');
});

test('offline, the check is saved and finishes in the app', async () => {
  goOffline();
  shareOnAndroid(MESSAGE);
  expect(await screen.findByText(/This check is saved/)).toBeOnTheScreen();
  expect(screen.getByText('Do not open it yet')).toBeOnTheScreen();
  screen.unmount();

  goOnline();
  launchApp();
  await waitFor(async () => expect(await storedScans()).toMatchObject([{ verdict: 'risky' }]));
});

test('a server error offers Retry', async () => {
  await world.backend.behave({ fails: true });
  shareOnAndroid(MESSAGE);
  await screen.findByText(/could not finish this check/);

  await world.backend.behave({ score: 85 });
  await press('Retry');
  await seeRisky();
  expect(await storedScans()).toHaveLength(1);
});

test('signed out, the link alone waits and is checked after sign-in', async () => {
  await endSession();
  shareOnAndroid(MESSAGE);
  expect(await screen.findByText('Sign in to check this')).toBeOnTheScreen();
  expect(await AsyncStorage.getItem('arrival')).not.toContain('Meena');

  await openInApp();
  await screen.findByRole('button', { name: 'Sign in' });
  await act(() => beginSession({ token: world.token, user: world.user }));
  await seeRisky();
  expect(await storedScans()).toMatchObject([{ source: 'share', normalizedTarget: LINK }]);
});

test('a token that the server refuses leads to sign-in', async () => {
  await world.backend.call(world.token, 'DELETE', '/auth/session');
  shareOnAndroid(MESSAGE);
  expect(await screen.findByText('Sign in to check this')).toBeOnTheScreen();
});

test.each([
  ['See you at six', /still be a scam/],
  [undefined, /still be a scam/],
  ['upi://pay?pa=someone@bank&am=7999', /someone@bank/],
  ['ftp://files.example/a', /Only web links can be checked/],
])('%s is explained, and makes no scan', async (text, explanation) => {
  shareOnAndroid(text);
  expect(await screen.findByText(explanation)).toBeOnTheScreen();
  expect(screen.queryByTestId('verdict')).toBeNull();
  expect(await storedScans()).toEqual([]);
});

test('the back button closes the sheet, and goes no further', async () => {
  const listening = jest.spyOn(BackHandler, 'addEventListener');
  const finish = jest.spyOn(BackHandler, 'exitApp');
  shareOnAndroid('See you at six');
  await screen.findByText('Nothing was checked');

  const [, onBack] = listening.mock.lastCall;
  expect(onBack()).toBe(true);
  expect(finish).toHaveBeenCalledTimes(1);
});
