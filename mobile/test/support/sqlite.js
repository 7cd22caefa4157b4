// expo-sqlite does not run under Jest, so real SQLite stands behind the part of it that we use.
import Database from 'better-sqlite3';

const open = new Map();

function bindings(parameters) {
  if (Array.isArray(parameters)) return [...parameters];
  // The app runs in Jest's own realm, whose objects the library would not accept as plain.
  const named = Object.entries(parameters).map(([name, value]) => [name.slice(1), value]);
  return Object.assign(Object.create(null), Object.fromEntries(named));
}

/** The connection behind the app's database, for a test to look into or fill. */
export function connectionTo(name = 'url-safety-checker.db') {
  if (!open.has(name)) open.set(name, new Database(':memory:'));
  return open.get(name);
}

export async function openDatabaseAsync(name) {
  const connection = connectionTo(name);
  const run =
    (method) =>
    async (sql, parameters = []) =>
      connection.prepare(sql)[method](bindings(parameters)) ?? null;

  return {
    execAsync: async (sql) => void connection.exec(sql),
    runAsync: run('run'),
    getFirstAsync: run('get'),
    getAllAsync: run('all'),
    async withTransactionAsync(work) {
      connection.exec('BEGIN');
      try {
        await work();
        connection.exec('COMMIT');
      } catch (error) {
        connection.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
