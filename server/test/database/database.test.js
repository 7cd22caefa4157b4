import assert from 'node:assert/strict';
import { open as openFile } from 'node:fs/promises';
import { it, test } from 'node:test';
import { sql } from 'kysely';
import { findOrCreateUser } from '../../accounts/users.js';
import { commit } from '../../database/commit.js';
import { openDatabase } from '../../database/database.js';
import { isOutage } from '../../database/outage.js';
import { runCommand } from '../support/command.js';
import { describeOnBothDatabases, scratchFolder } from '../support/databases.js';
import { eventually } from '../support/eventually.js';

const emailsIn = async (db) =>
  (await db.selectFrom('users').select('email').orderBy('email').execute()).map((it) => it.email);

describeOnBothDatabases('the database', (newLocation) => {
  async function open(t, location) {
    const db = await openDatabase(location ?? (await newLocation()));
    t.after(() => db.destroy());
    return db;
  }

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
    const db = await open(t);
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

test('no write to SQLite succeeds unless the disk has taken it', async (t) => {
  const db = await openDatabase({ dataDir: scratchFolder() });
  t.after(() => db.destroy());
  const file = await openFile(import.meta.filename);
  await file.close();
  const failure = Object.assign(new Error('The disk failed'), { code: 'EIO' });
  t.mock.method(Object.getPrototypeOf(file), 'datasync', () => Promise.reject(failure));

  const add = (trx) => findOrCreateUser(trx, { email: 'a', language: 'en' });
  await assert.rejects(add(db), isOutage);
  await assert.rejects(commit(db, add), isOutage);
  await assert.doesNotReject(emailsIn(db));
});

test('SQLite’s log is copied into its file in the background, and starts afresh', async (t) => {
  const db = await openDatabase({ dataDir: scratchFolder() });
  t.after(() => db.destroy());
  const write = (bytes) => sql`insert into trial_writes values (zeroblob(${bytes}))`.execute(db);
  const log = async () => (await sql`pragma wal_checkpoint(noop)`.execute(db)).rows[0];
  await write(17e6);
  await eventually(async () => (await log()).checkpointed > 4000);
  await eventually(async () => (await write(1)) && (await log()).log < 100);
});
