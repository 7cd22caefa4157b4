// Things that are no web page, and that give away an account or a phone when they are used.

import { percentDecode } from '../address/parse-address.js';
import { APP_ENDING } from './file-kind.js';

// prettier-ignore
const PATTERNS = Object.entries({
  'device-link': new RegExp([
    // WhatsApp: a reference and three keys, bare or behind its own address.
    /(?:^|[\s#])\d@[\w+/=-]{4,}(?:,[\w+/=-]{4,}){2}/,
    /(?:^|[\s/(])(?:www\.)?wa\.me\/settings\/linked_devices|\bwhatsapp:\/\/settings\/linked_devices/,
    // Telegram, Signal in its new and old forms, Discord and Steam.
    /\btg:(?:\/\/)?login\/?\?(?:\w+=\w*&){0,5}token=/,
    /\bsgnl:\/\/linkdevice|\btsdevice:\/{0,2}\?/,
    /(?:^|[\s/(])(?:discord(?:app)?\.com\/ra|s\.team\/q)\/\w/,
  ].map(({ source }) => source).join('|'), 'i'),
  // The GSM codes for all, unanswered, unreachable and busy calls, and Jio's own, with a number.
  'call-forwarding': /\* ?(?:21|6[127]|00[24]|40[1359]) ?\* ?(?:\+?\d(?:[ -]?\d){7}|[<[(]?[a-z ]{0,20}number)/i,
  'app-file': new RegExp(`[^\\s"'(*.]${APP_ENDING.source}(?![\\w/@-]|\\.\\w)`, 'i'),
});

/** `{ kind }` for a device-linking code, a call-forwarding code or an app's file name; else null. */
export function readDangerousCode(text) {
  const decoded = percentDecode(text);
  const isWebLink = /^https?:\S*$/i.test(text);
  // An app behind a web link is that link's to judge, and a path may hold stars and digits.
  const [kind] =
    PATTERNS.find(
      ([each, pattern]) => (!isWebLink || each === 'device-link') && pattern.test(decoded),
    ) ?? [];
  return kind === undefined ? null : { kind };
}
