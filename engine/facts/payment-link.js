import { URLSearchParams } from 'whatwg-url-minimum';

import { withoutInvisible } from '../input/clean-text.js';

const UPI_LINK =
  /^(?:upi:|(?:phonepe|paytmmp|paytm|tez|gpay|bhim):\/\/(?:upi\/)?(?:pay|mandate)\b|intent:.*[#;]scheme=upi(?:;|$))/i;
// Every payment app has a scheme of its own, and all of them name the payee as UPI does.
const APP_LINK_WITH_PAYEE = /^(?!https?:|mailto:)[a-z][a-z0-9+.-]*:[^\s?]*\?(?:\S*&(?:amp;)?)?pa=/i;
const LINK_IN_TEXT = /\b(?:upi:|[a-z][a-z0-9]{1,30}:\/\/)[^\s"<>]+/gi;
const UPI_HANDLE =
  /@(?:ok[a-z]+|pt[a-z]+|wa(?:axis|icici|sbi)|[a-z]*(?:bank|upi|pay|axis|icici|hdfc|sbi)[a-z]*|[aiy]bl|axl|[ry]?apl|pnb|kotak|ikwik|airtel|jio|fbl|cnrb|boi|uboi|idbi|slc|yesg)$/i;
const FREQUENCIES = new Set(
  'onetime daily weekly fortnightly monthly bimonthly quarterly halfyearly yearly'.split(' '),
);
// Unlike an email address, a UPI id has no dot after its @.
const UPI_ID = /^[a-z0-9._-]{2,256}@[a-z][a-z0-9]{1,63}$/i;
// A link may also pay an account by its number: 123@BANK0000001.ifsc.npci.
const PAYEE = /^[a-z0-9._-]+@[a-z][a-z0-9.]*$/i;
const EMV_CODE = /^00020[12]01021[12]/;
const AMOUNT = /^(\d{1,12})(?:\.(\d{0,2})\d*)?$/;
const LONGEST_FIELD = 120;

function asLine(text) {
  const line = withoutInvisible(text ?? '').replace(/\s+/g, ' ');
  return line === '' ? null : line.slice(0, LONGEST_FIELD);
}

function asAmount(text) {
  const [, rupees, paise = ''] = AMOUNT.exec(asLine(text)?.replace(/,/g, '') ?? '') ?? [];
  const amount = `${Number(rupees)}.${paise.padEnd(2, '0')}`;
  return Number(amount) > 0 ? amount : null;
}

const payment = ({ payee, name, amount, note }, isBroken) => ({
  kind: 'upi',
  payee: asLine(payee),
  name: asLine(name),
  amount: asAmount(amount),
  note: asLine(note),
  ...(isBroken && { isBroken }),
});

function autopayOf(fields) {
  const frequency = fields
    .get('recur')
    ?.toLowerCase()
    .replace(/[^a-z]/g, '');
  const [, day, month, year] =
    /^([0-3]\d)\D?([01]\d)\D?(\d{4})$/.exec(fields.get('validityend') ?? '') ?? [];
  return {
    frequency: FREQUENCIES.has(frequency) ? frequency : null,
    until: year ? `${year}-${month}-${day}` : null,
  };
}

function readUpiLink(link) {
  const [, place, query] = /^([^?]*)\??(.*)$/.exec(link.split(/#Intent;|[\r\n\u2028\u2029]/i)[0]);
  const fields = new Map();
  // Apps differ on which of two payees or amounts they take, so we could show the wrong one.
  let isAmbiguous = false;
  new URLSearchParams(query.replace(/&amp;/gi, '&')).forEach((value, written) => {
    const key = written.toLowerCase();
    if (!fields.has(key)) fields.set(key, value);
    else if (key === 'pa' || key === 'am') isAmbiguous ||= fields.get(key) !== value;
  });
  const [payee, name, amount, note] = ['pa', 'pn', 'am', 'tn'].map((key) => fields.get(key));
  const isBroken = isAmbiguous || !PAYEE.test(payee?.trim() ?? '');
  const isAutopay = /mandate|autopay/i.test(place) || fields.has('recur');
  return {
    ...payment({ payee, name, amount, note }, isBroken),
    ...(isAutopay && { autopay: autopayOf(fields) }),
  };
}

/** EMV fields are a two-digit tag, a two-digit length and the value. */
function emvFields(text) {
  const fields = new Map();
  for (let at = 0; /^\d{4}$/.test(text.slice(at, at + 4));) {
    const end = at + 4 + Number(text.slice(at + 2, at + 4));
    fields.set(text.slice(at, at + 2), text.slice(at + 4, end));
    at = end;
  }
  return fields;
}

/** An EMV code ends in the CRC-16/CCITT of all that comes before, as four hexadecimal digits. */
function hasRightChecksum(code) {
  let crc = 0xffff;
  for (const byte of encodeURIComponent(code.slice(0, -4)).match(/%..|./g)) {
    crc ^= (byte.length === 1 ? byte.charCodeAt(0) : parseInt(byte.slice(1), 16)) << 8;
    for (let bit = 0; bit < 8; bit += 1) crc = ((crc << 1) ^ (crc & 0x8000 ? 0x1021 : 0)) & 0xffff;
  }
  return crc === Number(`0x${code.slice(-4)}`);
}

/** Bharat QR, the code on card machines, keeps its UPI id inside field 26. */
function readBharatQr(code) {
  const fields = emvFields(code);
  const payee = emvFields(fields.get('26') ?? '').get('01');
  return payment(
    {
      payee: payee?.includes('@') ? payee : null,
      name: fields.get('59'),
      amount: fields.get('54'),
    },
    !hasRightChecksum(code.replace(/[\ud800-\udfff]/gu, '')),
  );
}

const isPaymentLink = (text) => UPI_LINK.test(text) || APP_LINK_WITH_PAYEE.test(text);

/**
 * What a payment link in any app's scheme, a bare UPI id or a Bharat QR code would pay; else null.
 * Gives `{ kind, payee, name, amount, note, isBroken?, autopay?: { frequency, until } }`.
 */
export function readUpi(text) {
  const code = withoutInvisible(text);
  if (isPaymentLink(code)) return readUpiLink(code);
  if (EMV_CODE.test(code)) return readBharatQr(code);
  return UPI_ID.test(code) ? payment({ payee: code }) : null;
}

/** The weightiest payment link among a message's words, read as by `readUpi`; else null. */
export function findPayment(text) {
  const payments = (text.match(LINK_IN_TEXT) ?? [])
    .filter((link) => link.includes('?') && isPaymentLink(link))
    .map((link) => readUpiLink(link.replace(/[.,;!)*।]$/, '')));
  return payments.find(({ autopay }) => autopay) ?? payments[0] ?? null;
}

/** "priya@gmail" has a UPI id's form, but whoever typed it more likely left out the ending. */
export const mayBeMistypedEmail = (text) => UPI_ID.test(text) && !UPI_HANDLE.test(text);
