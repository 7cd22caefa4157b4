import { createRequire } from 'node:module';
import path from 'node:path';

const HERE = import.meta.dirname;
const MOBILE = path.join(HERE, '../../mobile');
const fromMobile = createRequire(path.join(MOBILE, 'package.json'));
const { testTimeout, ...app } = fromMobile('./jest.config.js');

/** Suites that involve neither platform's view, and so run once. */
export const SAME_ON_BOTH = ['page-script.test.js', 'sites.test.js'];

function project(platform) {
  const { haste, moduleFileExtensions } = fromMobile(`jest-expo/${platform}/jest-preset`);
  const forPlatform = ([pattern, [babelJest, options]]) => [
    pattern,
    [babelJest, { ...options, caller: { ...options.caller, platform } }],
  ];
  return {
    ...app,
    displayName: platform,
    haste,
    moduleFileExtensions,
    roots: [MOBILE, HERE],
    testMatch: [path.join(HERE, '*.test.{js,jsx}')],
    testPathIgnorePatterns: platform === 'ios' ? [] : SAME_ON_BOTH,
    testEnvironment: path.join(HERE, 'support/environment.cjs'),
    setupFiles: [...app.setupFiles, path.join(HERE, 'support/native-parts.js')],
    transform: Object.fromEntries(Object.entries(app.transform).map(forPlatform)),
  };
}

export default { testTimeout, projects: [project('android'), project('ios')] };
