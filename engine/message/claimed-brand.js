import { KEYWORDS } from '../brands/find-keywords.js';

const MOST_WORDS = 4;
// Messages name these as a way to answer or as a paper to update, and seldom speak for them.
const NAMED_IN_PASSING =
  /^(?:whatsapp|facebook|instagram|gmail|googlepay|gpay|linkedin|snapchat|myaadhaar)$/;
const NEVER_A_SENDER = /^(?:aadha+r|cibil|fastag|rupay|echallan|rtochallan|governmentofindia)$/;
const SPEAKS_AS = /^(?:your|dear|team|from)$/;

let keywordsByText = null;

function keywordAt(words, at) {
  let [found, joined] = [null, ''];
  for (let end = at; end < at + MOST_WORDS && end < words.length; end += 1) {
    joined += words[end];
    if (keywordsByText.has(joined)) found = { ...keywordsByText.get(joined), end };
  }
  return found;
}

/** The first brand that a message speaks as, or null. `nounsAt` is where words such as "account" are. */
export function claimedBrandIn(words, nounsAt = []) {
  keywordsByText ??= new Map(KEYWORDS.map((keyword) => [keyword.text, keyword]));
  const nouns = new Set(nounsAt);
  for (let at = 0; at < words.length; at += 1) {
    const keyword = words[at] === '' ? null : keywordAt(words, at);
    if (keyword === null || NEVER_A_SENDER.test(keyword.text)) continue;
    const isPlain = !keyword.isEveryday && !NAMED_IN_PASSING.test(keyword.text);
    const isInRole = at === 0 || SPEAKS_AS.test(words[at - 1]) || nouns.has(keyword.end + 1);
    if (isPlain || isInRole || keyword.end > at) return keyword.brand;
  }
  return null;
}
