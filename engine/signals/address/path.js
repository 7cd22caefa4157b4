import { percentDecode } from '../../address/parse-address.js';
import { findKeywords } from '../../brands/find-keywords.js';
import { readDangerousCode } from '../../facts/dangerous-code.js';
import { fileKindOf } from '../../facts/file-kind.js';
import { unwrap } from '../../sites/unwrap.js';

const CREDENTIAL_WORDS =
  /log-?[io]n|sign-?in|passw(?:or)?d|netbanking|verif(?:y|ication)|(?:^|[^a-z])(?:e?kyc|otp)(?![a-z])/i;

export const asksForCredentials = ({ path }) => CREDENTIAL_WORDS.test(path);

/** Every site with accounts has such a page, so alone this stays within Safe. */
export function credentialPath({ address }) {
  return asksForCredentials(address) ? { signal: 'credential-path', floor: 20 } : null;
}

const POSES_AS_DOCUMENT = /\.(?:pdf|jpe?g|png|docx?|xlsx?|mp[34]|txt)[\s._]*\.\w+$/;
// What scam apps sent over chat call themselves.
const LURE = /wedding|shaadi|invit|challan|kyc|reward|refund|yojana|aadha+r|bill.?update/;

const namesBrand = (file) =>
  findKeywords(file).some(({ keyword }) => !keyword.isEveryday && !keyword.brand.isWorldwide);

/** A link straight to an app or program, which could do anything once installed. */
export function download({ address }) {
  const kind = fileKindOf(address.path);
  if (kind === null) return null;
  const isApp = kind === 'app';
  const path = percentDecode(address.path);
  const file = path.slice(path.lastIndexOf('/') + 1).toLowerCase();
  if (POSES_AS_DOCUMENT.test(file) || (isApp && (LURE.test(file) || namesBrand(file)))) {
    return { signal: 'disguised-file', floor: 93, risky: 'disguised-file' };
  }
  const signal = `${kind}-download`;
  return { signal, floor: isApp ? 62 : 35, unknown: signal, risky: 'risky-download' };
}

/** What is still a wrapper after unwrapping had too many layers, and hides where it ends. */
export function endlessWrapper({ address }) {
  if (unwrap(address) === null) return null;
  return { signal: 'too-many-redirects', floor: 60, unknown: 'too-many-redirects' };
}

const LINKS_DEVICES = new Set(['wa.me', 'discord.com', 'discordapp.com', 's.team']);

/** The phone warns of these itself, but a short link or a wrapper may hide one from it. */
export function deviceLink({ address }) {
  if (!LINKS_DEVICES.has(address.domain) || readDangerousCode(address.href) === null) return null;
  return { signal: 'device-link', floor: 92, risky: 'device-link' };
}
