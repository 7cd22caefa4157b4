import { readdirSync } from 'node:fs';
import { CamelCasePlugin, Kysely, Migrator, SqliteAdapter } from 'kysely';
import { isOutage } from './outage.js';

const MIGRATIONS = new URL('./migrations/', import.meta.url);
// A check that has used all of its 9 s and then meets a silent database is still answered in 15.
const REQUEST_WAITS = { lockWaitMs: 1000, answerWaitMs: 4000 };
// A migration takes as long as its tables need, and another process may be running it.
const MIGRATION_WAITS = { lockWaitMs: 60_000 };

async function connect({ dataDir, databaseUrl }, waits) {
  const dialect = databaseUrl
    ? (await import('./postgres.js')).postgresDialect(databaseUrl, waits)
    : (await import('./sqlite.js')).sqliteDialect(dataDir, waits);
  return new Kysely({ dialect, plugins: [new CamelCasePlugin()] });
}

const migrationNames = () =>
  readdirSync(MIGRATIONS)
    .filter((file) => file.endsWith('.js'))
    .map((file) => file.slice(0, -'.js'.length))
    .sort();

async function getMigrations() {
  const load = async (name) => [name, await import(new URL(`${name}.js`, MIGRATIONS))];
  return Object.fromEntries(await Promise.all(migrationNames().map(load)));
}

/** Only reads, so that a database which is locked or full can still be opened. */
async function isUpToDate(db) {
  try {
    const done = await db.selectFrom('kyselyMigration').select('name').execute();
    return String(done.map(({ name }) => name).sort()) === String(migrationNames());
  } catch (error) {
    if (isOutage(error)) throw error;
    // A new database lacks the table.
    return false;
  }
}

async function migrate(location) {
  const db = await connect(location, MIGRATION_WAITS);
  const migrator = new Migrator({
    db,
    provider: { getMigrations },
    allowUnorderedMigrations: true,
  });
  const { error } = await migrator.migrateToLatest();
  await db.destroy();
  if (error) throw error;
}

/**
 * Opens PostgreSQL if `databaseUrl` is given, or else SQLite in `dataDir`, and migrates it.
 * Names are camelCase in JavaScript and snake_case in SQL. Times are integer milliseconds.
 */
export async function openDatabase(location, waits = REQUEST_WAITS) {
  const db = await connect(location, waits);
  try {
    if (!(await isUpToDate(db))) await migrate(location);
    return db;
  } catch (error) {
    await db.destroy();
    const isFromLaterRelease = /previously executed migration .* is missing/.test(error.message);
    const cause = isFromLaterRelease ? 'a later release has upgraded it' : error.message;
    throw new Error(`The database could not be opened: ${cause}`, { cause: error });
  }
}

export const isSqlite = (db) => db.getExecutor().adapter instanceof SqliteAdapter;
