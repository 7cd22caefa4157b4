import { tenantOf } from '../facts/tenancy.js';
import { RISKY_FROM, UNKNOWN_FROM } from '../verdict.js';
import { marginOf } from './forest.js';
import { measure } from './measure.js';
import { partsOf } from './parts.js';
import { createSuffixes } from './suffixes.js';

/** Makes the function from a parsed address to its margin: higher is more like phishing. */
export function createScorer({ suffixes, weights, forest }, knownNames) {
  const tables = { knownNames, suffixOf: createSuffixes(suffixes), weights };
  const trees = { splits: Int32Array.from(forest.splits), leaves: Int32Array.from(forest.leaves) };
  return (address, tenant = tenantOf(address, knownNames)) =>
    marginOf(trees, measure(partsOf(address, tenant), tables));
}

/** Maps a margin to 0–100, so that the two thresholds fall on the edges of the verdict bands. */
export function scoreFor(margin, { unknownFrom, riskyFrom }) {
  const band = riskyFrom - unknownFrom;
  if (margin < unknownFrom) {
    return Math.max(0, UNKNOWN_FROM + Math.floor((UNKNOWN_FROM * (margin - unknownFrom)) / band));
  }
  const rise = Math.floor(((RISKY_FROM - UNKNOWN_FROM) * (margin - unknownFrom)) / band);
  return Math.min(100, UNKNOWN_FROM + rise);
}
