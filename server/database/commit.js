import { isSqlite } from './database.js';
import { isOutage } from './outage.js';

const waitingByDatabase = new WeakMap();

async function commitGroup(db, group) {
  try {
    const results = await db.transaction().execute(async (trx) => {
      const pending = [];
      for (const { work } of group) pending.push(await work(trx));
      return pending;
    });
    group.forEach(({ resolve }, index) => resolve(results[index]));
  } catch (error) {
    if (group.length === 1 || isOutage(error)) for (const { reject } of group) reject(error);
    // Repeated one by one, so that only the faulty work fails.
    else for (const member of group) await commitGroup(db, [member]);
  }
}

/**
 * Runs `work(trx)` in a transaction and resolves once that is on disk. On SQLite, the work that
 * arrives in one turn of the event loop, or while the disk is busy with the last commit, shares one
 * commit; PostgreSQL groups commits itself. `work` may run twice, so it must touch nothing but the
 * database.
 */
export function commit(db, work) {
  if (!isSqlite(db)) return db.transaction().execute(work);
  if (!waitingByDatabase.has(db)) {
    const group = [];
    waitingByDatabase.set(db, group);
    setImmediate(async () => {
      await db.getExecutor().adapter.whenFlushed();
      waitingByDatabase.delete(db);
      commitGroup(db, group);
    });
  }
  return new Promise((resolve, reject) =>
    waitingByDatabase.get(db).push({ work, resolve, reject }),
  );
}
