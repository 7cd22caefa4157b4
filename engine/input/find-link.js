// Finds the link in a message. Each word is looked at a fixed number of times, so time is linear.

import { hasKnownSuffix, parseAddress } from '../address/parse-address.js';

// Spaces, quotes, angle brackets, dandas, ellipses, symbols and emoji all end a link.
const BETWEEN_WORDS = /[\s"<>`«»।॥\u2013-\u2027\u2190-\u2bff、，！？「」\ud800-\udfff]+/;
const ANY_SCHEME = /https?:[/\\]{1,2}|[a-z]:\/\//i;
const HOST_RUN = /[a-z0-9\u00c0-\u1fff][a-z0-9\u00c0-\u1fff\u200c-\u200d.@_-]*/gi;
const DOTTED_QUAD = /^\d{1,3}(?:\.\d{1,3}){3}$/;
const PATH_OR_PORT = /^(?:\/[a-z0-9?#]|:\d|\?\w+=)/i;
const NEXT_LINK = /[,;|)\]]\(?https?:\/\//i;
const SENTENCE_MARKS = ".,;:!?'*|。";
const OPENER_OF = { ')': '(', ']': '[', '}': '{' };
const LONGEST_HOST = 253;
const USER_INFO = /(https?:[/\\]{2})([^\s/\\?#]*)@/gi;
const FULL_WIDTH_DOT = /([a-z0-9])[。．｡](?=[a-z0-9])/gi;
// Indian languages glue their own words to a name: "देखेंwww.a.com", "a.com-ல்".
const GLUED_WORD =
  /([\u0900-\u0dff])(?=www\.)|(\.[a-z]{2,12})-?(?=[\u0900-\u0dff\u200c-\u200d]+[.,!]?(?:\s|$))/gi;

// How sure we are that a word is meant as a link. "Amazon.in: pay at https://…" must give the second.
const CERTAIN = 3;
const BARE_NAME = 2;
const UNKNOWN_ENDING = 1;

/** Cuts the link at a closing bracket that it did not open. */
function untilUnopenedBracket(link) {
  const open = { '(': 0, '[': 0, '{': 0 };
  for (let at = 0; at < link.length; at += 1) {
    const mark = link[at];
    if (mark in open) open[mark] += 1;
    else if (mark in OPENER_OF && (open[OPENER_OF[mark]] -= 1) < 0) return link.slice(0, at);
  }
  return link;
}

/** `before` is what precedes the link: a closing _ or ~ is markup only if one was opened. */
function withoutSentence(text, before) {
  const nextLinkAt = text.search(NEXT_LINK);
  const link = untilUnopenedBracket(nextLinkAt === -1 ? text : text.slice(0, nextLinkAt + 1));
  const marks = SENTENCE_MARKS + ['_', '~'].filter((mark) => before.includes(mark)).join('');
  let end = link.length;
  while (end > 0 && marks.includes(link[end - 1])) end -= 1;
  return link.slice(0, end);
}

function certaintyOf(name, hasPath) {
  if (DOTTED_QUAD.test(name)) return hasPath ? CERTAIN : 0;
  if (/^www\..+\../i.test(name)) return CERTAIN;
  const ending = name.slice(name.lastIndexOf('.') + 1);
  const host = /^\D{2}/.test(ending) && parseAddress(`https://${name}`)?.host;
  if (!host) return 0;
  const isLowerCase = ending === ending.toLowerCase();
  if (!hasKnownSuffix(host)) return hasPath && isLowerCase ? UNKNOWN_ENDING : 0;
  if (hasPath) return CERTAIN;
  // "blocked.Click here" and "B.Tech" are sentences that lack a space.
  return isLowerCase || name === name.toUpperCase() ? BARE_NAME : 0;
}

function schemelessLink(word, before) {
  for (const { 0: run, index } of word.matchAll(HOST_RUN)) {
    const isEmail = run.includes('@') && word[index + run.length] !== '/';
    if (isEmail || run.length > LONGEST_HOST) continue;
    // "here...bit.ly/x" runs the sentence into the name.
    const start = index + (/^.*\.\.(?=[^.])/.exec(run)?.[0].length ?? 0);
    const lead = before + word.slice(0, start);
    const name = withoutSentence(word.slice(start, index + run.length), '_');
    if (!name.includes('.')) continue;
    const after = word.slice(start + name.length, start + name.length + 40);
    const certainty = certaintyOf(name, PATH_OR_PORT.test(after));
    if (certainty === 0) continue;
    const link = /^(?:[/?#]|:\d)/.test(after) ? withoutSentence(word.slice(start), lead) : name;
    return { link, certainty };
  }
  return null;
}

function linkIn(word, before) {
  const scheme = ANY_SCHEME.exec(word);
  if (scheme === null) return word.includes('.') ? schemelessLink(word, before) : null;
  // A web address inside upi://… or intent://… is not where that link leads.
  if (!/^http/i.test(scheme[0])) return null;
  const link = withoutSentence(word.slice(scheme.index), before + word.slice(0, scheme.index));
  return link.length > scheme[0].length ? { link, certainty: CERTAIN } : null;
}

/** Cutting https://bank.com)@scam.net at its bracket would have us judge the bank instead. */
const withLinksKeptWhole = (text) =>
  text
    .replace(
      USER_INFO,
      (_, scheme, userInfo) => `${scheme}${userInfo.replace(/[^\w.:@%\u00c0-\u1fff-]/g, '_')}@`,
    )
    .replace(FULL_WIDTH_DOT, '$1.')
    .replace(GLUED_WORD, '$1$2 ');

/** The first web link in the text, as it was written, or null. */
export function findLink(text) {
  let best = null;
  let openMarkup = '';
  for (const word of withLinksKeptWhole(text).split(BETWEEN_WORDS)) {
    const found = linkIn(word, openMarkup);
    if (found?.certainty === CERTAIN) return found.link;
    if (found !== null && found.certainty > (best?.certainty ?? 0)) best = found;
    if (/^[_~]/.test(word)) openMarkup = word[0];
    if (word.endsWith(openMarkup)) openMarkup = '';
  }
  return best?.link ?? null;
}
