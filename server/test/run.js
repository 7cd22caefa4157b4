// Runs the server's suite, or the files named. Starting PostgreSQL and loading the server cost more
// than most files' tests do, so all share one cluster, and many share each process.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import { startPostgres } from './support/postgres.js';

const { values, positionals } = parseArgs({
  options: { 'test-concurrency': { type: 'string', default: '4' } },
  allowPositionals: true,
});
const processes = Number(values['test-concurrency']);

const everyFile = () =>
  readdirSync(import.meta.dirname, { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .sort()
    .map((file) => join(import.meta.dirname, file));

async function passes(files, databaseUrl) {
  const imports = files.map((file) => `import ${JSON.stringify(pathToFileURL(file))};`);
  // Tests end too soon for optimised code to repay its compiling.
  const args = ['--no-opt', '--test-reporter=spec', '--input-type=module', '-e', imports.join('')];
  const child = spawn(process.execPath, args, {
    env: { ...process.env, TEST_DATABASE_URL: databaseUrl },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [report, [exitCode]] = await Promise.all([text(child.stdout), once(child, 'exit')]);
  process.stdout.write(report);
  return exitCode === 0;
}

const files = positionals.length > 0 ? positionals : everyFile();
const shares = Array.from({ length: Math.min(processes, files.length) }, (_, share) =>
  files.filter((_, at) => at % processes === share),
);
const postgres = await startPostgres();
const outcomes = await Promise.all(shares.map((share) => passes(share, postgres.url)));
await postgres.stop();
process.exitCode = outcomes.every(Boolean) ? 0 : 1;
