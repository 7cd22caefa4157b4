import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { scratchFolder } from './databases.js';
import { outputMatching } from './output.js';

export const BIN = fileURLToPath(new URL('../../bin.js', import.meta.url));

// Under the suite's runner, which says why it sets this.
const QUICK_FLAGS = process.execArgv.filter((flag) => flag === '--no-opt');

/** Sees only the given settings, never those of whoever runs the tests. */
export function spawnCommand(
  args,
  { location = { dataDir: scratchFolder() }, env, cwd, bin = BIN } = {},
) {
  const settings = { DATA_DIR: location.dataDir, DATABASE_URL: location.databaseUrl, OFFLINE: '1' };
  return spawn(process.execPath, [...QUICK_FLAGS, bin, ...args], {
    cwd,
    env: { ...settings, ...env },
  });
}

async function outcomeOf(child) {
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  return { stdout, stderr, exitCode };
}

export function runCommand(args, { stdin, ...options } = {}) {
  const child = spawnCommand(args, options);
  child.stdin.end(stdin);
  return outcomeOf(child);
}

export const tokenFor = async (email, options) =>
  (await runCommand(['token', email], options)).stdout.trim();

/** `serve` in a process of its own, until `stop(signal)` or the end of the test `t`. */
export async function startServeCommand(t, options) {
  const child = spawnCommand(['serve', '--port', '0'], options);
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));

  async function stop(signal) {
    child.kill(signal);
    const [exitCode] = await closed;
    return exitCode;
  }
  t.after(() => stop('SIGKILL'));

  const printed = (pattern) => outputMatching(child, child.stdout, pattern);
  const [, url] = await printed(/Listening on (\S+)\n/).catch((error) => {
    throw new Error(`The server did not start:\n${output}`, { cause: error });
  });
  return { url, stop, printed, output: () => output };
}
