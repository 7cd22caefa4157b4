import { parseAddress } from '../address/parse-address.js';
import { mayBeMistypedEmail } from '../facts/payment-link.js';
import { CERTAINTY } from './bare-name.js';
import { refang, withoutInvisible } from './clean-text.js';
import { findLinks } from './find-links.js';
import { readEmail } from './read-email.js';
import { hasWebScheme, readLink } from './read-link.js';
import { readPrivateCode, searchableText } from './structured-code.js';

const LONGEST_MESSAGE = 20_000;
// Printable ASCII with nothing defanged in its host: there is nothing to clean or search.
const PLAIN_LINK = /^https?:\/\/[\w.:@%-]+(?:[/?#][!-~]*)?$/;
// Nobody wrote a sentence around a link in a code, so even its invisible characters are its own.
const CODED_LINK = /^https?:\/\/[\w.:@%-]+[/?#]\S*$/i;
// No address ends in a danda or a quote, so a word that does is part of a sentence.
const ONE_WORD = /^\S*[^\s"<>।॥\u2013-\u2027]$/;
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
  if (!ONE_WORD.test(word)) return null;
  if (hasWebScheme(word)) return readLink(word);
  const isTyped = entry !== 'qr' && entry !== 'share';
  if (!isTyped || OTHER_SCHEME.test(word) || /^[^a-z0-9[/\u00c0-\uffff]/i.test(word)) return null;
  if (word.includes('@') && !POSES_AS_SITE.test(word)) return null;
  const link = readLink(word.replace(/[.,;!]$/, ''));
  if (link.error) return link;
  // "links.txt" is a file, and "www.bank.com.Thanks" a sentence.
  const { isIp, isKnownSuffix } = parseAddress(link.target);
  return isIp || isKnownSuffix || /[/:]/.test(word) ? link : null;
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
  if (exact !== null && exact.error !== 'invalid-link') return { input: exact };
  const message = isSealed(text) ? { links: [], prose: text } : findLinks(searchableText(text));
  const surest = message.links.reduce(
    (best, found) => (found.certainty > best.certainty ? found : best),
    { certainty: CERTAINTY.guess },
  );
  if (surest.link === undefined) return { input: withoutLink(text, entry), message };
  const input = readLink(surest.link);
  if (entry === 'qr' && input.error) input.code = { kind: 'text' };
  return { input, message };
}

function readCode(text, entry) {
  const code = readPrivateCode(text);
  if (code === null) return null;
  if (entry === 'qr' || entry === 'share') return { input: { error: 'no-link', code } };
  if (OTHER_SCHEME.test(text)) return { input: { error: 'not-web-link', code } };
  return code.kind === 'upi' && !mayBeMistypedEmail(text)
    ? { input: { error: 'no-link', code } }
    : null;
}

function readSender(text) {
  const { senderName, ...input } = readEmail(text);
  return { input, senderName };
}

/**
 * As `readInput`, under `input`, with what stood around it: the `message` (see `findLinks`) or
 * the `senderName`. A link or a code that came alone has neither.
 */
export function readWhole(text, entry) {
  const given = typeof text === 'string' ? text : '';
  if (given.length > LONGEST_MESSAGE) {
    return { input: { error: entry === 'email' ? 'invalid-email' : 'too-long' } };
  }
  if (entry !== 'email' && (PLAIN_LINK.test(given) || (entry === 'qr' && CODED_LINK.test(given)))) {
    const input = readLink(given);
    if (!input.error) return { input };
  }

  const visible = withoutInvisible(given);
  const plain = refang(visible);
  if (entry === 'email') return readSender(plain);
  const code = readCode(visible, entry);
  const hasWordsAfter = code?.input.code.kind === 'upi' && /\s/.test(plain);
  if (code !== null) return hasWordsAfter ? { ...code, message: findLinks(plain) } : code;
  const mayBeSender = entry !== 'link' && entry !== 'qr' && !PATH_BEFORE_AT.test(plain);
  const sender = mayBeSender ? readSender(plain) : null;
  return sender?.input.type ? sender : readMessage(plain, entry);
}

/**
 * Reads one link or sender, without judging it. Never throws.
 * `entry` is where it arrived: 'link', 'email', 'qr', 'share', or undefined to tell by looking.
 * Gives `{ type, target, raw, opens? }` or `{ error, code? }`; see docs/messages.md.
 */
export const readInput = (text, entry) => readWhole(text, entry).input;
