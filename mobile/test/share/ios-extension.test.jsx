import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { openHostApp } from 'expo-share-extension';

import { chooseLanguage } from '@/features/preferences/preferences.store';
import { beginSession, endSession } from '@/features/session/session.store';
import { readSharedToken, writeNote } from '@/features/share/shared-folder';
import { translate } from '@/i18n';
import { readAll } from '@/lib/database';

import { launchApp, resetPhone, withSignedInPhone } from '../support/app';
import { withAppGroup } from '../support/app-group';
import { goOffline } from '../support/network';
import { changeAppState, shareOnIos } from '../support/other-apps';

jest.mock('expo-share-extension', () => ({ close: jest.fn(), openHostApp: jest.fn() }));

const LINK = 'https://prize-desk.example/claim';

const world = withSignedInPhone();
const appGroup = withAppGroup();

const signIn = () => beginSession({ token: world.token, user: world.user });
const storedScans = () => readAll('SELECT * FROM scans');
const seeRisky = () =>
  waitFor(() => expect(screen.getByTestId('verdict')).toHaveTextContent(/Risky/));

// The two are separate processes, so each switch wipes all but what they share.
async function switchToExtension(props) {
  screen.unmount();
  await resetPhone();
  if (props.isOffline) goOffline();
  shareOnIos(props);
}

async function switchToApp({ isOffline, isSignedIn = true } = {}) {
  screen.unmount();
  await resetPhone();
  if (isOffline) goOffline();
  if (isSignedIn) await signIn();
  return launchApp();
}

beforeEach(async () => {
  await world.backend.behave({ score: 85 });
  launchApp();
  await waitFor(async () => expect(appGroup.files().account).toContain(world.user.id));
});

test('its verdict reaches the app with no connection, without the message or the token', async () => {
  await switchToExtension({ text: `Dear Meena, claim at ${LINK} today` });
  await seeRisky();
  await userEvent.press(screen.getByRole('button', { name: 'Open in app' }));
  expect(openHostApp).toHaveBeenLastCalledWith('shared');
  expect(JSON.stringify(appGroup.files())).not.toMatch(new RegExp(`Meena|${world.token}`));

  const app = await switchToApp({ isOffline: true });
  await seeRisky();
  const scans = await storedScans();
  expect(scans).toMatchObject([{ status: 'complete', source: 'share', phishingScore: 85 }]);
  expect(app.getPathname()).toBe(`/result/${scans[0].id}`);
  expect(await readAll('SELECT scanId FROM alerts')).toEqual([{ scanId: scans[0].id }]);
  expect(Object.keys(appGroup.files())).toEqual(['account']);
});

test('a check made offline finishes in the app, once', async () => {
  await switchToExtension({ url: LINK, isOffline: true });
  await screen.findByText(/This check is saved/);

  await switchToApp();
  await waitFor(async () => expect(await storedScans()).toMatchObject([{ verdict: 'risky' }]));
  const { body } = await world.backend.call(world.token, 'GET', '/scans');
  expect(body.scans).toMatchObject([{ target: LINK, source: 'share' }]);
});

test('a check that failed stays failed in the app', async () => {
  await world.backend.behave({ fails: true });
  await switchToExtension({ url: LINK });
  await screen.findByRole('button', { name: 'Retry' });

  await world.backend.behave({ score: 5 });
  await switchToApp();
  await waitFor(async () => expect(await storedScans()).toMatchObject([{ status: 'failed' }]));
});

test("it speaks the app's language", async () => {
  await act(async () => chooseLanguage('ta'));
  const done = translate('share.done');
  await switchToExtension({ url: LINK });
  await screen.findByTestId('reason');
  expect(screen.getByRole('button', { name: done })).toBeOnTheScreen();
  expect(screen.getByTestId('reason')).toHaveTextContent(/\p{Script=Tamil}/u);
});

test('signing out signs it out too, and its link is checked after the next sign-in', async () => {
  await act(endSession);
  await waitFor(async () => expect(await readSharedToken()).toBeNull());
  await switchToExtension({ url: LINK });
  expect(await screen.findByText('Sign in to check this')).toBeOnTheScreen();

  await switchToApp({ isSignedIn: false });
  await screen.findByRole('button', { name: 'Sign in' });
  await act(signIn);
  await seeRisky();
  expect(await storedScans()).toMatchObject([{ source: 'share', normalizedTarget: LINK }]);
});

test('a running app collects on coming forward, past a note that cannot be read', async () => {
  await screen.findByText('Is it safe?');
  writeNote('scan-cut-short', null);
  writeNote('arrival', { link: LINK, source: 'share', at: Date.now() });
  await changeAppState('active');

  await seeRisky();
  expect(Object.keys(appGroup.files())).toEqual(['account']);
});
