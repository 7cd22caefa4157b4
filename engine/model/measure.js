import { KIND } from './characters.js';
import { gramsOf, SECTION } from './grams.js';
import { sumHeads } from './heads.js';

const INPUT_COUNT = 35;
const UNRANKED = 1000000;
const inputs = new Int32Array(INPUT_COUNT);

/** What the trees see of an address, as integers in an array that the next call overwrites. */
export function measure(parts, { knownNames, suffixOf, weights }) {
  const suffix = suffixOf(parts);
  const grams = gramsOf(parts, suffix.id);
  const { main, popular, strength } = sumHeads(weights, grams);
  const hostScore = main[SECTION.subdomain] + main[SECTION.name];
  const wholeScore = hostScore + main[SECTION.pairs] + main[SECTION.path] + main[SECTION.shape];
  const popularScore = popular[SECTION.subdomain] + popular[SECTION.name];
  let at = 0;

  inputs[at++] = wholeScore;
  inputs[at++] = wholeScore + (popularScore >> 1);
  inputs[at++] = hostScore;
  inputs[at++] = popularScore;
  inputs[at++] = popular[SECTION.name];
  for (let section = 0; section < main.length; section++) inputs[at++] = main[section];
  for (let section = 0; section <= SECTION.path; section++) inputs[at++] = strength[section];

  const domainRank = knownNames.popularityOf(parts.domain) || UNRANKED;
  const hostRank = parts.subdomain ? knownNames.popularityOf(parts.host) || UNRANKED : domainRank;
  inputs[at++] = Math.min(hostRank, domainRank) / 1000;
  inputs[at++] = hostRank / 1000;
  inputs[at++] = knownNames.subdomainFameOf(parts.domain);
  inputs[at++] = knownNames.nameFameOf(parts.name);
  inputs[at++] = suffix.risk;
  inputs[at++] = suffix.sites;
  inputs[at++] = parts.isTenant ? 1 : 0;
  inputs[at++] = parts.sharesPages ? 1 : 0;

  const name = grams.profiles.name.counts;
  inputs[at++] = parts.name.length;
  inputs[at++] = name[KIND.digit];
  inputs[at++] = name[KIND.hyphen];
  inputs[at++] = (20 * name[KIND.vowel]) / (name[KIND.vowel] + name[KIND.consonant] + 1);

  const subdomain = grams.profiles.subdomain.counts;
  inputs[at++] = parts.subdomain.length;
  inputs[at++] = subdomain[KIND.digit];
  inputs[at++] = subdomain[KIND.dot];

  const path = grams.profiles.path.counts;
  inputs[at++] = parts.path.length;
  inputs[at++] = path[KIND.slash];
  inputs[at++] = path[KIND.digit];
  inputs[at++] = path[KIND.capital];
  inputs[at++] = path[KIND.hyphen];
  inputs[at] = path[KIND.dot];
  return inputs;
}
