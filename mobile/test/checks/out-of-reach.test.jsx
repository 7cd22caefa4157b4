import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { recordObstacle } from '@/features/checks/scans.repository';
import { readAll } from '@/lib/database';

import { withSignedInPhone } from '../support/app';
import {
  button,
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
import { changeAppState, withSystemLinks } from '../support/other-apps';
import { openedPages } from '../support/web-view';

jest.mock('react-native-webview', () => require('../support/web-view'));

const detour = withDetour(withSignedInPhone());
const system = withSystemLinks();

async function checkKnownAddress() {
  await launchAndCheck(KNOWN);
  await seeVerdict('Safe');
  await goHome();
}

describe('with the server out of reach', () => {
  test('a Wi-Fi login page leaves the check pending, and it finishes by itself', async () => {
    detour.answer = (response) =>
      response.setHeader('Content-Type', 'text/html').end('<h1>Log in</h1>');
    await launchAndCheck(KNOWN);
    await screen.findByText(/will finish automatically/);
    await seeVerdict('Pending');

    detour.answer = null;
    await changeAppState('active');
    await seeVerdict('Safe');
  });

  test('a stalled connection gives the cached verdict, which outlasts the timeout', async () => {
    await checkKnownAddress();
    detour.answer = () => {};
    await system.tap(KNOWN);
    await screen.findByText('From cache', {}, { timeout: 10_000 });
    await seeVerdict('Safe');

    const { id } = (await storedScans()).at(-1);
    await act(() => recordObstacle(id, { status: 'failed', obstacle: 'timeout' }));
    await button('Retry');
    await seeVerdict('Safe');
    expect(openedPages).toEqual([]);
  });

  test('a known address has one answer, which stays when one of its checks is deleted', async () => {
    await checkKnownAddress();
    await act(goOffline);
    await system.tap(KNOWN);
    await screen.findByText('From cache');
    expect(screen.queryByText(/could be a scam/)).toBeNull();

    await press('Cancel');
    await screen.findByRole('button', { name: /^Safe, .*From cache/ });
    const removeOldest = async () => {
      fireEvent.press(screen.getAllByTestId('scan-row').at(-1));
      await press('Delete');
      fireEvent.press(
        within(await screen.findByLabelText('Delete this check?')).getByRole('button', {
          name: 'Delete',
        }),
      );
    };
    await removeOldest();
    await waitFor(() => expect(screen.getAllByTestId('scan-row')).toHaveLength(1));
    expect(screen.getByTestId('scan-row')).toHaveAccessibleName(/^Safe, .*From cache/);

    await removeOldest();
    await waitFor(async () => expect(await readAll('SELECT * FROM verdictCache')).toEqual([]));
  });

  test.each([
    [SCAM, 'This link is risky'],
    [KNOWN, 'This link has not been checked'],
  ])('%s warns "%s" before the system browser', async (link, warning) => {
    goOffline();
    await launchAndCheck(link);
    await press('Open in system browser');
    expect(await screen.findByText(warning)).toBeOnTheScreen();
  });
});
