import { once } from 'node:events';
import { open } from 'node:fs/promises';
import { Worker } from 'node:worker_threads';

// SQLite's two waits for the disk, done off the main thread: after a commit, and when its
// write-ahead log has grown and is copied into the database file.

const COPY_FROM_PAGES = 2000;

/**
 * SQLite keeps no lock on its log, so a second handle is harmless, and it stays the same file while
 * any connection is open.
 */
export function createFlusher(databaseFile) {
  let file;
  let running = Promise.resolve();
  let next;

  async function sync() {
    next = undefined;
    file ??= await open(`${databaseFile}-wal`, 'r+');
    await file.datasync();
  }

  const settled = () => running.catch(() => {});

  return {
    /** Resolves when all that was committed before the call is on disk. Callers share a flush. */
    flush() {
      next ??= running = running.then(sync, sync);
      return next;
    },
    /** Resolves when the flushes asked for so far have ended, well or not. */
    settled,
    async close() {
      await settled();
      await file?.close();
    },
  };
}

/**
 * The log starts afresh only when all of it is copied, which the thread cannot do while writes go
 * on. So `copyRest` is called after it, to copy the last few pages between two writes.
 */
export function createCopier(databaseFile, copyRest) {
  let thread;
  let copying;

  async function copy() {
    try {
      thread ??= new Worker(new URL('./sqlite-copier.js', import.meta.url), {
        workerData: databaseFile,
        execArgv: [],
      });
      thread.postMessage('copy');
      await once(thread, 'message');
      await copyRest();
    } catch {
      // As on a full disk. The log is whole, and SQLite copies it by itself if it grows much more.
      await stopThread();
    }
  }

  async function stopThread() {
    thread?.postMessage('stop');
    if (thread?.threadId > 0) await once(thread, 'exit').catch(() => {});
    thread = undefined;
  }

  return {
    copyIfLong(pages) {
      if (pages >= COPY_FROM_PAGES) copying ??= copy().finally(() => (copying = undefined));
    },
    async close() {
      await copying;
      await stopThread();
    },
  };
}
