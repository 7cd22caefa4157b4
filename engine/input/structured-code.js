// QR codes that follow a format of their own instead of holding a link.

import { readUpi } from '../facts/payment-link.js';

const WIFI = /^WIFI:\w+:/i;
const WIFI_NETWORK = /[:;]S:((?:\\.|[^\\;])*)/i;
// Aadhaar's secure code is one long number, its older one is XML, and the number has 12 digits.
const IDENTITY =
  /^(?:\d{100,}$|\d{4} ?\d{4} ?\d{4}$|(?:<\?xml[^>]*>\s*)?<(?:PrintLetter|QP?D[AB]))/;
const VCARD = /^BEGIN:(?:VCARD|VEVENT|VCALENDAR)/i;
const VCARD_LINK = /^(?:\w{1,20}\.)?URL[^:\r\n]{0,100}:(.+)$/im;
const MECARD = /^(?:MECARD|MEBKM|BIZCARD|MATMSG):/i;
const MECARD_LINK = /[:;]URL:((?:\\.|[^\\;])+)/i;

const unescapeField = (field) =>
  field.replace(/\\(.)/g, (_, escaped) => (escaped === 'n' ? '\n' : escaped));

/** A payment, Wi-Fi or identity code. Links inside these are never judged: see docs/verdicts.md. */
export function readPrivateCode(text) {
  if (WIFI.test(text)) {
    const network = WIFI_NETWORK.exec(text)?.[1];
    return { kind: 'wifi', network: network ? network.replace(/\\(.)/g, '$1') : null };
  }
  return IDENTITY.test(text) ? { kind: 'identity' } : readUpi(text);
}

/** The part of a contact or event card in which to look for a link; other text comes back whole. */
export function searchableText(text) {
  if (VCARD.test(text)) {
    const unfolded = text.replace(/\r?\n[ \t]/g, '');
    return unescapeField(VCARD_LINK.exec(unfolded)?.[1] ?? unfolded);
  }
  if (!MECARD.test(text)) return text;
  return unescapeField(MECARD_LINK.exec(text)?.[1] ?? text.replace(/;/g, ' '));
}
