// Finds brands' keywords in a name in one pass, however many brands there are.

import { baitSpelling } from './bait-words.js';
import { BRANDS } from './brand-table.js';

// Each character stands for its shape, so that "paypa1" and "g00gle" are found with the real ones.
const SHAPE_OF = new Uint8Array(128);
['a4', 'b', 'c', 'd', 'e3', 'f', 'g', 'h', 'il1', 'j', 'k', 'm', 'n', 'o0', 'p', 'q', 'r', 's5']
  .concat('t', 'u', 'v', 'w', 'x', 'y', 'z', '2', '6', '7', '8', '9')
  .forEach((alike, shape) =>
    [...alike].forEach((one) => (SHAPE_OF[one.charCodeAt(0)] = shape + 1)),
  );

const shapeAt = (text, at) => SHAPE_OF[text.charCodeAt(at)] ?? 0;
const openingAt = (text, at) =>
  (shapeAt(text, at) << 10) | (shapeAt(text, at + 1) << 5) | shapeAt(text, at + 2);

export const KEYWORDS = BRANDS.flatMap((brand) =>
  brand.keywords.map((keyword) => ({ ...keyword, brand })),
).sort((a, b) => b.text.length - a.text.length || (a.text < b.text ? -1 : 1));

const KEYWORDS_BY_OPENING = new Map();
const IS_OPENING = new Uint8Array(2 ** 15);
for (const keyword of KEYWORDS) {
  const opening = openingAt(keyword.text, 0);
  KEYWORDS_BY_OPENING.set(opening, [...(KEYWORDS_BY_OPENING.get(opening) ?? []), keyword]);
  IS_OPENING[opening] = 1;
}

// A shorter keyword turns up inside other words by chance: "frisbie", "taxicloud".
const SHORTEST_EMBEDDED = 7;
const LONGEST_HOST = 253;

/** Where the keyword ends if it starts at `start`, else -1. "india-post" spells "indiapost". */
function endOf(keyword, text, start) {
  let at = start;
  for (let index = 0; index < keyword.length; index += 1, at += 1) {
    if (index >= 3 && (text[at] === '-' || text[at] === '.' || text[at] === '_')) at += 1;
    if (at >= text.length || shapeAt(text, at) !== shapeAt(keyword, index)) return -1;
  }
  return at;
}

function toMatch(keyword, text, start, end) {
  const written = text.slice(start, end).replace(/[-._]/g, '');
  const [before, after] = [text.slice(0, start), text.slice(end)];
  const standsAlone =
    baitSpelling(/[a-z]*$/.exec(before)[0]) >= 0 && baitSpelling(/^[a-z]*/.exec(after)[0]) >= 0;
  const isMisspelt = written !== keyword.text;
  const mayBeEmbedded =
    !keyword.isEveryday &&
    written.length === end - start &&
    (written.length >= SHORTEST_EMBEDDED ||
      (written.length >= 4 && !isMisspelt && !/[a-z]$/.test(before)));
  // "sbl" and "llc" are other people's initials, not disguises of "sbi" and "lic".
  if (isMisspelt && written.length < 5 && !/^[a-z]+\d[a-z]*$/.test(written)) return null;
  // "app13" is a server's number, not "apple".
  if (isMisspelt && (/\d\d$/.test(written) || /\d$/.test(before))) return null;
  if (!standsAlone && !mayBeEmbedded) return null;
  return { keyword, before, after, isMisspelt, standsAlone };
}

/**
 * Every keyword in a lower-case text, with the text `before` and `after` it, whether it
 * `isMisspelt` with look-alike characters, and whether it `standsAlone` or among bait words only.
 */
export function findKeywords(wholeText) {
  const text = wholeText.slice(0, LONGEST_HOST);
  const matches = [];
  for (let start = 0; start + 3 <= text.length; start += 1) {
    const opening = openingAt(text, start);
    if (IS_OPENING[opening] === 0) continue;
    for (const keyword of KEYWORDS_BY_OPENING.get(opening)) {
      const end = endOf(keyword.text, text, start);
      const match = end === -1 ? null : toMatch(keyword, text, start, end);
      if (match === null) continue;
      matches.push(match);
      start = end - 1;
      break;
    }
  }
  return matches;
}
