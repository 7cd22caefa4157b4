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
  if (found === null) return null;
  const { brand, use, match } = found;
  // A visited site may be the brand's partner or a namesake, yet scams get visits too.
  if (site.isVisited && use === USE.mention) return null;

  const isLookalike = use === USE.lookalike || found.isTypo === true;
  const isBlatant =
    use > USE.mention ||
    asksForCredentials(address) ||
    (match !== undefined && isBareName(match, address, site));
  const isRisky = isBlatant && !site.isVisited;
  return {
    signal: isLookalike ? 'lookalike-domain' : 'borrowed-brand-name',
    floor: isRisky ? 88 : 45,
    // The model has seen few scams on Indian brands, so its score needs the help.
    points: isRisky || brand.isWorldwide ? 0 : 12,
    unknown: 'brand-mention',
    risky: isLookalike ? 'lookalike' : 'borrowed-name',
    values: brandValues(brand),
  };
}
