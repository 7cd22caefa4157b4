import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { useArrival } from '@/features/incoming/arrival.store';
import { beginSession, endSession } from '@/features/session/session.store';
import { readAll } from '@/lib/database';
import { openInSystemBrowser } from '@/lib/system-browser';

import { launchApp, withSignedInPhone } from '../support/app';
import { withSystemLinks } from '../support/other-apps';

jest.mock('expo-web-browser');

const LINK = 'https://prize-desk.example/claim';

const world = withSignedInPhone();
const system = withSystemLinks();

beforeEach(() => world.backend.behave({ score: 85 }));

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
