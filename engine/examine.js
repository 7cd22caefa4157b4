// Reads everything that a person brought, where it is: the words never leave this function.

import { readDangerousCode } from './facts/dangerous-code.js';
import { findPayment } from './facts/payment-link.js';
import { withoutInvisible } from './input/clean-text.js';
import { readWhole } from './input/read-input.js';
import { DANGER, weighLink, weighLinks } from './message/links.js';
import { codeWarning, isAlarm, paymentWarning, scamWarning } from './message/warning.js';
import { toEvidence } from './signals/evidence.js';
import { judgeWords } from './signals/message.js';
import { claimsOfName } from './signals/sender-name.js';

// More would not fit a screen. The rest are the least dangerous, and still count for the verdict.
const MOST_OTHER_LINKS = 10;
const OTHER_ENTRY = { link: 'email', email: 'link' };

// Not a spread: V8 takes microseconds over one that goes on to add a field, and every link is here.
const toCheck = (input, otherLinks = [], evidence) =>
  Object.assign({}, input, { otherLinks }, evidence && { evidence });

const isDoubtful = ({ danger }) => danger >= DANGER.unknown;
const asOtherLink = (link) => ({ ...link.input, isDoubtful: isDoubtful(link) });

function withWarning(input, entry, warning, code = input.code) {
  const error = input.error === 'not-web-link' ? input.error : 'no-link';
  const kept = code ?? (entry === 'qr' ? { kind: 'text' } : undefined);
  return { error, ...(kept && { code: kept }), warning };
}

function warningFor({ code, payment, words }) {
  if (code) return codeWarning(code);
  if (payment) return paymentWarning(payment, words.promisesMoney || words.isScam);
  if (!words.isScam) return null;
  return scamWarning(words.tactics[0], words.destinations.includes('personal-number'));
}

function evidenceFor({ code, payment, words }, links, hasUnread) {
  const hasDoubtfulOther = hasUnread || links.slice(1).some(isDoubtful);
  const findings = [
    ...words.tactics,
    ...words.destinations,
    code?.kind,
    payment && (words.promisesMoney ? 'pay-to-receive' : 'asks-payment'),
    links.some(({ isUnclear }) => isUnclear) && 'unclear-link',
    hasDoubtfulOther && 'other-link-doubtful',
  ];
  return toEvidence(findings, words.brand);
}

function examineMessage({ input, message }, entry, text) {
  const { links, hasUnread } = weighLinks(message.links);
  // A device-linking code may be written as a link, so it is looked for in the whole text.
  const anywhere = readDangerousCode(text);
  const isLinking = anywhere?.kind === 'device-link';
  const found = {
    code: isLinking ? anywhere : anywhere && readDangerousCode(message.prose),
    payment: input.code?.kind === 'upi' ? input.code : findPayment(message.prose),
    words: judgeWords(message.prose, links),
  };
  if (links.length > 0 && !isLinking) {
    const otherLinks = links.slice(1, 1 + MOST_OTHER_LINKS).map(asOtherLink);
    return toCheck(links[0].input, otherLinks, evidenceFor(found, links, hasUnread));
  }
  const warning = warningFor(found);
  if (warning) return withWarning(input, entry, warning, found.payment ?? input.code);
  const isProse = input.error === 'invalid-link' && /\s\S+\s/.test(text);
  return isProse ? { error: 'no-link' } : input;
}

function examineSender({ input, senderName }) {
  const claims = senderName ? claimsOfName(senderName, input.target) : [];
  const codes = claims.map(({ code }) => code);
  return toCheck(input, [], toEvidence(codes, claims.find(({ brand }) => brand)?.brand));
}

function examineAs(text, entry) {
  const whole = readWhole(text, entry);
  const { input, message } = whole;
  if (message) return examineMessage(whole, entry, withoutInvisible(text));
  if (input.code?.kind === 'upi') return { ...input, warning: paymentWarning(input.code, false) };
  if (input.error) return input;
  if (input.type === 'email') return examineSender(whole);
  const code = readDangerousCode(input.opens);
  return code ? withWarning(input, entry, codeWarning(code)) : toCheck(input);
}

/**
 * Turns whatever a person brings into the one thing to check, or into a warning. Never throws.
 * Gives what `readInput` does, with `otherLinks` and `evidence?`, or with `warning?`.
 */
export function examine(text, entry) {
  const examined = examineAs(text, entry);
  if (!examined.error || examined.warning || !(entry in OTHER_ENTRY)) return examined;
  const otherwise = examineAs(text, OTHER_ENTRY[entry]);
  return otherwise.error && !otherwise.warning ? examined : otherwise;
}

function dangerOf(examined) {
  if (examined.warning) return isAlarm(examined.warning) ? DANGER.risky + 1 : DANGER.unknown + 0.5;
  if (examined.type !== 'url') return -1;
  const { danger } = weighLink(examined);
  return examined.evidence ? Math.max(danger, DANGER.unknown) : danger;
}

/** Examines every code of one picture, and gives the most dangerous with its `text`. */
export function examineCodes(texts) {
  const [first, ...rest] = [...new Set(texts)]
    .map((text, at) => {
      const examined = examine(text, 'qr');
      return { text, at, examined, danger: dangerOf(examined) };
    })
    .sort((one, other) => other.danger - one.danger || one.at - other.at);
  const { text, examined } = first;
  if (examined.error) return { ...examined, text };

  const others = rest
    .filter((other) => other.examined.type === 'url' && other.examined.target !== examined.target)
    .flatMap(({ examined: { otherLinks, evidence, ...input }, danger }) => [
      asOtherLink({ input, danger }),
      ...otherLinks,
    ]);
  const otherLinks = [...examined.otherLinks, ...others].slice(0, MOST_OTHER_LINKS);
  return { ...examined, otherLinks, text };
}
