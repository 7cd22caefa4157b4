// Devanagari, Tamil, Telugu and Kannada digits. In each, zero's code point ends in 6.
const INDIAN_DIGIT = /[०-९௦-௯౦-౯೦-೯]/g;
const toLatinDigit = (digit) => (digit.codePointAt(0) % 16) - 6;

/** The six digits of a code as it was typed or pasted, or undefined if there are not six. */
export function readCode(text) {
  const digits = text.normalize('NFKC').replace(INDIAN_DIGIT, toLatinDigit).replace(/\D/g, '');
  return digits.length === 6 ? digits : undefined;
}
