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
const BARE_PIN = inAnyLanguage('barePin');
const POSTAL_CODE = inAnyLanguage('postalCode');
const NOT_TYPED_IN = /^(?:hidden|checkbox|radio|button|submit|reset|image|file|range|color|select)/;
const ALWAYS_PUBLIC = /^(?:email|url|date)$/;
const FEWEST_CODE_BOXES = 4;
const FEWEST_PHRASE_BOXES = 12;

/** "txtCard_No" and "Card no:" read alike, and so do letters with invisible marks between them. */
const asWords = (text) =>
  text
    .normalize('NFKC')
    .replace(/[\u00ad\u200b-\u200f\u2060\ufeff]/g, '')
    .replace(/([a-z])([A-Z\d])/g, '$1 $2')
    .toLowerCase()
    .replace(/[\s_.*:[\]-]+/g, ' ');

const kindNamedIn = (words) => PATTERNS.find(([, pattern]) => pattern.test(words))?.[0];

/** The kind of secret (one of SECRET_KINDS) that a field of a page summary asks for, or null. */
export function secretKindOf({ type = '', name = '', label = '', autocomplete = '', boxes = 1 }) {
  if (NOT_TYPED_IN.test(type) || ALWAYS_PUBLIC.test(type)) return null;
  const shown = asWords(label);
  const written = asWords(`${autocomplete} | ${name}`);
  const isMasked = type === 'password';
  // "Search credit cards" asks for no card. A field that is only named "search" may.
  if (!isMasked && (SEARCH.test(shown) || NOT_SECRET.test(`${shown} | ${written}`))) return null;
  // What the person reads comes first, since a kit can name its fields as it likes.
  const named = kindNamedIn(shown) ?? kindNamedIn(written);
  if (named) return named;
  // Beside a keypad or a row of boxes, a bare "PIN" can mean nothing else.
  if ((type === 'keypad' || isMasked) && BARE_PIN.test(shown)) return 'password';
  if (type === 'keypad' || (!isMasked && POSTAL_CODE.test(shown))) return null;
  if (boxes >= FEWEST_PHRASE_BOXES) return 'recoveryPhrase';
  if (boxes >= FEWEST_CODE_BOXES) return 'otp';
  return isMasked ? 'password' : null;
}
