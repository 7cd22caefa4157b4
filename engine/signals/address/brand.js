import { percentDecode } from '../../address/parse-address.js';
import { asLatin } from '../../address/scripts.js';
import { BAIT, baitIn } from '../../brands/bait-words.js';
import { brandSpeltIn } from '../../brands/brand-table.js';
import { findKeywords } from '../../brands/find-keywords.js';
import { imitationIn, USE } from '../../brands/imitation.js';
import { brandValues } from '../findings.js';
import { asksForCredentials } from './path.js';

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
  // An established site may be the brand's partner or a namesake, yet scams get visits too.
  if (site.isEstablished && use === USE.mention) return null;

  const isLookalike = use === USE.lookalike || found.isTypo === true;
  const isBlatant =
    use > USE.mention ||
    asksForCredentials(address) ||
    (match !== undefined && isBareName(match, address, site));
  const isRisky = isBlatant && !site.isEstablished;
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

function textToSearch(address, { tenant }) {
  if (tenant?.place) return percentDecode(tenant.place);
  return address.isIp || asksForCredentials(address) ? address.path : '';
}

/** A brand beside bait in the path of someone else's site: /sbi/login, /view/paytm-reward. */
export function brandInPath({ address, site }) {
  const text = textToSearch(address, site).toLowerCase();
  const match = findKeywords(text).find(
    ({ keyword, standsAlone }) => standsAlone && !keyword.isEveryday,
  );
  if (match === undefined || (site.isEstablished && !site.isTenant)) return null;
  if (baitIn(`${match.before} ${match.after}`) !== BAIT.strong) return null;
  return {
    signal: 'borrowed-brand-name',
    // Honest shops have paths like /paytm/verify too, but never on a bare IP address.
    floor: address.isIp ? 85 : 55,
    unknown: 'brand-mention',
    risky: 'borrowed-name',
    values: brandValues(match.keyword.brand),
  };
}

const POSES_AS_SITE = /^www\.|\.(?:com|in|org|net|gov|co)(?![a-z])/;

/** In https://bank.com@example.net the browser ignores everything before the @. */
export function textBeforeHost({ address, site }) {
  if (address.userInfo === '') return null;
  const signal = 'text-before-host';
  const text = asLatin(percentDecode(address.userInfo).toLowerCase());
  const brand = brandSpeltIn(text.split(/[^a-z0-9-]/)) ?? findKeywords(text)[0]?.keyword.brand;
  if (brand !== undefined && brand !== site.brand) {
    return { signal, floor: 94, risky: 'brand-before-host', values: brandValues(brand) };
  }
  const floor = POSES_AS_SITE.test(text) && !site.isFamiliar ? 85 : 45;
  return { signal, floor, unknown: 'text-before-host', risky: 'site-before-host' };
}
