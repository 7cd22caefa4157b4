import { socialHandleOf } from '../sites/social.js';
import { brandValues } from './findings.js';

/** These are shown only beside a Safe verdict. */
export const REASSURING_SIGNALS = new Set(['official-site', 'closed-registry', 'well-known-site']);

const REGISTRY_REASONS = { bank: 'registered-bank', government: 'government-site' };

/** Why a familiar site is trusted, and the score that stands in for the model's. */
export function whyFamiliar({ brand, registry }) {
  if (brand !== null) {
    return {
      signal: 'official-site',
      score: 2,
      reasonKey: 'official-site',
      values: brandValues(brand),
    };
  }
  if (registry !== null) {
    return { signal: 'closed-registry', score: 3, reasonKey: REGISTRY_REASONS[registry] };
  }
  return { signal: 'well-known-site', score: 8, reasonKey: 'well-known-site' };
}

/** The same for a link, where a social site vouches for itself and not for what is posted. */
export function whyLinkIsFamiliar({ address, site }) {
  if (socialHandleOf(address) === null) return whyFamiliar(site);
  return { signal: 'well-known-site', score: 12, reasonKey: 'social-post' };
}
