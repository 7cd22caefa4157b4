import { SECTION_COUNT } from './grams.js';
import { WEIGHT_ZERO_CODE } from './packing.js';

// Several linear models share one table. A row holds a weight for each lane, side by side, so one
// memory read serves them all.
export const LANE = { alone: 0, joint: 1, popular: 2 };
export const LANE_COUNT = 3;

/** Keeps a long section from outweighing a short one by its length. */
export const dampingOf = (rowCount) => 1 / Math.sqrt(rowCount + 8);

const sums = new Int32Array(SECTION_COUNT * LANE_COUNT);
const peaks = new Int32Array(SECTION_COUNT);
const result = { sums, peaks };

/**
 * `sums[section * LANE_COUNT + lane]` is a section's share of a lane's score, and `peaks[section]`
 * its most suspicious single weight. The next call overwrites both arrays.
 */
export function sumHeads(weights, { rows, ends }) {
  let at = 0;
  for (let section = 0; section < SECTION_COUNT; section++) {
    const end = ends[section];
    const zero = (end - at) * WEIGHT_ZERO_CODE;
    const damping = dampingOf(end - at) * 8;
    let alone = 0;
    let joint = 0;
    let popular = 0;
    let peak = 0;
    for (; at < end; at++) {
      const row = rows[at] * LANE_COUNT;
      const weight = weights.charCodeAt(row + LANE.alone);
      if (weight > peak) peak = weight;
      alone += weight;
      joint += weights.charCodeAt(row + LANE.joint);
      popular += weights.charCodeAt(row + LANE.popular);
    }
    sums[section * LANE_COUNT + LANE.alone] = (alone - zero) * damping;
    sums[section * LANE_COUNT + LANE.joint] = (joint - zero) * damping;
    sums[section * LANE_COUNT + LANE.popular] = (popular - zero) * damping;
    peaks[section] = peak;
  }
  return result;
}
