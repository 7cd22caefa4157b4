import { parseAddress, percentDecode } from '../address/parse-address.js';
import { withoutInvisible } from './clean-text.js';

const LONGEST_ADDRESS = 254;
const LONGEST_SENDER_LINE = 1000;
const LOCAL_PART = /^[^\s"(),.:;<>@[\\\]]+(?:\.[^\s"(),.:;<>@[\\\]]+)*$/;
// Half of a surrogate pair, which no database or mail server can hold.
const BROKEN_CHARACTER = /[\ud800-\udfff]/u;
const WRITTEN_DOMAIN = /^[^\s#%/:?@\\]+$/;
const MAIL_DOMAIN = /^(?:[a-z0-9](?:[a-z0-9-]{0,61}[a-z0-9])?\.)+[a-z][a-z0-9-]{0,61}[a-z0-9]$/;
const HEADER_NAME = /^(?:from|to|reply-to|sender|e-?mail) ?: */i;
// Name <address>, or Outlook's Name [mailto:address]. The name may itself pose as an address.
const NAMED_SENDER = /^("[^"]*" *|[^<>@]*|[^<>,;]*)(?:<([^<>]*)>|\[(mailto:[^\]]*)\])[.,;]?$/i;
// The older form: address (Name).
const COMMENTED_SENDER = /^(\S+@\S+) \(([^()]*)\)$/;
const WRAPPING = /^["'“‘(*]+|["'”’)*.,;!।]+$/g;

function nameAndAddressIn(line) {
  const named = NAMED_SENDER.exec(line);
  if (named) return [named[1], (named[2] ?? named[3]).trim()];
  const commented = COMMENTED_SENDER.exec(line);
  return commented ? [commented[2], commented[1]] : ['', line];
}

const withoutMailto = (address) =>
  /^mailto:/i.test(address) ? percentDecode(address.slice(7).split('?')[0]).trim() : address;

/** Normalises one sender: a bare address, a mailto: link or a From line, with its `senderName`. */
export function readEmail(text) {
  const invalid = { error: 'invalid-email' };
  if (text.length > LONGEST_SENDER_LINE) return invalid;
  const [name, written] = nameAndAddressIn(text.replace(HEADER_NAME, '').replace(/＠/g, '@'));
  const raw = withoutMailto(written.replace(WRAPPING, ''));
  // Decoding a mailto: link can bring back the characters that were dropped from the text.
  if (withoutInvisible(raw) !== raw || BROKEN_CHARACTER.test(raw)) return invalid;
  const at = raw.lastIndexOf('@');
  const [local, domain] = [raw.slice(0, at), raw.slice(at + 1)];
  if (at === -1 || !LOCAL_PART.test(local) || !WRITTEN_DOMAIN.test(domain)) return invalid;

  const host = parseAddress(`https://${domain}`)?.host ?? '';
  const target = `${local}@${host}`;
  if (!MAIL_DOMAIN.test(host) || target.length > LONGEST_ADDRESS) return invalid;
  return { type: 'email', target, raw, senderName: name.replace(/["\\]/g, '').trim() };
}
