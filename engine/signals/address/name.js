import { displayHost } from '../../address/display-host.js';
import { imitatesLatin, unicodeLabel } from '../../address/scripts.js';

/** Foreign letters posing as Latin ones. A name wholly in an Indian script is not that. */
export function disguisedLetters({ stem }) {
  if (!stem.includes('xn--')) return null;
  const signal = 'disguised-letters';
  if (stem.split('.').map(unicodeLabel).some(imitatesLatin))
    return { signal, floor: 85, risky: signal };
  // We would not even show this name in its own letters.
  return displayHost(stem).includes('xn--') ? { signal, floor: 45 } : null;
}

// "best-bank-in-pune" is a phrase, so after a hyphen "bank-in" counts only at a label's end.
const OFFICIAL_ENDING =
  /(?:^|[.-])(?:(?:gov|nic)[.-]in(?:[.-]|$)|bank(?:\.in(?:[.-]|$)|-in(?:\.|$)))/;
// "sarkari-gov.in" is an ordinary .in name, one hyphen away from the closed registry.
const HYPHEN_FOR_DOT = /-(?:gov|nic)\.in$/;

/** .gov.in or .bank.in written into a name that is under neither. */
export function fakeOfficialEnding({ address, site, stem }) {
  const isFake =
    OFFICIAL_ENDING.test(stem) || (!site.isEstablished && HYPHEN_FOR_DOT.test(address.host));
  return isFake
    ? { signal: 'fake-official-ending', floor: 86, risky: 'fake-official-ending' }
    : null;
}

// What scams in India promise or threaten. The model's data holds too few of them to learn from.
const LURES =
  /kyc(?![aehilor])|luckydraw|lotterywin|kbclottery|free(?:recharge|laptop|mobile|scooty|gift)|billupdate|bijlibill|challan|yojana|pan(?:card)?(?:update|link)|rewardpoint|redelivery|instantloan|(?:parttime|workfromhome)job/;

/** Honest blogs and firms use these words too, so it takes the model as well to make it Risky. */
export function lureWords({ site, stem }) {
  if (site.isEstablished || !LURES.test(stem.includes('-') ? stem.replace(/-/g, '') : stem))
    return null;
  return { signal: 'lure-words', floor: 40, points: 12, unknown: 'lure-words' };
}

const THREE_OR_MORE = /^(?!www\.[^.]+\.[^.]+$)[^.]+\.[^.]+\./;

/** A long run of subdomains pushes the real site's name off a phone's screen. */
export function manySubdomains({ address }) {
  return THREE_OR_MORE.test(address.subdomain) ? { signal: 'many-subdomains', floor: 25 } : null;
}
