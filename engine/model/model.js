import { RULES_VERSION } from '../rules-version.generated.js';
import { createKnownNames, LIST_BIT } from './known-names.js';
import names from './names.generated.js';
import { createScorer, scoreFor } from './scorer.js';
import trained from './weights.generated.js';

const knownNames = createKnownNames(names);
const marginFor = createScorer(trained, knownNames);

/** Changes with the weights, and with any rule or list. */
export const MODEL_VERSION = `${trained.version}+${RULES_VERSION}`;

/** How likely a parsed address is to be phishing, as an integer calibrated to the verdict bands. */
export function modelScore(address) {
  return scoreFor(marginFor(address), trained.thresholds);
}

/** The rank bucket (1000, 5000, … 500000) of this very host, with or without `www.`, or 0. */
export const popularityOf = knownNames.popularityOf;

/** Whether the reference list of this kind (see LIST_KINDS) holds this very domain. */
export const isListedAs = (kind, domain) => (knownNames.listsOf(domain) & LIST_BIT[kind]) !== 0;

/** Whether this very host is among the `limit` most popular. */
export function ranksWithin(host, limit) {
  const rank = popularityOf(host);
  return rank !== 0 && rank <= limit;
}
