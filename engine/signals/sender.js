import { asLatin } from '../address/scripts.js';
import { BAIT, baitIn } from '../brands/bait-words.js';
import { findKeywords } from '../brands/find-keywords.js';
import { imitationIn, USE } from '../brands/imitation.js';
import { impersonation } from './address/brand.js';
import { brandValues, finding } from './findings.js';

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
  if (!isOpen && site.isEstablished) return null;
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

const AUTHORITY_IN_MAILBOX = new RegExp(
  [
    /(?:^|[^a-z])(?:cbi|rbi|ncb|trai)(?:[^a-z]|$|officer|india|gov|delhi|mumbai|dept|help)/,
    /police(?![a-z])|police(?:officer|dep|station|india|cyber|hq)|cyber.?(?:crime|cell|police)/,
    /crime.?branch|narcotics|interpol|enforcement.?dir|(?:supreme|high).?court(?!.*adv)/,
    /(?:^|[^a-z])(?:ed|cid|nia).?(?:officer|dep)|customs(?![a-z]|.*(?:broker|agen|clear))/,
    /customs(?:dep|offic|india)|(?:^|[^a-z])(?:gov|nic)[._-]?in(?![a-z])/,
  ]
    .map(({ source }) => source)
    .join('|'),
);

/** The police, the CBI and the courts write from government addresses. */
export function authorityInMailbox({ local }) {
  const mailbox = asLatin(local.toLowerCase()).split('+')[0];
  return AUTHORITY_IN_MAILBOX.test(mailbox) ? finding('name-claims-authority', 86) : null;
}

const SENDER_REASONS = { lookalike: 'lookalike-sender', 'borrowed-name': 'borrowed-name-sender' };

/** The test that a link's host gets, with advice about mail. */
export function senderImpersonation(subject) {
  const found = impersonation(subject);
  if (found === null) return null;
  return {
    ...found,
    points: 0,
    unknown: 'brand-mention-sender',
    risky: SENDER_REASONS[found.risky],
  };
}

/** Anyone can own such an address, so it proves nothing either way. */
export function freeMail({ provider }) {
  return provider === 'free' ? { signal: 'free-mail', floor: 40, unknown: 'free-mail' } : null;
}

/** Honest people use throwaway inboxes too, so this stops short of Risky. */
export function disposableMail({ provider }) {
  if (provider !== 'disposable') return null;
  return { signal: 'disposable-mail', floor: 65, unknown: 'disposable-mail' };
}

/** Known only online. Firms do send from names that take no replies, so this is not Risky. */
export function takesNoMail({ takesMail, site }) {
  if (takesMail !== false) return null;
  return { signal: 'takes-no-mail', floor: site.isFamiliar ? 35 : 60, unknown: 'takes-no-mail' };
}
