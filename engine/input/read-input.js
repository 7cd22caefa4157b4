import { refang, withoutInvisible } from './clean-text.js';
import { findLink } from './find-link.js';
import { readEmail } from './read-email.js';
import { hasWebScheme, readLink } from './read-link.js';
import { readPrivateCode, searchableText } from './structured-code.js';

const LONGEST_MESSAGE = 20_000;
// Printable ASCII with nothing defanged in its host: there is nothing to clean or search.
const PLAIN_LINK = /^https?:\/\/[\w.:@%-]+(?:[/?#][!-~]*)?$/;
// No address ends in a danda, a quote or an emoji, so a word that does is part of a sentence.
const ONE_WORD = /^\S*[^\s"<>।॥\u2013-\u2027\u2190-\u2bff\ud800-\udfff]$/;
const CONTACT_SCHEME = /^(?:mailto|sms|tel|geo|intent|bitcoin):\S*$/i;
// These hold a program or a document, so an address further on is not where they lead.
const SCRIPT_SCHEME = /^(?:javascript|vbscript|blob|view-source|data(?=:[\w/+.;=-]*,)):/i;
const OTHER_SCHEME = /^(?:[a-z][a-z0-9+.-]*:\/\/|[a-z][a-z0-9+-]*:(?!\d+[/?#]|[^/@]*@[^/]*\/)\S)/i;
// Without a scheme, name@host is a link only if it has a path or poses as a site: paytm.com@…
const POSES_AS_SITE = /^(?:www\.[^@]+|[^@:]+\.(?:com|in|org|net)(?::[^@]*)?)@|[/\\]/i;

// example.com/@priya is a link, though an email address may hold a slash as well.
const PATH_BEFORE_AT = /^[^@/\\]*[/\\][^@]*@[^>]*$/;

const isSealed = (text) => SCRIPT_SCHEME.test(text) || CONTACT_SCHEME.test(text);

/** One word that is wholly a link keeps its punctuation, as a browser would. */
function readExactLink(word, entry) {
  if (entry === 'share' || !ONE_WORD.test(word)) return null;
  if (hasWebScheme(word)) return readLink(word);
  if (entry === 'qr' || OTHER_SCHEME.test(word) || /^[^a-z0-9[/\u00c0-\uffff]/i.test(word)) {
    return null;
  }
  if (word.includes('@') && !POSES_AS_SITE.test(word)) return null;
  return readLink(word.replace(/[.,;!]$/, ''));
}

function withoutLink(text, entry) {
  const isOtherLink = !hasWebScheme(text) && OTHER_SCHEME.test(text) && !/\s/.test(text);
  if (entry === 'qr') {
    const isAppLink = SCRIPT_SCHEME.test(text) || (isOtherLink && text.includes('://'));
    return { error: isAppLink ? 'not-web-link' : 'no-link', code: { kind: 'text' } };
  }
  if (isOtherLink || isSealed(text)) return { error: 'not-web-link' };
  if (entry === 'share') return { error: 'no-link' };
  const isMeantAsEmail = entry === undefined && text.includes('@') && !hasWebScheme(text);
  return { error: isMeantAsEmail ? 'invalid-email' : 'invalid-link' };
}

function readMessage(text, entry) {
  const exact = readExactLink(text, entry);
  if (exact !== null && exact.error !== 'invalid-link') return exact;
  const link = isSealed(text) ? null : findLink(searchableText(text));
  if (link === null) return withoutLink(text, entry);
  const found = readLink(link);
  return entry === 'qr' && found.error ? { ...found, code: { kind: 'text' } } : found;
}

function readCode(text, entry) {
  const code = readPrivateCode(text);
  if (code === null) return null;
  if (entry === 'qr' || entry === 'share') return { error: 'no-link', code };
  return OTHER_SCHEME.test(text) ? { error: 'not-web-link', code } : null;
}

function readSender(text, entry) {
  if (entry === 'link' || entry === 'qr' || PATH_BEFORE_AT.test(text)) return null;
  const sender = readEmail(text);
  return sender.error ? null : sender;
}

/**
 * Turns whatever a person brings into the one thing to check. Never throws.
 * `entry` is where it arrived: 'link', 'email', 'qr', 'share', or undefined to tell by looking.
 * Gives `{ type, target, raw, opens? }` or `{ error, code? }`; see docs/verdicts.md.
 */
export function readInput(input, entry) {
  const given = typeof input === 'string' ? input : '';
  if (given.length > LONGEST_MESSAGE) {
    return { error: entry === 'email' ? 'invalid-email' : 'too-long' };
  }
  if (entry !== 'email' && entry !== 'share' && PLAIN_LINK.test(given)) {
    const link = readLink(given);
    if (!link.error) return link;
  }

  const visible = withoutInvisible(given);
  const text = refang(visible);
  if (entry === 'email') return readEmail(text);
  return readCode(visible, entry) ?? readSender(text, entry) ?? readMessage(text, entry);
}
