import assert from 'node:assert/strict';
import { it, test } from 'node:test';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import pg from 'pg';
import { openDatabase } from '../../database/database.js';
import { sqliteFile } from '../../database/location.js';
import { apiClient } from '../support/api.js';
import { runCommand, startServeCommand } from '../support/command.js';
import { describeOnPostgres, scratchFolder } from '../support/databases.js';
import { freePort } from '../support/free-port.js';
import { startRelay } from '../support/relay.js';
import { newToken, startServer } from '../support/server.js';
import { visitSignIn } from '../support/sign-in-page.js';

// The longest that a proxy is told to wait.
const IN_GOOD_TIME = { timeout: 15_000 };
const SHORT_WAITS = { lockWaitMs: 100, answerWaitMs: 1000 };

function assertUnavailable({ status, body, headers }) {
  const expected = [503, 'database-unavailable', '5'];
  assert.deepEqual([status, body.error, headers.get('retry-after')], expected);
}

describeOnPostgres('a server that loses its database', (newLocation) => {
  it('answers 503, signs nobody out, and carries on when it returns', async (t) => {
    const location = await newLocation();
    const token = await newToken(location);
    const relay = await startRelay(t, location.databaseUrl);
    const server = await startServeCommand(t, { location: { databaseUrl: relay.databaseUrl } });
    const phone = apiClient(server.url, token);

    // Cut as the first answer arrives, with the others in the middle of their transactions.
    const ids = Array.from({ length: 40 }, (_, number) => `scan-${number}`);
    const checkAll = () => ids.map((id) => phone.check('private.example.org', { id }));
    const checks = checkAll();
    await Promise.race(checks);
    relay.cut();
    (await Promise.all(checks)).filter(({ status }) => status !== 200).forEach(assertUnavailable);
    assertUnavailable(await phone.check('private.example.org'));
    assertUnavailable(await phone.call('GET', '/health'));
    assert.match(
      (await visitSignIn(server.url).enterEmail('asha@example.com')).problem,
      /our side/,
    );

    relay.mend();
    assert.equal((await phone.call('GET', '/health')).status, 200);
    for (const { status } of await Promise.all(checkAll())) assert.equal(status, 200);
    assert.equal((await phone.pull()).scans.length, ids.length);
    assert.match(server.output(), /"error":"DatabaseOutage"/);
    assert.doesNotMatch(server.output(), new RegExp(`private\\.|asha|${token}`));

    relay.silence();
    assert.equal(await server.stop('SIGTERM'), 0);
  });

  it('answers 503 in good time when it falls silent', IN_GOOD_TIME, async (t) => {
    t.mock.method(console, 'error', () => {});
    const { databaseUrl } = await newLocation();
    const relay = await startRelay(t, databaseUrl);
    const location = { databaseUrl: relay.databaseUrl };
    const asha = await (await startServer(t, { location, waits: SHORT_WAITS })).signIn();
    relay.silence();
    // The first has an open connection, and the second must make one.
    const answers = await Promise.all([asha.check('example.org'), asha.call('GET', '/health')]);
    answers.forEach(assertUnavailable);
    relay.mend();
    assert.equal((await asha.check('example.org')).status, 200);
  });

  it(
    'answers 503 to the one user whose row stays locked, and serves the others',
    IN_GOOD_TIME,
    async (t) => {
      t.mock.method(console, 'error', () => {});
      const location = await newLocation();
      const { signIn } = await startServer(t, { location, waits: SHORT_WAITS });
      const [asha, ravi] = [await signIn(), await signIn('ravi@example.com')];
      const other = new pg.Client(location.databaseUrl);
      await other.connect();
      await other.query("begin; select from users where email like 'asha@%' for update");
      assertUnavailable(await asha.check('example.org'));
      assert.equal((await ravi.check('example.org')).status, 200);
      await other.end();
      assert.equal((await asha.check('example.org')).status, 200);
    },
  );

  it('is unhealthy while it can store nothing', async (t) => {
    t.mock.method(console, 'error', () => {});
    const { db, signIn } = await startServer(t, { location: await newLocation() });
    const asha = await signIn();
    await sql`
      create function no_room() returns trigger language plpgsql as 'begin raise disk_full; end';
      create trigger full_disk before insert on scans execute function no_room();
      create trigger full_disk before insert on trial_writes execute function no_room();
    `.execute(db);
    assertUnavailable(await asha.check('example.org'));
    assertUnavailable(await asha.call('GET', '/health'));
    await sql`drop function no_room cascade`.execute(db);
    assert.equal((await asha.call('GET', '/health')).status, 200);
  });
});

async function startLockedSqlite(t, waits) {
  const location = { dataDir: scratchFolder() };
  const asha = await (await startServer(t, { location, waits })).signIn();
  const other = new Database(sqliteFile(location.dataDir)).exec('begin immediate');
  t.after(() => other.close());
  return { asha, location, unlock: () => other.exec('commit') };
}

test(
  'while another process locks SQLite, reads go on and a write waits its turn',
  IN_GOOD_TIME,
  async (t) => {
    const { asha, location, unlock } = await startLockedSqlite(t, { lockWaitMs: 60_000 });
    const writes = [asha.check('example.org'), asha.call('PUT', '/me', { language: 'ta' })];
    for (const path of ['/health', '/me', '/scans', '/announcements']) {
      assert.equal((await asha.call('GET', path)).status, 200, path);
    }
    await (await openDatabase(location)).destroy();
    unlock();
    for (const { status } of await Promise.all(writes)) assert.equal(status, 200);
  },
);

test('a lock on SQLite that lasts is a 503 for every kind of write', IN_GOOD_TIME, async (t) => {
  t.mock.method(console, 'error', () => {});
  const { asha } = await startLockedSqlite(t, SHORT_WAITS);
  const answers = await Promise.all([
    asha.check('example.org'),
    asha.call('PUT', '/me', { language: 'ta' }),
    asha.call('DELETE', '/scans/some-id'),
    asha.call('DELETE', '/auth/session'),
    asha.call('DELETE', '/account'),
  ]);
  answers.forEach(assertUnavailable);
  assert.equal((await asha.call('GET', '/health')).status, 200);
});

test('a full SQLite database is a 503 until there is room again', async (t) => {
  t.mock.method(console, 'error', () => {});
  const { db, signIn } = await startServer(t);
  const asha = await signIn();
  const longLink = `example.org/${'a'.repeat(2000)}`;
  await sql`vacuum`.execute(db);
  await sql`pragma max_page_count = 1`.execute(db);
  assertUnavailable(await asha.check(longLink));
  assertUnavailable(await asha.call('GET', '/health'));
  assert.equal((await asha.call('GET', '/scans')).status, 200);
  await sql`pragma max_page_count = 100000`.execute(db);
  assert.equal((await asha.call('GET', '/health')).status, 200);
  assert.equal((await asha.check(longLink)).status, 200);
});

test('serve says why it cannot start without its database, and keeps the password', async () => {
  const databaseUrl = `postgres://user:hunter2@127.0.0.1:${await freePort()}/scans`;
  const { exitCode, stderr } = await runCommand(['serve', '--port', '0'], {
    location: { databaseUrl },
  });
  assert.equal(exitCode, 1);
  assert.match(stderr, /database could not be opened: connect ECONNREFUSED/);
  assert.doesNotMatch(stderr, /hunter2/);
});

test('a data folder that cannot be made is named', async () => {
  const dataDir = `${scratchFolder()}/${'a'.repeat(300)}`;
  await assert.rejects(openDatabase({ dataDir }), /could not be opened: ENAMETOOLONG/);
});
