// The model's tables are plain ASCII strings that are read in place, so loading decodes nothing.

/** The character code of digit 0. Each character holds one base-64 digit. */
export const ZERO_CODE = 40;
export const DIGIT_BITS = 6;

/** A weight is one character: its code less this one, times the table's step. */
export const WEIGHT_ZERO_CODE = 80;
export const LARGEST_WEIGHT = 45;

/** Spreads every bit of a 32-bit hash over all the others (MurmurHash3's finaliser). */
export function scramble(hash) {
  const once = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  const twice = Math.imul(once ^ (once >>> 13), 0xc2b2ae35);
  return twice ^ (twice >>> 16);
}
