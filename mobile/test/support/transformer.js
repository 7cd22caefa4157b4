// Babel takes over a minute on React Native and its libraries, and seconds even to find that its
// cache is good. Sucrase only strips types, JSX and imports, and keeps every line where it was.
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');

const sucrase = require('sucrase');

// What only Babel's plugins do: hoist mocks, fill in Expo's settings, and make the app's worklets.
const NEEDS_BABEL = /\bjest\.(?:un)?mock\(|process\.env\.EXPO_|import\.meta/;
const HAS_WORKLETS = /from 'react-native-(?:reanimated|worklets)'/;

const hashOf = (...parts) => createHash('sha1').update(parts.join('\0')).digest('hex');
const TOOLS = hashOf(
  ...[__filename, '../../babel.config.js', '../../package-lock.json'].map((file) =>
    readFileSync(require.resolve(file), 'utf8'),
  ),
);

const needsBabel = (source, filename) =>
  NEEDS_BABEL.test(source) || (!filename.includes('node_modules') && HAS_WORKLETS.test(source));

/** Null for syntax that Sucrase lacks, such as the newest Flow. */
function withSucrase(source, filePath) {
  const types = /\.tsx?$/.test(filePath) ? 'typescript' : 'flow';
  const transforms = [types, 'imports', ...(filePath.endsWith('.ts') ? [] : ['jsx'])];
  try {
    const { code } = sucrase.transform(source, {
      transforms,
      filePath,
      jsxRuntime: 'automatic',
      production: true,
    });
    // In a block, since a file may declare its own `module`.
    return { code: `'use strict';{${code}\n}` };
  } catch {
    return null;
  }
}

/** `options` are babel-jest's. */
exports.createTransformer = (options) => {
  let babel;
  function withBabel(...file) {
    babel ??= require('babel-jest').createTransformer(options);
    return babel.process(...file);
  }
  return {
    getCacheKey: (source, filename, { instrument }) =>
      hashOf(TOOLS, JSON.stringify(options), instrument, filename, source),
    process: (source, filename, jestOptions) =>
      (!needsBabel(source, filename) && withSucrase(source, filename)) ||
      withBabel(source, filename, jestOptions),
  };
};
