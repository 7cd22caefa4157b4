// How a name that is not a brand's own makes use of that brand.

import { asLatin, unicodeLabel } from '../address/scripts.js';
import { BAIT, baitIn } from './bait-words.js';
import { brandSpeltIn } from './brand-table.js';
import { findKeywords } from './find-keywords.js';
import { findTypo } from './find-typo.js';

/** From least to most telling. */
export const USE = { mention: 1, borrowed: 2, lookalike: 3 };

// What follows the name in "paytm.com.example.net" and "www-sbi-co-in.example.net".
const FALSE_ENDING = /^[.-](?:com|(?:co|bank|gov|org)[.-]in)(?:[.-]|$)/;
const SHORT_FALSE_ENDING = /^\.(?:in|org|net|io|co)(?:[.-]|$)/;
// From this length, no honest name lands one slip from a keyword by chance.
const UNMISTAKABLE_LENGTH = 8;

/** Bait in front of a site's own name is only its subdomain, as in "login.axis". */
function baitAround(before, after) {
  const isInLastLabel = !after.includes('.');
  return baitIn(`${isInLastLabel ? before.slice(before.lastIndexOf('.') + 1) : before} ${after}`);
}

function isTelling({ keyword: { text, isEveryday }, isSly }, bait) {
  if (text.length < (isEveryday ? 6 : 5)) return false;
  if (isSly || (!isEveryday && text.length >= UNMISTAKABLE_LENGTH)) return true;
  // Many banks are a few initials and "bank", and all of them have sign-in pages.
  return bait === BAIT.strong && !text.endsWith('bank');
}

function useOf({ keyword, before, after, isMisspelt, standsAlone }, hasForeignLetters) {
  const { isEveryday, text } = keyword;
  const bait = baitAround(before, after);
  if (hasForeignLetters && standsAlone) return USE.lookalike;
  if (isMisspelt) return text.length >= 5 || bait === BAIT.strong ? USE.lookalike : 0;
  if (bait === BAIT.strong || FALSE_ENDING.test(after)) return USE.borrowed;
  if (isEveryday) return 0;
  if (bait === BAIT.weak || SHORT_FALSE_ENDING.test(after)) return USE.borrowed;
  return standsAlone || text.length >= 5 ? USE.mention : 0;
}

function typoIn(text) {
  for (let start = 0, end = 0; end <= text.length; end += 1) {
    if (end < text.length && text[end] !== '.' && text[end] !== '-') continue;
    const typo = findTypo(text.slice(start, end));
    if (typo !== null) {
      const { isEveryday, brand } = typo.keyword;
      const bait = baitAround(text.slice(0, start), text.slice(end));
      if (isTelling(typo, bait)) return { brand, use: USE.lookalike };
      if (!isEveryday && end - start === text.length)
        return { brand, use: USE.mention, isTypo: true };
    }
    start = end + 1;
  }
  return null;
}

/**
 * The most telling use of a brand in a lower-case name, such as a host less its suffix:
 * `{ brand, use, match?, isTypo? }` or null. It does not ask who owns the name.
 */
export function imitationIn(name) {
  const isPunycode = name.includes('xn--');
  const decoded = isPunycode ? name.split('.').map(unicodeLabel).join('.') : name;
  const text = isPunycode ? asLatin(decoded) : name;

  const hasRoomForAddress = text.indexOf('.') !== text.lastIndexOf('.');
  const spelt = hasRoomForAddress ? brandSpeltIn(text.split('.').slice(0, -1)) : null;
  if (spelt !== null) return { brand: spelt, use: USE.borrowed };

  let best = null;
  for (const match of findKeywords(text)) {
    const hasForeignLetters = isPunycode && !decoded.includes(match.keyword.text);
    const use = useOf(match, hasForeignLetters);
    if (use > (best?.use ?? 0)) best = { brand: match.keyword.brand, use, match };
  }
  if (best !== null && best.use > USE.mention) return best;
  const typo = typoIn(text);
  return typo !== null && typo.use > (best?.use ?? 0) ? typo : best;
}
