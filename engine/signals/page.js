// What a page shows. Each signal reads one stop of a journey that has a page.

import { judgeLink } from '../judge-link.js';
import { seenAt } from '../page/observe.js';
import { CHAT_BOT } from '../page/summary.js';
import { plainText, says } from '../page/wording-cues.js';
import { RISKY_FROM } from '../verdict.js';
import { brandValues, finding } from './findings.js';

const CERTAIN = 90;
const LIKELY = 80;
const POSSIBLE = 60;
const ODD = 55;
const WARNING_SIGN = { isWarningSign: true };
// Longer than this, a page is about something, and may quote a scam or carry a sign-in box.
const SHORT_PAGE = 2500;
// A site's own pages are not served from its folders for uploads and plug-ins.
const PLANTED =
  /\/(?:wp-(?:content|includes|admin)|\.well-known|uploads?|sites\/default\/files)\//i;
const PHONE_NUMBER = /\d(?:[\s().-]{0,2}\d){9}/;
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
  'doubtful-page': { floor: ODD },
};

/** Makes a signal that also gets what was seen of the page, and is silent where there is none. */
const onPage = (signal) => (stop) => (stop.page ? signal(seenAt(stop), stop) : null);

const found = (code, { name }, more) =>
  finding(code, PAGE_EVIDENCE[code].floor, { site: name }, more);

const isShort = ({ textLength }) => textLength <= SHORT_PAGE;
const isStranger = ({ site }) => !site.isFamiliar;

/** How far a claim to be a brand can be held against this site; 0 if not at all. */
function floorOfClaim({ claim, page, secretsGoTo }, { site, address }) {
  const looksBrokenInto = secretsGoTo.some(isStranger) || PLANTED.test(address.path);
  if (claim.isOutright && looksBrokenInto) return CERTAIN;
  if (site.isFamiliar) {
    // A bank or a payment firm shows its partners' names, and a newspaper writes about them.
    const mayShowOthers = site.brand !== null || site.registry === 'bank' || !isShort(page);
    return claim.isOutright && !mayShowOthers ? POSSIBLE : 0;
  }
  // A much-visited site may be a regional domain of the brand that our table lacks.
  return claim.isOutright && !(site.isEstablished && !site.isTenant) ? CERTAIN : POSSIBLE;
}

const inBrandsName = (code, floor, { brand }, { name }) =>
  floor > 0
    ? finding(code, floor, { site: name, ...brandValues(brand) }, { ...WARNING_SIGN, brand })
    : null;

export const brandForm = onPage((seen, stop) => {
  const [, code] = FORM_BY_SECRET.find(([kind]) => seen.asksFor.has(kind)) ?? [];
  if (!code || !seen.claim) return null;
  return inBrandsName(code, floorOfClaim(seen, stop), seen.claim, stop);
});

export const brandAppOffer = onPage((seen, stop) => {
  const { claim, page } = seen;
  if (!claim?.isOutright || !page.buttons.some((text) => says(plainText(text), 'installApp'))) {
    return null;
  }
  return inBrandsName('brand-app-offer', Math.min(LIKELY, floorOfClaim(seen, stop)), claim, stop);
});

/** With nothing asked for yet: the first step of a kit, or a shell that a script fills in. */
export const posingAsBrand = onPage(({ claim, asksFor, page }, stop) => {
  if (!claim?.isOutright || asksFor.size > 0 || stop.site.isFamiliar || !isShort(page)) return null;
  return inBrandsName('poses-as-brand', ODD, claim, stop);
});

export const formPostingElsewhere = onPage(({ secretsGoTo, asksFor }, { site, name }) => {
  // Shops hand cards straight to a payment firm.
  const recipient = secretsGoTo.find((each) => isStranger(each) || !asksFor.has('card'));
  if (!recipient || site.isFamiliar) return null;
  const values = { site: name, destination: recipient.name };
  return finding('form-posts-elsewhere', ODD, values, WARNING_SIGN);
});

/** Small honest sites have their contact forms sent to a chat, but never a secret. */
export const sendingToChatBot = onPage(({ endpoints, asksFor, claim }, stop) => {
  const usesBot = endpoints.some(({ address }) => address && CHAT_BOT.test(address.href));
  return usesBot && (asksFor.size > 0 || claim) ? found('sends-to-chat-bot', stop) : null;
});

/** Servers for adverts and statistics have odd names, so only a page with a secret is asked. */
export const sendingToRiskySite = onPage(({ secretsGoTo, endpoints, asksFor }, stop) => {
  if (asksFor.size === 0) return null;
  const isRisky = ({ address, site }) => {
    if (!address || site.isFamiliar || site.isEstablished) return false;
    const { phishingScore, reasonKey } = judgeLink(`${address.scheme}://${address.host}/`);
    const hasSecret = secretsGoTo.some((each) => each.address?.host === address.host);
    return phishingScore >= RISKY_FROM && (hasSecret || reasonKey !== 'scam-pattern');
  };
  const strangers = [...secretsGoTo, ...endpoints].filter(isStranger);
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

const isLuring = ({ page, lures }, lure) =>
  isShort(page) && lures.has(lure) && !lures.has('caution');

export const fakeVirusAlert = onPage((seen, stop) => {
  const hasNumberToCall = seen.lures.has('callNow') && PHONE_NUMBER.test(seen.opening);
  const isAlert = isLuring(seen, 'virus') && hasNumberToCall && !stop.site.isFamiliar;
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
