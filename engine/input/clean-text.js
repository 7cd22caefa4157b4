// Controls, soft hyphens, zero-width and direction marks, fillers and byte-order marks.
const INVISIBLE =
  // eslint-disable-next-line no-control-regex, no-misleading-character-class
  /[\0-\x08\x0e-\x1f\x7f-\x9f\xad\u034f\u061c\u180e\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\u3164\ufe00-\ufe0f\ufeff]/g;
// Joiners are spelling after an Indic or Arabic letter, and padding anywhere else.
const STRAY_JOINERS = /(^|[^\u0600-\u0dff])(?:\u200c|\u200d)+/g;

/** Trims the text and drops the characters that nobody can see in it. */
export const withoutInvisible = (text) =>
  text.replace(INVISIBLE, '').replace(STRAY_JOINERS, '$1').trim();

/** Writes a link or address so that no chat app makes it tappable. `refang` reads it back. */
export function defang(text) {
  return text.replace(/\bhttp(?=s?:)/gi, 'hxxp').replace(/\[\.\]|\./g, '[.]');
}

const BRACKETED_DOT = / ?[[({] ?(?:\.|dot) ?[\])}] ?/gi;
const BRACKETED_AT = / ?[[({] ?(?:@|at) ?[\])}] ?/gi;
const BRACKETED_SEPARATOR = /\[(:\/\/|:|\/)\]/g;
const MASKED_SCHEME = /\bh(?:xx|\*\*|\[tt\])p(?=s?:)/gi;

/** Undoes the ways in which warnings disarm a link: hxxps://, [.], (dot), [at], [:]. */
export function refang(text) {
  return text
    .replace(BRACKETED_DOT, '.')
    .replace(BRACKETED_AT, '@')
    .replace(BRACKETED_SEPARATOR, '$1')
    .replace(MASKED_SCHEME, 'http');
}
