import { isInUse, openDatabase } from '../database/database.js';

// Nobody is waiting on a phone, and a list may be long.
const COMMAND_WAITS = { lockWaitMs: 10_000, answerWaitMs: 30_000 };

export async function withDatabase(location, work, waits) {
  const db = await openDatabase(location, waits);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}

/**
 * For work that is meant for a server, and would be lost in a new database in the wrong folder.
 * With `mayCreate`, a new database is made and announced instead of refused.
 */
export async function withServersDatabase(settings, work, { mayCreate = false } = {}) {
  if (!(await isInUse(settings))) {
    const place = settings.databaseUrl ? 'at DATABASE_URL' : `in ${settings.dataDir}`;
    if (!mayCreate) {
      throw new Error(
        `No server has a database ${place}. Run this in the server's folder, or with its DATA_DIR or DATABASE_URL.`,
      );
    }
    console.error(`Starting a new database ${place}. No server has used it yet.`);
  }
  return withDatabase(settings, work, COMMAND_WAITS);
}
