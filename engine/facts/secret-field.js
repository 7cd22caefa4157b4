// The browser's page script bundles this file, so it imports nothing but the words for fields.
import FIELD_CUES from '../../locales/field-cues.generated.js';

/** The first that matches wins, so that "UPI PIN" is not taken for a password. */
export const SECRET_KINDS = [
  'upiPin',
  'atmPin',
  'recoveryPhrase',
  'otp',
  'aadhaar',
  'pan',
  'card',
  'account',
  'password',
];

const inAnyLanguage = (cue) => new RegExp(FIELD_CUES.map((cues) => cues[cue].source).join('|'));
const PATTERNS = SECRET_KINDS.map((kind) => [kind, inAnyLanguage(kind)]);
const SEARCH = inAnyLanguage('search');
const NOT_SECRET = inAnyLanguage('notSecret');
const FORGOTTEN = inAnyLanguage('forgotten');
const USER_NAME = inAnyLanguage('userName');
const BARE_PIN = inAnyLanguage('barePin');
const POSTAL_CODE = inAnyLanguage('postalCode');
const NOT_TYPED_IN = /^(?:hidden|checkbox|radio|button|submit|reset|image|file|range|color|select)/;
const MOST_WORDS_IN_A_CAPTION = 4;
const FEWEST_CODE_BOXES = 4;
const FEWEST_PHRASE_BOXES = 12;

/** "txtCard_No" and "Card no:" read alike, and so do letters with accents or invisible marks. */
const asWords = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/[\u00ad\u200b-\u200f\u2060\ufeff]/g, '')
    .replace(/([a-z])([A-Z\d])/g, '$1 $2')
    .toLowerCase()
    .replace(/[\s_.*:[\]-]+/g, ' ');

const kindNamedIn = (words) => PATTERNS.find(([, pattern]) => pattern.test(words))?.[0];

/** The short parts of a label: "Password", but not "Enter your email to reset your password". */
const captionsIn = (label) =>
  label
    .split(' | ')
    .filter((part) => part.trim().split(' ').length <= MOST_WORDS_IN_A_CAPTION)
    .join(' | ');

/** A box that shows what is typed holds a password only if its caption says so and nothing else. */
function isPasswordInTheOpen(shown, written) {
  const captions = captionsIn(shown);
  if (FORGOTTEN.test(`${captions} | ${written}`)) return false;
  return kindNamedIn(captions) === 'password' || !USER_NAME.test(`${shown} | ${written}`);
}

/** The kind of secret (one of SECRET_KINDS) that a field of a page summary asks for, or null. */
export function secretKindOf({ type = '', name = '', label = '', autocomplete = '', boxes = 1 }) {
  if (NOT_TYPED_IN.test(type)) return null;
  const shown = asWords(label);
  const written = asWords(`${autocomplete} | ${name}`);
  const isMasked = type === 'password';
  // "Search credit cards" asks for no card. A field that is only named "search" may.
  if (!isMasked && (SEARCH.test(shown) || NOT_SECRET.test(`${shown} | ${written}`))) return null;
  // What the person reads comes first, since a kit can name its fields as it likes.
  const named = kindNamedIn(shown) ?? kindNamedIn(written);
  if (named === 'password' && !isMasked) return isPasswordInTheOpen(shown, written) ? named : null;
  if (named && type !== 'email') return named;
  // Beside a keypad or a row of boxes, a bare "PIN" can mean nothing else.
  if ((type === 'keypad' || isMasked) && BARE_PIN.test(shown)) return 'password';
  if (type === 'keypad' || (!isMasked && POSTAL_CODE.test(shown))) return null;
  if (boxes >= FEWEST_PHRASE_BOXES) return 'recoveryPhrase';
  if (boxes >= FEWEST_CODE_BOXES) return 'otp';
  return isMasked ? 'password' : null;
}
