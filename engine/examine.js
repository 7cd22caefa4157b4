// Reads everything that a person brought, on their own device. Of a message's words and a sender's
// name, only codes come out.

import { readDangerousCode } from './facts/dangerous-code.js';
import { findPayment } from './facts/payment-link.js';
import { withoutInvisible } from './input/clean-text.js';
import { readWhole } from './input/read-input.js';
import { judgeEmail } from './judge-email.js';
import { DANGER, weighLink, weighLinks } from './message/links.js';
import { codeWarning, isAlarm, paymentWarning, scamWarning } from './message/warning.js';
import { toEvidence, withEvidence } from './signals/evidence.js';
import { judgeWords } from './signals/message.js';
import { claimOfName } from './signals/sender-name.js';
import { RISKY_FROM } from './verdict.js';

// More would not fit a screen. The rest are the least dangerous, and still count for the verdict.
const MOST_OTHER_LINKS = 10;
const OTHER_ENTRY = { link: 'email', email: 'link' };
const FROM_LINE = /^[ >]{0,9}from ?:.*@.*$/im;

const isDoubtful = ({ danger }) => danger >= DANGER.unknown;

function toCheck(input, evidence, others = []) {
  const otherLinks = others
    .slice(0, MOST_OTHER_LINKS)
    .map((link) => ({ ...link.input, isDoubtful: isDoubtful(link) }));
  // Not a spread: V8 takes microseconds over one that goes on to add a field, and every link is here.
  return Object.assign({}, input, evidence ? { otherLinks, evidence } : { otherLinks });
}

function toWarn(input, entry, warning, payment) {
  const error = input.error === 'not-web-link' ? input.error : 'no-link';
  const code = payment ?? (entry === 'qr' ? { kind: 'text' } : null);
  return code ? { error, code, warning } : { error, warning };
}

function examineSender({ input, senderName }, links) {
  const claim = senderName && claimOfName(senderName, input.target);
  return toCheck(input, claim && toEvidence([claim.code], claim.brand), links);
}

/** The sender of an email that was pasted whole, if that is the thing to check. */
function senderOfPasted(text, links) {
  const sender = readWhole(FROM_LINE.exec(text)?.[0].replace(/^[ >]+/, ''), 'email');
  if (sender.input.error) return null;
  const examined = examineSender(sender, links);
  const { phishingScore } = withEvidence(judgeEmail(examined.target), examined.evidence);
  const outweighsLinks = phishingScore >= RISKY_FROM && links[0]?.danger !== DANGER.risky;
  return links.length === 0 || outweighsLinks ? examined : null;
}

function warningFor({ code, payment, words }) {
  if (code) return codeWarning(code);
  if (payment) return paymentWarning(payment, words.promisesMoney);
  if (!words.isScam) return null;
  return scamWarning(words.tactics[0], words.destinations.includes('personal-number'));
}

function evidenceFor({ code, payment, words }, { links, hasUnread }) {
  const findings = [
    ...words.tactics,
    ...words.destinations,
    words.isDoubtful && 'doubtful-wording',
    code?.kind,
    payment && (words.promisesMoney ? 'pay-to-receive' : 'asks-payment'),
    links.some(({ isUnclear }) => isUnclear) && 'unclear-link',
    (hasUnread || links.slice(1).some(isDoubtful)) && 'other-link-doubtful',
  ];
  return toEvidence(findings, words.brand);
}

function examineMessage({ input, message }, entry, text) {
  const anywhere = readDangerousCode(text);
  // A device-linking code may be written as a link, which must not be offered for opening.
  if (anywhere?.kind === 'device-link') return toWarn(input, entry, codeWarning(anywhere));

  const weighed = weighLinks(message.links);
  const [first, ...others] = weighed.links;
  const found = {
    code: anywhere && readDangerousCode(message.prose),
    payment: input.code?.kind === 'upi' ? input.code : findPayment(message.prose),
    words: judgeWords(message.prose, weighed.links),
  };
  const warning = first ? null : warningFor(found);
  if (warning) return toWarn(input, entry, warning, found.payment);
  const sender = senderOfPasted(text, weighed.links);
  if (sender) return sender;
  if (first) return toCheck(first.input, evidenceFor(found, weighed), others);
  // Three words or more were never meant as a link.
  return input.error === 'invalid-link' && /\s\S+\s/.test(text) ? { error: 'no-link' } : input;
}

function examineAs(text, entry) {
  const whole = readWhole(text, entry);
  const { input, message } = whole;
  if (message) return examineMessage(whole, entry, withoutInvisible(String(text)));
  if (input.code?.kind === 'upi') return { ...input, warning: paymentWarning(input.code, false) };
  if (input.error) return input;
  if (input.type === 'email') return examineSender(whole);
  const code = readDangerousCode(input.opens);
  return code ? toWarn(input, entry, codeWarning(code)) : toCheck(input);
}

/**
 * Turns whatever a person brings into the one thing to check, or into a warning. Never throws.
 * Gives what `readInput` does, with `otherLinks` and `evidence?`, or with `warning?`.
 */
export function examine(text, entry) {
  const examined = examineAs(text, entry);
  if (!examined.error || examined.warning || !(entry in OTHER_ENTRY)) return examined;
  const otherwise = examineAs(text, OTHER_ENTRY[entry]);
  const isBetter = !otherwise.error || otherwise.warning;
  return isBetter ? otherwise : examined;
}

/** A payment comes before a doubtful link, since a sticker over a shop's code is just that. */
function dangerOf({ type, warning, evidence, target }) {
  if (warning) return isAlarm(warning) ? DANGER.risky + 1 : DANGER.unknown + 0.5;
  if (type !== 'url') return -1;
  return Math.max(weighLink({ target }).danger, evidence ? DANGER.unknown : 0);
}

/** Examines every code of one picture, and gives the most dangerous with its `text`. */
export function examineCodes(texts) {
  const [{ text, examined }, ...rest] = texts
    .map((each) => ({ text: each, examined: examine(each, 'qr') }))
    .map((code, at) => ({ ...code, at, danger: dangerOf(code.examined) }))
    .sort((one, other) => other.danger - one.danger || one.at - other.at);
  if (examined.error) return { ...examined, text };

  const byTarget = new Map(examined.otherLinks.map((link) => [link.target, link]));
  for (const code of rest.filter((each) => each.examined.type === 'url')) {
    const { type, target, opens, raw, otherLinks } = code.examined;
    const links = [{ type, target, opens, raw, isDoubtful: isDoubtful(code) }, ...otherLinks];
    for (const link of links) if (!byTarget.has(link.target)) byTarget.set(link.target, link);
  }
  byTarget.delete(examined.target);
  const others = [...byTarget.values()];
  const combined = { ...examined, otherLinks: others.slice(0, MOST_OTHER_LINKS), text };
  if (!others.some((link) => link.isDoubtful)) return combined;
  const findings = new Set([...(examined.evidence?.findings ?? []), 'other-link-doubtful']);
  return { ...combined, evidence: { ...examined.evidence, findings: [...findings] } };
}
