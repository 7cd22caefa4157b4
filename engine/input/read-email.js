import { parseAddress, percentDecode } from '../address/parse-address.js';

const LONGEST_ADDRESS = 254;
const LONGEST_SENDER_LINE = 1000;
const LOCAL_PART = /^[^\s"(),.:;<>@[\\\]]+(?:\.[^\s"(),.:;<>@[\\\]]+)*$/;
const WRITTEN_DOMAIN = /^[^\s#%/:?@\\]+$/;
const MAIL_DOMAIN = /^(?:[a-z0-9](?:[a-z0-9-]{0,61}[a-z0-9])?\.)+[a-z][a-z0-9-]{0,61}[a-z0-9]$/;
const HEADER_NAME = /^(?:from|to|reply-to|sender|e-?mail) ?: */i;
// Name <address>, or Outlook's Name [mailto:address]. The name may itself pose as an address.
const NAMED_SENDER = /^(?:"[^"]*" *|[^<>@]*|[^<>,;]*)(?:<([^<>]*)>|\[(mailto:[^\]]*)\])[.,;]?$/i;
const WRAPPING = /^["'“‘(*]+|["'”’)*.,;!।]+$/g;

function addressIn(line) {
  const named = NAMED_SENDER.exec(line);
  const address = (named ? (named[1] ?? named[2]).trim() : line).replace(WRAPPING, '');
  return /^mailto:/i.test(address) ? percentDecode(address.slice(7).split('?')[0]).trim() : address;
}

/** Normalises one sender: a bare address, a mailto: link or a From line. */
export function readEmail(text) {
  const invalid = { error: 'invalid-email' };
  if (text.length > LONGEST_SENDER_LINE) return invalid;
  const raw = addressIn(text.replace(HEADER_NAME, '').replace(/＠/g, '@'));
  const at = raw.lastIndexOf('@');
  const [local, domain] = [raw.slice(0, at), raw.slice(at + 1)];
  if (at === -1 || !LOCAL_PART.test(local) || !WRITTEN_DOMAIN.test(domain)) return invalid;

  const host = parseAddress(`https://${domain}`)?.host ?? '';
  const target = `${local}@${host}`;
  const isValid = MAIL_DOMAIN.test(host) && target.length <= LONGEST_ADDRESS;
  return isValid ? { type: 'email', target, raw } : invalid;
}
