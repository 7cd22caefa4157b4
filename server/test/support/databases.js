import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe } from 'node:test';
import { startPostgres } from './postgres.js';

let scratch;

/** An empty folder that is removed when the process ends. */
export function scratchFolder() {
  if (!scratch) {
    scratch = mkdtempSync(join(tmpdir(), 'url-safety-test-'));
    process.once('exit', () => rmSync(scratch, { recursive: true, force: true }));
  }
  return mkdtempSync(join(scratch, 'case-'));
}

// In each of these, `newLocation()` resolves to openDatabase's argument for an empty database.

export function describeOnPostgres(title, suite) {
  describe(`${title} (PostgreSQL)`, () => {
    let postgres;
    before(async () => {
      postgres = await startPostgres();
    });
    after(() => postgres?.stop());
    suite(async () => ({ databaseUrl: await postgres.createDatabase() }));
  });
}

export function describeOnBothDatabases(title, suite) {
  describe(`${title} (SQLite)`, () => suite(async () => ({ dataDir: scratchFolder() })));
  describeOnPostgres(title, suite);
}
