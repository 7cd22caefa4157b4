// Made by npm run generate.
import en from './en/cues/fields.js';
import hi from './hi/cues/fields.js';
import kn from './kn/cues/fields.js';
import ta from './ta/cues/fields.js';
import te from './te/cues/fields.js';

export default [en, hi, kn, ta, te];
