import assert from 'node:assert/strict';
import { it, test } from 'node:test';
import { sql } from 'kysely';
import { openDatabase } from '../../database/database.js';
import { apiClient } from '../support/api.js';
import { runCommand, startServeCommand, tokenFor } from '../support/command.js';
import { describeOnPostgres, scratchFolder } from '../support/databases.js';
import { freePort } from '../support/free-port.js';
import { startRelay } from '../support/relay.js';
import { startServer } from '../support/server.js';
import { visitSignIn } from '../support/sign-in-page.js';

function assertUnavailable({ status, body, headers }) {
  const expected = [503, 'database-unavailable', '5'];
  assert.deepEqual([status, body.error, headers.get('retry-after')], expected);
}

describeOnPostgres('a server that loses its database', (newLocation) => {
  it('answers 503, signs nobody out, and carries on when it returns', async (t) => {
    const location = await newLocation();
    const token = await tokenFor('asha@example.com', { location });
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
  });
});

test('a full SQLite database is a 503 until there is room again', async (t) => {
  t.mock.method(console, 'error', () => {});
  const { db, signIn } = await startServer(t);
  const asha = await signIn();
  const longLink = `example.org/${'a'.repeat(2000)}`;
  await sql`pragma max_page_count = 1`.execute(db);
  assertUnavailable(await asha.check(longLink));
  await sql`pragma max_page_count = 100000`.execute(db);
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
