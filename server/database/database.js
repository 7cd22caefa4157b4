import { readdirSync } from 'node:fs';
import { CamelCasePlugin, Kysely, Migrator, SqliteAdapter } from 'kysely';
import { hasDatabase } from './location.js';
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

async function migrationsDone(db) {
  try {
    const rows = await db.selectFrom('kyselyMigration').select('name').execute();
    return rows.map(({ name }) => name).sort();
  } catch (error) {
    if (isOutage(error)) throw error;
    // A new database lacks the table.
    return [];
  }
}

function notOpened(error) {
  const isFromLaterRelease = /previously executed migration .* is missing/.test(error.message);
  const cause = isFromLaterRelease ? 'a later release has upgraded it' : error.message;
  return new Error(`The database could not be opened: ${cause}`, { cause: error });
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
    // Migrating takes the write lock, which would keep a locked or full database from opening.
    if (String(await migrationsDone(db)) !== String(migrationNames())) await migrate(location);
    return db;
  } catch (error) {
    await db.destroy();
    throw notOpened(error);
  }
}

/** Whether this program has ever opened the database. Asking creates nothing. */
export async function isInUse(location) {
  if (!hasDatabase(location)) return false;
  const db = await connect(location, REQUEST_WAITS);
  try {
    return (await migrationsDone(db)).length > 0;
  } catch (error) {
    throw notOpened(error);
  } finally {
    await db.destroy();
  }
}

export const isSqlite = (db) => db.getExecutor().adapter instanceof SqliteAdapter;
