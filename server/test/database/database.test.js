import assert from 'node:assert/strict';
import { open as openFile } from 'node:fs/promises';
import { it, test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { findOrCreateUser } from '../../accounts/users.js';
import { commit } from '../../database/commit.js';
import { openDatabase } from '../../database/database.js';
import { sqliteFile } from '../../database/location.js';
import { isOutage } from '../../database/outage.js';
import { prepared } from '../../database/prepared.js';
import { runCommand } from '../support/command.js';
import { describeOnBothDatabases, scratchFolder } from '../support/databases.js';
import { eventually } from '../support/eventually.js';

const emailsIn = async (db) =>
  (await db.selectFrom('users').select('email').orderBy('email').execute()).map((it) => it.email);

async function open(t, location) {
  const db = await openDatabase(location);
  t.after(() => db.destroy());
  return db;
}

describeOnBothDatabases('the database', (newLocation) => {
  it('is migrated once when several processes start on it together', async (t) => {
    const location = await newLocation();
    const emails = ['a@example.com', 'b@example.com', 'c@example.com'];
    const runs = await Promise.all(
      emails.map((email) => runCommand(['token', email], { location })),
    );
    assert.deepEqual(
      runs.map(({ stderr }) => stderr),
      ['', '', ''],
    );
    assert.deepEqual(await emailsIn(await open(t, location)), emails);
  });

  it('is not opened once a later release has upgraded it', async (t) => {
    const location = await newLocation();
    const later = { name: '999-later', timestamp: new Date().toISOString() };
    await (await open(t, location)).insertInto('kyselyMigration').values(later).execute();
    await assert.rejects(openDatabase(location), /a later release has upgraded it/);
  });

  it('undoes only the faulty work among commits that arrive together', async (t) => {
    const db = await open(t, await newLocation());
    const add = (email) =>
      commit(db, async (trx) => {
        await findOrCreateUser(trx, { email, language: 'en' });
        if (email === 'faulty') throw new Error('Failed after writing');
        return email;
      });
    const outcomes = await Promise.allSettled(['a', 'faulty', 'b'].map(add));
    assert.deepEqual(
      outcomes.map(({ value }) => value),
      ['a', undefined, 'b'],
    );
    assert.deepEqual(await emailsIn(db), ['a', 'b']);
  });
});

async function replaceDiskWait(t, wait) {
  const file = await openFile(import.meta.filename);
  await file.close();
  return t.mock.method(Object.getPrototypeOf(file), 'datasync', wait).mock;
}

test('no write to SQLite succeeds unless the disk has taken it', async (t) => {
  const db = await open(t, { dataDir: scratchFolder() });
  const failure = Object.assign(new Error('The disk failed'), { code: 'EIO' });
  await replaceDiskWait(t, () => Promise.reject(failure));

  const add = (trx) => findOrCreateUser(trx, { email: 'a', language: 'en' });
  await assert.rejects(add(db), isOutage);
  await assert.rejects(commit(db, add), isOutage);
  await assert.doesNotReject(emailsIn(db));
});

test('work that arrives while the disk is busy shares the next commit', async (t) => {
  const db = await open(t, { dataDir: scratchFolder() });
  let freeDisk;
  const busy = new Promise((resolve) => (freeDisk = resolve));
  const diskWaits = await replaceDiskWait(t, () => busy);
  const add = (email) =>
    commit(db, (trx) => findOrCreateUser(trx, { email, language: 'en' }).then(() => trx));

  const first = add('a');
  await eventually(() => diskWaits.callCount() === 1);
  const second = add('b');
  await nextTurn();
  const third = add('c');
  freeDisk();
  assert.equal(new Set(await Promise.all([first, second, third])).size, 2);
  assert.deepEqual(await emailsIn(db), ['a', 'b', 'c']);
});

test('reads that share SQLite’s lock hold up no write, and miss none afterwards', async (t) => {
  const dataDir = scratchFolder();
  const db = await open(t, { dataDir });
  const other = new Database(sqliteFile(dataDir), { timeout: 0 });
  t.after(() => other.close());
  const readUsers = prepared((from) => from.selectFrom('users').select('email'));

  assert.deepEqual(await readUsers(db), []);
  await findOrCreateUser(db, { email: 'a', language: 'en' });
  assert.equal(other.prepare('select email from users').pluck().get(), 'a');
  assert.deepEqual(await readUsers(db), [{ email: 'a' }]);

  await nextTurn();
  other.exec("update users set email = 'b'");
  assert.equal(other.pragma('wal_checkpoint(truncate)')[0].busy, 0);
  assert.deepEqual(await readUsers(db), [{ email: 'b' }]);
});

test('SQLite’s log is copied into its file in the background, and starts afresh', async (t) => {
  const db = await open(t, { dataDir: scratchFolder() });
  const write = (bytes) => sql`insert into trial_writes values (zeroblob(${bytes}))`.execute(db);
  const log = async () => (await sql`pragma wal_checkpoint(noop)`.execute(db)).rows[0];
  await write(17e6);
  await eventually(async () => (await log()).checkpointed > 4000);
  await eventually(async () => (await write(1)) && (await log()).log < 100);
});
