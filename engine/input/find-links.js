// Finds the links in a message. Each word is looked at a fixed number of times, so time is linear.

import { CERTAINTY, certaintyOf, withoutGluedText } from './bare-name.js';

// Spaces, quotes, angle brackets, dandas, ellipses, symbols and emoji all end a link.
const BETWEEN_WORDS = /([\s"<>`«»।॥\u2013-\u2027\u2190-\u2bff、，！？「」\ud800-\udfff]+)/;
const ANY_SCHEME = /https?:[/\\]{1,2}|[a-z]:\/\//i;
const HOST_RUN = /[a-z0-9\u00c0-\u1fff][a-z0-9\u00c0-\u1fff\u200c-\u200d.@_-]*/gi;
const PATH_OR_PORT = /^(?:\/[\w?#+@~%]|:\d|\?\w+=)/i;
// Where one word holds two links, as in a list or in Markdown's [label](target).
const BEFORE_NEXT_LINK = /([,;|)\]])(?=\(?(?:https?:\/\/|www\.))|(\])(?=\()/gi;
const SENTENCE_MARKS = ".,;:!?'*|。";
const OPENER_OF = { ')': '(', ']': '[', '}': '{' };
const LONGEST_HOST = 253;
const USER_INFO = /(https?:[/\\]{2})([^\s/\\?#]*)@/gi;
const FULL_WIDTH_DOT = /([a-z0-9])[。．｡](?=[a-z0-9])/gi;
// Indian languages glue their own words to a name: "देखेंwww.a.com", "a.com-ல்".
const GLUED_WORD =
  /([\u0900-\u0dff])(?=www\.)|(\.[a-z]{2,12})-?(?=[\u0900-\u0dff\u200c-\u200d]+[.,!]?(?:\s|$))/gi;

/** Cuts the link at a closing bracket that it did not open. */
function untilUnopenedBracket(link) {
  if (!/[)\]}]/.test(link)) return link;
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
  const link = untilUnopenedBracket(text);
  const marks = SENTENCE_MARKS + ['_', '~'].filter((mark) => before.includes(mark)).join('');
  let end = link.length;
  while (end > 0 && marks.includes(link[end - 1])) end -= 1;
  return link.slice(0, end);
}

function schemelessLinks(word, openMarkup, wordBefore) {
  const links = [];
  for (const { 0: run, index } of word.matchAll(HOST_RUN)) {
    const isEmail = run.includes('@') && word[index + run.length] !== '/';
    if (isEmail || run.length > LONGEST_HOST || !run.includes('.')) continue;
    // "here...bit.ly/x" runs the sentence into the name.
    const start = index + (/^.*\.\.(?=[^.])/.exec(run)?.[0].length ?? 0);
    const name = withoutSentence(word.slice(start, index + run.length), '_');
    if (!name.includes('.')) continue;
    const after = word.slice(start + name.length, start + name.length + 40);
    const hasRest = /^(?:[/?#]|:\d)/.test(after);
    const bare = hasRest ? { link: name, isUnclear: false } : withoutGluedText(name);
    const certainty = certaintyOf(bare.link, PATH_OR_PORT.test(after), wordBefore);
    if (certainty === CERTAINTY.none) continue;
    if (hasRest && certainty !== CERTAINTY.guess) {
      const link = withoutSentence(word.slice(start), openMarkup + word.slice(0, start));
      return [...links, { link, isUnclear: false, certainty }];
    }
    links.push({ ...bare, certainty });
  }
  return links;
}

function linksIn(word, openMarkup, wordBefore) {
  const scheme = ANY_SCHEME.exec(word);
  if (scheme === null) return schemelessLinks(word, openMarkup, wordBefore);
  // A web address inside upi://… or intent://… is not where that link leads.
  if (!/^http/i.test(scheme[0])) return [];
  const before = word.slice(0, scheme.index);
  const link = withoutSentence(word.slice(scheme.index), openMarkup + before);
  if (link.length <= scheme[0].length) return [];
  const own = { ...withoutGluedText(link), certainty: CERTAINTY.certain };
  // "scam.top/?next=https://bank.com" is a link to the first.
  const outer = before.includes('/') ? schemelessLinks(word, openMarkup, wordBefore) : [];
  return outer.some((each) => each.link.includes(link)) ? outer : [own];
}

const REST_OF_HOST = /^[.-][a-z0-9][a-z0-9.-]*\.[a-z]{2,}(?:[/?]|\W?$)|^\.[a-z]{2,}\//;
const REST_OF_PATH =
  /^(?:[/?&=%#_]\w|[a-z0-9][\w%+-]+[/=?&][\w%/-]{2}|[a-z]+:\/\/(?!$)|(?=[\w-]*\d)(?=[\w-]*[a-z])[\w-]{6,}$)/;
const SHORT_CODE = /^(?=.*(?:\d[a-zA-Z]|[a-z][A-Z\d]|\d{10}))[\w-]{5,}$/;

/** Whether `next` is the other half of a link that a mail program or a screenshot broke in two. */
function continues(word, gap, next) {
  if (!/^[ \t]*(?:\r?\n[ \t>]*)?$/.test(gap) || /^(?:https?:|www\.)/i.test(next)) return false;
  if (REST_OF_HOST.test(next)) return /[a-z0-9]$/i.test(word);
  if (/^(?:https?:\/\/)?[\w.-]+-$/i.test(word) && /^[a-z0-9-]+\.[a-z]/i.test(next)) return true;
  if (/^(?:https?:\/\/)?[\w.-]+\/$/i.test(word) && SHORT_CODE.test(next)) return true;
  if (!gap.includes('\n')) return false;
  if (/[-=&%_]$/.test(word)) return /^\w/.test(next);
  return /[\w/?]$/.test(word) && REST_OF_PATH.test(next);
}

function withoutLinks(word, found) {
  let [kept, from] = ['', 0];
  for (const { link, certainty } of found) {
    const at = certainty > CERTAINTY.guess ? word.indexOf(link, from) : -1;
    if (at !== -1) [kept, from] = [`${kept}${word.slice(from, at)} `, at + link.length];
  }
  return kept + word.slice(from);
}

/** Cutting https://bank.com)@scam.net at its bracket would have us judge the bank instead. */
const withLinksKeptWhole = (text) =>
  text
    .replace(
      USER_INFO,
      (_, scheme, userInfo) => `${scheme}${userInfo.replace(/[^\w.:@%\u00c0-\u1fff-]/g, '_')}@`,
    )
    .replace(FULL_WIDTH_DOT, '$1.')
    .replace(GLUED_WORD, '$1$2 ')
    .replace(BEFORE_NEXT_LINK, '$1$2 ');

/**
 * Parts a text into its web `links`, in order, and the `prose` around them. Each link is
 * `{ link, certainty, isUnclear }`: as it was written, and whether its end had to be guessed.
 */
export function findLinks(text) {
  // Words are at the even positions, and the gaps between them at the odd ones.
  const pieces = withLinksKeptWhole(text).split(BETWEEN_WORDS);
  const links = [];
  let openMarkup = '';
  for (let at = 0; at < pieces.length; at += 2) {
    const word = pieces[at];
    if (/[.:]./.test(word)) {
      const read = (whole) => linksIn(whole, openMarkup, pieces[at - 2] ?? '');
      let found = read(word);
      const isLink = found.some(({ certainty }) => certainty > CERTAINTY.guess);
      if (isLink && at + 2 < pieces.length && continues(word, pieces[at + 1], pieces[at + 2])) {
        const joined = read(word + pieces[at + 2]);
        if (joined.length > 0) [pieces[at], pieces[at + 2]] = [word + pieces[at + 2], ''];
        found = (joined.length > 0 ? joined : found).map((one) => ({ ...one, isUnclear: true }));
      }
      for (const one of found) links.push(one);
      pieces[at] = withoutLinks(pieces[at], found);
    }
    if (word[0] === '_' || word[0] === '~') openMarkup = word[0];
    if (word.endsWith(openMarkup)) openMarkup = '';
  }
  return { links, prose: pieces.join('') };
}
