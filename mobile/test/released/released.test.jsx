// 0.1.0/ holds the database and preferences that release 0.1.0 left on a phone. They never change.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';

import { listAlerts } from '@/features/alerts/alerts.repository';
import { reasonOf } from '@/features/checks/scan-text';
import { findScan } from '@/features/checks/scans.repository';
import { hasUnsentDeletions, sendDeletions } from '@/features/history/deletions';
import { hasWholeFeed, readFeedCursor } from '@/features/history/feed';
import { readInsights } from '@/features/insights/insights.repository';
import { usePreferences } from '@/features/preferences/preferences.store';
import { useSession } from '@/features/session/session.store';
import { translate } from '@/i18n';

import { press } from '../history/support/screens';
import { launchApp } from '../support/app';
import { goOffline } from '../support/network';
import { connectionTo } from '../support/sqlite';

const read = (name) => readFileSync(path.join(__dirname, '0.1.0', name), 'utf8');
const preferences = JSON.parse(read('preferences.json'));
const user = JSON.parse(preferences.user);

const released = connectionTo('0.1.0').exec(read('database.sql'));
const releasedRows = (table) => released.prepare(`SELECT * FROM ${table}`).all();

beforeAll(async () => {
  goOffline();
  connectionTo().exec(read('database.sql'));
  // A tapped link that was still waiting would open over the tabs, or not, by today's date.
  const { arrival, ...lasting } = preferences;
  await AsyncStorage.multiSet(Object.entries(lasting));
  await SecureStore.setItemAsync('session-token', 'token-of-0.1.0');
});

test('every scan is there, with its reason in words', async () => {
  expect(releasedRows('scans')).toHaveLength(7);
  for (const { reasonValues, signals, ...row } of releasedRows('scans')) {
    const scan = await findScan(user.id, row.id);
    expect(scan).toMatchObject({
      ...row,
      reasonValues: JSON.parse(reasonValues ?? '{}'),
      signals: JSON.parse(signals ?? '[]'),
    });
    if (row.status === 'complete') expect(reasonOf(scan, 'ta')).toMatch(/\p{Script=Tamil}/u);
  }
});

test('so are the alerts, the cache, the unsent deletions and the place in the feed', async () => {
  const held = (rows) => expect.arrayContaining(rows.map((row) => expect.objectContaining(row)));
  expect(await listAlerts(user.id)).toEqual(held(releasedRows('alerts')));
  for (const table of ['verdictCache', 'unsentDeletions', 'unsentClears']) {
    expect(connectionTo().prepare(`SELECT * FROM ${table}`).all()).toEqual(
      held(releasedRows(table)),
    );
  }
  expect(await hasUnsentDeletions(user.id)).toBe(true);
  expect(await readFeedCursor(user.id)).toBe(releasedRows('bookmarks')[0].value);
  expect(await hasWholeFeed(user.id)).toBe(true);
});

test('its deletions are sent as they were queued', async () => {
  const call = jest.fn();
  await sendDeletions(user.id, call);
  expect(call.mock.calls).toEqual([
    [user.id, 'DELETE', '/scans', { query: { cursor: releasedRows('unsentClears')[0].cursor } }],
    [user.id, 'DELETE', `/scans/${releasedRows('unsentDeletions')[0].scanId}`],
  ]);
});

test('its Risky links are on the Dashboard', async () => {
  const { topDomains } = await readInsights(user.id);
  expect(topDomains).toEqual([{ domain: 'hdfcbank-kyc-update.example', count: 1 }]);
});

test('the app opens signed in, with its settings and its history', async () => {
  launchApp();
  // Launching registers for updates, which is the one thing that it changes.
  const { pushToken, ...settings } = user;
  await waitFor(() => expect(useSession.getState().user).toMatchObject(settings));
  expect(usePreferences.getState()).toMatchObject({ language: 'ta', appearance: 'dark' });
  await press('tab', translate('tabs.history'));
  await waitFor(() => expect(screen.getAllByTestId('scan-row')).toHaveLength(7));
  const unsent = JSON.parse(await AsyncStorage.getItem('unsent-settings'));
  expect(unsent).toMatchObject(JSON.parse(preferences['unsent-settings']));
});
