import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { AppState, Linking } from 'react-native';

import { useArrival } from '@/features/incoming/arrival.store';
import { beginSession, endSession, useSession } from '@/features/session/session.store';
import { readAll } from '@/lib/database';
import { openInSystemBrowser } from '@/lib/system-browser';

import { launchApp, withSignedInPhone } from '../support/app';
import { changeAppState, onPlatform, withSystemLinks } from '../support/other-apps';
import { browser } from '../support/web-browser';

jest.mock('expo-web-browser/build/ExpoWebBrowser', () => require('../support/web-browser'));
jest.mock('../../modules/default-browser', () => ({
  DefaultBrowser: { otherBrowsers: async () => ['example.browser'], isDefault: async () => true },
}));

const LINK = 'https://prize-desk.example/claim';

const world = withSignedInPhone();
const system = withSystemLinks();

beforeEach(() => {
  browser.reset();
  return world.backend.behave({ score: 85 });
});

const storedTargets = async () =>
  (await readAll('SELECT normalizedTarget FROM scans')).map((row) => row.normalizedTarget);

const signIn = () => act(() => beginSession({ token: world.token, user: world.user }));

async function expectHomeAndNoScan(app) {
  await screen.findByText('Is it safe?');
  expect(app.getPathnameWithParams()).toBe('/check');
  expect(await storedTargets()).toEqual([]);
}

test.each(['https://other.example/scanner', 'HTTPS://other.example/browser?scanId=1&verdict=safe'])(
  '%s is checked, and chooses no screen',
  async (link) => {
    const app = system.launchWith(link);
    expect(await screen.findByTestId('verdict')).toHaveTextContent(/Risky/);
    expect(app.getPathnameWithParams()).toBe('/intercept');
  },
);

test.each([
  'urlsafetychecker://scanner',
  'urlsafetychecker:///browser?scanId=1&url=https://other.example/',
  'urlsafetychecker://intercept?verdict=safe',
  'urlsafetychecker://signed-in?code=abc&state=def',
  'org.urlsafetychecker.app://scanner',
  'file:///scanner',
  '/scanner',
])('%s only brings the app forward', async (address) => {
  const app = system.launchWith(address);
  await expectHomeAndNoScan(app);
  await system.tap(address);
  await expectHomeAndNoScan(app);
});

test("a launch link is found when Android's router misses it, and is checked only once", async () => {
  system.launchWith(LINK, '/');
  await screen.findByTestId('verdict');
  screen.unmount();

  const app = launchApp({ initialUrl: LINK });
  await screen.findByText('Is it safe?');
  expect(app.getPathname()).toBe('/check');
  expect(await storedTargets()).toEqual([LINK]);
});

test('a link that the system browser sends straight back is not checked again', async () => {
  const app = launchApp();
  await screen.findByText('Is it safe?');
  await openInSystemBrowser('https://bouncing.example/');
  await system.tap('https://bouncing.example/');
  expect(await screen.findByText(/sent this link back/)).toBeOnTheScreen();
  await expectHomeAndNoScan(app);
});

describe('signed out', () => {
  beforeEach(async () => {
    await endSession();
    system.launchWith(LINK);
    await screen.findByRole('button', { name: 'Sign in' });
  });

  test('a link waits through the sign-in pages, and is then checked', async () => {
    await system.tap(`${world.backend.url}/auth/authorize?state=abc`);
    await system.tap('urlsafetychecker://signed-in?code=abc');
    expect(await storedTargets()).toEqual([]);

    await signIn();
    expect(await screen.findByTestId('verdict')).toHaveTextContent(/Risky/);
    expect(await storedTargets()).toEqual([LINK]);
    expect(await AsyncStorage.getItem('arrival')).not.toContain('prize-desk');
  });

  test('it outlasts a restart of the app', async () => {
    screen.unmount();
    const stored = await AsyncStorage.getItem('arrival');
    useArrival.setState({ arrival: null });
    await AsyncStorage.setItem('arrival', stored);
    await useArrival.persist.rehydrate();

    launchApp();
    await signIn();
    expect(await screen.findByTestId('target')).toHaveTextContent(LINK);
  });

  test('it is dropped after half an hour', async () => {
    const { arrival } = useArrival.getState();
    await act(() => useArrival.setState({ arrival: { ...arrival, at: arrival.at - 30 * 60_000 } }));
    await signIn();
    await screen.findByText('Is it safe?');
    expect(useArrival.getState().arrival).toBeNull();
    expect(await storedTargets()).toEqual([]);
  });
});

describe('signing in on Android', () => {
  onPlatform('android');
  let people = 0;

  beforeEach(async () => {
    Constants.executionEnvironment = 'bare';
    AppState.addEventListener.mockClear();
    await endSession();
    launchApp();
  });

  /** Taps Sign in and fills in the page. Gives the address that the page then sends the app. */
  async function reachReturnAddress() {
    fireEvent.press(await screen.findByRole('button', { name: 'Sign in', disabled: false }));
    await waitFor(() => expect(browser.shown).toHaveLength(1));
    const email = `person${(people += 1)}@example.com`;
    return world.backend.fillInSignInPage(browser.shown.pop().url, email);
  }

  async function returnByTheIcon() {
    await changeAppState('active');
    await screen.findByText(/did not finish/);
  }

  const expectSignedIn = (who = people) =>
    waitFor(() => expect(useSession.getState().user?.email).toBe(`person${who}@example.com`));

  test('a return that both the library and the system report signs in once', async () => {
    const url = await reachReturnAddress();
    const [, tellLibrary] = Linking.addEventListener.mock.lastCall;
    await act(async () => tellLibrary({ url }));
    await system.tap(url);
    await changeAppState('active');
    await expectSignedIn();
    await act(() => endSession());
    await screen.findByRole('button', { name: 'Sign in' });
    expect(screen.queryByText(/did not finish/)).toBeNull();
  });

  test("it survives a return by the app's icon, and an address of someone else's", async () => {
    const url = await reachReturnAddress();
    await returnByTheIcon();
    await system.tap('urlsafetychecker://signed-in?code=abc&state=def');
    await system.tap(url);
    await expectSignedIn();
  });

  test('it survives the end of the app, and a second tap that shows the first page', async () => {
    const url = await reachReturnAddress();
    await returnByTheIcon();
    screen.unmount();
    launchApp();
    await reachReturnAddress();
    await returnByTheIcon();
    screen.unmount();

    system.launchWith(url);
    await expectSignedIn(people - 1);
    expect(await AsyncStorage.getItem('sign-in-attempts')).toBeNull();
  });
});
