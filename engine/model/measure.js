import { gramsOf, KIND, KIND_OF, SECTION } from './grams.js';
import { LANE, LANE_COUNT, sumHeads } from './heads.js';
import { LIST_BIT } from './known-names.js';

const RISES = 1;
const FALLS = -1;
const FREE = 0;

/** What the trees see, in order, and which way each input may move the score. */
export const INPUTS = {
  jointScore: RISES,
  hostScore: RISES,
  nameScore: RISES,
  subdomainScore: RISES,
  placeScore: RISES,
  pathScore: RISES,
  shapeScore: RISES,
  unlikePopularHost: RISES,
  unlikePopularName: RISES,
  jointPathScore: RISES,
  namePeak: RISES,
  subdomainPeak: RISES,
  pathPeak: RISES,
  suffixRisk: RISES,
  suffixSites: FREE,
  hostRank: RISES,
  domainRank: RISES,
  subdomainFame: FALLS,
  nameFame: FREE,
  isTenant: FREE,
  sharing: FREE,
  hasPort: FREE,
  nameLength: FREE,
  nameDigits: FREE,
  nameHyphens: FREE,
  nameVowelShare: FREE,
  subdomainLength: FREE,
  subdomainDigits: FREE,
  subdomainHyphens: FREE,
  subdomainDots: FREE,
  pathLength: FREE,
  pathDepth: FREE,
  pathDigits: FREE,
  pathCapitals: FREE,
  pathHyphens: FREE,
  pathDots: FREE,
  queryLength: FREE,
};

const UNRANKED = 1000000;
const SHARES_PAGES = LIST_BIT['file-host'] | LIST_BIT.platform | LIST_BIT['landing-host'];
const inputs = new Int32Array(Object.keys(INPUTS).length);
const counts = new Int32Array(8);

function countKinds(text) {
  for (let kind = 0; kind < counts.length; kind++) counts[kind] = 0;
  const length = Math.min(text.length, 120);
  for (let at = 0; at < length; at++) counts[KIND_OF[text.charCodeAt(at) & 127]]++;
}

/** The values of INPUTS for an address's parts, in an array that the next call overwrites. */
export function measure(parts, { knownNames, suffixOf, weights }) {
  const { host, domain, name, subdomain, path } = parts;
  const suffix = suffixOf(parts);
  const { sums, peaks } = sumHeads(weights, gramsOf(parts, suffix.id));
  const sum = (section, lane) => sums[section * LANE_COUNT + lane];
  const hostSum = (lane) =>
    sum(SECTION.subdomain, lane) + sum(SECTION.name, lane) + sum(SECTION.place, lane);
  const domainRank = knownNames.popularityOf(domain) || UNRANKED;
  let at = 0;
  inputs[at++] =
    hostSum(LANE.joint) + sum(SECTION.path, LANE.joint) + sum(SECTION.shape, LANE.joint);
  inputs[at++] = hostSum(LANE.alone);
  inputs[at++] = sum(SECTION.name, LANE.alone);
  inputs[at++] = sum(SECTION.subdomain, LANE.alone);
  inputs[at++] = sum(SECTION.place, LANE.alone);
  inputs[at++] = sum(SECTION.path, LANE.alone);
  inputs[at++] = sum(SECTION.shape, LANE.alone);
  inputs[at++] = hostSum(LANE.popular);
  inputs[at++] = sum(SECTION.name, LANE.popular);
  inputs[at++] = sum(SECTION.path, LANE.joint);
  inputs[at++] = peaks[SECTION.name];
  inputs[at++] = peaks[SECTION.subdomain];
  inputs[at++] = peaks[SECTION.path];
  inputs[at++] = suffix.risk;
  inputs[at++] = suffix.sites;
  inputs[at++] = (subdomain ? knownNames.popularityOf(host) || UNRANKED : domainRank) / 1000;
  inputs[at++] = domainRank / 1000;
  inputs[at++] = knownNames.subdomainFameOf(domain);
  inputs[at++] = knownNames.nameFameOf(name);
  inputs[at++] = parts.isTenant ? 1 : 0;
  inputs[at++] = parts.lists & SHARES_PAGES ? 1 : 0;
  inputs[at++] = parts.hasPort ? 1 : 0;
  countKinds(name);
  inputs[at++] = name.length;
  inputs[at++] = counts[KIND.digit];
  inputs[at++] = counts[KIND.hyphen];
  inputs[at++] = (20 * counts[KIND.vowel]) / (counts[KIND.vowel] + counts[KIND.consonant] + 1);
  countKinds(subdomain);
  inputs[at++] = subdomain.length;
  inputs[at++] = counts[KIND.digit];
  inputs[at++] = counts[KIND.hyphen];
  inputs[at++] = counts[KIND.dot];
  countKinds(path);
  inputs[at++] = path.length;
  inputs[at++] = counts[7];
  inputs[at++] = counts[KIND.digit];
  inputs[at++] = counts[KIND.capital];
  inputs[at++] = counts[KIND.hyphen];
  inputs[at++] = counts[KIND.dot];
  inputs[at] = parts.query.length;
  return inputs;
}
