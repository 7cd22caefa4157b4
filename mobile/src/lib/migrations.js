// The phone's database, one script a format version. A released script never changes: add another.
// Times are milliseconds. Every row belongs to one user.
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
    syncedAt INTEGER,
    -- Whether the server's feed has listed this scan, up to the feed's bookmark.
    wasInFeed INTEGER NOT NULL DEFAULT 0
  );
  -- These two hold every column that History and the Dashboard read, so neither opens a row.
  CREATE INDEX scansByTime
    ON scans (userId, createdAt, id, verdict, status, type, source, domain, normalizedTarget);
  CREATE INDEX scansByVerdict ON scans (userId, verdict, createdAt, type, source, domain);
  CREATE INDEX pendingScans ON scans (userId, status, createdAt, id) WHERE status = 'pending';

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

  -- Each is a "Clear all" that covers the server's feed up to that cursor.
  CREATE TABLE unsentClears (
    userId TEXT NOT NULL,
    cursor TEXT NOT NULL,
    PRIMARY KEY (userId, cursor)
  );

  -- An alert about a scan has that scan's id.
  CREATE TABLE alerts (
    userId TEXT NOT NULL,
    id TEXT NOT NULL,
    kind TEXT NOT NULL,
    title TEXT NOT NULL,
    body TEXT NOT NULL,
    scanId TEXT,
    articleUrl TEXT,
    receivedAt INTEGER NOT NULL,
    read INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (userId, id)
  );

  -- How far each kind of background work has got.
  CREATE TABLE bookmarks (
    userId TEXT NOT NULL,
    name TEXT NOT NULL,
    value TEXT NOT NULL,
    PRIMARY KEY (userId, name)
  );

  CREATE TRIGGER keepDeletedScanOut BEFORE INSERT ON scans
    WHEN EXISTS (SELECT 1 FROM unsentDeletions WHERE scanId = NEW.id)
  BEGIN
    SELECT RAISE(IGNORE);
  END;

  -- A scan can be deleted between its completion and its caching. Newest first, it is found at once.
  CREATE TRIGGER cacheOnlyLivingScans BEFORE INSERT ON verdictCache
    WHEN (
      SELECT id FROM scans WHERE userId = NEW.userId AND normalizedTarget = NEW.normalizedTarget
      ORDER BY createdAt DESC LIMIT 1
    ) IS NULL
  BEGIN
    SELECT RAISE(IGNORE);
  END;

  CREATE TRIGGER deleteScanOnceQueued AFTER INSERT ON unsentDeletions BEGIN
    DELETE FROM scans WHERE id = NEW.scanId AND userId = NEW.userId;
  END;

  CREATE TRIGGER deleteWithScan AFTER DELETE ON scans BEGIN
    DELETE FROM verdictCache
      WHERE userId = OLD.userId AND normalizedTarget = OLD.normalizedTarget;
    DELETE FROM alerts WHERE userId = OLD.userId AND id = OLD.id;
  END;
  `,
  `
  ALTER TABLE scans ADD COLUMN evidence TEXT;
  ALTER TABLE scans ADD COLUMN otherLinks TEXT;

  DROP TRIGGER deleteWithScan;

  CREATE TRIGGER deleteAlertWithScan AFTER DELETE ON scans BEGIN
    DELETE FROM alerts WHERE userId = OLD.userId AND id = OLD.id;
  END;

  -- The search for another scan of the address is made only for the few that are cached.
  CREATE TRIGGER deleteCacheWithLastScan AFTER DELETE ON scans
    WHEN EXISTS (
      SELECT 1 FROM verdictCache WHERE userId = OLD.userId AND normalizedTarget = OLD.normalizedTarget
    )
  BEGIN
    DELETE FROM verdictCache
      WHERE userId = OLD.userId AND normalizedTarget = OLD.normalizedTarget AND (
        SELECT id FROM scans WHERE userId = OLD.userId AND normalizedTarget = OLD.normalizedTarget
        ORDER BY createdAt DESC LIMIT 1
      ) IS NULL;
  END;
  `,
  `
  ALTER TABLE scans ADD COLUMN openUrl TEXT;
  ALTER TABLE verdictCache ADD COLUMN openUrl TEXT;
  `,
  `
  ALTER TABLE bookmarks RENAME TO syncProgress;

  -- A clearing also covers whatever was made before this time, on any phone.
  ALTER TABLE unsentClears ADD COLUMN madeBefore INTEGER;

  -- Whom the Dashboard holds a Risky link against. It is filled in when the Dashboard needs it.
  ALTER TABLE scans ADD COLUMN site TEXT;
  CREATE INDEX riskyLinks ON scans (userId, site, normalizedTarget, createdAt, verdict, type)
    WHERE verdict = 'risky' AND type = 'url';
  `,
];
