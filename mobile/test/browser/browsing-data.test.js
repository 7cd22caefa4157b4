import { Platform } from 'react-native';

import { keepOutOfRecents, wipeBrowsingData } from '@/features/browser/browsing-data';

import { hideFromRecents, wipeWebViewData } from '../../modules/browsing-data';

jest.mock('../../modules/browsing-data', () => ({
  wipeWebViewData: jest.fn(),
  hideFromRecents: jest.fn(async () => {}),
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'android');
  wipeWebViewData.mockReset();
});
afterEach(() => jest.useRealTimers());

test('a failure is an outcome, and does not spoil the next wipe', async () => {
  wipeWebViewData.mockRejectedValueOnce(new Error('No WebView')).mockResolvedValueOnce('partial');
  expect([await wipeBrowsingData(), await wipeBrowsingData()]).toEqual(['failed', 'partial']);
});

test('wipes take turns, and one that never answers counts as failed', async () => {
  wipeWebViewData.mockReturnValueOnce(new Promise(() => {})).mockResolvedValueOnce('complete');
  const outcomes = Promise.all([wipeBrowsingData(), wipeBrowsingData()]);
  await jest.advanceTimersByTimeAsync(9000);
  expect(wipeWebViewData).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1000);
  expect(await outcomes).toEqual(['failed', 'complete']);
});

test('the app switcher shows the app again only when the last of two visits has closed', () => {
  const endVisits = [keepOutOfRecents(), keepOutOfRecents()];
  endVisits.forEach((end) => end());
  expect(hideFromRecents.mock.calls.flat()).toEqual([true, true, true, false]);
});
