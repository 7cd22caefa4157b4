import { readInput } from '@engine';
import { waitFor } from '@testing-library/react-native';

import { recheckScan, retryScan, startCheck } from '@/features/checks/checks.service';
import { runPendingQueue } from '@/features/checks/run-scan';
import { findScan, queueDeletion } from '@/features/checks/scans.repository';
import { withCachedVerdict } from '@/features/checks/verdict-cache';
import { beginSession, useSession } from '@/features/session/session.store';
import { readAll, write } from '@/lib/database';

import { withSignedInPhone } from '../support/app';
import { goOffline, goOnline } from '../support/network';

const CHECKS_PER_MINUTE = 4;
const world = withSignedInPhone({ CHECKS_PER_MINUTE: String(CHECKS_PER_MINUTE) });

const start = (text, entry = 'link') => startCheck(readInput(text, entry), 'manual');

function scanBecomes(id, expected) {
  return waitFor(async () => {
    const scan = await findScan(world.user.id, id);
    expect(scan).toMatchObject(expected);
    return scan;
  });
}

const completed = async (text) => scanBecomes(await start(text), { status: 'complete' });
const waiting = async (text) =>
  scanBecomes(await start(text), { status: 'pending', obstacle: 'offline' });

async function scansOnServer(token = world.token) {
  return (await world.backend.call(token, 'GET', '/scans')).body.scans;
}

test.each([
  [0, 'safe'],
  [29, 'safe'],
  [30, 'unknown'],
  [69, 'unknown'],
  [70, 'risky'],
  [100, 'risky'],
])('a score of %i is stored as %s', async (score, verdict) => {
  await world.backend.behave({ score });
  expect(await completed('example.org')).toMatchObject({ phishingScore: score, verdict });
});

test('neither the fragment nor the message around a link leaves the phone', async () => {
  const id = await start('Amma, my PIN is 4471 https://files.example/a#secret-key ok?', 'share');
  const scan = await scanBecomes(id, { status: 'complete', fragment: '#secret-key' });

  expect(JSON.stringify(scan)).not.toContain('4471');
  const sent = JSON.stringify(await scansOnServer());
  expect(sent).toContain('https://files.example/a');
  expect(sent).not.toMatch(/4471|secret-key/);
});

test('a recheck is a new scan that keeps the fragment', async () => {
  const first = await completed('https://portal.example/#/ticket/7');
  const again = await scanBecomes(await recheckScan(first), { status: 'complete' });

  expect(again).toMatchObject({ source: 'recheck', fragment: '#/ticket/7' });
  expect(await scansOnServer()).toHaveLength(2);
});

test('a server error fails the scan, and Retry completes the same one', async () => {
  await world.backend.behave({ fails: true });
  const failed = await scanBecomes(await start('example.org'), { status: 'failed' });
  expect(failed).toMatchObject({ obstacle: 'server', verdict: null });

  await world.backend.behave({});
  await retryScan(failed);
  await scanBecomes(failed.id, { status: 'complete', obstacle: null });
  expect((await scansOnServer()).map((scan) => scan.id)).toEqual([failed.id]);
});

test('a reply for a scan deleted meanwhile leaves no scan and no cache entry', async () => {
  await world.backend.behave({ delayMs: 300 });
  const id = await start('example.org');
  await queueDeletion({ id, userId: world.user.id });
  await completed('example.com');

  expect(await findScan(world.user.id, id)).toBeNull();
  expect(await readAll('SELECT normalizedTarget FROM verdictCache')).toEqual([
    { normalizedTarget: 'https://example.com/' },
  ]);
});

test('the cache answers only while the server is out of reach, and only for 24 hours', async () => {
  await world.backend.behave({ score: 10 });
  await completed('example.org');
  await world.backend.behave({ score: 90 });
  expect(await completed('example.org')).toMatchObject({ verdict: 'risky' });

  goOffline();
  const scan = await waiting('example.org');
  expect(await withCachedVerdict(scan)).toMatchObject({ verdict: 'risky', isFromCache: true });

  await write('UPDATE verdictCache SET expiresAt = expiresAt - ?', [24 * 60 * 60 * 1000]);
  expect((await withCachedVerdict(scan)).verdict).toBeNull();
});

test('a queue longer than the rate limit waits instead of failing', async () => {
  goOffline();
  const scans = [];
  for (let n = 0; n < CHECKS_PER_MINUTE * 2 + 2; n += 1) scans.push(await waiting(`a${n}.example`));

  goOnline();
  const stop = runPendingQueue(world.user.id);
  const states = () => readAll('SELECT status, obstacle FROM scans ORDER BY createdAt');
  await waitFor(async () =>
    expect(await states()).toContainEqual({ status: 'pending', obstacle: 'busy' }),
  );
  stop();

  const statuses = (await states()).map((scan) => scan.status);
  expect(statuses.slice(0, CHECKS_PER_MINUTE)).toEqual(Array(CHECKS_PER_MINUTE).fill('complete'));
  expect(statuses).not.toContain('failed');
});

test('a refused token ends the session and keeps the scan for its owner', async () => {
  await beginSession({ token: 'no-longer-valid', user: world.user });
  await waiting('example.org');
  expect(useSession.getState()).toMatchObject({ token: null, wasRefused: true });
});

test("one user's waiting scan is never sent with the next user's token", async () => {
  goOffline();
  const scan = await waiting('example.org');
  goOnline();
  const next = await world.backend.signIn('next@example.com');
  await beginSession(next);

  await retryScan(scan);
  await scanBecomes(scan.id, { status: 'pending' });
  expect(await scansOnServer(next.token)).toEqual([]);
  expect(useSession.getState().token).toBe(next.token);
});
