import { marginOf } from './forest.js';
import { measure } from './measure.js';
import { partsOf } from './parts.js';
import { createSuffixes } from './suffixes.js';

/** Makes the function from a parsed address to its margin: higher is more like phishing. */
export function createScorer({ suffixes, weights, forest }, knownNames) {
  const tables = { knownNames, suffixOf: createSuffixes(suffixes), weights };
  const trees = { splits: Int32Array.from(forest.splits), leaves: Int32Array.from(forest.leaves) };
  return (address) => marginOf(trees, measure(partsOf(address, knownNames), tables));
}
