import { RARE } from '../engine/model/suffixes.js';

const LEAST_SITES = 8;
// A suffix's risk starts from this many imagined sites on each side.
const PRIOR_SITES = 3;

/**
 * Rows for `createSuffixes`: the log odds that a site under each suffix is malicious,
 * and the log of how many sites that rests on. Leaving a fold out changes no suffix's place.
 */
export function countSuffixes(examples, popularExamples, leftOutFold) {
  const sites = new Map();
  for (const example of [...examples, ...popularExamples]) {
    const { suffix, domain } = example.parts;
    if (!sites.has(suffix)) sites.set(suffix, new Map());
    if (!sites.get(suffix).has(domain)) sites.get(suffix).set(domain, example);
  }
  const tallies = new Map(Object.values(RARE).map((suffix) => [suffix, [0, 0]]));
  for (const [suffix, ofSuffix] of sites) {
    if (ofSuffix.size >= LEAST_SITES) tallies.set(suffix, [0, 0]);
    for (const { parts, label, weight, fold } of ofSuffix.values()) {
      const tally = tallies.get(suffix) ?? tallies.get(parts.isTenant ? RARE.host : RARE.registry);
      if (fold !== leftOutFold) tally[label] += weight;
    }
  }
  return [...tallies].map(([suffix, [benign, malicious]]) => [
    suffix,
    Math.round(4 * Math.log((malicious + PRIOR_SITES) / (benign + PRIOR_SITES))),
    Math.round(Math.log(1 + benign + malicious)),
  ]);
}
