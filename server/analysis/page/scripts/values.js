// What a script's expressions come to, as far as its text alone tells. Nothing here runs the script:
// a value is a string, number, boolean or list that was worked out, or a `Name` for anything else.

/** Stands in a string for a part that only a browser could know. */
export const UNKNOWN = '\uffff';
const LONGEST_TEXT = 200_000;
const GLOBAL = /^(?:(?:window|self|top|parent|globalThis|this|document)\.)+/;

/** Something that the script refers to by name, such as `location.href` or `atob`. */
export class Name {
  constructor(path) {
    this.path = path.replace(GLOBAL, '').slice(-100);
  }
}

export const ANYTHING = new Name('?');

export function textOf(value) {
  if (Array.isArray(value)) return value.map(textOf).join();
  return typeof value === 'object' ? UNKNOWN : String(value);
}

const isKnown = (value) => typeof value !== 'object' && !String(value).includes(UNKNOWN);

/** True or false, or undefined where the script's text does not say. */
export const truthOf = (value) => (isKnown(value) ? Boolean(value) : undefined);

const OPERATORS = new Map([
  ['==', (a, b) => String(a) === String(b)],
  ['===', (a, b) => a === b],
  ['!=', (a, b) => String(a) !== String(b)],
  ['!==', (a, b) => a !== b],
  ['<', (a, b) => a < b],
  ['>', (a, b) => a > b],
  ['-', (a, b) => a - b],
  ['*', (a, b) => a * b],
]);

export function combine(operator, left, right) {
  if (operator !== '+') {
    const isWorkable = OPERATORS.has(operator) && isKnown(left) && isKnown(right);
    return isWorkable ? OPERATORS.get(operator)(left, right) : ANYTHING;
  }
  if (typeof left === 'number' && typeof right === 'number') return left + right;
  const text = textOf(left) + textOf(right);
  return text.length <= LONGEST_TEXT ? text : ANYTHING;
}

/** The functions with which pages hide an address or their markup. */
export const DECODERS = new Map([
  ['atob', (text) => Buffer.from(String(text), 'base64').toString('latin1')],
  ['unescape', unescape],
  ['decodeURI', decodeURI],
  ['decodeURIComponent', decodeURIComponent],
  ['encodeURIComponent', encodeURIComponent],
  ['String.fromCharCode', String.fromCharCode],
]);

// None of these can make a value much longer than those that it was given.
const TEXT_METHODS = new Set(
  'concat includes indexOf replace slice split startsWith substr substring toLowerCase toString trim'.split(
    ' ',
  ),
);

function methodOf(target, method) {
  if (typeof target === 'string') return TEXT_METHODS.has(method) && ''[method].bind(target);
  if (method === 'reverse') return () => target.toReversed();
  return method === 'join' && ((glue = ',') => target.map(textOf).join(String(glue).slice(0, 9)));
}

/** The result of a decoder, given known values. */
export function decode(decoder, values) {
  try {
    return decoder && values.every(isKnown) ? decoder(...values) : ANYTHING;
  } catch {
    // The page's own call would throw too.
    return ANYTHING;
  }
}

export function callMethod(target, method, values) {
  // A "$`" in a replacement repeats the whole text.
  const mayGrow = method === 'replace' && textOf(values[1]).includes('$');
  const isWorkable = !mayGrow && (Array.isArray(target) || isKnown(target));
  return decode(isWorkable && methodOf(target, method), values);
}
