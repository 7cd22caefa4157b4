// Turns off each guard of the secure browser in turn, and expects the test named for it to fail.
// Run it once the suite passes: node e2e/secure-browser/mutate.js [WORDS OF A GUARD'S NAME…]
import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { transformSync } from 'esbuild';

import { GUARDS } from './mutation/guards.js';

const MOBILE = path.join(import.meta.dirname, '../../mobile');
const JEST = [
  path.join(MOBILE, 'node_modules/jest/bin/jest.js'),
  ...['--config', path.join(import.meta.dirname, 'jest.config.js'), '--json', '--runInBand'],
];

/** 'caught', or what went wrong. */
async function turnOff({ file: name, from, to, platform, suite, title }) {
  const file = path.join(MOBILE, name);
  const source = readFileSync(file, 'utf8');
  if (source.split(from).length !== 2) return `STALE: ${name} must hold this once: ${from}`;
  // Throws on a change that breaks the file, which would fail any test for the wrong reason.
  transformSync(
    source.replace(from, () => to),
    { loader: 'jsx' },
  );

  const only = [`/${suite}.test`, '--testNamePattern', title, '--selectProjects', platform];
  const env = { ...process.env, GUARD_OFF: JSON.stringify({ file, from, to }) };
  const { stdout } = await promisify(execFile)(process.execPath, [...JEST, ...only], {
    cwd: MOBILE,
    env,
    maxBuffer: Infinity,
  }).catch((failedRun) => failedRun);

  const results = stdout.split('\n').find((line) => line.includes('"numFailedTests"'));
  const { numFailedTests, numPassedTests } = JSON.parse(results ?? '{}');
  if (numFailedTests > 0) return 'caught';
  return numPassedTests > 0 ? 'MISSED' : `STALE: no test in ${suite} ran for "${title}"`;
}

const words = process.argv.slice(2);
const isChosen = ({ name }) => words.length === 0 || words.some((word) => name.includes(word));
const chosen = GUARDS.filter(isChosen);
const waiting = [...chosen];
let caught = 0;

async function work() {
  for (let guard = waiting.shift(); guard; guard = waiting.shift()) {
    const outcome = await turnOff(guard);
    if (outcome === 'caught') caught++;
    console.log(`${guard.name} (${guard.platform}): ${outcome}`);
  }
}

await Promise.all(Array.from({ length: availableParallelism() }, work));
console.log(`${caught} of ${chosen.length} guards make a test fail when turned off.`);
process.exitCode = chosen.length > 0 && caught === chosen.length ? 0 : 1;
