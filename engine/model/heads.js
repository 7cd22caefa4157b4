import { SECTION, SECTION_COUNT } from './grams.js';
import { WEIGHT_ZERO_CODE } from './packing.js';

// Two linear models share one table. The main head weighs every feature. The popular head weighs
// host labels only, and has also learnt from the list of popular hosts. A row holds two main
// weights and one popular weight side by side, so that one memory read serves both heads.

const ROW_CELLS = 3;
export const CELL_COUNT = ROW_CELLS * 3 * 2 ** 18;
export const POPULAR_SECTIONS = SECTION.name + 1;

// Spreads a hash evenly over twice the number of rows.
const slotOf = (hash) => ((Math.imul(hash ^ (hash >>> 15), 0x9e3779b1) >>> 4) * 3) >>> 9;
const mainCell = (slot) => (slot >>> 1) * ROW_CELLS + (slot & 1);
const popularCell = (slot) => (slot >>> 1) * ROW_CELLS + 2;
export const mainCellOf = (hash) => mainCell(slotOf(hash));
export const popularCellOf = (hash) => popularCell(slotOf(hash));

/** Keeps a long section from outweighing a short one by its length. */
export const dampingOf = (featureCount) => 1 / Math.sqrt(featureCount + 8);

// Sums are cut to integers, so they are scaled up first.
const RESOLUTION = 8;

const result = {
  main: new Int32Array(SECTION_COUNT),
  popular: new Int32Array(SECTION_COUNT),
  strength: new Int32Array(SECTION_COUNT),
};

/**
 * For each section: its share of the `main` and `popular` scores, and the `strength` of its main
 * weights, whichever way they point. The next call overwrites the result.
 */
export function sumHeads(weights, { hashes, ends }) {
  const zero = WEIGHT_ZERO_CODE;
  let at = 0;
  for (let section = 0; section < ends.length; section++) {
    const end = ends[section];
    const count = end - at;
    const isHost = section < POPULAR_SECTIONS;
    let main = 0;
    let popular = 0;
    let squares = 0;
    for (; at < end; at++) {
      const slot = slotOf(hashes[at]);
      const weight = weights.charCodeAt(mainCell(slot)) - zero;
      main += weight;
      squares += weight * weight;
      if (isHost) popular += weights.charCodeAt(popularCell(slot)) - zero;
    }
    const damping = RESOLUTION * dampingOf(count);
    result.main[section] = main * damping;
    result.popular[section] = popular * damping;
    result.strength[section] = squares / (count + 1);
  }
  return result;
}
