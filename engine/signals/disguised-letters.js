import { imitatesLatin } from '../address/scripts.js';
import { unicodeLabel } from '../address/unicode-label.js';

/** Foreign letters posing as Latin ones. A name wholly in an Indian script is not that. */
export function disguisedLetters({ stem }) {
  if (!stem.includes('xn--') || !stem.split('.').map(unicodeLabel).some(imitatesLatin)) return null;
  return { signal: 'disguised-letters', floor: 85, risky: 'disguised-letters' };
}
