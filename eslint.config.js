import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const REACT_NATIVE = ['mobile/**/*.{js,jsx}', 'e2e/secure-browser/**/*.{js,jsx}'];

// Each feature may import only those before it.
const FEATURES =
  'preferences session checks history account insights browser incoming alerts share'.split(' ');

const forbid = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const ENGINES_INSIDE = {
  regex: '^@engine/(?!judge$)|/engine/(?!(?:index|judge)\\.js$|test/support/)',
  message: 'Enter the engine by index.js or judge.js.',
};
const MODELS = {
  regex: '^@engine/judge$|/late-chunk$',
  message: "The models are megabytes: reach them by import('@/late-chunk').",
};
const laterFeatures = (index) => ({
  regex: `^(?:@/features/|(?:\\.\\./)+)(?:${FEATURES.slice(index + 1).join('|')})/`,
  message: `Features import in this direction only: ${FEATURES.join(' < ')}.`,
});

const BOUNDARIES = [
  forbid(['{bench,e2e,mobile}/**'], ENGINES_INSIDE),
  forbid(['server/**'], ENGINES_INSIDE, { regex: '/(?:mobile|training)/' }),
  {
    ...forbid(['{engine,locales}/**'], {
      regex: '^node:|/(?:mobile|server|training)/',
      message: 'The engine does no I/O, and knows nothing of those who use it.',
    }),
    ignores: ['*/test/**'],
  },
  forbid(['mobile/{app,src}/**'], ENGINES_INSIDE, MODELS),
  forbid(['mobile/src/lib/**'], ENGINES_INSIDE, MODELS, { regex: '^@/(?:features|components)/' }),
  ...FEATURES.map((feature, index) =>
    forbid([`mobile/src/features/${feature}/**`], ENGINES_INSIDE, MODELS, laterFeatures(index)),
  ),
  // These are the late chunk.
  forbid(['mobile/src/late-chunk.js'], ENGINES_INSIDE),
  forbid(
    ['mobile/src/features/browser/policy/**'],
    ENGINES_INSIDE,
    laterFeatures(FEATURES.indexOf('browser')),
  ),
];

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
  {
    ignores: ['{engine,locales}/**', 'mobile/{app,src}/**'],
    languageOptions: { globals: globals.node },
  },
  // The engine gets only a global that every platform has, so that it cannot come to depend on Node or a browser.
  { files: ['engine/**'], languageOptions: { globals: { atob: 'readonly' } } },
  { files: ['{engine,locales}/test/**'], languageOptions: { globals: globals.node } },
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
  ...BOUNDARIES,
]);
