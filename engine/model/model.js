import { RULES_VERSION } from '../rules-version.generated.js';
import { createKnownNames } from './known-names.js';
import names from './names.generated.js';
import { createScorer, scoreFor } from './scorer.js';
import trained from './weights.generated.js';

export const knownNames = createKnownNames(names);
const marginFor = createScorer(trained, knownNames);

/** Changes with the weights, and with any rule or list. */
export const MODEL_VERSION = `${trained.version}+${RULES_VERSION}`;

/** How likely a parsed address is to be phishing, as an integer calibrated to the verdict bands. */
export function modelScore(address, tenant) {
  return scoreFor(marginFor(address, tenant), trained.thresholds);
}

export const { isListedAs, popularityOf } = knownNames;

/** Whether this very host is among the `limit` most popular. */
export function ranksWithin(host, limit) {
  const rank = popularityOf(host);
  return rank !== 0 && rank <= limit;
}
