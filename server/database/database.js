import { readdir } from 'node:fs/promises';
import { CamelCasePlugin, Kysely, Migrator, sql, SqliteAdapter } from 'kysely';

const MIGRATIONS = new URL('./migrations/', import.meta.url);
const QUERY_TIMEOUT_MS = 30_000;

async function connect({ dataDir, databaseUrl, queryTimeoutMs }) {
  const dialect = databaseUrl
    ? (await import('./postgres.js')).postgresDialect(databaseUrl, queryTimeoutMs)
    : (await import('./sqlite.js')).sqliteDialect(dataDir);
  return new Kysely({ dialect, plugins: [new CamelCasePlugin()] });
}

async function getMigrations() {
  const files = (await readdir(MIGRATIONS)).filter((file) => file.endsWith('.js'));
  const load = async (file) => [file.replace(/\.js$/, ''), await import(new URL(file, MIGRATIONS))];
  return Object.fromEntries(await Promise.all(files.map(load)));
}

// On a connection of its own, since a migration may outlast the time allowed to a query.
async function migrate(location) {
  const db = await connect(location);
  const migrator = new Migrator({
    db,
    provider: { getMigrations },
    allowUnorderedMigrations: true,
  });
  const { error } = await migrator.migrateToLatest();
  await db.destroy();
  if (!error) return;
  const isFromLaterRelease = /previously executed migration .* is missing/.test(error.message);
  const cause = isFromLaterRelease ? 'a later release has upgraded it' : error.message;
  throw new Error(`The database could not be opened: ${cause}`, { cause: error });
}

/**
 * Opens PostgreSQL if `databaseUrl` is given, or else SQLite in `dataDir`, and migrates it.
 * Names are camelCase in JavaScript and snake_case in SQL. Times are integer milliseconds.
 */
export async function openDatabase({ dataDir, databaseUrl }) {
  await migrate({ dataDir, databaseUrl });
  return connect({ dataDir, databaseUrl, queryTimeoutMs: QUERY_TIMEOUT_MS });
}

export const isSqlite = (db) => db.getExecutor().adapter instanceof SqliteAdapter;

/** SQLite overwrites deleted rows, but its log holds their old pages until it is emptied. */
export async function scrubDeletedRows(db) {
  if (isSqlite(db)) await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
