import assert from 'node:assert/strict';
import { it } from 'node:test';
import { startHousekeeping } from '../../housekeeping.js';
import { applyRetention } from '../../scans/deletion.js';
import { findScanRow } from '../../scans/history.js';
import { DAY_MS } from '../../time.js';
import { describeOnBothDatabases } from '../support/databases.js';
import { startServer } from '../support/server.js';
import { visitSignIn } from '../support/sign-in-page.js';

const idsOf = ({ scans }) => scans.map((scan) => scan.id);
const daysAgo = (days) => new Date(Date.now() - days * DAY_MS).toISOString();

async function checkEach(phone, ids, fields) {
  for (const id of ids) await phone.check(`example.org/${id}`, { id, ...fields });
}

describeOnBothDatabases('history', (newLocation) => {
  async function start(t) {
    const server = await startServer(t, { location: await newLocation() });
    return {
      ...server,
      asha: await server.signIn(),
      ravi: await server.signIn('ravi@example.com'),
    };
  }

  it('pages through changes in order, and then gives only what is new', async (t) => {
    const { asha } = await start(t);
    await checkEach(asha, ['c', 'a', 'b']);
    const { body: first } = await asha.call('GET', '/scans?limit=2');
    assert.deepEqual([idsOf(first), first.hasMore], [['c', 'a'], true]);
    const rest = await asha.pull(first.nextCursor);
    assert.deepEqual(idsOf(rest), ['b']);

    const { body: quiet } = await asha.call('GET', `/scans?cursor=${rest.cursor}`);
    assert.deepEqual(quiet, { scans: [], deletedIds: [], nextCursor: rest.cursor, hasMore: false });

    await asha.call('DELETE', '/scans/c');
    await checkEach(asha, ['d']);
    const news = await asha.pull(rest.cursor);
    assert.deepEqual([idsOf(news), news.deletedIds], [['d'], ['c']]);
  });

  it('keeps only the id of a deleted scan, and reports the deletion once', async (t) => {
    const { asha, db } = await start(t);
    await checkEach(asha, ['a']);
    assert.equal((await asha.call('DELETE', '/scans/a')).status, 204);
    const row = await findScanRow(db, { userId: asha.user.id, id: 'a' });
    const kept = Object.keys(row).filter((column) => row[column] !== null);
    assert.deepEqual(kept, ['userId', 'id', 'change']);

    const { cursor } = await asha.pull();
    assert.equal((await asha.call('DELETE', '/scans/a')).status, 204);
    assert.deepEqual((await asha.pull(cursor)).deletedIds, []);
  });

  it('lets a user reach only their own scans, even under the same ids', async (t) => {
    const { asha, ravi } = await start(t);
    await checkEach(asha, ['a', 'b']);
    const before = await asha.pull();
    assert.deepEqual(idsOf(await ravi.pull()), []);
    assert.equal((await ravi.check('example.net', { id: 'a' })).body.domain, 'example.net');
    await ravi.call('DELETE', '/scans/b');
    await ravi.call('DELETE', '/scans');
    assert.deepEqual(await asha.pull(), before);
  });

  it('clears a long history, and pages through the deletions with none lost', async (t) => {
    const { asha, db } = await start(t);
    await checkEach(asha, ['first']);
    const model = await findScanRow(db, { userId: asha.user.id, id: 'first' });
    const copies = Array.from({ length: 1200 }, (_, number) => ({
      ...model,
      id: `Copy-${number}`,
    }));
    await db.insertInto('scans').values(copies).execute();
    const before = await asha.pull();

    assert.equal((await asha.call('DELETE', '/scans')).status, 204);
    const after = await asha.pull(before.cursor, 70);
    assert.equal(after.deletedIds.length, 1201);
    assert.deepEqual(after.deletedIds.sort(), idsOf(before).sort());
    assert.deepEqual(idsOf(await asha.pull()), []);
  });

  it('spares later checks when a clearing was queued at a cursor', async (t) => {
    const { asha } = await start(t);
    const { cursor: empty } = await asha.pull();
    await checkEach(asha, ['a', 'b']);
    const { cursor } = await asha.pull();
    await checkEach(asha, ['c']);

    await asha.call('DELETE', `/scans?cursor=${empty}`);
    assert.deepEqual(idsOf(await asha.pull()), ['a', 'b', 'c']);
    await asha.call('DELETE', `/scans?cursor=${cursor}`);
    assert.deepEqual(idsOf(await asha.pull()), ['c']);
  });

  for (const [clock, error] of [
    ['right', 0],
    ['a day slow', -DAY_MS],
    ['a day fast', DAY_MS],
  ]) {
    it(`clears by time, late, from and for a phone whose clock is ${clock}`, async (t) => {
      const { asha } = await start(t);
      const ago = (days, skew) => ({
        time: daysAgo(days - skew / DAY_MS),
        sentAt: daysAgo(-skew / DAY_MS),
      });
      function check(id, days, skew) {
        const { time, sentAt } = ago(days, skew);
        return asha.check(`example.org/${id}`, { id, createdAt: time, sentAt });
      }
      await check('before', 0.6, 0);
      await check('own-before', 0.6, error);
      await check('after', 0.4, 0);
      await check('own-after', 0.4, error);

      const { time, sentAt } = ago(0.5, error);
      const query = `before=${time}&sentAt=${sentAt}`;
      assert.deepEqual((await asha.call('GET', `/scans/count?${query}`)).body, { count: 2 });
      assert.equal((await asha.call('DELETE', `/scans?${query}`)).status, 204);
      assert.equal((await check('waited-offline', 0.6, error)).body.error, 'scan-deleted');
      await check('fresh', 0, error);
      // An older clearing that arrives later still does not reopen anything.
      await asha.call('DELETE', `/scans?before=${daysAgo(9)}`);

      const { body } = await asha.call('GET', '/scans');
      assert.deepEqual(idsOf(body), ['after', 'own-after', 'fresh']);
      assert.equal(Math.round(body.msSinceCleared / 60_000), 12 * 60);
    });
  }

  it('skips no change when the clock is set back', async (t) => {
    const { asha } = await start(t);
    await checkEach(asha, ['b']);
    await asha.call('DELETE', '/scans');
    const { cursor } = await asha.pull();
    const yesterday = Date.now() - DAY_MS;
    t.mock.method(Date, 'now', () => yesterday);
    await checkEach(asha, ['a']);
    assert.deepEqual(idsOf(await asha.pull(cursor)), ['a']);
  });

  it('removes scans past their owner’s retention, also when two servers do it at once', async (t) => {
    const { asha, ravi, db } = await start(t);
    await asha.call('PUT', '/me', { retentionDays: 30 });
    for (const phone of [asha, ravi]) {
      await checkEach(phone, ['recent'], { createdAt: daysAgo(29.9) });
      await checkEach(phone, ['old'], { createdAt: daysAgo(30.1) });
    }
    await Promise.all([applyRetention(db), applyRetention(db)]);
    const feed = await asha.pull();
    assert.deepEqual([idsOf(feed), feed.deletedIds], [['recent'], ['old']]);
    assert.deepEqual(idsOf(await ravi.pull()), ['recent', 'old']);
  });

  it('forgets abandoned sign-ins and spent limits', async (t) => {
    const { url, db } = await start(t);
    const counts = () =>
      Promise.all(
        ['signIns', 'rateLimits'].map(
          async (table) => (await db.selectFrom(table).selectAll().execute()).length,
        ),
      );
    await visitSignIn(url).enterEmail('asha@example.com');
    await startHousekeeping(db)();
    assert.deepEqual(await counts(), [1, 3]);

    const tomorrow = Date.now() + DAY_MS;
    t.mock.method(Date, 'now', () => tomorrow);
    await startHousekeeping(db)();
    assert.deepEqual(await counts(), [0, 0]);
  });
});
