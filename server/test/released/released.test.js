// 0.1.0/ holds databases that release 0.1.0 wrote, and what it answered from them. They never change.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { it } from 'node:test';
import Database from 'better-sqlite3';
import pg from 'pg';
import { findLists, removeList } from '../../blocklist/lists.js';
import { sqliteFile } from '../../database/location.js';
import { apiClient } from '../support/api.js';
import { describeOnBothDatabases } from '../support/databases.js';
import { startServer } from '../support/server.js';

const read = (name) => readFileSync(new URL(`0.1.0/${name}`, import.meta.url), 'utf8');

/** Fills the empty database, and gives each user's token with the replies that 0.1.0 gave. */
async function restore({ dataDir, databaseUrl }) {
  if (databaseUrl) {
    const client = new pg.Client(databaseUrl);
    await client.connect();
    await client.query(read('postgres.sql'));
    await client.end();
  } else {
    const file = new Database(sqliteFile(dataDir));
    file.pragma('foreign_keys = off');
    file.exec(read('sqlite.sql')).close();
  }
  return JSON.parse(read(databaseUrl ? 'postgres-replies.json' : 'sqlite-replies.json'));
}

/** `reply` without the fields that later releases added. */
function cutTo(old, reply) {
  if (Array.isArray(old)) return reply.map((each, at) => cutTo(old[at], each));
  if (old === null || typeof old !== 'object') return reply;
  return Object.fromEntries(Object.keys(old).map((name) => [name, cutTo(old[name], reply[name])]));
}

describeOnBothDatabases('a database of 0.1.0', (newLocation) => {
  async function openReleased(t) {
    const location = await newLocation();
    const users = await restore(location);
    const { url, db } = await startServer(t, { location });
    return users.map(({ token, replies }) => ({ ...apiClient(url, token), replies, db }));
  }

  it('keeps its sessions, settings, scans, deletions, cursors and announcements', async (t) => {
    for (const { call, replies } of await openReleased(t)) {
      for (const [path, old] of Object.entries(replies)) {
        const { status, body } = await call('GET', path);
        assert.equal(status, 200, path);
        assert.deepEqual(cutTo(old, body), old, path);
      }
    }
  });

  it('has its blocklist under a name by which it can be removed', async (t) => {
    const [{ check, db }] = await openReleased(t);
    const [list] = await findLists(db);
    assert.equal(list.name, '0.1.0');
    await removeList(db, list);
    assert.notEqual((await check('listed-host.example')).body.reasonKey, 'on-blocklist');
  });

  it('keeps its blocklist, and takes new scans after the old ones', async (t) => {
    const [{ check, pull, replies }] = await openReleased(t);
    const listed = [
      'https://www.listed-host.example/any',
      'https://pages.example/kit/login.php?id=7&step=2',
      'https://pages.example/kit/login.php?id=7&step=2&more=1',
    ];
    for (const link of listed) assert.equal((await check(link)).body.reasonKey, 'on-blocklist');
    const { scans } = await pull(replies['/scans'].nextCursor);
    assert.deepEqual(
      scans.map(({ target }) => target),
      listed,
    );
  });
});
