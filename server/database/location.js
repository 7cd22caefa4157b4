import { existsSync } from 'node:fs';
import { join } from 'node:path';

export const sqliteFile = (dataDir) => join(dataDir, 'url-safety-checker.sqlite');

/** Answers without loading a driver or creating a file. */
export const hasDatabase = ({ dataDir, databaseUrl }) =>
  Boolean(databaseUrl) || existsSync(sqliteFile(dataDir));
