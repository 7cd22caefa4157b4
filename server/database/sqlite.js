import { mkdirSync } from 'node:fs';
import Database from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import { sqliteFile } from './location.js';

const MOST_CACHED_STATEMENTS = 200;

const PRAGMAS = [
  'journal_mode = wal',
  // A commit reaches the disk before it is answered, so not even a power cut loses it.
  'synchronous = full',
  'foreign_keys = on',
  'secure_delete = on',
];

/** Kysely prepares every query anew, which costs more than running most of ours. */
class CachingDatabase extends Database {
  #statements = new Map();

  prepare(sql) {
    if (!this.#statements.has(sql)) {
      if (this.#statements.size >= MOST_CACHED_STATEMENTS) this.#statements.clear();
      this.#statements.set(sql, super.prepare(sql));
    }
    return this.#statements.get(sql);
  }
}

/** Takes the write lock first: a reader that turns writer fails if another process has written. */
class LockingDriver extends SqliteDriver {
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** Makes migrations run in a transaction, so that a crash or a second process meets no half. */
class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

function openFile(dataDir) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = new CachingDatabase(sqliteFile(dataDir));
  for (const pragma of PRAGMAS) database.pragma(pragma);
  return database;
}

export function sqliteDialect(dataDir) {
  const config = { database: async () => openFile(dataDir) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new LockingDriver(config),
    createAdapter: () => new TransactionalAdapter(),
  });
}
