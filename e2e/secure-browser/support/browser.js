// The user's hands and eyes on the app's own screen.
import { readInput } from '@engine';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState, DeviceEventEmitter } from 'react-native';

import { startCheck } from '@/features/checks/checks.service';
import { onScanCompleted } from '@/features/checks/run-scan';
import { translate } from '@/i18n';
import { browserRoute } from '@/lib/navigation';

import { redirectSystemPath } from '../../../mobile/app/+native-intent.js';
import { launchApp, withSignedInPhone } from '../../../mobile/test/support/app.js';
import { device } from '../stand-in/device.js';
import { isModalOpen } from '../stand-in/layers.js';
import { onTimeout, seePage, settle } from './page.js';
import { pageAt, withPhone } from './phone.js';

/** What the server says of a link. The phone's own screening always comes from the real engine. */
export const SCORES = { safe: 5, unknown: 50, risky: 90 };

const appStateListeners = new Set();
let world;
let app;

/** For each test of the file: the whole app, signed in to the real server. Gives that server. */
export function withApp() {
  withPhone();
  const ownWorld = withSignedInPhone();
  beforeEach(() => {
    // Several suites can share this module.
    world = ownWorld;
    app = undefined;
    AppState.addEventListener.mockImplementation((type, listener) => {
      if (type === 'change') appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    });
  });
  return ownWorld;
}

export async function untilCheckCompletes(begin) {
  const completed = new Promise((resolve) => {
    const stop = onScanCompleted(() => resolve(stop()));
  });
  const [result] = await Promise.all([begin(), completed]);
  return result;
}

/** Checks a link and opens the secure browser on it, without waiting for the page. */
export async function open(url, { verdict = 'safe', finalUrl } = {}) {
  await world.backend.behave({ score: SCORES[verdict], finalUrl });
  const id = await untilCheckCompletes(() => startCheck(readInput(url, 'link'), 'manual'));

  app ??= launchApp();
  await waitFor(() => expect(app.getPathname()).toBe('/check'));
  act(() => router.push(browserRoute(id)));
}

/** A tap on a Safe link in another app, with this one as the default browser. */
export async function tapInAnotherApp(url) {
  await world.backend.behave({ score: SCORES.safe });
  app ??= launchApp();
  act(() => void redirectSystemPath({ path: url, initial: false }));
}

/** Opens one of the fixture pages, and waits until it shows. */
export async function visit(name, { host, ...check } = {}) {
  await open(pageAt(name, host), check);
  await seePage(pageAt(name, host));
}

export const text = (key, values) => translate(`browser.${key}`, values);

export const see = (key, values) => screen.findByText(text(key, values), {}, { onTimeout });

export const isSeen = (key, values) => screen.queryByText(text(key, values)) !== null;

export async function pressLabel(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
  device.view?.noteWhatShows();
}

export const press = (key, values) => pressLabel(text(key, values));

export const buttonsOf = (testID) => within(screen.getByTestId(testID)).getAllByRole('button');

export const pressAndroidBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

export const moveAppTo = (state) =>
  act(() => appStateListeners.forEach((listener) => listener(state)));

export const seeBanner = (kind) => screen.findByTestId(`browser-banner-${kind}`);

export const seeAddress = (address) =>
  waitFor(() => expect(screen.getByTestId('browser-address')).toHaveTextContent(address));

export async function close() {
  await press('close');
  await waitFor(() => expect(device.view).toBeUndefined());
}

/** No warning, question, notice or error page is up, once the page has had its say. */
export async function expectNoInterruption() {
  await settle();
  const interruptions = screen.queryAllByTestId(/^browser-(warning|notice|failure|cover)$/);
  expect(interruptions.map(({ props }) => props.testID)).toEqual([]);
  expect(isModalOpen()).toBe(false);
}
