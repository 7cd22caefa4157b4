import { openDatabaseAsync } from 'expo-sqlite';
import { create } from 'zustand';

import { setUpFile } from './database-file';
import { MIGRATIONS } from './migrations';
import { oneAtATime } from './one-at-a-time';

const QUIET_MS = 500;

let name = 'url-safety-checker.db';

/** For the iOS share extension, before its first query. */
export function keepDatabaseInMemory() {
  name = ':memory:';
}

async function openAndMigrate() {
  const database = await openDatabaseAsync(name);
  await database.execAsync('PRAGMA secure_delete = ON');
  await setUpFile(database);
  const { user_version: version } = await database.getFirstAsync('PRAGMA user_version');
  for (let next = version; next < MIGRATIONS.length; next += 1) {
    await database.withTransactionAsync(() =>
      database.execAsync(`${MIGRATIONS[next]}; PRAGMA user_version = ${next + 1}`),
    );
  }
  return database;
}

let opening;
function openDatabase() {
  opening ??= openAndMigrate().catch((error) => {
    opening = undefined;
    throw error;
  });
  return opening;
}

/** Counts the writes, so that whatever shows stored data can read it again. */
export const useDatabaseRevision = create(() => 0);

export async function readAll(sql, parameters = []) {
  return (await openDatabase()).getAllAsync(sql, parameters);
}

export async function readOne(sql, parameters = []) {
  return (await openDatabase()).getFirstAsync(sql, parameters);
}

// There is one connection, so writes take turns: otherwise one could join another's transaction.
const writes = oneAtATime();
const inTurn = (work) => writes(async () => work(await openDatabase()));

function announce(changes) {
  if (changes > 0) useDatabaseRevision.setState((revision) => revision + 1);
  return changes;
}

/** Runs one statement, and gives the number of rows that it changed. */
export function write(sql, parameters = []) {
  return inTurn(async (database) => announce((await database.runAsync(sql, parameters)).changes));
}

/**
 * Keeps all of `work(run)` or none of it, and gives the number of rows changed. `run` is like
 * `write`, which `work` must not call: it would wait for this very transaction.
 */
export function writeTogether(work) {
  return inTurn(async (database) => {
    let total = 0;
    async function run(sql, parameters = []) {
      const { changes } = await database.runAsync(sql, parameters);
      total += changes;
      return changes;
    }
    await database.withTransactionAsync(() => work(run));
    return announce(total);
  });
}

/**
 * Inserts rows that have the same columns, in one statement. `run` is a transaction's, and
 * `onConflict` says what to do about a row that is there already.
 */
export async function insertRows(run, table, rows, onConflict = 'NOTHING') {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  await run(
    `INSERT INTO ${table} (${columns})
     SELECT ${columns.map((_, index) => `value ->> ${index}`)} FROM json_each(?) WHERE true
     ON CONFLICT DO ${onConflict}`,
    [JSON.stringify(rows.map((row) => columns.map((column) => row[column])))],
  );
}

/** Deleted rows are overwritten in the database, but linger in its log until this empties it. */
export function scrubDeletedRows() {
  return inTurn((database) => database.execAsync('PRAGMA wal_checkpoint(TRUNCATE)'));
}

/** Calls `work` once a burst of writes has ended, well after a verdict is drawn. Gives a way to stop. */
export function afterWrites(work, quietMs = QUIET_MS) {
  let timer;
  const unsubscribe = useDatabaseRevision.subscribe(() => {
    clearTimeout(timer);
    timer = setTimeout(work, quietMs);
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
