// A message as a row of plain words, however it was disguised or spaced.

import { asLatin } from '../address/scripts.js';
import { plainText, withLatinBrands } from '../page/wording-cues.js';

/** What stands among the words in place of a way to reach somebody. */
export const MARKS = { mobile: '#mobile', phone: '#phone', email: '#email', number: '#' };

const APP_LINK = /\b[a-z][a-z0-9]{1,30}:\/\/\S+/g;
const EMAIL = /@[a-z0-9-]+(?:\.[a-z0-9-]+)+/g;
const SHORT_CODE = /\b(?:txt|text|send|reply)\b[^.\n]{0,30}? (?:to|2) (?:no:? ?)?\d{5}\b/g;
const LONG_NUMBER = /\+?\b\d(?:[ -]?\d){8,}|\d{10,}/g;
// An Indian mobile number with or without its prefix, or any number abroad.
const MOBILE = /^(?:(?:\+?91|0)?[6-9]\d{9}|\+(?!91)\d{10,13})$/;
const TOLL_FREE = /^(?:\+?91)?18[06]0/;
const INDIC_DIGIT = /[\u0966-\u096f\u0be6-\u0bef\u0c66-\u0c6f\u0ce6-\u0cef]/g;
const FOREIGN_LETTERS = /[\u00c0-\u052f]+/g;
const SPELT_OUT = /\b[a-z](?:[.*_-][a-z]){2,}\b/g;
const TOKEN =
  /[a-z]+|[\u0900-\u0963\u0970-\u0dff]+|\d[\d,]*(?:\.\d+)?|#(?:mobile|phone|email)|[%₹£$€।\n]|[.!?](?= )/g;
// People leave the currency off a round sum. Cues say where it is money: "send 9000", not "9000 km".
const SUM_MARK = '#sum';
const ROUND_SUM = /^[1-9][\d,]*000,?$/;
const CURRENCY = /^(?:rs|inr|[₹£$€])$/;
const ENDS_SENTENCE = new Set('.!?।\n');

function markFor(written, at, text) {
  const number = written.replace(/[ -]/g, '');
  if (MOBILE.test(number)) return ` ${MARKS.mobile} `;
  const isReference = number.length > 13 || /[a-z]/.test(text[at - 1] ?? '');
  return isReference || TOLL_FREE.test(number) ? ' 0 ' : ` ${MARKS.phone} `;
}

/** Hindi is typed with and without nuktas, and with either sign for a nasal vowel. */
const withPlainIndic = (text) =>
  withLatinBrands(text)
    .replace(INDIC_DIGIT, (digit) => (digit.charCodeAt(0) & 15) - 6)
    .replace(/\u093c/g, '')
    .replace(/\u0901/g, '\u0902');

/** Gives the `words`, and for each the number of its sentence in `sentences`. */
export function wordsOf(prose) {
  const plain = plainText(prose);
  const text = (/[\u0900-\u0dff]/.test(plain) ? withPlainIndic(plain) : plain)
    .replace(FOREIGN_LETTERS, asLatin)
    .replace(APP_LINK, ' ')
    .replace(EMAIL, ` ${MARKS.email} `)
    .replace(SHORT_CODE, `$& ${MARKS.phone} `)
    .replace(LONG_NUMBER, markFor)
    .replace(SPELT_OUT, (letters) => letters.replace(/[^a-z]/g, ''))
    .replace(/([a-z])0(?=[a-z])/g, '$1o')
    .replace(/\brs\. /g, 'rs ')
    .replace(/'/g, '');

  const [words, sentences] = [[], []];
  let sentence = 0;
  function add(word) {
    words.push(word);
    sentences.push(sentence);
  }
  for (const token of text.match(TOKEN) ?? []) {
    if (ENDS_SENTENCE.has(token)) {
      sentence += 1;
    } else if (token[0] >= '0' && token[0] <= '9') {
      if (ROUND_SUM.test(token) && !CURRENCY.test(words[words.length - 1])) add(SUM_MARK);
      add(MARKS.number);
    } else {
      add(token);
    }
  }
  return { words, sentences };
}
