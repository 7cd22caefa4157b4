// Recognises what a page says, in every language at once. The words are in locales/*/cues/page.js.

import * as locales from '../../locales/index.js';

const CUES = Object.values(locales).map(({ pageCues }) => pageCues);
const NOT_LATIN = /[\u0370-\u1cff]/;

export const LURES = Object.keys(locales.en.pageCues.lures);
export const STOCK_WORDS = new Set(CUES.flatMap(({ stockWords }) => stockWords.split(/\s+/)));

/** Lower case, with styled letters made plain and invisible marks removed. */
export const plainText = (text) =>
  text
    .normalize('NFKC')
    .replace(/[\u00ad\u200b-\u200f\u2060\ufeff]/g, '')
    .replace(/’/g, "'")
    .toLowerCase();

// Hermes has no compiler for patterns, so those of a script that the text lacks are not run.
const cuesFor = (text) => (NOT_LATIN.test(text) ? CUES : [locales.en.pageCues]);

/** Whether plain text holds this lure (one of LURES). */
export const says = (text, lure) => cuesFor(text).some(({ lures }) => lures[lure].test(text));

/** The lures that plain text holds. */
export function luresIn(text) {
  const cues = cuesFor(text);
  return new Set(LURES.filter((lure) => cues.some(({ lures }) => lures[lure].test(text))));
}

/** Plain text with each brand that it spells in an Indian script put as that brand's keyword. */
export function withLatinBrands(text) {
  return cuesFor(text)
    .flatMap(({ spellings }) => Object.entries(spellings))
    .reduce((sofar, [keyword, spelling]) => sofar.replace(spelling, ` ${keyword} `), text);
}
