import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { alertIfRisky } from '@/features/alerts/risky-alert';
import { PAGE_SIZE } from '@/features/history/history.repository';
import { syncHistory } from '@/features/history/history-sync';

import { withSignedInPhone } from '../support/app';
import { goOffline } from '../support/network';
import { changeAppState } from '../support/other-apps';
import { connectionTo } from '../support/sqlite';
import {
  checkElsewhere,
  checkHere,
  daysAgo,
  rowsOf,
  storeScan,
  targetsHere,
  targetsOnServer,
} from './support/scans';
import { launchIntoTab, press } from './support/screens';

const world = withSignedInPhone();

const seeRows = (count) =>
  waitFor(() => expect(screen.queryAllByTestId('scan-row')).toHaveLength(count));

test('a filter and a search narrow the list, and a dead end offers a way back', async () => {
  await storeScan({ target: 'https://good.example/' });
  await storeScan({ target: 'https://bad.example/', verdict: 'risky' });
  await launchIntoTab('History');

  await press('button', 'Verdict, All');
  await press('radio', 'Risky');
  await seeRows(1);
  expect(screen.getByText('bad.example/')).toBeTruthy();

  fireEvent.changeText(screen.getByLabelText('Search'), 'good');
  await screen.findByText('No checks match your search or filters.');
  await press('button', 'Show all checks');
  await seeRows(2);
});

test('the bin asks first, and the server hears of the deletion by itself', async () => {
  await checkHere('https://gone.example/');
  await launchIntoTab('History');

  await press('button', 'Delete https://gone.example/');
  await press('button', 'Cancel');
  expect(await targetsHere()).toHaveLength(1);

  await press('button', 'Delete https://gone.example/');
  await press('button', 'Delete');
  await screen.findByText('No checks yet — paste a link or scan a code.');
  await waitFor(async () => expect(await targetsOnServer(world)).toEqual([]));
});

test('a flick deletes nothing, and a long swipe can be undone', async () => {
  await world.backend.behave({ score: 85 });
  const scan = await checkHere('https://prize.example/#claim', 'share');
  await alertIfRisky(scan);
  await syncHistory(world.user.id);
  const stored = () => Promise.all(['scans', 'alerts', 'verdictCache'].map(rowsOf));
  const before = await stored();
  const swipe = (end) =>
    act(async () =>
      fireGestureHandler(getByGestureTestId(`swipe-${scan.id}`), [
        { state: State.ACTIVE, translationX: -20 },
        { state: State.END, ...end },
      ]),
    );
  await launchIntoTab('History');
  await seeRows(1);

  await swipe({ translationX: -90, velocityX: -4000 });
  expect(await stored()).toEqual(before);

  await swipe({ translationX: -200 });
  await seeRows(0);
  await act(() => syncHistory(world.user.id));
  await press('button', 'Undo');
  await seeRows(1);
  expect(screen.queryByText('Undo')).toBeNull();
  expect(await stored()).toEqual(before);
  expect(await targetsOnServer(world)).toEqual(['https://prize.example/']);
});

test('a history that cannot load is not shown as empty', async () => {
  await checkElsewhere(world, 'https://earlier.example/');
  await world.backend.disturb({ on: 'GET /scans', fault: 'cut' });
  await launchIntoTab('Check');
  for (const name of ['Check', 'History', 'Dashboard']) {
    await press('tab', name);
    await screen.findByText('We could not load your checks');
    expect([screen.queryByText(/No checks yet/), screen.queryByTestId('total-safe')]).toEqual([
      null,
      null,
    ]);
  }
  await world.backend.disturb();
  await press('button', 'Try again');
  await screen.findByText('1 check in the last 30 days');
});

test('the Dashboard is true with only pending checks, and past the end of the month', async () => {
  await syncHistory(world.user.id);
  goOffline();
  await checkHere('https://waiting.example/');
  await launchIntoTab('Dashboard');
  await screen.findByText(/Your checks have no results yet/);

  await act(() => storeScan({ verdict: 'risky' }));
  const seeCaught = (count) =>
    waitFor(() => expect(screen.getByTestId('risky-this-month')).toHaveTextContent(count));
  await seeCaught('1');
  const nextMonth = jest.spyOn(Date, 'now').mockReturnValue(daysAgo(-32));
  await changeAppState('active');
  await seeCaught('0').finally(() => nextMonth.mockRestore());
});

test('the list holds one page until its end is reached', async () => {
  for (let n = 0; n < 3 * PAGE_SIZE; n += 1) await storeScan();
  await launchIntoTab('History');
  const held = () => screen.getByTestId('history').props.data;
  await waitFor(() => expect(held()).toHaveLength(PAGE_SIZE));

  fireEvent(screen.getByTestId('history'), 'endReached');
  fireEvent(screen.getByTestId('history'), 'endReached');
  await waitFor(() => expect(held()).toHaveLength(2 * PAGE_SIZE));
});

test('tabs out of view read nothing when a scan is stored, and catch up on return', async () => {
  await launchIntoTab('History');
  for (const name of ['Dashboard', 'Inbox', 'Check']) await press('tab', name);
  const prepare = jest.spyOn(connectionTo(), 'prepare');
  await act(() => storeScan());
  await seeRows(1);
  const queries = prepare.mock.calls.join('\n');
  prepare.mockRestore();
  expect(queries).not.toMatch(/INDEXED BY|^SELECT alerts/m);

  await press('tab', 'Dashboard');
  await waitFor(() => expect(screen.getByTestId('total-safe')).toHaveTextContent('1'));
});
