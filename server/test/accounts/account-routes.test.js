import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { it, test } from 'node:test';
import { apiClient } from '../support/api.js';
import { describeOnBothDatabases, scratchFolder } from '../support/databases.js';
import { startServer } from '../support/server.js';
import { visitSignIn } from '../support/sign-in-page.js';
import { heldAnalyser } from '../support/stand-in-analyser.js';

const GUARDED_ROUTES = [
  ['GET', '/me'],
  ['PUT', '/me'],
  ['DELETE', '/auth/session'],
  ['DELETE', '/account'],
  ['POST', '/scans/check'],
  ['GET', '/scans'],
  ['DELETE', '/scans'],
  ['DELETE', '/scans/1'],
  ['GET', '/announcements'],
];

describeOnBothDatabases('accounts', (newLocation) => {
  const start = async (t, options) => startServer(t, { location: await newLocation(), ...options });

  it('answers 401 on every route without a good token', async (t) => {
    const { url } = await start(t);
    for (const client of [apiClient(url), apiClient(url, 'made-up')]) {
      for (const route of GUARDED_ROUTES) {
        const { status, body } = await client.call(...route);
        assert.deepEqual([route, status, body.error], [route, 401, 'not-signed-in']);
      }
    }
  });

  it('starts with alerts on and history kept for ever', async (t) => {
    const { id, createdAt, ...rest } = (await (await start(t)).signIn()).user;
    assert.equal(new Date(createdAt).toISOString(), createdAt);
    assert.deepEqual(rest, {
      email: 'asha@example.com',
      displayName: null,
      language: 'en',
      pushToken: null,
      notifySuspicious: true,
      notifyUpdates: true,
      autoOpenSafe: true,
      retentionDays: null,
    });
  });

  it('changes only the given settings of only this user', async (t) => {
    const server = await start(t);
    const [asha, ravi] = [await server.signIn(), await server.signIn('ravi@example.com')];
    let expected = asha.user;
    for (const changes of [
      { displayName: "ஆஷா O'Neil", language: 'ta', retentionDays: 90, notifyUpdates: false },
      { pushToken: 'poll:1', autoOpenSafe: false, notifySuspicious: false },
      { displayName: null, retentionDays: null },
      {},
    ]) {
      expected = { ...expected, ...changes };
      assert.deepEqual((await asha.call('PUT', '/me', changes)).body, expected);
    }
    assert.deepEqual((await ravi.call('GET', '/me')).body, ravi.user);
  });

  it('signs out one phone and leaves the other', async (t) => {
    const server = await start(t);
    const [phone, tablet] = [await server.signIn(), await server.signIn()];
    assert.equal((await phone.call('DELETE', '/auth/session')).status, 204);
    assert.equal((await phone.call('GET', '/me')).status, 401);
    assert.equal((await tablet.call('GET', '/me')).status, 200);
  });

  it('deletes every row of an account, and nobody else’s', async (t) => {
    const server = await start(t);
    const { db } = server;
    const tables = (await db.introspection.getTables()).map(({ name }) => name);
    const readAll = () =>
      Promise.all(tables.map((name) => db.selectFrom(name).selectAll().execute()));
    await visitSignIn(server.url).enterEmail('ravi@example.com');
    await (await server.signIn('ravi@example.com')).check('example.org');
    const rowCounts = async () => (await readAll()).map((rows) => rows.length);
    const before = await rowCounts();

    const asha = await server.signIn();
    await visitSignIn(server.url).enterEmail(asha.user.email);
    await asha.check('example.org');
    await asha.call('DELETE', '/scans/some-id');
    assert.equal((await asha.call('DELETE', '/account')).status, 204);

    assert.deepEqual(await rowCounts(), before);
    assert.doesNotMatch(JSON.stringify(await readAll()), new RegExp(`asha@|${asha.user.id}`));
    assert.equal((await asha.call('GET', '/me')).status, 401);
  });

  it('stores nothing for a check that outlives its account', async (t) => {
    const { analyser, reached, release } = heldAnalyser();
    const server = await start(t, { analyser });
    const asha = await server.signIn();
    const checking = asha.check('example.org');
    await reached;
    await asha.call('DELETE', '/account');
    release();
    assert.equal((await checking).status, 401);
    assert.deepEqual(await server.db.selectFrom('scans').selectAll().execute(), []);
  });
});

test('a deleted account leaves no trace in SQLite’s files', async (t) => {
  const dataDir = scratchFolder();
  const asha = await (await startServer(t, { location: { dataDir } })).signIn();
  const onDisk = () =>
    readdirSync(dataDir).map((file) => readFileSync(join(dataDir, file), 'latin1'));
  for (let page = 0; page < 100; page += 1) await asha.check(`example.org/private-page-${page}`);
  assert.ok(onDisk().join().includes('private-page'));
  await asha.call('DELETE', '/account');
  assert.ok(!/private-page|asha@/.test(onDisk().join()));
});
