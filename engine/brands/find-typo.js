// Finds a word that is one slip away from a brand's keyword.

import { KEYWORDS } from './find-keywords.js';

const SHORTEST_KEYWORD = 5;
// Ordinary words and other firms' names that happen to be one slip from a keyword.
const INNOCENT = `finance delivery goggle googly paypay cloud email canada canary ledge lodger leger
  twister titter discard paytv naukari challan etransfer docsign telegrama bluemart blueart
  metatask coinbasic macrosoft flipcard flipart bookmyshop airtex airtek`.split(/\s+/);
const NOT_TYPOS = new Set([...INNOCENT, ...KEYWORDS.map(({ text }) => text)]);

// One slip leaves either the first two letters or the last two as they were, and changes the
// length by one at most.
const pairAt = (word, at, length) =>
  (length << 16) + ((word.charCodeAt(at) << 8) | word.charCodeAt(at + 1));
const firstPair = (word, length = word.length) => pairAt(word, 0, length);
const lastPair = (word, length = word.length) => -pairAt(word, word.length - 2, length);

const KEYWORDS_BY_PAIR = new Map();
for (const keyword of KEYWORDS.filter(({ text }) => text.length >= SHORTEST_KEYWORD)) {
  const { text } = keyword;
  const lengths = [text.length - 1, text.length, text.length + 1];
  for (const pair of lengths.flatMap((each) => [firstPair(text, each), lastPair(text, each)])) {
    KEYWORDS_BY_PAIR.set(pair, [...(KEYWORDS_BY_PAIR.get(pair) ?? []), keyword]);
  }
}

const LETTER_PAIRS_LIKE = { m: ['rn', 'nn'], w: ['vv'], d: ['cl'] };

const DIGIT_LIKE = { i: '1', l: '1', o: '0', s: '5', e: '3', a: '4' };

/** 'sly' for a slip that the eye skips, 'plain' for any other single slip, else null. */
export function slipBetween(word, real) {
  if (Math.abs(word.length - real.length) > 1 || word === real) return null;
  let at = 0;
  while (word[at] === real[at]) at += 1;
  // Most pairs differ again three letters on, which costs less to see than what follows.
  const shift = word.length - real.length;
  if (at + 3 < real.length && word[at + 3 + shift] !== real[at + 3]) return null;
  const agreeAfter = (inWord, inReal) => word.slice(at + inWord) === real.slice(at + inReal);

  if (word.length > real.length) {
    if (agreeAfter(1, 0)) return word[at] === word[at - 1] ? 'sly' : 'plain';
    const isLookalike = LETTER_PAIRS_LIKE[real[at]]?.includes(word.slice(at, at + 2));
    return isLookalike && agreeAfter(2, 1) ? 'sly' : null;
  }
  if (word.length < real.length) {
    if (!agreeAfter(0, 1)) return null;
    return real[at] === real[at - 1] ? 'sly' : 'plain';
  }
  if (agreeAfter(1, 1)) return word[at] === DIGIT_LIKE[real[at]] ? 'sly' : 'plain';
  return word[at] === real[at + 1] && word[at + 1] === real[at] && agreeAfter(2, 2) ? 'sly' : null;
}

// "air" in "airindia": another firm's initials before the same everyday word are no misspelling.
const INITIALS_AND_WORD = /^[a-z]{2,3}(india|bank)$/;

function hasOtherInitials(word, real) {
  const everydayWord = INITIALS_AND_WORD.exec(real)?.[1];
  return everydayWord !== undefined && word.endsWith(everydayWord);
}

function closestOf(keywords, word) {
  if (keywords === undefined) return null;
  for (const keyword of keywords) {
    const slip = slipBetween(word, keyword.text);
    if (slip === null || (slip === 'plain' && hasOtherInitials(word, keyword.text))) continue;
    if (!NOT_TYPOS.has(word)) return { keyword, isSly: slip === 'sly' };
  }
  return null;
}

/** The keyword that a lower-case word misspells, and whether it `isSly` ("arnazon"), or null. */
export function findTypo(word) {
  if (word.length < SHORTEST_KEYWORD) return null;
  return (
    closestOf(KEYWORDS_BY_PAIR.get(firstPair(word)), word) ??
    closestOf(KEYWORDS_BY_PAIR.get(lastPair(word)), word)
  );
}
