import Bugsnag from '@bugsnag/expo';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as WebBrowser from 'expo-web-browser';
import { inspect } from 'node:util';
import { Linking } from 'react-native';

import { beginSession, endSession } from '@/features/session/session.store';
import { readAll } from '@/lib/database';
import { scanFromURLAsync } from '@/lib/qr-camera';

import { launchApp, withSignedInPhone } from '../support/app';
import {
  button,
  check,
  goHome,
  KNOWN,
  launchAndCheck,
  press,
  SCAM,
  seeVerdict,
  storedScans,
} from '../support/checking';
import { withDetour } from '../support/detour';
import { goOffline } from '../support/network';
import { shareOnAndroid, withSystemLinks } from '../support/other-apps';
import { connectionTo } from '../support/sqlite';
import { openedPages } from '../support/web-view';

jest.mock('react-native-webview', () => require('../support/web-view'));
jest.mock('@/lib/pick-picture', () => ({ pickPicture: async () => 'file:///picture.png' }));
jest.mock('@/lib/qr-camera', () => ({
  useCameraPermissions: () => [{ granted: false }, null, () => {}],
  scanFromURLAsync: jest.fn(),
}));

const THREAT = `Dear Meenakshi, your SBI account will be blocked today. Dial *401*9000000002# or see ${KNOWN}`;
const RECOVER = 'I already paid or entered details';

const world = withSignedInPhone();
const detour = withDetour(world);
const system = withSystemLinks();

async function scanPicture(...codes) {
  scanFromURLAsync.mockResolvedValueOnce(codes.map((data) => ({ data })));
  launchApp();
  fireEvent.press(await screen.findByRole('tab', { name: 'QR' }));
  await press('From gallery');
}

const ENTRIES = {
  'the Link tab': launchAndCheck,
  'the Email tab': (text) => launchAndCheck(text, 'Email'),
  'the scanner': scanPicture,
  'the share sheet': shareOnAndroid,
};

describe.each(Object.entries(ENTRIES))('from %s', (_, bring) => {
  test('a scam link is not hidden by a real one before it', async () => {
    await bring(`Our site is ${KNOWN} but please use ${SCAM} today`);
    await seeVerdict('Risky');
    expect(screen.getByTestId('target')).toHaveTextContent(SCAM);
    expect(await button(RECOVER)).toBeOnTheScreen();
  });

  test('a dangerous code gets a warning and help, with no badge or scan', async () => {
    await bring('*401*9000000002#');
    expect(await screen.findByTestId('warning')).toHaveTextContent(/calls/);
    await press(RECOVER);
    expect(screen.getByRole('button', { name: 'Call 1930' })).toBeOnTheScreen();
    expect(screen.queryByTestId('verdict')).toBeNull();
    expect(await storedScans()).toEqual([]);
  });
});

describe('a message', () => {
  test('lists its other links, and a tap checks one by itself', async () => {
    await scanPicture(KNOWN, SCAM);
    await seeVerdict('Risky');
    fireEvent.press(screen.getByTestId('other-link'));
    await seeVerdict('Safe');
    expect(screen.getByTestId('target')).toHaveTextContent(KNOWN);
    expect(screen.queryByRole('button', { name: RECOVER })).toBeNull();
    expect(openedPages).toEqual([]);
  });

  test('with no link is warned of by its words', async () => {
    await launchAndCheck('Your power will be cut tonight. Call our officer on 9000000002');
    expect(await screen.findByTestId('warning')).toHaveTextContent(/looks like a scam/);
    await press('Done');
    expect(screen.getByDisplayValue(/power will be cut/)).toBeOnTheScreen();
    expect(await storedScans()).toEqual([]);
  });

  test('with nothing to find could still be a scam', async () => {
    await launchAndCheck('See you at six near the temple');
    expect(await screen.findByText(/still be a scam/)).toBeOnTheScreen();
  });

  test('raises its own check and its Recheck, and no other check of the address', async () => {
    await launchAndCheck(THREAT);
    await seeVerdict('Risky');
    await press('Recheck');
    await waitFor(async () =>
      expect(await storedScans()).toMatchObject([{ verdict: 'risky' }, { verdict: 'risky' }]),
    );
    expect(await readAll('SELECT * FROM verdictCache')).toEqual([]);

    await goHome();
    await check(KNOWN);
    await seeVerdict('Safe');

    await goHome();
    await act(goOffline);
    await check(THREAT);
    expect(await screen.findByText('Your phone sees signs of a scam')).toBeOnTheScreen();
    await seeVerdict('Pending');
  });

  test('shared while signed out keeps its evidence, and not its words', async () => {
    await endSession();
    shareOnAndroid(THREAT);
    await screen.findByText('Sign in to check this');
    expect(await AsyncStorage.getItem('arrival')).not.toMatch(/Meenakshi|blocked/);
    screen.unmount();

    await beginSession({ token: world.token, user: world.user });
    launchApp();
    await seeVerdict('Risky');
  });

  test('and a display name are in no request, log, crash report or stored row', async () => {
    const spies = [
      ...['log', 'info', 'warn', 'error'].map((level) =>
        jest.spyOn(console, level).mockReturnValue(),
      ),
      jest.spyOn(Bugsnag, 'isStarted').mockReturnValue(true),
      jest.spyOn(Bugsnag, 'notify').mockReturnValue(),
    ];
    await launchAndCheck(THREAT);
    await seeVerdict('Risky');
    await goHome();
    await check('HDFC Bank Helpdesk Venkatesh <news@garden-shop.example>');
    await seeVerdict('Risky');
    screen.unmount();

    connectionTo().exec(
      `CREATE TRIGGER full BEFORE INSERT ON scans BEGIN SELECT RAISE(FAIL, 'full'); END`,
    );
    shareOnAndroid(THREAT);
    await screen.findByText('Something went wrong');
    connectionTo().exec('DROP TRIGGER full');

    expect(Bugsnag.notify).toHaveBeenCalled();
    expect(detour.heard.filter(({ body }) => body.includes('findings'))).toHaveLength(2);
    const traces = [detour.heard, await storedScans(), spies.map((spy) => spy.mock.calls)];
    const everything = inspect(traces, { depth: 6, maxStringLength: null, maxArrayLength: null });
    spies.forEach((spy) => spy.mockRestore());
    expect(everything).not.toMatch(/Dear|Meenakshi|blocked today|9000000002|Helpdesk|Venkatesh/i);
  });
});

test("the browser takes the place of the interceptor's Result, so iOS shows no sheet", async () => {
  await world.backend.behave({ score: 50 });
  const app = system.launchWith(KNOWN);
  await press('Open in secure browser');
  await waitFor(() => expect(openedPages).toEqual([KNOWN]));
  expect(JSON.stringify(app.getRouterState())).not.toMatch(/"name":"\(sheets\)\/intercept"/);
});

test('a tapped device-linking link is warned of, and cannot be opened', async () => {
  system.launchWith('https://wa.me/settings/linked_devices#2@Qx7Lm0aZ,k9Pq2w==,Hh3Rr8==,Tt5Yy1==');
  await screen.findByTestId('warning');
  expect(screen.queryByRole('button', { name: /^Open/ })).toBeNull();
  expect(await storedScans()).toEqual([]);
});

test('a Safe sender leads to checking the links of the email', async () => {
  await world.backend.behave({ score: 5 });
  await launchAndCheck('news@wikipedia.org', 'Email');
  await screen.findByRole('heading', { name: 'Now check the links in the email' });
  await press('Check a link from this email');
  expect(await screen.findByLabelText('Link, or the whole message')).toBeOnTheScreen();
});

test('an Unknown Result leads to the helpline and to Chakshu', async () => {
  const browsing = jest.spyOn(WebBrowser, 'openBrowserAsync').mockResolvedValue({});
  Linking.openURL.mockResolvedValue();
  await world.backend.behave({ score: 50 });
  await launchAndCheck(KNOWN);
  await press(RECOVER);
  await press('Call 1930');
  await press('Open Chakshu');
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:1930');
  await waitFor(() =>
    expect(browsing).toHaveBeenLastCalledWith('https://sancharsaathi.gov.in/sfc/'),
  );
});

test('two instant taps on Check, or on Recheck, make one scan', async () => {
  const tapTwice = (target) => [target, target].forEach((each) => fireEvent.press(each));
  launchApp();
  fireEvent.changeText(await screen.findByPlaceholderText(/example\.com/), KNOWN);
  tapTwice(await button('Check'));
  tapTwice(await button('Recheck'));
  await waitFor(async () =>
    expect((await storedScans()).at(-1)).toMatchObject({ source: 'recheck', status: 'complete' }),
  );
  expect(await storedScans()).toHaveLength(2);
});

test.each([
  ['उदाहरण.example/भुगतान', 'उदाहरण.example/भुगतान'],
  ['pаytm.example/pay', 'xn--pytm-53d.example/pay'],
])('%s is shown as %s', async (typed, shown) => {
  await launchAndCheck(typed);
  await screen.findByTestId('reason');
  expect(screen.getByTestId('target')).toHaveTextContent(`https://${shown}`);
  await goHome();
  expect(await screen.findByText(shown)).toBeOnTheScreen();
});
