import { open } from 'node:fs/promises';

/**
 * Brings SQLite's write-ahead log to disk off the main thread. SQLite keeps no lock on that file,
 * so a second handle is harmless, and it stays the same file while any connection is open.
 */
export function openLog(databaseFile) {
  let file;
  let running = Promise.resolve();
  let next;

  async function sync() {
    next = undefined;
    file ??= await open(`${databaseFile}-wal`, 'r+');
    await file.datasync();
  }

  return {
    /** Resolves when all that was committed before the call is on disk. Callers share a flush. */
    flush() {
      next ??= running = running.then(sync, sync);
      return next;
    },
    async close() {
      await running.catch(() => {});
      await file?.close();
    },
  };
}
