// What a page shows. Each signal reads one stop of a journey that has a page.

import { seenAt } from '../page/observe.js';
import { CHAT_BOT } from '../page/summary.js';
import { plainText, says } from '../page/wording-cues.js';
import { RISKY_FROM, UNKNOWN_FROM } from '../verdict.js';
import { brandValues, finding } from './findings.js';

const CERTAIN = 90;
const LIKELY = 80;
const POSSIBLE = 60;
const ODD = 55;
const WARNING_SIGN = { isWarningSign: true };
const PHONE_NUMBER = /\d(?:[\s().-]{0,2}\d){9}/;
const MONEY_SECRETS = ['card', 'atmPin', 'account', 'aadhaar', 'pan'];
const MOST_ENDPOINTS_JUDGED = 4;

/** The worst thing to give away comes first. */
const FORM_BY_SECRET = [
  ['recoveryPhrase', 'brand-phrase-form'],
  ['card', 'brand-card-form'],
  ['upiPin', 'brand-password-form'],
  ['atmPin', 'brand-password-form'],
  ['password', 'brand-password-form'],
  ['otp', 'brand-otp-form'],
  ['account', 'brand-account-form'],
  ['aadhaar', 'brand-identity-form'],
  ['pan', 'brand-identity-form'],
];

/** The findings that the phone may send with a check, in the shape of signals/evidence.js. */
export const PAGE_EVIDENCE = {
  ...Object.fromEntries(
    FORM_BY_SECRET.map(([, code]) => [code, { floor: CERTAIN, needsBrand: true }]),
  ),
  'brand-app-offer': { floor: LIKELY, needsBrand: true },
  'poses-as-brand': { floor: ODD, needsBrand: true },
  'sends-to-chat-bot': { floor: CERTAIN },
  'sends-to-risky-site': { floor: LIKELY },
  'asks-bank-pin': { floor: LIKELY },
  'asks-recovery-phrase': { floor: LIKELY },
  'fake-virus-alert': { floor: CERTAIN },
  'page-scan-to-receive': { floor: CERTAIN },
  'fake-captcha': { floor: CERTAIN },
  'drawn-address-bar': { floor: LIKELY },
  'traps-back': { floor: ODD },
  'disguised-words': { floor: RISKY_FROM },
  'wallet-bait': { floor: RISKY_FROM },
  'file-bait': { floor: RISKY_FROM },
  'prize-bait': { floor: RISKY_FROM },
  'pressing-page': { floor: RISKY_FROM },
  'kit-form': { floor: RISKY_FROM },
  'scam-page': { floor: RISKY_FROM },
  'doubtful-page': { floor: UNKNOWN_FROM },
};

/** Makes a signal that also gets what was seen of the page, and is silent where there is none. */
export const onPage = (signal) => (stop) => (stop.page ? signal(seenAt(stop), stop) : null);

const found = (code, { name }, more) =>
  finding(code, PAGE_EVIDENCE[code].floor, { site: name }, more);

const isStranger = ({ site }) => !site.isFamiliar;

/** How far a claim to be a brand can be held against this site; 0 if not at all. */
function floorOfClaim({ claim, isShort, secretsGoTo, isPlanted, postsToBrand }, { site }) {
  // A bank or a payment firm shows its partners' names.
  if (site.brand !== null || site.registry === 'bank') return 0;
  const looksBrokenInto = secretsGoTo.some(isStranger) || isPlanted;
  if (claim.isOutright && looksBrokenInto) return CERTAIN;
  // A newspaper writes about them.
  if (site.isFamiliar) return claim.isOutright && isShort ? POSSIBLE : 0;
  // A much-visited site may be a regional domain of the brand that our table lacks, and a form that
  // goes to the brand itself may be a partner's.
  const mayBeHonest = (site.isEstablished && !site.isTenant) || postsToBrand;
  return claim.isOutright && !mayBeHonest ? CERTAIN : POSSIBLE;
}

const inBrandsName = (code, floor, { brand }, { name }) =>
  floor > 0
    ? finding(code, floor, { site: name, ...brandValues(brand) }, { ...WARNING_SIGN, brand })
    : null;

export const brandFormCode = ({ asksFor }) =>
  FORM_BY_SECRET.find(([kind]) => asksFor.has(kind))?.[1];

export const brandForm = onPage((seen, stop) => {
  const code = brandFormCode(seen);
  if (!code || !seen.claim) return null;
  return inBrandsName(code, floorOfClaim(seen, stop), seen.claim, stop);
});

export const brandAppOffer = onPage((seen, stop) => {
  const { claim, page, isShort, lures } = seen;
  if (!claim?.isOutright) return null;
  const hasButton = page.buttons.some((text) => says(plainText(text), 'installApp'));
  if (!hasButton && !(isShort && lures.has('installApp'))) return null;
  return inBrandsName('brand-app-offer', Math.min(LIKELY, floorOfClaim(seen, stop)), claim, stop);
});

/** With nothing asked for yet: the first step of a kit, or a shell that a script fills in. */
export const posingAsBrand = onPage(({ claim, asksFor, isShort }, stop) => {
  if (!claim?.isOutright || asksFor.size > 0 || stop.site.isFamiliar || !isShort) return null;
  return inBrandsName('poses-as-brand', ODD, claim, stop);
});

export const formPostingElsewhere = onPage(
  ({ secretsGoTo, asksFor, postsToBrand, isBrandsOwn }, { site, name }) => {
    // Shops hand cards straight to a payment firm.
    const recipient = secretsGoTo.find((each) => isStranger(each) || !asksFor.has('card'));
    if (!recipient || site.isFamiliar || postsToBrand) return null;
    if (isBrandsOwn && !isStranger(recipient)) return null;
    const values = { site: name, destination: recipient.name };
    return finding('form-posts-elsewhere', ODD, values, WARNING_SIGN);
  },
);

/** Small honest sites have their contact forms sent to a chat, but never a secret. */
export const sendingToChatBot = onPage(({ endpoints, asksFor, claim }, stop) => {
  const usesBot = endpoints.some(({ address }) => address && CHAT_BOT.test(address.href));
  return usesBot && (asksFor.size > 0 || claim) ? found('sends-to-chat-bot', stop) : null;
});

/** Servers for adverts have odd names, so a script's requests count only on a short page with a form. */
export const sendingToRiskySite = onPage(({ secretsGoTo, endpoints, page, isShort }, stop) => {
  const isForm = isShort && page.fields.length > 0 && !stop.site.isFamiliar;
  const isRisky = ({ address, site }) => {
    if (!address || site.isFamiliar || site.isEstablished) return false;
    const { phishingScore, reasonKey } = stop.judgeLink(`${address.scheme}://${address.host}/`);
    return phishingScore >= (reasonKey === 'scam-pattern' ? CERTAIN : RISKY_FROM);
  };
  const strangers = [...secretsGoTo, ...(isForm ? endpoints : [])].filter(isStranger);
  const isSent = strangers.slice(0, MOST_ENDPOINTS_JUDGED).some(isRisky);
  return isSent ? found('sends-to-risky-site', stop) : null;
});

/** A UPI PIN belongs in a UPI app, an ATM PIN with its bank, and a recovery phrase in a wallet. */
export const askingTheUnaskable = onPage(({ asksFor }, stop) => {
  if (stop.site.isFamiliar) return null;
  const asksPin = asksFor.has('upiPin') || (asksFor.has('atmPin') && asksFor.has('card'));
  if (asksPin) return found('asks-bank-pin', stop);
  return asksFor.has('recoveryPhrase') ? found('asks-recovery-phrase', stop) : null;
});

/** Much of India's fraud names no brand, and the page model has seen little of it. */
export const pressingForDetails = onPage(({ asksFor, lures, isShort, isAtHome }, stop) => {
  if (!isShort || isAtHome || stop.site.isFamiliar) return null;
  const asksForMoney = MONEY_SECRETS.some((kind) => asksFor.has(kind));
  const isPressing =
    lures.has('threat') && (asksForMoney || (lures.has('kyc') && asksFor.size > 0));
  if (isPressing) return found('pressing-page', stop);
  if (lures.has('prize') && lures.has('giveaway') && asksForMoney) return found('prize-bait', stop);
  const wantsEverything = asksFor.size >= 3 && asksFor.has('password') && asksFor.has('card');
  return wantsEverything ? found('kit-form', stop) : null;
});

const isLuring = ({ isShort, lures }, lure) => isShort && lures.has(lure) && !lures.has('caution');

export const fakeVirusAlert = onPage((seen, stop) => {
  if (stop.site.isFamiliar || !isLuring(seen, 'virus')) return null;
  const isAlert = seen.lures.has('callNow') && PHONE_NUMBER.test(seen.opening);
  return isAlert ? found('fake-virus-alert', stop) : null;
});

export const scanToReceive = onPage((seen, stop) =>
  isLuring(seen, 'scanToReceive') && !stop.site.isFamiliar
    ? found('page-scan-to-receive', stop)
    : null,
);

export const fakeCaptcha = onPage(({ page: { behaviours }, lures }, stop) => {
  const isTrap = behaviours.includes('writes-clipboard') && lures.has('pasteAndRun');
  return isTrap && lures.has('humanCheck') ? found('fake-captcha', stop) : null;
});

/** A product's tour draws a browser too, but asks for nothing in it. */
export const drawnAddressBar = onPage(({ page, asksFor }, stop) =>
  page.shownAddress !== '' && asksFor.size > 0 ? found('drawn-address-bar', stop) : null,
);

export const backTrap = onPage(({ page }, stop) =>
  page.behaviours.includes('traps-back') && !stop.site.isFamiliar
    ? found('traps-back', stop, WARNING_SIGN)
    : null,
);
