import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const REACT_NATIVE = ['mobile/**/*.{js,jsx}', 'e2e/secure-browser/**/*.{js,jsx}'];

export default defineConfig([
  globalIgnores(['.cache', '**/*.generated.js', 'mobile/{.expo,android,dist,ios}']),
  js.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  { ignores: ['engine/**', 'mobile/{app,src}/**'], languageOptions: { globals: globals.node } },
  // The engine gets no platform globals, so that it cannot come to depend on Node or a browser.
  { files: ['engine/test/**'], languageOptions: { globals: globals.node } },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    files: REACT_NATIVE,
    extends: [expo],
    settings: {
      react: { version: '19.2' },
      'import/resolver': {
        typescript: { project: 'mobile/jsconfig.json' },
        node: { paths: [`${import.meta.dirname}/mobile/node_modules`] },
      },
    },
  },
  {
    files: ['mobile/test/**', 'e2e/secure-browser/**'],
    languageOptions: { globals: globals.jest },
  },
]);
