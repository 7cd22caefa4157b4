// Runs the server's suite, or the files named, with one PostgreSQL cluster for all of them.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { startPostgres } from './support/postgres.js';

const everyFile = () =>
  readdirSync(import.meta.dirname, { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => join(import.meta.dirname, file));
const files = process.argv.length > 2 ? process.argv.slice(2) : everyFile();

const postgres = await startPostgres();
const tests = spawn(process.execPath, ['--test', '--test-reporter=spec', ...files], {
  env: { ...process.env, TEST_DATABASE_URL: postgres.url },
  stdio: 'inherit',
});
const [exitCode] = await once(tests, 'exit');
await postgres.stop();
process.exitCode = exitCode ?? 1;
