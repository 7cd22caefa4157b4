// What we say of a text that has no link to check. A warning is `{ kind, key, sentences, values }`:
// `key` names its title, and a sentence whose value is missing is left out.

import { fill, templateOf } from '../wording.js';

/** Every warning but a plain payment says that something is wrong. */
export const isAlarm = (warning) => warning.kind !== 'payment';

/** "1234567.50" as India writes it: ₹12,34,567.50. Hermes cannot be relied on for Intl. */
function asRupees(amount) {
  const [rupees, paise] = amount.split('.');
  const grouped = rupees.replace(/\B(?=(?:\d\d)*\d{3}$)/g, ',');
  return `₹${grouped}${paise === '00' ? '' : `.${paise}`}`;
}

/** For what `readUpi` gives. `isPromised` if the words around it say that money will arrive. */
export function paymentWarning({ payee, amount, autopay, isBroken }, isPromised) {
  const values = {
    payee: isBroken ? null : payee,
    rupees: amount && asRupees(amount),
    until: autopay?.until?.split('-').reverse().join('-'),
  };
  const warning = (kind, key, ...sentences) => ({ kind, key, sentences, values });
  if (autopay) {
    const howOften = `autopay-${autopay.frequency ?? 'anytime'}`;
    const terms = ['autopay-amount', howOften, values.until ? 'autopay-until' : 'autopay-endless'];
    return warning('autopay', 'autopay', 'autopay', ...terms, 'payee', 'autopay-advice');
  }
  const sends = [amount && !isBroken ? 'payment-amount' : 'payment', 'payee'];
  if (isPromised) return warning('scam-message', 'scam-message', 'pay-to-receive', ...sends);
  if (isBroken) return warning('payment', 'broken-payment', 'broken-payment', 'payment-advice');
  return warning('payment', 'payment', ...sends, 'payment-advice');
}

/** For what `readDangerousCode` gives. */
export const codeWarning = ({ kind }) => ({ kind, key: kind, sentences: [kind], values: {} });

export const scamWarning = (tactic, hasPersonalNumber) => ({
  kind: 'scam-message',
  key: 'scam-message',
  sentences: [tactic, hasPersonalNumber ? 'personal-number' : 'scam-message', 'scam-advice'],
  values: {},
});

export const warningTitle = ({ key }, language) => templateOf('warningTitles', key, language);

// A thing is described in the same words whether or not a link came with it.
const SECTIONS = ['warnings', 'tactics', 'reasons'];

/** What it is, what it would do, and what to do about it. */
export function warningText({ sentences, values }, language) {
  const templateFor = (key) =>
    SECTIONS.map((section) => templateOf(section, key, language)).find(Boolean);
  return sentences
    .map((key) => fill(templateFor(key), values))
    .filter(Boolean)
    .join(' ');
}
