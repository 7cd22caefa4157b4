import { readInput } from '@engine';

import { listPendingScanIds } from '@/features/checks/scans.repository';
import { listHistory, PAGE_SIZE } from '@/features/history/history.repository';
import { useSession } from '@/features/session/session.store';
import { readAll, write, writeTogether } from '@/lib/database';

import { resetPhone } from '../support/phone';
import { connectionTo } from '../support/sqlite';
import { storeScan, targetsHere } from './support/scans';

beforeEach(async () => {
  await resetPhone();
  useSession.setState({ user: { id: 'me' } });
});

const found = async (view) =>
  (await listHistory('me', view)).scans.map((scan) => scan.normalizedTarget);

test('gives only the pages asked for, newest first', async () => {
  for (let n = 0; n <= 2 * PAGE_SIZE; n += 1) await storeScan({ createdAt: n });
  const first = await listHistory('me');
  expect(first.hasMore).toBe(true);
  expect(first.scans.map((scan) => scan.createdAt)).toEqual(
    Array.from({ length: PAGE_SIZE }, (_, n) => 2 * PAGE_SIZE - n),
  );
  const all = await listHistory('me', { pages: 3 });
  expect([all.scans.length, all.hasMore]).toEqual([2 * PAGE_SIZE + 1, false]);
});

test("filters and search narrow together, and never reach another user's scans", async () => {
  const wanted = { target: 'a@bank.example', type: 'email', verdict: 'risky', source: 'share' };
  await storeScan(wanted);
  for (const difference of [
    { verdict: 'safe' },
    { type: 'url' },
    { source: 'qr' },
    { target: 'a@shop.example' },
    { userId: 'someone-else' },
  ]) {
    await storeScan({ ...wanted, ...difference });
  }
  const filters = { verdict: 'risky', type: 'email', source: 'share' };
  expect(await found({ filters, search: 'bank' })).toEqual(['a@bank.example']);
});

describe('search', () => {
  const SALE = 'https://shop.example/50%25_off';
  const UNICODE = 'https://xn--bcher-kva.example/';
  const SHORT = 'https://short.example/x';

  const HINDI = readInput('उदाहरण.example/भुगतान').target;
  const SENDER = readInput('help@உதவி.example').target;
  const DISGUISE = readInput('pаypal.example').target;

  test.each([
    ['उदाहरण', [HINDI]],
    ['उदा', [HINDI]],
    ['भुगतान', [HINDI]],
    ['उदाहरण.example/भुग', [HINDI]],
    ['உதவி', [SENDER]],
    ['BÜCH', [UNICODE]],
    ['नमस्ते', []],
    ['paypal', []],
    ['pаypal.example', [DISGUISE]],
    ['  SHOP ', [SALE]],
    ['%25', [SALE]],
    ['shop%off', []],
    ['_', [SALE]],
    ['\\', []],
    ["'; DROP TABLE scans; --", []],
    ['bücher.example', [UNICODE]],
    ['HTTP://Short.example/x#top', [SHORT]],
    ['destination', [SHORT]],
  ])('%j finds %j', async (search, targets) => {
    for (const target of [SALE, UNICODE, HINDI, SENDER, DISGUISE]) await storeScan({ target });
    await storeScan({ target: SHORT, domain: 'destination.example' });
    expect(await found({ search })).toEqual(targets);
  });
});

test("the pending queue's frequent look does not walk through the whole history", async () => {
  const prepare = jest.spyOn(connectionTo(), 'prepare');
  await listPendingScanIds('me');
  const [[query]] = prepare.mock.calls;
  prepare.mockRestore();
  const [step] = await readAll(`EXPLAIN QUERY PLAN ${query}`, ['me']);
  expect(step.detail).toContain('pendingScans');
});

test('a transaction that fails keeps nothing, and takes no other write with it', async () => {
  await storeScan({ target: 'https://before.example/' });
  const failing = writeTogether(async (run) => {
    await run('DELETE FROM scans');
    throw new Error('The disk is full');
  });
  const other = write(`UPDATE scans SET normalizedTarget = 'https://after.example/'`);
  await expect(failing).rejects.toThrow('The disk is full');
  await other;
  expect(await targetsHere()).toEqual(['https://after.example/']);
});
