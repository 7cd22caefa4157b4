// The thread that copies SQLite's log into its database file, once for each message.
import { parentPort, workerData as databaseFile } from 'node:worker_threads';
import Database from 'better-sqlite3';

// Each copies what was committed during the one before. SQLite brings the file to disk only in a
// pass during which nothing was, and the later passes are short enough for that.
const PASSES = 4;

const database = new Database(databaseFile, { timeout: 0 });
database.pragma('synchronous = normal');

parentPort.on('message', (message) => {
  if (message === 'stop') {
    database.close();
    parentPort.close();
    return;
  }
  for (let pass = 0; pass < PASSES; pass += 1) database.pragma('wal_checkpoint(passive)');
  parentPort.postMessage('copied');
});
