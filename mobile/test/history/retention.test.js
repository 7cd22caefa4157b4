import { syncHistory } from '@/features/history/history-sync';
import { applyRetention } from '@/features/history/retention';
import { updateUser } from '@/features/session/session.store';
import { write } from '@/lib/database';

import { withSignedInPhone } from '../support/app';
import { checkElsewhere, checkHere, daysAgo, rowsOf, targetsHere } from './support/scans';

const world = withSignedInPhone();

const OLD = 'https://old.example/';
const RECENT = 'https://recent.example/';

async function keepFor(retentionDays) {
  await updateUser({ retentionDays });
  await applyRetention(world.user.id);
}

beforeEach(async () => {
  await checkElsewhere(world, OLD, { createdAt: daysAgo(30.01) });
  await checkElsewhere(world, RECENT, { createdAt: daysAgo(29.99) });
  await syncHistory(world.user.id);
});

test('scans are kept for ever at first', async () => {
  await applyRetention(world.user.id);
  expect(await targetsHere()).toEqual([OLD, RECENT]);
});

test('only scans older than the setting go, and a sync does not bring them back', async () => {
  await keepFor(30);
  await keepFor(30);
  await syncHistory(world.user.id);
  expect(await targetsHere()).toEqual([RECENT]);
});

test('a phone that ran on an outdated setting loses nothing', async () => {
  await keepFor(30);
  await keepFor(null);
  await syncHistory(world.user.id);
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
