const path = require('node:path');
const preset = require('jest-expo/jest-preset');

const fromHere = (file) => path.join(__dirname, file);

const transformer = [
  fromHere('test/support/transformer.js'),
  {
    configFile: fromHere('babel.config.js'),
    caller: { name: 'metro', bundler: 'metro', platform: 'ios' },
    // Jest runs CommonJS, where the app's `import()` must become `require`.
    plugins: [require.resolve('@babel/plugin-transform-dynamic-import')],
  },
];

// Libraries that ship only ES modules.
const ES_MODULES = 'make-plural|i18n-js';

module.exports = {
  preset: 'jest-expo',
  rootDir: __dirname,
  // Names the cache of compiled files, which the secure browser's projects share.
  id: 'url-safety-checker',
  testMatch: ['<rootDir>/test/**/*.test.{js,jsx}'],
  testTimeout: 90_000,
  resolver: fromHere('node_modules/react-native-worklets/jest/resolver.js'),
  setupFiles: [fromHere('test/support/setup.js')],
  setupFilesAfterEnv: [fromHere('test/support/setup-after-env.js')],
  // The engine lives outside the app, and takes Babel's helpers from it.
  modulePaths: [fromHere('node_modules')],
  moduleNameMapper: {
    '^@/(.*)$': fromHere('src/$1'),
    '^@engine$': fromHere('../engine/index.js'),
    '^@engine/judge$': fromHere('../engine/judge.js'),
    // Jest has no XMLHttpRequest, so axios speaks through Node's HTTP.
    '^axios$': fromHere('node_modules/axios/dist/node/axios.cjs'),
  },
  transform: {
    '\\.[jt]sx?$': transformer,
    '\\.mjs$': transformer,
  },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULES}|`),
  ),
};
