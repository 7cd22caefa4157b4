// The phone's database, one script a format version. A released script never changes: add another.
// Times are milliseconds. Triggers make each multi-table change a single statement, because the
// web build's SQLite has no exclusive transactions.
export const MIGRATIONS = [
  `
  CREATE TABLE scans (
    id TEXT PRIMARY KEY,
    userId TEXT NOT NULL,
    type TEXT NOT NULL,
    source TEXT NOT NULL,
    rawInput TEXT NOT NULL,
    normalizedTarget TEXT NOT NULL,
    fragment TEXT NOT NULL DEFAULT '',
    finalUrl TEXT,
    domain TEXT,
    status TEXT NOT NULL,
    obstacle TEXT,
    verdict TEXT,
    phishingScore INTEGER,
    reason TEXT,
    reasonKey TEXT,
    reasonValues TEXT,
    signals TEXT,
    modelVersion TEXT,
    createdAt INTEGER NOT NULL,
    completedAt INTEGER,
    syncedAt INTEGER
  );
  CREATE INDEX scansByTime ON scans (userId, createdAt, id);
  CREATE INDEX pendingScans ON scans (userId, createdAt) WHERE status = 'pending';

  CREATE TABLE verdictCache (
    userId TEXT NOT NULL,
    normalizedTarget TEXT NOT NULL,
    finalUrl TEXT,
    verdict TEXT NOT NULL,
    phishingScore INTEGER NOT NULL,
    reason TEXT NOT NULL,
    reasonKey TEXT,
    reasonValues TEXT,
    signals TEXT NOT NULL,
    expiresAt INTEGER NOT NULL,
    PRIMARY KEY (userId, normalizedTarget)
  );

  CREATE TABLE unsentDeletions (
    scanId TEXT PRIMARY KEY,
    userId TEXT NOT NULL
  );

  CREATE TRIGGER deleteScanOnceQueued AFTER INSERT ON unsentDeletions BEGIN
    DELETE FROM scans WHERE id = NEW.scanId AND userId = NEW.userId;
  END;

  CREATE TRIGGER deleteWithScan AFTER DELETE ON scans BEGIN
    DELETE FROM verdictCache
      WHERE userId = OLD.userId AND normalizedTarget = OLD.normalizedTarget;
  END;
  `,
];
