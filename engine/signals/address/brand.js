import { percentDecode } from '../../address/parse-address.js';
import { asLatin } from '../../address/scripts.js';
import { BAIT, baitIn } from '../../brands/bait-words.js';
import { nearBankAddress } from '../../brands/bank-addresses.js';
import { brandSpeltIn } from '../../brands/brand-table.js';
import { findKeywords } from '../../brands/find-keywords.js';
import { imitationIn, USE } from '../../brands/imitation.js';
import { socialHandleOf } from '../../sites/social.js';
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

function borrowedName({ address, site, stem }) {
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

/** One slip from a bank's own address, such as sb1.co.in. */
function bankLookalike({ address, site, stem }) {
  const near = stem === '' || site.isEstablished || site.isTenant ? null : nearBankAddress(address);
  if (near === null) return null;
  return {
    signal: 'lookalike-domain',
    floor: near.isBlatant ? 88 : 50,
    unknown: 'brand-mention',
    risky: 'lookalike',
    values: brandValues(near.brand),
  };
}

/** A brand's name or a bank's address, or a near copy of one, in a host that is not theirs. */
export function impersonation(subject) {
  const byName = borrowedName(subject);
  const byAddress = bankLookalike(subject);
  return byAddress !== null && byAddress.floor > (byName?.floor ?? 0) ? byAddress : byName;
}

/** "sbi.customer.care": anyone can take such a name, though brands do run help accounts too. */
export function brandInHandle({ address, site }) {
  const handle =
    socialHandleOf(address)
      ?.replace(/([a-z])([A-Z])/g, '$1.$2')
      .toLowerCase() ?? '';
  const match = findKeywords(handle).find(({ keyword, before, after }) => {
    const bait = baitIn(`${before} ${after}`);
    return keyword.brand !== site.brand && (bait !== BAIT.none || /\d{10}/.test(handle));
  });
  if (match === undefined) return null;
  const values = brandValues(match.keyword.brand);
  return { signal: 'borrowed-brand-name', floor: 55, unknown: 'brand-handle', values };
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
