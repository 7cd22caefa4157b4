// Every suite, the longest first, since that is the order in which they start.
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { MOBILE, ROOT } from './install.js';

const JEST = createRequire(path.join(MOBILE, 'package.json')).resolve('jest/bin/jest');

const testFilesIn = (folder) =>
  readdirSync(path.join(ROOT, folder), { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => path.join(folder, file));

const cachedIn = (name) => [
  '--cache',
  '--cache-strategy=content',
  `--cache-location=.cache/${name}`,
];

const node = (...args) => ({ args, cwd: ROOT });
const nodeTests = (workers, ...folders) =>
  node(
    '--test',
    '--test-reporter=spec',
    `--test-concurrency=${workers}`,
    ...folders.flatMap(testFilesIn),
  );
const jest = (workers, ...args) => ({
  args: [JEST, `--maxWorkers=${workers}`, ...args],
  cwd: MOBILE,
});

/**
 * `steps(workers)` are Node commands, run in turn. A suite keeps up to `workers` cores busy, and
 * more if it runs alone. It `needs` tools or the web build. The `isQuick` ones need no browser,
 * install or bundle.
 */
export const SUITES = {
  'secure-browser': {
    workers: 2,
    needs: ['chromium'],
    steps: (workers) => [
      jest(workers, '--config', path.join(ROOT, 'e2e/secure-browser/jest.together.config.js')),
    ],
  },
  screens: {
    workers: 2,
    needs: ['chromium', 'web-build'],
    steps: (workers) => [nodeTests(workers, 'e2e/app')],
  },
  native: { workers: 1, steps: (workers) => [nodeTests(workers, 'e2e/native')] },
  app: {
    workers: 2,
    isQuick: true,
    steps: (workers) => [jest(workers, '--testPathIgnorePatterns=test/acceptance')],
  },
  server: {
    workers: 2,
    isQuick: true,
    needs: ['postgres'],
    steps: (workers) => [node('server/test/run.js', `--test-concurrency=${workers}`)],
  },
  // Checks 7 and 8 need a phone's entry points, which the web build lacks.
  acceptance: {
    workers: 1,
    needs: ['chromium', 'web-build'],
    steps: (workers) => [nodeTests(workers, 'e2e/acceptance'), jest(workers, 'test/acceptance')],
  },
  lint: {
    workers: 1,
    isQuick: true,
    steps: () => [
      node('node_modules/eslint/bin/eslint.js', '--max-warnings=0', ...cachedIn('eslint'), '.'),
      node(
        'node_modules/prettier/bin/prettier.cjs',
        '--log-level=warn',
        ...cachedIn('prettier'),
        '--check',
        '.',
      ),
      node('scripts/generate.js', '--check'),
    ],
  },
  engine: {
    workers: 1,
    isQuick: true,
    steps: (workers) => [nodeTests(workers, 'engine/test', 'locales/test')],
  },
  training: {
    workers: 1,
    isQuick: true,
    steps: (workers) => [nodeTests(workers, 'training/test')],
  },
  package: {
    workers: 1,
    steps: () => [node('--test', '--test-reporter=spec', 'server/test/package/installs.js')],
  },
};
