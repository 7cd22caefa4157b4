import { openDatabaseAsync } from 'expo-sqlite';
import { create } from 'zustand';

import { MIGRATIONS } from './migrations';

let name = 'url-safety-checker.db';

/** For the iOS share extension, before its first query. */
export function keepDatabaseInMemory() {
  name = ':memory:';
}

async function openAndMigrate() {
  const database = await openDatabaseAsync(name);
  await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON');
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

/** Runs one statement, and gives the number of rows that it changed. */
export async function write(sql, parameters = []) {
  const { changes } = await (await openDatabase()).runAsync(sql, parameters);
  if (changes > 0) useDatabaseRevision.setState((revision) => revision + 1);
  return changes;
}
