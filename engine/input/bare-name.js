// Whether a word with a dot in it, and no scheme, is meant as a link. Hundreds of everyday words
// are also endings (.call, .tax, .you), so a missing space makes "blocked.Call" look like one.

import { hasKnownSuffix, parseAddress } from '../address/parse-address.js';

/** From least to most sure. A `guess` reads as prose, and counts only if it imitates a brand. */
export const CERTAINTY = { none: 0, guess: 1, unknownEnding: 2, bareName: 3, certain: 4 };

const setOf = (list) => new Set(list.trim().split(/\s+/));

const NEVER_WORDS = setOf('com org xyz biz io gov edu icu cfd sbs vip tk ga cf gq pw example');
// These start a sentence, follow an abbreviation or end a file's name more often than a link.
const MOSTLY_WORDS = setOf(`
  call click now today you pay buy book play save win watch download join contact search visit
  how here new next one open free help support team ltd inc tax total date day love life like
  talk meet read run got hot fun best deal deals sale bank credit loan cash money phone mobile data
  email no id to is it so be do my us am pm at as by im ok er ah oh ha hm ur ya mr ms dr sr st pl
  ps re ac ad ml kg cm mm km tv sc ma ba ca zip mov sh py md rs pf
`);
const DOTTED_QUAD = /^\d{1,3}(?:\.\d{1,3}){3}$/;
// B.Com, M.Tech, ASP.NET, and figures such as Rs.500.in
const ABBREVIATION = /^(?:[a-wyz]|asp|vb|ado|(?:rs\.?|inr\.?)?[\d.]+)\.[a-z]+$/i;
const INTRODUCES_LINK = /^(?:visit|open|click|here|link|at|see|website|site|url)\W{0,2}$/i;

function certaintyWithoutPath(name, ending, wordBefore) {
  const lowerEnding = ending.toLowerCase();
  if (ABBREVIATION.test(name)) return CERTAINTY.none;
  if (NEVER_WORDS.has(lowerEnding) || /\.(?:co|gov|org|bank|ac|nic)\.[a-z]{2}$/i.test(name)) {
    return CERTAINTY.bareName;
  }
  const isLowerCase = ending === lowerEnding;
  const isIntroduced = INTRODUCES_LINK.test(wordBefore);
  const isHyphenated = /[a-z]{2}-[a-z0-9]{2}/i.test(name);
  const isLink = MOSTLY_WORDS.has(lowerEnding)
    ? isHyphenated && (isLowerCase || isIntroduced)
    : isLowerCase || name === name.toUpperCase() || isHyphenated || isIntroduced;
  return isLink ? CERTAINTY.bareName : CERTAINTY.guess;
}

export function certaintyOf(name, hasPath, wordBefore) {
  if (DOTTED_QUAD.test(name)) return hasPath ? CERTAINTY.certain : CERTAINTY.none;
  if (/^www\..+\../i.test(name)) return CERTAINTY.certain;
  const ending = name.slice(name.lastIndexOf('.') + 1);
  const address = /^\D{2}/.test(ending) && parseAddress(`https://${name}`);
  if (!address) return CERTAINTY.none;
  if (address.isKnownSuffix) {
    return hasPath ? CERTAINTY.certain : certaintyWithoutPath(name, ending, wordBefore);
  }
  const isPlausible = hasPath && ending === ending.toLowerCase() && !/^rs\./i.test(name);
  return isPlausible ? CERTAINTY.unknownEnding : CERTAINTY.none;
}

const GLUED_TO_ENDING =
  /^((?:https?:[/\\]{1,2})?[\w.-]{1,253}\.(?:com|in|org|net|io|sbi|COM|IN|ORG|NET))(?=[-.,;&_(]|[A-Z][^A-Z])([^/\\?#@:]{1,100})$/;

/**
 * Takes the next sentence off a name: "www.bank.com.Thank", "bank.com-SBI". Gives `{ link,
 * isUnclear }`, which is unclear unless the rest is plainly a word and could not be an ending.
 */
export function withoutGluedText(link) {
  const [, name, rest] = GLUED_TO_ENDING.exec(link) ?? [];
  if (name === undefined) return { link, isUnclear: false };
  const ending = /\.([a-z0-9-]+)$/i.exec(rest)?.[1].toLowerCase();
  const isWord = /^[^a-z]/.test(rest.replace(/^[-._]/, ''));
  if (ending === undefined || !hasKnownSuffix(`a.${ending}`)) {
    const isOneWord = isWord || rest.lastIndexOf('.') < 1;
    return isOneWord ? { link: name, isUnclear: !isWord } : { link, isUnclear: false };
  }
  const isSentence = isWord && rest.length === ending.length + 1 && MOSTLY_WORDS.has(ending);
  return isSentence ? { link: name, isUnclear: true } : { link, isUnclear: false };
}
