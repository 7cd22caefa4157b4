import { URLSearchParams } from 'whatwg-url-minimum';

import { withoutInvisible } from '../input/clean-text.js';

const UPI_LINK = /^(?:upi:|(?:phonepe|paytmmp|tez|gpay|bhim):\/\/(?:upi\/)?(?:pay|mandate)\b)/i;
// Unlike an email address, a UPI id has no dot after its @.
const UPI_ID = /^[a-z0-9._-]{2,256}@[a-z][a-z0-9]{1,63}$/i;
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

const payment = ({ payee, name, amount, note }) => ({
  kind: 'upi',
  payee: asLine(payee),
  name: asLine(name),
  amount: asAmount(amount),
  note: asLine(note),
});

function readUpiLink(link) {
  const fields = new Map();
  const query = link.slice(link.indexOf('?') + 1).replace(/&amp;/gi, '&');
  new URLSearchParams(query).forEach((value, key) => {
    if (!fields.has(key.toLowerCase())) fields.set(key.toLowerCase(), value);
  });
  const [payee, name, amount, note] = ['pa', 'pn', 'am', 'tn'].map((key) => fields.get(key));
  return payment({ payee, name, amount, note });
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

/** Bharat QR, the code on card machines, keeps its UPI id inside field 26. */
function readBharatQr(code) {
  const fields = emvFields(code);
  const payee = emvFields(fields.get('26') ?? '').get('01');
  return payment({
    payee: payee?.includes('@') ? payee : null,
    name: fields.get('59'),
    amount: fields.get('54'),
  });
}

/** Who a UPI link, a bare UPI id or a Bharat QR code would pay, and how much; else null. */
export function readUpi(text) {
  const code = withoutInvisible(text);
  if (UPI_LINK.test(code)) return readUpiLink(code);
  if (EMV_CODE.test(code)) return readBharatQr(code);
  return UPI_ID.test(code) ? payment({ payee: code }) : null;
}
