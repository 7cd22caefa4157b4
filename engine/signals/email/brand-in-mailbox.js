import { asLatin } from '../../address/scripts.js';
import { BAIT, baitIn } from '../../brands/bait-words.js';
import { findKeywords } from '../../brands/find-keywords.js';
import { imitationIn, USE } from '../../brands/imitation.js';
import { brandValues } from '../findings.js';

/** On a free provider, "amazon.care" or a bare "paytm123" can only be posing. */
function posingBrand(mailbox) {
  const match = findKeywords(mailbox).find(({ keyword, before, after, isMisspelt }) => {
    const rest = `${before} ${after}`;
    const isAlone = !/[a-z]/.test(rest) && !keyword.isEveryday;
    return !isMisspelt && (isAlone || baitIn(rest) !== BAIT.none);
  });
  return match?.keyword.brand;
}

/** A brand's name before the @, where anyone may write anything. */
export function brandInMailbox({ local, provider, site, stem }) {
  const isOpen = provider !== null;
  if (!isOpen && site.isVisited) return null;
  // What follows a + is the owner's own filing tag, as in priya+amazon@….
  const mailbox = asLatin(local.toLowerCase()).split('+')[0].replace(/_/g, '-');
  const imitation = imitationIn(mailbox);
  const posing = isOpen ? posingBrand(mailbox) : undefined;
  const brand = posing ?? imitation?.brand;
  if (brand === undefined) return null;

  const isPosing = posing !== undefined || imitation.use > USE.mention;
  const isBaited = !isOpen && baitIn(stem) === BAIT.strong;
  return {
    signal: isOpen ? 'brand-on-free-mail' : 'borrowed-brand-name',
    floor: isPosing || isBaited ? 87 : 62,
    unknown: 'brand-mention-sender',
    risky: isOpen ? 'brand-on-free-mail' : 'borrowed-name-sender',
    values: brandValues(brand),
  };
}
