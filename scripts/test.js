// Runs lint and every suite, or only the ones named as arguments.
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { installPackages, MOBILE, ROOT, run } from './install.js';

installPackages(ROOT, MOBILE);
const { installChromium, installPostgres } = await import('./test-tools.js');
const { exportWebBuild } = await import('../e2e/support/web-build.js');

const node = (args, options) => run(process.execPath, args, options);
const jest = (...args) => node(['node_modules/jest/bin/jest.js', ...args], { cwd: MOBILE });

function nodeTests(folder) {
  const files = readdirSync(path.join(ROOT, folder), { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => path.join(folder, file));
  return node(['--test', '--test-reporter=spec', ...files]);
}

let isWebBuilt = false;
function inChromium(folder) {
  installChromium();
  if (!isWebBuilt) exportWebBuild();
  isWebBuilt = true;
  return nodeTests(folder);
}

const SUITES = {
  lint: () =>
    node(['node_modules/eslint/bin/eslint.js', '--max-warnings=0', '.']) &&
    node(['node_modules/prettier/bin/prettier.cjs', '--log-level=warn', '--check', '.']) &&
    node(['scripts/generate.js', '--check']),
  engine: () => nodeTests('engine/test') && nodeTests('locales/test'),
  training: () => nodeTests('training/test'),
  server() {
    installPostgres();
    return node(['server/test/run.js']);
  },
  app: () => jest('--testPathIgnorePatterns=test/acceptance'),
  // Checks 7 and 8 need a phone's entry points, which the web build lacks.
  acceptance: () => [inChromium('e2e/acceptance'), jest('test/acceptance')].every(Boolean),
  screens: () => inChromium('e2e/app'),
  'secure-browser'() {
    installChromium();
    return jest('--config', path.join(ROOT, 'e2e/secure-browser/jest.config.js'));
  },
  native: () => nodeTests('e2e/native'),
  package: () => node(['--test', '--test-reporter=spec', 'server/test/package/installs.js']),
};

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
if (!names.every((name) => Object.hasOwn(SUITES, name))) {
  console.error(`The suites are: ${Object.keys(SUITES).join(', ')}.`);
  process.exit(2);
}

const failed = names.filter((name) => {
  console.log(`\n=== ${name} ===`);
  return !SUITES[name]();
});
if (failed.length > 0) console.log(`\nFailed: ${failed.join(', ')}`);
console.log(`\nsuites: ${names.length - failed.length} passed, ${failed.length} failed`);
process.exitCode = failed.length > 0 ? 1 : 0;
