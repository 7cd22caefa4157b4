import { openDatabase } from '../database/database.js';

export async function withDatabase(settings, work) {
  const db = await openDatabase(settings);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}
