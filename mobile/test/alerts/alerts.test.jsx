import { act, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { signOut } from '@/features/account/leave-account';
import { listAlerts, markRead } from '@/features/alerts/alerts.repository';
import { createPollingChannel } from '@/features/alerts/push/polling-channel';
import { connectChannel } from '@/features/alerts/push/push-channel';
import { receiveMessage } from '@/features/alerts/receive-message';
import { alertIfRisky, watchForRiskyScans } from '@/features/alerts/risky-alert';
import { queueDeletion } from '@/features/checks/scans.repository';
import { beginSession, updateUser } from '@/features/session/session.store';
import { readProgress } from '@/lib/sync-progress';

import { checkHere, daysAgo, rowsOf, storeScan } from '../history/support/scans';
import { launchIntoTab, press } from '../history/support/screens';
import { launchApp, withSignedInPhone } from '../support/app';
import { centre } from './support/notification-centre';

jest.mock('expo-notifications', () => require('./support/notification-centre'));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));

const world = withSignedInPhone();

const UPDATE = { kind: 'security_update', id: 'news-1', title: 'Fake bills', body: 'Take care.' };

const seeShown = (count) => waitFor(() => expect(centre.shown).toHaveLength(count));

async function shareRiskyLink() {
  watchForRiskyScans();
  await world.backend.behave({ score: 85 });
  const scan = await checkHere('https://prize.example/claim', 'share');
  await seeShown(1);
  return scan;
}

beforeEach(() => centre.reset());

describe('raising', () => {
  test.each([
    ['risky', 'browser', true, 1],
    ['risky', 'share', true, 1],
    ['risky', 'share', false, 0],
    ['risky', 'manual', true, 0],
    ['risky', 'qr', true, 0],
    ['risky', 'recheck', true, 0],
    ['unknown', 'browser', true, 0],
  ])('%s from %s, with the setting %s, gives %i', async (verdict, source, isOn, count) => {
    await updateUser({ notifySuspicious: isOn });
    const scan = await storeScan({ verdict, source });
    await alertIfRisky(scan);
    await alertIfRisky(scan);
    expect(centre.shown).toHaveLength(count);
    expect(await rowsOf('alerts')).toHaveLength(count);
  });

  test('it needs no screen, and puts no address on the lock screen', async () => {
    await shareRiskyLink();
    expect(centre.shown[0].content.title).toBe('Risky link found');
    expect(JSON.stringify(centre.shown)).not.toContain('prize');
  });

  test("a deleted scan, or another user's, raises nothing", async () => {
    const deleted = await storeScan({ verdict: 'risky', source: 'share' });
    await queueDeletion(deleted);
    await alertIfRisky(deleted);
    await alertIfRisky(await storeScan({ verdict: 'risky', source: 'share', userId: 'other' }));
    expect([centre.shown, await rowsOf('alerts')]).toEqual([[], []]);
  });

  test('an update comes once, an old one quietly, and an unwanted one not at all', async () => {
    await receiveMessage(world.user.id, UPDATE);
    await receiveMessage(world.user.id, UPDATE);
    await receiveMessage(world.user.id, { ...UPDATE, id: 'old', sentAt: daysAgo(8) });
    await updateUser({ notifyUpdates: false });
    await receiveMessage(world.user.id, { ...UPDATE, id: 'unwanted' });
    expect(centre.shown).toMatchObject([{ identifier: 'news-1' }]);
    expect(await rowsOf('alerts')).toMatchObject([{ id: 'news-1' }, { id: 'old' }]);
  });

  test('an article must be a web link', async () => {
    await receiveMessage(world.user.id, { ...UPDATE, articleUrl: 'tel:*21*123#' });
    expect(await rowsOf('alerts')).toMatchObject([{ articleUrl: null }]);
  });

  test('without permission the Inbox still fills, and it is the Inbox that asks', async () => {
    centre.reset({ granted: false });
    await alertIfRisky(await storeScan({ verdict: 'risky', source: 'browser' }));
    await launchIntoTab('Inbox');
    await screen.findByText('Risky link found');
    expect([centre.shown, centre.timesAsked]).toEqual([[], 0]);

    await press('button', /Allow notifications/);
    await waitFor(() => expect(screen.queryByText('Allow notifications')).toBeNull());
    expect(centre.timesAsked).toBe(1);
  });
});

describe('opening', () => {
  test('a notification that starts the app opens its Result', async () => {
    const scan = await shareRiskyLink();
    centre.tap(centre.shown[0]);
    launchApp();
    await waitFor(() => expect(screen).toHavePathname(`/result/${scan.id}`));
  });

  test('an Inbox row opens its Result, and its notification goes', async () => {
    const scan = await shareRiskyLink();
    await launchIntoTab('Inbox');
    await press('button', 'prize.example/claim');
    await waitFor(() => expect(screen).toHavePathname(`/result/${scan.id}`));
    await seeShown(0);
    expect(await rowsOf('alerts')).toMatchObject([{ read: 1 }]);
  });

  test("the debug button's update opens its article in the system browser", async () => {
    await launchIntoTab('Settings');
    await press('button', 'Send a test update');
    await seeShown(1);
    act(() => centre.tap(centre.shown[0]));
    await waitFor(() => expect(openBrowserAsync).toHaveBeenCalledWith('https://example.org/'));
  });
});

describe('the Inbox', () => {
  const announce = (title) => world.backend.announce({ title, body: 'Take care.' });
  const setElsewhere = (settings) => world.backend.call(world.token, 'PUT', '/me', settings);

  test('deleting a scan takes its alert and its notification away', async () => {
    const scan = await shareRiskyLink();
    await launchIntoTab('Inbox');
    await screen.findByText('Risky link found');
    await act(() => queueDeletion(scan));
    await seeShown(0);
    expect(await rowsOf('alerts')).toEqual([]);
  });

  test('is as it was after signing out and in, but for scans deleted meanwhile', async () => {
    await shareRiskyLink();
    const deleted = await checkHere('https://deleted.example/', 'share');
    await receiveMessage(world.user.id, UPDATE);
    await seeShown(3);
    await markRead({ userId: world.user.id, id: UPDATE.id });
    const kept = (await listAlerts(world.user.id)).filter(({ id }) => id !== deleted.id);
    await launchIntoTab('Inbox');
    await act(signOut);
    await seeShown(0);
    expect(JSON.stringify(await rowsOf('alerts'))).not.toContain('.example');

    const again = await world.backend.signIn(world.user.email);
    await world.backend.call(again.token, 'DELETE', `/scans/${deleted.id}`);
    await act(() => beginSession(again));
    await press('tab', 'Inbox');
    await screen.findByText('prize.example/claim');
    expect(await listAlerts(world.user.id)).toEqual(kept);
    expect(await rowsOf('alerts')).toHaveLength(2);
  });

  test('fetches updates as it opens, and its tab is marked until they are read', async () => {
    await launchIntoTab('Check');
    await waitFor(async () =>
      expect(await readProgress(world.user.id, 'announcements')).not.toBe(''),
    );
    expect(screen.queryByTestId('unread-mark')).toBeNull();
    await announce('Fake bills');
    await press('tab', 'Inbox');
    await screen.findByTestId('unread-mark');
    await press('button', /Fake bills/);
    await waitFor(() => expect(screen.queryByTestId('unread-mark')).toBeNull());
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('with updates turned to %s on another phone, gets %i', async (notifyUpdates, count) => {
    await updateUser({ notifyUpdates: !notifyUpdates });
    await setElsewhere({ notifyUpdates });
    await announce('Fake parcels');
    const stop = connectChannel(createPollingChannel(world.user.id), world.user.id);
    await waitFor(async () =>
      expect(await readProgress(world.user.id, 'announcements')).not.toBe(''),
    );
    stop();
    expect(await rowsOf('alerts')).toHaveLength(count);
  });
});
