import Bugsnag from '@bugsnag/expo';
import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from '@/components/shared/ErrorBoundary';
import { reportError, startCrashReports } from '@/lib/crash-reports';

// The real client runs, with a connection and the synchronous keychain that it asks for.
jest.mock(
  '@bugsnag/delivery-expo/network-status',
  () =>
    class {
      isConnected = true;
      watch() {}
    },
);
jest.mock('expo-secure-store', () => ({ getItem: () => null, setItem() {} }));

const LINK = 'https://prize-desk.example/claim?user=meena';
const EMAIL = 'meena@mailbox.example';
const TOKEN = 'Zm9vYmFyLXNlY3JldC10b2tlbi0xMjM0NTY3OA';
const PRIVATE = new RegExp(`prize-desk|meena|mailbox|${TOKEN}`, 'i');

const sent = [];

beforeAll(() => {
  global.fetch = async (url, { body }) => {
    sent.push(body);
    return { ok: true, text: async () => '' };
  };
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

async function reportOf(crash) {
  sent.length = 0;
  crash();
  await waitFor(() => expect(sent).toHaveLength(1));
  expect(sent[0]).not.toMatch(PRIVATE);
  return JSON.parse(sent[0]).events[0];
}

test('without a key Bugsnag does not start', () => {
  delete process.env.EXPO_PUBLIC_BUGSNAG_API_KEY;
  startCrashReports();
  reportError(new Error('unheard'));
  expect(Bugsnag.isStarted()).toBe(false);
});

describe('with a key', () => {
  beforeAll(() => {
    process.env.EXPO_PUBLIC_BUGSNAG_API_KEY = '0123456789abcdef0123456789abcdef';
    global.ErrorUtils.setGlobalHandler(() => {});
    startCrashReports();
  });

  test('a crashed screen apologises, recovers, and is reported without link or address', async () => {
    let isBroken = true;
    function Fragile() {
      if (isBroken) throw new TypeError(`Could not draw ${LINK} for ${EMAIL}`);
      return <Text>Working</Text>;
    }

    const report = await reportOf(() => {
      console.error(`Checking ${LINK}`);
      render(<Fragile />, { wrapper: ErrorBoundary });
    });
    expect(report.breadcrumbs).toEqual([]);
    expect(report.exceptions[0]).toMatchObject({
      errorClass: 'TypeError',
      message: 'Could not draw [removed] for [removed]',
    });
    expect(report.exceptions[0].stacktrace[0].method).toBe('Fragile');
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(screen.queryByText(PRIVATE)).toBeNull();

    isBroken = false;
    await userEvent.press(screen.getByRole('button', { name: 'Retry' }));
    expect(screen.getByText('Working')).toBeOnTheScreen();
  });

  test.each([
    ['a bare host and a token', new Error(`No route to "prize-desk.example", Bearer ${TOKEN}`)],
    ['an encoded link', new Error(encodeURIComponent(LINK))],
    ['lines that look like a stack', new Error(`Failed\n    at ${EMAIL} (${LINK}:1:2)`)],
    ['a cause', new Error('Failed', { cause: new Error(EMAIL) })],
    ['a cause that is no error', new Error('Failed', { cause: { target: LINK } })],
    ['a thrown object', { target: LINK, sender: EMAIL }],
    ['a thrown string', LINK],
  ])('%s is reported without what is private', async (_, thrown) => {
    const report = await reportOf(() => reportError(thrown));
    expect(report.exceptions).not.toEqual([]);
  });

  test('so is an error that nothing caught', async () => {
    const uncaught = global.ErrorUtils.getGlobalHandler();
    const report = await reportOf(() => uncaught(new Error(`${LINK} ${EMAIL}`), false));
    expect(report.exceptions[0].message).toBe('[removed] [removed]');
  });
});
