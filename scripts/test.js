// Runs lint and every suite, side by side. Arguments name the suites to run; `quick` names those
// that need no browser, install or bundle.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';

import { installPackages, MOBILE, ROOT } from './install.js';

installPackages(ROOT, MOBILE);
const { SUITES } = await import('./test-suites.js');
const { installChromium, installPostgres } = await import('./test-tools.js');

const { exportWebBuild } = await import('../e2e/support/web-build.js');

const PREPARE = {
  chromium: installChromium,
  postgres: installPostgres,
  'web-build': exportWebBuild,
};
const CORES = availableParallelism();
// A suite spends part of its time waiting for a page, a server or a database.
const MOST_WORKERS = Math.ceil(1.5 * CORES);

function chosenSuites(args) {
  const unknown = args.find((name) => name !== 'quick' && !Object.hasOwn(SUITES, name));
  if (unknown) {
    console.error(`The suites are: ${Object.keys(SUITES).join(', ')}, and "quick" for several.`);
    process.exit(2);
  }
  const isChosen = ([name, { isQuick }]) =>
    args.length === 0 || args.includes(name) || (isQuick && args.includes('quick'));
  return Object.entries(SUITES).filter(isChosen);
}

const suites = chosenSuites(process.argv.slice(2));
const isAlone = suites.length === 1;

// Each starts now, and only the suites that need it wait for it.
const everyNeed = new Set(suites.flatMap(([, { needs = [] }]) => needs));
const prepared = new Map([...everyNeed].map((need) => [need, PREPARE[need]()]));

/** Side by side, each suite's output is held back until it ends, so that it reads as one piece. */
async function runSuite(name, { needs = [], steps }, workers) {
  await Promise.all(needs.map((need) => prepared.get(need)));
  const startedAt = Date.now();
  const output = [];
  let hasPassed = true;
  for (const { args, cwd } of steps(workers)) {
    const child = spawn(process.execPath, args, { cwd, stdio: isAlone ? 'inherit' : 'pipe' });
    for (const stream of [child.stdout, child.stderr])
      stream?.on('data', (data) => output.push(data));
    const [exitCode] = await once(child, 'close');
    hasPassed &&= exitCode === 0;
  }
  process.stdout.write(Buffer.concat(output));
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  console.log(`=== ${name} ${hasPassed ? 'passed' : 'FAILED'} in ${seconds} s ===\n`);
  return hasPassed;
}

const failed = [];
const running = new Set();
let busyWorkers = 0;
for (const [name, suite] of suites) {
  const workers = isAlone ? CORES : Math.min(suite.workers, CORES);
  while (busyWorkers + workers > MOST_WORKERS) await Promise.race(running);
  busyWorkers += workers;
  const done = runSuite(name, suite, workers).then((hasPassed) => {
    if (!hasPassed) failed.push(name);
    busyWorkers -= workers;
    running.delete(done);
  });
  running.add(done);
}
await Promise.all(running);

if (failed.length > 0) console.log(`Failed: ${failed.join(', ')}\n`);
console.log(`suites: ${suites.length - failed.length} passed, ${failed.length} failed`);
process.exitCode = failed.length > 0 ? 1 : 0;
