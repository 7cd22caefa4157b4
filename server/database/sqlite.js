import { mkdirSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { CompiledQuery, SqliteAdapter, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import { sqliteFile } from './location.js';
import { createCopier, createFlusher } from './sqlite-log.js';
import { isLocked } from './outage.js';

const MOST_CACHED_STATEMENTS = 200;
const LOCK_RETRY_MS = 10;

const PRAGMAS = [
  'journal_mode = wal',
  // Not `full`, whose wait for the disk stops the process: releaseConnection waits for it instead.
  'synchronous = normal',
  // Ten times the length at which the copier starts, so this is only for when that fails.
  'wal_autocheckpoint = 20000',
  'foreign_keys = on',
  'secure_delete = on',
];

/**
 * One connection, which its users take in turns. SQLite's own wait for a lock would stop the whole
 * process, so a statement that meets one gives up its turn and tries again a little later.
 */
class TurnTakingDriver {
  #dataDir;
  #lockWaitMs;
  #database;
  #flusher;
  #copier;
  #hasWritten = false;
  // Preparing a statement costs more than running most of ours.
  #statements = new LRUCache({
    max: MOST_CACHED_STATEMENTS,
    memoMethod: (sql) => this.#database.prepare(sql),
  });
  #isTaken = false;
  #waiting = [];
  #connection = { executeQuery: (query) => this.#execute(query) };

  constructor(dataDir, lockWaitMs) {
    this.#dataDir = dataDir;
    this.#lockWaitMs = lockWaitMs;
  }

  async init() {
    mkdirSync(this.#dataDir, { recursive: true, mode: 0o700 });
    this.#database = new Database(sqliteFile(this.#dataDir), { timeout: 0 });
    const { name } = this.#database;
    this.#flusher = createFlusher(name);
    this.#copier = createCopier(name, () => this.#runPragmas(['wal_checkpoint(passive)']));
    await this.#runPragmas(PRAGMAS);
  }

  async #runPragmas(pragmas) {
    await this.acquireConnection();
    try {
      for (const pragma of pragmas) await this.#execute(CompiledQuery.raw(`pragma ${pragma}`));
    } finally {
      this.#passTurn();
    }
  }

  async acquireConnection() {
    this.#endSharedRead();
    if (this.#isTaken) await new Promise((resolve) => this.#waiting.push(resolve));
    this.#isTaken = true;
    return this.#connection;
  }

  /** Kysely awaits this, so a write resolves only when not even a power cut can lose it. */
  releaseConnection() {
    try {
      if (!this.#hasWritten) return undefined;
      this.#copier.copyIfLong(this.#statements.memo('pragma wal_checkpoint(noop)').get().log);
      return this.#flusher.flush();
    } finally {
      this.#passTurn();
    }
  }

  whenFlushed = () => this.#flusher?.settled();

  #passTurn() {
    this.#hasWritten = false;
    if (this.#waiting.length > 0) this.#waiting.shift()();
    else this.#isTaken = false;
  }

  /** Takes the write lock first: a reader that turns writer fails if another process has written. */
  beginTransaction = () => this.#execute(CompiledQuery.raw('begin immediate'));
  commitTransaction = () => this.#execute(CompiledQuery.raw('commit'));

  async rollbackTransaction() {
    // After some errors, such as a full disk, SQLite has rolled back by itself.
    if (this.#database.inTransaction) this.#database.exec('rollback');
  }

  async destroy() {
    await this.#copier.close();
    await this.#flusher.close();
    this.#database.close();
  }

  /** Runs a query that need not wait: one in the caller's transaction, or a read between turns. */
  runAtOnce = (query, isInTransaction) => {
    if (isInTransaction) return this.#run(query);
    if (this.#isTaken || !this.#database) return undefined;
    try {
      if (!this.#statements.memo(query.sql).readonly) return undefined;
      this.#shareRead();
      return this.#run(query);
    } catch (error) {
      if (isLocked(error)) return undefined;
      throw error;
    }
  };

  /** Taking the read lock costs more than most reads, so those that come in one burst share it. */
  #shareRead() {
    if (this.#database.inTransaction) return;
    this.#statements.memo('begin').run();
    process.nextTick(() => this.#endSharedRead());
  }

  #endSharedRead() {
    if (!this.#isTaken && this.#database.inTransaction) this.#statements.memo('commit').run();
  }

  #run({ sql, parameters }) {
    const statement = this.#statements.memo(sql);
    const result = statement.reader
      ? { rows: statement.all(parameters) }
      : { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
    this.#hasWritten ||= !statement.readonly;
    return result;
  }

  async #execute(query) {
    for (let giveUpAt; ;) {
      try {
        return this.#run(query);
      } catch (error) {
        giveUpAt ??= performance.now() + this.#lockWaitMs;
        const canWait = !this.#database.inTransaction && performance.now() < giveUpAt;
        if (!isLocked(error) || !canWait) throw error;
      }
      await this.releaseConnection();
      await sleep(LOCK_RETRY_MS);
      await this.acquireConnection();
    }
  }
}

/** Makes migrations run in a transaction, so that a crash or a second process meets no half. */
class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

export function sqliteDialect(dataDir, { lockWaitMs }) {
  const driver = new TurnTakingDriver(dataDir, lockWaitMs);
  // For `prepared` and `commit`: the adapter is the one part of a dialect that Kysely hands back.
  const { runAtOnce, whenFlushed } = driver;
  return Object.assign(new SqliteDialect({}), {
    createDriver: () => driver,
    createAdapter: () => Object.assign(new TransactionalAdapter(), { runAtOnce, whenFlushed }),
  });
}
