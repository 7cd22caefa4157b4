import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PAGE_SIZE } from '@/features/history/history.repository';

import { withSignedInPhone } from '../support/app';
import { connectionTo } from '../support/sqlite';
import { checkHere, storeScan, targetsHere, targetsOnServer } from './support/scans';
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
  expect(queries).not.toMatch(/INDEXED BY|FROM alerts/);

  await press('tab', 'Dashboard');
  await waitFor(() => expect(screen.getByTestId('total-safe')).toHaveTextContent('1'));
});
