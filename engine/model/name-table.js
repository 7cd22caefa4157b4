import { DIGIT_BITS, scramble, ZERO_CODE } from './packing.js';

// A binary fuse table (Graf and Lemire) maps names to small numbers without storing the names: the
// XOR of a name's three slots and its fingerprint is its number. Any other name gives noise, which
// passes for a number only `largestValue` times in 64 ** `digits`.

export const SEGMENT_SLOTS = 2048;

const place = new Int32Array(4);

/**
 * Three slots and a fingerprint, in an array that the next call overwrites. `space` keeps apart
 * different uses of one name in one table.
 */
export function placeOf({ segments, digits }, name, space) {
  let first = scramble(space);
  let second = scramble(first);
  for (let at = 0; at < name.length; at++) {
    const code = name.charCodeAt(at);
    first = Math.imul(first ^ code, 0x01000193);
    second = Math.imul(second + code, 0x5bd1e995) ^ (second >>> 15);
  }
  const offsets = scramble(first);
  const position = scramble(second);
  const start = ((position >>> 11) % segments) * SEGMENT_SLOTS;
  place[0] = start + (position & (SEGMENT_SLOTS - 1));
  place[1] = start + SEGMENT_SLOTS + (offsets & (SEGMENT_SLOTS - 1));
  place[2] = start + 2 * SEGMENT_SLOTS + ((offsets >>> 11) & (SEGMENT_SLOTS - 1));
  place[3] = scramble(first + position) >>> (32 - DIGIT_BITS * digits);
  return place;
}

/** The number stored for a name, or 0. */
export function lookUp(table, name, space) {
  const { slots, digits, largestValue } = table;
  const found = placeOf(table, name, space);
  let value = 0;
  for (let digit = 0; digit < digits; digit++) {
    value =
      (value << DIGIT_BITS) |
      ((slots.charCodeAt(found[0] * digits + digit) - ZERO_CODE) ^
        (slots.charCodeAt(found[1] * digits + digit) - ZERO_CODE) ^
        (slots.charCodeAt(found[2] * digits + digit) - ZERO_CODE));
  }
  value ^= found[3];
  return value <= largestValue ? value : 0;
}
