// Runs the server's suite, or the files named, with one PostgreSQL cluster for all of them.
// Options go to Node's test runner.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { startPostgres } from './support/postgres.js';

const everyFile = () =>
  readdirSync(import.meta.dirname, { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => join(import.meta.dirname, file));
const args = process.argv.slice(2);
const namesFiles = args.some((arg) => !arg.startsWith('-'));

const postgres = await startPostgres();
const tests = spawn(
  process.execPath,
  ['--test', '--test-reporter=spec', ...args, ...(namesFiles ? [] : everyFile())],
  {
    env: { ...process.env, TEST_DATABASE_URL: postgres.url },
    stdio: 'inherit',
  },
);
const [exitCode] = await once(tests, 'exit');
await postgres.stop();
process.exitCode = exitCode ?? 1;
