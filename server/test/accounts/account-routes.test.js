import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { it, test } from 'node:test';
import Database from 'better-sqlite3';
import { removeExpiredSessions } from '../../accounts/sessions.js';
import { sqliteFile } from '../../database/location.js';
import { DAY_MS } from '../../time.js';
import { apiClient } from '../support/api.js';
import { describeOnBothDatabases, scratchFolder } from '../support/databases.js';
import { eventually } from '../support/eventually.js';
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

  it('ends a token that was not used for 180 days, and renews one that was', async (t) => {
    const server = await start(t);
    const [used, unused] = [await server.signIn(), await server.signIn()];
    const sessions = () => server.db.selectFrom('sessions').select('lastUsedAt').execute();
    const passDays = (days) =>
      server.db
        .updateTable('sessions')
        .set((eb) => ({ lastUsedAt: eb('lastUsedAt', '-', days * DAY_MS) }))
        .execute();

    await passDays(179);
    assert.equal((await used.call('GET', '/me')).status, 200);
    await eventually(async () =>
      (await sessions()).some((it) => it.lastUsedAt > Date.now() - DAY_MS),
    );
    await passDays(2);
    assert.equal((await unused.call('GET', '/me')).status, 401);
    assert.equal((await used.call('GET', '/me')).status, 200);
    await removeExpiredSessions(server.db);
    assert.equal((await sessions()).length, 1);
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

async function startWithHistory(t) {
  const dataDir = scratchFolder();
  const asha = await (await startServer(t, { location: { dataDir } })).signIn();
  // Closing SQLite's index file here would drop this process's locks on it, and it holds no rows.
  const files = () => readdirSync(dataDir).filter((file) => !file.endsWith('-shm'));
  const isOnDisk = () =>
    files().some((file) => /private-page|asha@/.test(readFileSync(join(dataDir, file), 'latin1')));
  const pages = Array.from({ length: 60 }, (_, page) => `example.org/private-page-${page}`);
  await Promise.all(pages.map((page) => asha.check(page)));
  assert.ok(isOnDisk());
  return { asha, dataDir, isOnDisk };
}

test('a deleted account leaves no trace in SQLite’s files', async (t) => {
  const { asha, isOnDisk } = await startWithHistory(t);
  await asha.call('DELETE', '/account');
  assert.ok(!isOnDisk());
});

test('an account deleted while a backup reads is erased as soon as the backup ends', async (t) => {
  const { asha, dataDir, isOnDisk } = await startWithHistory(t);
  const backup = new Database(sqliteFile(dataDir));
  t.after(() => backup.close());
  backup.exec('begin').prepare('select * from scans').all();
  assert.equal((await asha.call('DELETE', '/account')).status, 204);
  assert.ok(isOnDisk());
  backup.exec('commit');
  await eventually(() => !isOnDisk());
});
