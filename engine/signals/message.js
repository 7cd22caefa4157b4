// Sets what a message says against who it claims to be and where it sends its reader.

import { TENANCY } from '../facts/shared-hosts.js';
import { claimedBrandIn } from '../message/claimed-brand.js';
import { meets } from '../message/cues.js';
import { readWords } from '../message/read-words.js';
import { SCAM_WORDING, tacticsIn } from '../message/tactics.js';
import trained from '../message/weights.generated.js';
import { createWordScorer } from '../message/word-model.js';

const PERSONAL_CONTACT = ['mobile contact:7 -automatedLine:6', 'email contact:14 won'];
const OTHER_CONTACT = [
  'phone contact:5 -automatedLine:6 -routine',
  'phone premiumRate',
  'email contact:14',
];
const PROMISES_MONEY = 'receive -advert';
// The model has seen few firms' messages, and takes their receipts and adverts for scams.
const ALLOWANCES = [
  [3, ['routine', 'finished', 'automatedLine']],
  [2, ['advert']],
];

const isChat = ({ site, address }) =>
  site.tenant?.kind === TENANCY.chat || address.host === 'wa.me';
const isStranger = (link) => isChat(link) || !(link.site.isFamiliar || link.site.isUnconfirmed);
const isUnlisted = ({ site }) => site.isTenant || !(site.isEstablished || site.isShortener);

function allowanceFor(cues) {
  if (cues.has('premiumRate')) return 0;
  const earned = ALLOWANCES.filter(([, signs]) => signs.some((cue) => cues.has(cue)));
  return earned.reduce((sum, [allowance]) => sum + allowance, 0);
}

/**
 * What can be seen of a message before any threshold is applied; null for a warning against
 * scams. `sendsAway` if it leads to an unlisted site, a chat, or a number or address to answer.
 */
export function observeWords(prose, links, marginOf) {
  const { words, cues, advises } = readWords(prose);
  const has = (patterns) => patterns.some((pattern) => meets(cues, pattern));
  const strangers = links.filter(isStranger);
  const isPersonal = has(PERSONAL_CONTACT);
  // A bank's warning tells of scams over several sentences, and sends its reader nowhere odd.
  if (advises && !isPersonal && strangers.length === 0) return null;

  const isBusiness = links.length > strangers.length;
  const hasContact = !isBusiness && (isPersonal || has(OTHER_CONTACT));
  return {
    words,
    cues,
    strangers,
    isPersonal,
    found: tacticsIn(cues),
    margin: marginOf(words, cues) - allowanceFor(cues),
    sendsAway: hasContact || strangers.some((link) => isChat(link) || isUnlisted(link)),
  };
}

function destinationsOf({ strangers, isPersonal }, brand, isPressing) {
  const sites = strangers.filter((link) => !isChat(link));
  const isDoubtful = sites.length > 0 && (isPressing || sites.some(isUnlisted));
  return [
    brand && sites.length > 0 && 'link-not-brands',
    strangers.some(isChat) && 'lure-to-chat',
    isPersonal && 'personal-number',
    !brand && isDoubtful && 'unfamiliar-destination',
  ].filter(Boolean);
}

const marginOf = createWordScorer(trained);

/**
 * Judges the words around a message's weighed links. Gives evidence codes as `tactics` and
 * `destinations`, the claimed `brand`, whether it `isScam` even with no link, and whether it
 * `promisesMoney`.
 */
export function judgeWords(prose, links) {
  const seen = observeWords(prose, links, marginOf);
  const promisesMoney = seen !== null && meets(seen.cues, PROMISES_MONEY);
  const nothing = { tactics: [], destinations: [], isScam: false, promisesMoney };
  if (seen === null) return nothing;

  const { found, margin, sendsAway, strangers } = seen;
  const { doubtFrom, scamFrom, aloneFrom } = trained.thresholds;
  if (found.length === 0 && margin < (sendsAway ? scamFrom : aloneFrom)) {
    const isDoubtful = margin >= doubtFrom && strangers.length > 0 && sendsAway;
    return isDoubtful ? { ...nothing, tactics: [SCAM_WORDING] } : nothing;
  }

  // Honest firms also block cards and pay refunds, so most tactics need something besides.
  const isPressing =
    margin >= doubtFrom || found.length > 1 || found.some(({ standsAlone }) => standsAlone);
  const brand = claimedBrandIn(seen.words, seen.cues.get('brandNoun'));
  return {
    tactics: found.length > 0 ? found.map(({ code }) => code) : [SCAM_WORDING],
    destinations: destinationsOf(seen, brand, isPressing),
    brand,
    isScam: isPressing || seen.isPersonal,
    promisesMoney,
  };
}
