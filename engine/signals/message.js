// Sets what a message says against who it claims to be and where it sends its reader.

import { TENANCY } from '../facts/shared-hosts.js';
import { claimedBrandIn } from '../message/claimed-brand.js';
import { meets } from '../message/cues.js';
import { DANGER } from '../message/links.js';
import { readWords } from '../message/read-words.js';
import { SCAM_WORDING, tacticsIn } from '../message/tactics.js';
import trained from '../message/weights.generated.js';
import { createWordScorer } from '../message/word-model.js';

const PERSONAL_CONTACT = [
  'mobile contact:7 -automatedLine:6',
  ...['earn', 'lottery', 'sureProfit', 'cutOff', 'held'].map((cue) => `mobile ${cue}:15 -routine`),
  'email contact:14 won',
];
const OTHER_CONTACT = [
  'phone contact:5 -automatedLine:6 -routine',
  'phone premiumRate',
  'email contact:14',
];
// "Your parcel is at the gate, call me" reads like a scam to the model, but puts nothing at stake.
const STAKES =
  `money, premiumRate, harm, cutOff, intrusion, accusation, won, lottery, fee, refund, earn,
  loan, invest, verify, renew, unpaid, held, secret, claim -mobile, prize -mobile`.split(/,\s+/);
const REMOTE_APP_LINK = /anydesk|teamviewer|rustdesk|airdroid/i;
const PROMISES_MONEY = ['receive -advert'];
// The model has seen few firms' messages, and takes their receipts and adverts for scams.
const ALLOWANCES = [
  [3, ['routine', 'finished', 'automatedLine']],
  [2, ['advert']],
];
const BETWEEN_FRIENDS = 5;
// Fewer words than this only point at a link, as friends do.
const SHORTEST_PITCH = 8;

const isChat = ({ site, address }) =>
  site.tenant?.kind === TENANCY.chat || address.host === 'wa.me';
const isStranger = (link) => isChat(link) || !(link.site.isFamiliar || link.site.isUnconfirmed);
const isOfficial = ({ site }) => site.brand !== null || site.registry !== null;
const isBusinessLink = (link) => isOfficial(link) || link.site.isUnconfirmed;
const isUnlisted = ({ site }) => site.isTenant || !(site.isEstablished || site.isShortener);
const isSuspect = (link) => isChat(link) || (isUnlisted(link) && link.danger >= DANGER.unknown);

function allowanceFor(cues) {
  if (cues.has('premiumRate')) return 0;
  if (cues.has('inFirstPerson') && !cues.has('addressed')) return BETWEEN_FRIENDS;
  const earned = ALLOWANCES.filter(([, signs]) => signs.some((cue) => cues.has(cue)));
  return earned.reduce((sum, [allowance]) => sum + allowance, 0);
}

/**
 * What can be seen of a message before any threshold is applied; null for a warning against
 * scams. `sendsAway` if it leads to a doubtful site, a chat, or a number or address to answer.
 */
export function observeWords(prose, links, marginOf) {
  const strangers = links.filter(isStranger);
  const [remoteApp] = links.flatMap(({ address }) => REMOTE_APP_LINK.exec(address.href) ?? []);
  // Scams also say "beware of fraud", but no bank's warning leads to such a place.
  const heedsAdvice = !strangers.some(isUnlisted) && remoteApp === undefined;
  const { words, cues, advises } = readWords(`${prose} ${remoteApp ?? ''}`, { heedsAdvice });
  const isPersonal = meets(cues, PERSONAL_CONTACT);
  // A bank's warning tells of scams over several sentences, and sends its reader nowhere odd.
  if (advises && !isPersonal && strangers.length === 0) return null;

  const isBusiness = links.some(isBusinessLink);
  const hasStake = meets(cues, STAKES);
  const hasContact = !isBusiness && hasStake && (isPersonal || meets(cues, OTHER_CONTACT));
  return {
    words,
    cues,
    strangers,
    isPersonal,
    hasStake,
    found: tacticsIn(cues),
    margin: marginOf(words, cues) - allowanceFor(cues),
    sendsAway: hasContact || strangers.some(isSuspect),
  };
}

/** A popular site is still not the brand's, unless the message also links to an official one. */
const leadsOnlyElsewhere = (links) => links.length > 0 && !links.some(isBusinessLink);

function destinationsOf({ strangers, isPersonal, found }, links, brand, isPressing) {
  const sites = strangers.filter((link) => !isChat(link));
  const isElsewhere =
    sites.length > 0 || (found.length > 0 && strangers.length === 0 && leadsOnlyElsewhere(links));
  const isUnfamiliar = sites.length > 0 && (isPressing || sites.some(isSuspect));
  return [
    brand && isElsewhere && 'link-not-brands',
    strangers.some(isChat) && 'lure-to-chat',
    isPersonal && 'personal-number',
    !brand && isUnfamiliar && 'unfamiliar-destination',
  ].filter(Boolean);
}

const marginOf = createWordScorer(trained);
const { unlistedFrom, supportsFrom, doubtFrom, scamFrom, aloneFrom } = trained.thresholds;

/** Too little for an alarm, but too much for Safe. The better the site is known, the more it takes. */
function isDoubtful({ margin, strangers, isPersonal, words }, links) {
  const isPitch = words.length >= SHORTEST_PITCH && strangers.some(isUnlisted);
  if (strangers.length > 0) return margin >= (isPitch ? unlistedFrom : doubtFrom);
  return margin >= scamFrom && (isPersonal || !links.some(isOfficial));
}

/**
 * Judges the words around a message's weighed links. Gives evidence codes as `tactics` and
 * `destinations`, the claimed `brand`, whether it `isScam` even with no link or only
 * `isDoubtful`, and whether it `promisesMoney`.
 */
export function judgeWords(prose, links) {
  const seen = observeWords(prose, links, marginOf);
  const promisesMoney = seen !== null && meets(seen.cues, PROMISES_MONEY);
  const nothing = { tactics: [], destinations: [], isScam: false, promisesMoney };
  if (seen === null) return nothing;

  const { found, margin, sendsAway } = seen;
  const isWordedAsScam = sendsAway ? margin >= scamFrom : seen.hasStake && margin >= aloneFrom;
  if (found.length === 0 && !isWordedAsScam) {
    return isDoubtful(seen, links) ? { ...nothing, isDoubtful: true } : nothing;
  }

  // Honest firms also block cards and pay refunds, so most tactics need something besides.
  const isPlain = found.length > 1 || found.some(({ standsAlone }) => standsAlone);
  const isPressing = isPlain || margin >= supportsFrom;
  const asksForAction = sendsAway || seen.cues.has('urgent') || seen.cues.has('verify');
  const brand = claimedBrandIn(seen.words, seen.cues.get('brandNoun'));
  return {
    tactics: found.length > 0 ? found.map(({ code }) => code) : [SCAM_WORDING],
    destinations: destinationsOf(seen, links, brand, isPressing),
    brand,
    isScam: isPlain || seen.isPersonal || (isPressing && asksForAction),
    promisesMoney,
  };
}
