import { imitationIn, USE } from '../../brands/imitation.js';
import { brandValues } from '../findings.js';
import { asksForCredentials } from './credential-path.js';

// Endings sold to anyone as if they were generic; under others, the name may be a local branch.
const OPEN_COUNTRY_CODES = /^(?:cc|cf|co|ga|gq|me|ml|pw|su|tk|to|ws)$/;

/** "paytm.xyz" or "paytm.example.net": nothing but the brand's name. */
function isBareName({ keyword, before, after }, address, site) {
  if (keyword.text.length < 4 && after === '') return false;
  if (!/(?:^|\.)$/.test(before) || !/^(?:$|\.)/.test(after)) return false;
  // Firms do open accounts in their own name on shared hosts.
  if (site.isTenant) return false;
  const isCountrySite = /(?:^|\.)[a-z]{2}$/.test(address.suffix) && after === '';
  return !(keyword.brand.isWorldwide && isCountrySite) || OPEN_COUNTRY_CODES.test(address.suffix);
}

/** A brand's name, or a near copy of it, in a host that is not the brand's. */
export function impersonation({ address, site, stem }) {
  const found = address.isIp ? null : imitationIn(stem);
  if (found === null || (site.isVisited && !site.isTenant)) return null;
  const values = brandValues(found.brand);
  if (found.use === USE.lookalike) {
    return { signal: 'lookalike-domain', floor: 92, risky: 'lookalike', values };
  }
  const isBorrowed =
    found.use === USE.borrowed ||
    asksForCredentials(address) ||
    (found.match !== undefined && isBareName(found.match, address, site));
  return {
    signal: found.match ? 'borrowed-brand-name' : 'lookalike-domain',
    floor: isBorrowed && !site.isVisited ? 88 : 45,
    unknown: 'brand-mention',
    risky: found.match ? 'borrowed-name' : 'lookalike',
    values,
  };
}
