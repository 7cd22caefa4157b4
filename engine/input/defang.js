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
