// One line a language. The app finds each one's app/index.js by itself.
export * as en from './en/index.js';
export * as hi from './hi/index.js';
export * as kn from './kn/index.js';
export * as ta from './ta/index.js';
export * as te from './te/index.js';
