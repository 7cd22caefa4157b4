// In a browser each read or write of the file is slow, whatever its size: in a private window it is
// a call to another process. So pages are as large as can be, and are kept in memory once read.
const PAGE_BYTES = 65_536;
const CACHE_KIB = 65_536;
// The app empties the log when writing pauses, which is better than while someone waits.
const LOG_PAGES = 4000;

export async function setUpFile(database) {
  // With no shared memory here, SQLite keeps a write-ahead log only if it is locked first.
  await database.execAsync(`
    PRAGMA locking_mode = EXCLUSIVE;
    PRAGMA page_size = ${PAGE_BYTES}`);
  // A file from release 0.1.0 takes the new page size only by being rewritten.
  const { page_size: pageBytes } = await database.getFirstAsync('PRAGMA page_size');
  if (pageBytes !== PAGE_BYTES) await database.execAsync('VACUUM');
  await database.execAsync(`
    PRAGMA cache_size = -${CACHE_KIB};
    PRAGMA journal_mode = WAL;
    PRAGMA wal_autocheckpoint = ${LOG_PAGES}`);
}
