import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { beginSession } from '@/features/session/session.store';

import { launchApp, withSignedInPhone } from '../support/app';
import { goOffline, goOnline } from '../support/network';
import { changeAppState, onPlatform, withSystemLinks } from '../support/other-apps';
import { openedPages } from '../support/web-view';

jest.mock('react-native-webview', () => require('../support/web-view'));

const LINK = 'https://garden-shop.example/seeds';
const OPEN_ANYWAY = { name: 'Open in secure browser anyway' };

const world = withSignedInPhone();
const system = withSystemLinks();

const firstStep = async () =>
  within(await screen.findByTestId('next-steps')).getAllByRole('button')[0];

async function expectResultButNoPage() {
  expect(await firstStep()).toHaveAccessibleName('Open in secure browser');
  expect(openedPages).toEqual([]);
}

describe('with a verdict', () => {
  test('Safe opens the judged address by itself, with its fragment and a toast', async () => {
    await world.backend.behave({ score: 5, finalUrl: 'https://garden-shop.example/sale' });
    const app = system.launchWith(`${LINK}?q=a%2520b#basket`);

    await waitFor(() => expect(openedPages).toEqual(['https://garden-shop.example/sale#basket']));
    expect(screen.getByText('Checked: this link looks safe')).toBeOnTheScreen();
    expect(app.getPathnameWithParams()).not.toContain('garden');
    expect((await world.backend.requests()).at(-1).target).toBe(`${LINK}?q=a%2520b`);
  });

  test('Safe waits for a tap when auto-open is off', async () => {
    await world.backend.behave({ score: 5 });
    const { body: user } = await world.backend.call(world.token, 'PUT', '/me', {
      autoOpenSafe: false,
    });
    await beginSession({ token: world.token, user });
    system.launchWith(LINK);
    await expectResultButNoPage();
  });

  test('Unknown offers the secure browser first', async () => {
    await world.backend.behave({ score: 30 });
    system.launchWith(LINK);
    await expectResultButNoPage();

    await userEvent.press(await firstStep());
    await waitFor(() => expect(openedPages).toEqual([LINK]));
  });

  test('Safe does not open once its user has gone to another app', async () => {
    await world.backend.behave({ score: 5, delayMs: 1500 });
    system.launchWith(LINK);
    await screen.findByText(LINK);
    await changeAppState('background');
    await expectResultButNoPage();
  });

  test('a second link replaces the first, whose late Safe opens nothing', async () => {
    await world.backend.behave({ score: 5, delayMs: 2000 });
    launchApp();
    await screen.findByText('Is it safe?');
    const askedBefore = (await world.backend.requests()).length;
    await system.tap(LINK);
    await waitFor(async () => expect(await world.backend.requests()).toHaveLength(askedBefore + 1));

    await world.backend.behave({ score: 90, delayMs: 2000 });
    await system.tap('https://prize-desk.example/');
    expect(await firstStep()).toHaveAccessibleName('Go back');
    expect(openedPages).toEqual([]);
  });
});

describe('with no verdict', () => {
  test('offline offers only Cancel, or opening after a warning', async () => {
    goOffline();
    system.launchWith(LINK);

    const openAnyway = await screen.findByRole('button', OPEN_ANYWAY);
    expect(screen.getByText(/It could be a scam/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Retry|system browser/ })).toBeNull();
    expect(openedPages).toEqual([]);

    await userEvent.press(openAnyway);
    await waitFor(() => expect(openedPages).toEqual([LINK]));
    expect(screen.queryByTestId('browser-banner-safe')).toBeNull();
  });

  test('a cached Safe does not open, nor does the Safe that comes later', async () => {
    await world.backend.behave({ score: 5 });
    system.launchWith(LINK);
    await waitFor(() => expect(openedPages).toEqual([LINK]));
    openedPages.length = 0;

    await act(goOffline);
    await system.tap(LINK);
    expect(await screen.findByText('From cache')).toBeOnTheScreen();
    expect(screen.getByRole('button', OPEN_ANYWAY)).toBeOnTheScreen();

    await act(goOnline);
    await expectResultButNoPage();
  });

  test("a server error gives the phone's own warning, Retry and the offline choices", async () => {
    await world.backend.behave({ fails: true });
    system.launchWith('http://hdfcbank.com.kyc-update.example/netbanking/login');

    expect(await screen.findByText('Your phone sees signs of a scam')).toBeOnTheScreen();
    expect(screen.getByRole('button', OPEN_ANYWAY)).toBeOnTheScreen();

    await world.backend.behave({ score: 5 });
    await userEvent.press(screen.getByRole('button', { name: 'Retry' }));
    await expectResultButNoPage();
  });

  test('a link too long to check says so, and can still be opened', async () => {
    const long = `${LINK}?next=${'a'.repeat(2100)}`;
    system.launchWith(long);

    expect(await screen.findByText(/too long to check/)).toBeOnTheScreen();
    await userEvent.press(screen.getByRole('button', OPEN_ANYWAY));
    await waitFor(() => expect(openedPages).toEqual([long]));
  });

  test('a link that does not parse can only be cancelled', async () => {
    system.launchWith('https://no..such/');
    expect(await screen.findByText('We cannot check this link')).toBeOnTheScreen();
    expect(screen.queryByRole('button', OPEN_ANYWAY)).toBeNull();
  });
});

describe('on Android', () => {
  onPlatform('android');

  test('"Go back" returns to the app where the link was tapped', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await world.backend.behave({ score: 90 });
    system.launchWith(LINK);
    await firstStep();
    await system.tap(`${LINK}/more`);
    await screen.findByText(`${LINK}/more`);
    expect(exitApp).not.toHaveBeenCalled();

    await userEvent.press(await firstStep());
    expect(exitApp).toHaveBeenCalledTimes(1);
  });
});
