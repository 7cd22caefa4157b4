// Which alphabets a name is written in, and which of its letters pass for Latin ones.

import punycode from 'punycode/punycode.js';

const LATIN_TWINS = {
  a: 'аɑαⱥ',
  b: 'ьъвƅɓƀβ',
  c: 'сϲςᴄƈȼ',
  d: 'ԁɗđɖ',
  e: 'еєεҽəɇ',
  f: 'ƒϝғ',
  g: 'ɡԍցɢǥ',
  h: 'һհнħʜ',
  i: 'іıιɩɪɨ',
  j: 'јϳȷʝ',
  k: 'кκĸᴋƙ',
  l: 'ӏłƚʟɭǀ',
  m: 'мᴍɱ',
  n: 'пոηɴŋռ',
  o: 'оοօσøᴏ०০੦૦୦௦౦೦ഠ๐',
  p: 'рρᴘƥ',
  q: 'ԛզ',
  r: 'гʀɾɍ',
  s: 'ѕꜱʂ',
  t: 'тτᴛŧƭ',
  u: 'υսᴜʋμ',
  v: 'νѵᴠ',
  w: 'ԝѡωшᴡ',
  x: 'хχ',
  y: 'уүγʏƴ',
  z: 'ᴢƶȥʐ',
};
const LATIN_BY_TWIN = new Map(
  Object.entries(LATIN_TWINS).flatMap(([latin, twins]) => [...twins].map((twin) => [twin, latin])),
);

const ACCENTS = /[\u0300-\u036f]/g;
const NOT_ASCII = /[^ -~]/g;
const LATIN = /[a-z\u00df-\u02af\u1e00-\u1eff]/;
const OTHER_SCRIPTS = /[\u0370-\u1cff\u2000-\u2fff]/;
const PHONETIC_LETTERS = /[\u01c0-\u01c3\u0250-\u0258\u025a-\u02af\u1d00-\u1dbf\ua720-\ua7ff]/;
// Only letters that no reader can tell from Latin: "сахар" has them alone, "почта" does not.
const ONLY_PERFECT_TWINS = /^[асԁеһіјӏорԛѕԝхуοινօոս0-9-]+$/;
const ASCII_LABEL = /^[a-z0-9-]+$/;

/** What a reader would take the text for: "pаytm" with a Cyrillic а gives "paytm". */
export function asLatin(text) {
  return text
    .normalize('NFD')
    .replace(ACCENTS, '')
    .replace(NOT_ASCII, (letter) => LATIN_BY_TWIN.get(letter) ?? letter);
}

/** Whether a decoded label uses foreign letters to pass for a Latin name. */
export function imitatesLatin(label) {
  if (ASCII_LABEL.test(label)) return false;
  if (ONLY_PERFECT_TWINS.test(label)) return true;
  const isDisguised = PHONETIC_LETTERS.test(label) || mixesScripts(label);
  return isDisguised && ASCII_LABEL.test(asLatin(label));
}

/** Chinese, Japanese and Korean names mix with Latin as a matter of course, so they don't count. */
export const mixesScripts = (label) => LATIN.test(label) && OTHER_SCRIPTS.test(label);

// The file is named in full because Node has a deprecated built-in of the same name.

/** One label of a host in its own script. Broken punycode stays as it is. */
export function unicodeLabel(label) {
  if (!label.startsWith('xn--')) return label;
  try {
    return punycode.decode(label.slice(4));
  } catch {
    return label;
  }
}
