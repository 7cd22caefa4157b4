import { waitFor } from '@testing-library/react-native';

import { signOut } from '@/features/account/leave-account';
import { retryScan } from '@/features/checks/checks.service';
import { runScan } from '@/features/checks/run-scan';
import { findScan, queueDeletion } from '@/features/checks/scans.repository';
import { cacheVerdict } from '@/features/checks/verdict-cache';
import { clearHistory, deleteUndoably, hasUnsentDeletions } from '@/features/history/deletions';
import { hasWholeFeed, readFeedCursor, storePage } from '@/features/history/feed';
import { syncHistory } from '@/features/history/history-sync';
import { applyRetention } from '@/features/history/retention';
import { beginSession, updateUser } from '@/features/session/session.store';
import { write } from '@/lib/database';

import { withSignedInPhone } from '../support/phone';
import { goOffline, goOnline } from '../support/network';
import {
  checkElsewhere,
  checkHere,
  daysAgo,
  rowsOf,
  targetsHere,
  targetsOnServer,
} from './support/scans';

const world = withSignedInPhone({ CHECKS_PER_MINUTE: '0' });
const sync = () => syncHistory(world.user.id);
const link = (name) => `https://${name}.example/`;

async function expectEverywhere(targets) {
  expect(await targetsHere()).toEqual(targets);
  expect(await targetsOnServer(world)).toEqual(targets);
}

/** Fetches the next page now, and gives a way to store it later, as a slow reply would be. */
async function delayedPage() {
  const cursor = await readFeedCursor(world.user.id);
  const askedAt = Date.now();
  const { body } = await world.backend.call(world.token, 'GET', `/scans?cursor=${cursor}`);
  return () => storePage(world.user.id, { cursor, askedAt }, body);
}

test("another phone's scan arrives whole, and this phone's is not doubled", async () => {
  await world.backend.behave({ score: 85 });
  const theirs = await checkElsewhere(world, link('theirs'));
  await checkHere(link('mine'));
  await sync();
  await sync();

  await expectEverywhere([link('mine'), link('theirs')]);
  expect(await findScan(world.user.id, theirs.id)).toMatchObject({
    status: 'complete',
    source: 'qr',
    verdict: 'risky',
    phishingScore: 85,
    domain: 'theirs.example',
    reasonKey: theirs.reasonKey,
    reasonValues: theirs.reasonValues,
    signals: theirs.signals,
    createdAt: Date.parse(theirs.createdAt),
  });
});

test('a history of several pages arrives in one sync', async () => {
  await Promise.all(Array.from({ length: 210 }, (_, n) => checkElsewhere(world, link(`site${n}`))));
  await sync();
  expect(await targetsHere()).toHaveLength(210);
});

test('it is whole only once the last has come', async () => {
  for (const name of ['one', 'two']) await checkElsewhere(world, link(name));
  const { body } = await world.backend.call(world.token, 'GET', '/scans?limit=1');
  await storePage(world.user.id, { cursor: '' }, body);
  expect(await hasWholeFeed(world.user.id)).toBe(false);
  await sync();
  expect(await hasWholeFeed(world.user.id)).toBe(true);
  await expectEverywhere([link('one'), link('two')]);
});

test('a sync keeps the fragment, which the server never had', async () => {
  const { id } = await checkHere('https://docs.example/page#part-2');
  await sync();
  expect((await findScan(world.user.id, id)).fragment).toBe('#part-2');
});

test('a scan that failed here stays failed though the server finished it, until Retry', async () => {
  await world.backend.behave({ fails: true });
  const scan = await checkHere(link('slow'));
  await world.backend.behave({ score: 5 });
  await checkElsewhere(world, link('slow'), { id: scan.id });

  await sync();
  expect(await findScan(world.user.id, scan.id)).toMatchObject({ status: 'failed', verdict: null });
  await retryScan(scan);
  expect((await findScan(world.user.id, scan.id)).verdict).toBe('safe');
});

test('a deletion made offline waits, and is sent before anything is pulled', async () => {
  const scan = await checkHere(link('gone'));
  goOffline();
  await queueDeletion(scan);
  await expect(sync()).rejects.toMatchObject({ kind: 'unreachable' });
  expect(await hasUnsentDeletions(world.user.id)).toBe(true);

  goOnline();
  await sync();
  await expectEverywhere([]);
  expect(await hasUnsentDeletions(world.user.id)).toBe(false);
});

test("another phone's deletion takes the scan and its cache entry", async () => {
  const { id } = await checkHere(link('gone'));
  await checkHere(link('kept'));
  await world.backend.call(world.token, 'DELETE', `/scans/${id}`);
  await sync();
  expect(await targetsHere()).toEqual([link('kept')]);
  expect(await rowsOf('verdictCache')).toMatchObject([{ normalizedTarget: link('kept') }]);
});

test('a verdict is not cached once its scan has been deleted', async () => {
  const scan = await checkHere(link('gone'));
  await queueDeletion(scan);
  await cacheVerdict(scan, scan);
  expect(await rowsOf('verdictCache')).toEqual([]);
});

test.each([
  ['deleted', (scan) => queueDeletion(scan)],
  ['cleared', (scan) => clearHistory(scan.userId)],
])('a page that was already on its way does not bring back a %s scan', async (_, remove) => {
  const scan = await checkHere(link('gone'));
  const arrive = await delayedPage();
  await remove(scan);
  await arrive();
  expect(await targetsHere()).toEqual([]);
  await sync();
  await expectEverywhere([]);
});

test('an offline "Clear all" takes what was made before it, seen or not, and spares the rest', async () => {
  await checkElsewhere(world, link('pulled'));
  await sync();
  await checkHere(link('not-pulled-yet'));
  await checkElsewhere(world, link('unseen'));
  goOffline();
  await checkHere(link('pending'));

  await clearHistory(world.user.id);
  expect(await targetsHere()).toEqual([]);
  expect(await rowsOf('verdictCache')).toEqual([]);

  const later = await checkHere(link('later'));
  await checkElsewhere(world, link('elsewhere'));
  goOnline();
  await runScan(world.user.id, later.id);
  await sync();
  await expectEverywhere([link('elsewhere'), link('later')]);
});

test('a check from another phone does not slip into the emptied list', async () => {
  await checkElsewhere(world, link('unseen'));
  const arrive = await delayedPage();
  await clearHistory(world.user.id);
  await arrive();
  expect(await targetsHere()).toEqual([]);
});

test('"Clear all" on another phone takes the checks that this one never sent', async () => {
  await world.backend.behave({ fails: true });
  await checkHere(link('failed'));
  await write('UPDATE scans SET createdAt = ?', [daysAgo(1)]);
  await world.backend.call(world.token, 'DELETE', '/scans');
  await checkHere(link('failed-later'));
  await sync();
  expect(await targetsHere()).toEqual([link('failed-later')]);
});

test.each([
  [
    'another phone deletes it too',
    ({ id }) => world.backend.call(world.token, 'DELETE', `/scans/${id}`).then(sync),
  ],
  ['the history is cleared', ({ userId }) => clearHistory(userId)],
])('Undo brings nothing back once %s', async (_, meanwhile) => {
  const scan = await checkHere(link('gone'));
  const undo = await deleteUndoably(scan, 60_000);
  await meanwhile(scan);
  await undo();
  await sync();
  await expectEverywhere([]);
});

test('a deletion that is not undone in time reaches the server', async () => {
  await deleteUndoably(await checkHere(link('gone')), 1);
  await waitFor(async () => expect(await hasUnsentDeletions(world.user.id)).toBe(true));
  await sync();
  await expectEverywhere([]);
});

test('a page that arrives after signing out stores nothing, and nothing is skipped later', async () => {
  await checkElsewhere(world, link('first'));
  await sync();
  await checkElsewhere(world, link('second'));
  const arrive = await delayedPage();
  await signOut();
  await arrive();
  expect(await targetsHere()).toEqual([]);

  await beginSession(await world.backend.signIn(world.user.email));
  await arrive();
  await sync();
  expect(await targetsHere()).toEqual([link('first'), link('second')]);
});

describe('retention', () => {
  const OLD = 'https://old.example/';
  const RECENT = 'https://recent.example/';

  async function keepFor(retentionDays) {
    await updateUser({ retentionDays });
    await applyRetention(world.user.id);
  }

  beforeEach(async () => {
    await checkElsewhere(world, OLD, { createdAt: daysAgo(30.01) });
    await checkElsewhere(world, RECENT, { createdAt: daysAgo(29.99) });
    await sync();
  });

  test('scans are kept for ever at first', async () => {
    await applyRetention(world.user.id);
    expect(await targetsHere()).toEqual([OLD, RECENT]);
  });

  test('only scans older than the setting go, and a sync does not bring them back', async () => {
    await keepFor(30);
    await keepFor(30);
    await sync();
    expect(await targetsHere()).toEqual([RECENT]);
  });

  test('a phone that ran on an outdated setting loses nothing', async () => {
    await keepFor(30);
    await keepFor(null);
    await sync();
    expect(await targetsHere()).toEqual([OLD, RECENT]);
  });

  test('expired cache entries go, and fresh ones stay', async () => {
    await checkHere('https://stale.example/');
    await write('UPDATE verdictCache SET expiresAt = ?', [Date.now()]);
    await checkHere('https://fresh.example/');
    await applyRetention(world.user.id);
    expect(await rowsOf('verdictCache')).toMatchObject([
      { normalizedTarget: 'https://fresh.example/' },
    ]);
  });
});
