// Turns off each guard of the secure browser in turn, and expects the test named for it to fail.
// Run it once the suites pass: node e2e/secure-browser/mutate.js [WORDS OF A GUARD'S NAME OR FILE…]
import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { transformSync } from 'esbuild';

import { pageScriptModule } from '../../scripts/generate/page-script.js';
import { GUARDS } from './mutation/guards.js';

const MOBILE = path.join(import.meta.dirname, '../../mobile');
const PAGE_SCRIPT = path.join(MOBILE, 'src/features/browser/page-script');
const JEST = [
  path.join(MOBILE, 'node_modules/jest/bin/jest.js'),
  ...['--config', path.join(import.meta.dirname, 'mutation/jest.config.js')],
  ...['--json', '--runInBand', '--runTestsByPath'],
];

const read = (file) => readFileSync(file, 'utf8');

/** The file that the tests import, and its source without the guard. */
async function withoutGuard({ file: name, from, to }) {
  const file = path.join(MOBILE, name);
  const parts = read(file).split(from);
  if (parts.length !== 2) throw new Error(`${name} must hold this once: ${from}`);
  const source = parts.join(to);
  // Throws on a change that breaks the file, which would fail any test for the wrong reason.
  transformSync(source, { loader: 'jsx' });
  if (!file.startsWith(path.join(PAGE_SCRIPT, 'injected'))) return { file, source };
  return {
    file: path.join(PAGE_SCRIPT, 'page-script.generated.js'),
    source: await pageScriptModule((each) => (each === file ? source : read(each))),
  };
}

/** 'caught' or 'MISSED'. Throws if the guard or its test is not where its row says. */
async function turnOff(guard) {
  const { project, suite, title } = guard;
  const folder = project === 'unit' ? path.join(MOBILE, 'test/browser') : import.meta.dirname;
  const only = [path.join(folder, `${suite}.test.js`), '--testNamePattern', title];
  const GUARD_OFF = JSON.stringify({ project, ...(await withoutGuard(guard)) });
  const { stdout } = await promisify(execFile)(process.execPath, [...JEST, ...only], {
    cwd: MOBILE,
    env: { ...process.env, GUARD_OFF },
    maxBuffer: Infinity,
  }).catch((failedRun) => failedRun);

  const results = stdout.split('\n').find((line) => line.includes('"numFailedTests"'));
  const { numFailedTests, numPassedTests } = JSON.parse(results ?? '{}');
  if (numFailedTests > 0) return 'caught';
  if (numPassedTests > 0) return 'MISSED';
  throw new Error(`no test in ${suite} ran for "${title}"`);
}

const words = process.argv.slice(2);
const isChosen = ({ name, file }) =>
  words.length === 0 || words.some((word) => `${name} ${file}`.includes(word));
const chosen = GUARDS.filter(isChosen);
// The quick ones go last, so that no core waits for another at the end.
const waiting = chosen.toSorted((a, b) => (a.project === 'unit') - (b.project === 'unit'));
let caught = 0;

async function work() {
  for (let guard = waiting.shift(); guard; guard = waiting.shift()) {
    const outcome = await turnOff(guard).catch(({ message }) => `STALE: ${message}`);
    if (outcome === 'caught') caught++;
    console.log(`${guard.name} (${guard.project}): ${outcome}`);
  }
}

await Promise.all(Array.from({ length: availableParallelism() }, work));
console.log(`${caught} of ${chosen.length} guards make a test fail when turned off.`);
process.exitCode = chosen.length > 0 && caught === chosen.length ? 0 : 1;
