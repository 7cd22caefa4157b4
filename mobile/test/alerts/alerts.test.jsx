import { act, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { signOut } from '@/features/account/leave-account';
import { receiveMessage } from '@/features/alerts/receive-message';
import { alertIfRisky, watchForRiskyScans } from '@/features/alerts/risky-alert';
import { queueDeletion } from '@/features/checks/scans.repository';
import { updateUser } from '@/features/session/session.store';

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

test.each([
  ['deleting its scan', queueDeletion],
  ['signing out', signOut],
])('%s takes the alert and its notification away', async (_, leave) => {
  const scan = await shareRiskyLink();
  await launchIntoTab('Inbox');
  await screen.findByText('Risky link found');
  await act(() => leave(scan));
  await seeShown(0);
  expect(await rowsOf('alerts')).toEqual([]);
});
