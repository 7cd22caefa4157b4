// Recognises what a page says, in every language at once. The words are in locales/*/cues/page.js.

import * as locales from '../../locales/index.js';

const CUES = Object.values(locales).map(({ pageCues }) => pageCues);

export const STOCK_WORDS = new Set(CUES.flatMap(({ stockWords }) => stockWords.split(/\s+/)));

/** Lower case, with styled letters made plain and invisible marks removed. */
export const plainText = (text) =>
  text
    .normalize('NFKC')
    .replace(/[\u00ad\u200b-\u200f\u2060\ufeff]/g, '')
    .replace(/’/g, "'")
    .toLowerCase();

// Hermes has no compiler for patterns, so those of a script that the text lacks are not run.
const cuesFor = (text) => CUES.filter(({ letters }) => letters.test(text));

const isSaid = (cues, text, lure) => cues.some(({ lures }) => lures[lure].test(text));

/** Whether plain text holds this lure, by its name among the cues. */
export const says = (text, lure) => isSaid(cuesFor(text), text, lure);

/** The lures of plain text, as a set that looks for each only when asked. */
export function luresIn(text) {
  const cues = cuesFor(text);
  const answers = {};
  return { has: (lure) => (answers[lure] ??= isSaid(cues, text, lure)) };
}

/** Plain text with each brand that it spells in an Indian script put as that brand's keyword. */
export function withLatinBrands(text) {
  return cuesFor(text)
    .flatMap(({ spellings }) => Object.entries(spellings))
    .reduce((sofar, [keyword, spelling]) => sofar.replace(spelling, ` ${keyword} `), text);
}
