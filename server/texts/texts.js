import en from './en.js';
import hi from './hi.js';
import kn from './kn.js';
import ta from './ta.js';
import te from './te.js';

const TEXTS = { en, hi, ta, te, kn };

/** The words of the sign-in page, its mail and the command. Reasons are the engine's. */
export const textsIn = (language) => TEXTS[language];
