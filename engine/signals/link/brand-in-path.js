import { percentDecode } from '../../address/percent-decode.js';
import { BAIT, baitIn } from '../../brands/bait-words.js';
import { findKeywords } from '../../brands/find-keywords.js';
import { brandValues } from '../findings.js';
import { asksForCredentials } from './credential-path.js';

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
  if (match === undefined || (site.isVisited && !site.isTenant)) return null;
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
