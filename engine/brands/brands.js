import { asLatin } from '../address/scripts.js';
import { tenantOf } from '../facts/tenancy.js';
import { knownNames } from '../model/model.js';
import { baitSpelling } from './bait-words.js';
import { brandRegistering } from './brand-table.js';
import { findKeywords } from './find-keywords.js';

const LONGEST_TITLE = 300;
const TITLE_PARTS = /[|:,·•–—]| - /;
const GREETINGS = /\b(?:sign|log) ?(?:in|on)\b|\b(?:welcome|to|with|home|page|inc|ltd)\b/g;

/** The brand whose own page this is, or null. A tenant's page is never its host's. */
export function brandOwning(address) {
  return tenantOf(address, knownNames) === null ? brandRegistering(address) : null;
}

/** "Apple account" names the brand; "Apple Valley School" does not. */
function namesBrand({ keyword, before, after, standsAlone }) {
  if (!standsAlone) return false;
  const otherWords = `${before} ${after}`.split(/[^a-z]+/);
  return !keyword.isEveryday || otherWords.every((word) => baitSpelling(word) >= 0);
}

/** The brands that a page's title or heading names in whole words. */
export function brandsNamedIn(text) {
  const brands = asLatin(text.slice(0, LONGEST_TITLE).toLowerCase())
    .split(TITLE_PARTS)
    .map((part) => part.replace(GREETINGS, ' ').replace(/[^a-z0-9]+/g, '-'))
    .flatMap(findKeywords)
    .filter(namesBrand)
    .map(({ keyword }) => keyword.brand);
  return [...new Set(brands)];
}
