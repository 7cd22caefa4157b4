// The page model's inputs. They leave out where the page is, and whatever tells one crawler's
// captures from another's: scripts, styles, markup and the size of the file.

import { asLatin } from '../address/scripts.js';
import { brandRegistering } from '../brands/brand-table.js';
import { KEYWORDS } from '../brands/find-keywords.js';
import { findTypo } from '../brands/find-typo.js';
import { plainText, STOCK_WORDS } from './wording-cues.js';

const WORD = /[a-z]{2,16}/g;
const SCRIPT_FILE = /([a-z]*)\d*\.php(?:$|[?#])/i;
// Greek or Cyrillic inside a Latin word, "mathematical" letters, and "PASSW0RD".
const DISGUISED =
  /[a-z][\u0391-\u03c9\u0400-\u045f]+[a-z]|\ud835|[a-z]{2}0[a-z]{2}.{0,9}\*|passvv|pass?\*\*/i;
const FEW_LINKS = 15;
const SIGN_IN_TITLE = /^(?:log|login|logon|sign|signin|webmail|wallet|verify|verification)$/;
const LEAST_TEXT = 30;
const MAIL_FIELD = /e-?mail/i;
const IDENTITY_FIELD = /\bssn|social.?security|maiden|sort.?code|licen[cs]e|\bdob\b|\bcpf\b/i;
const MODELLED_LURES = ['threat', 'verify', 'prize', 'sharedFile', 'wallet'];
const BRAND_BY_WORD = new Map(KEYWORDS.map(({ text, brand }) => [text, brand]));

const wordsIn = (plain) => plain.match(WORD) ?? [];
const latinWordsIn = (text) => wordsIn(asLatin(plainText(text)));
const count = (items, test) => items.filter(test).length;
const tenths = (part, whole) => (whole === 0 ? 0 : Math.round((10 * part) / whole));
const scale = (size) => Math.round(2 * Math.log2(1 + size));
const brandsAmong = (words) =>
  new Set(words.map((word) => BRAND_BY_WORD.get(word)).filter(Boolean));

/** A copy's links still lead to the site that it was copied from. */
function mostLinksToOneBrand(links) {
  const counts = new Map();
  for (const host of links) {
    const brand = brandRegistering({ host, domain: host.slice(host.indexOf('.') + 1) });
    if (brand) counts.set(brand, (counts.get(brand) ?? 0) + 1);
  }
  return Math.max(0, ...counts.values());
}

function traitsOf(seen, titleWords, openingWords) {
  const { page, claim, secrets, asksFor, lures, brandsInTitle } = seen;
  const { title, links, fields, text } = page;
  const passwords = secrets.filter(({ kind }) => kind === 'password');
  const labels = fields.map(({ name, label }) => `${name} ${label}`);
  const brandsInOpening = brandsAmong(openingWords);
  return {
    textLength: scale(page.textLength),
    links: scale(links.length),
    deadLinks: tenths(
      count(links, (link) => link === ''),
      links.length,
    ),
    ownLinks: scale(count(links, (link) => link === '/')),
    linkedHosts: scale(new Set(links).size),
    brandLinks: tenths(mostLinksToOneBrand(links), links.length),
    fields: Math.min(12, fields.length),
    passwords: Math.min(4, passwords.length),
    unmaskedPassword: passwords.some(({ type }) => type !== 'password'),
    mailFields: Math.min(
      3,
      count(labels, (label) => MAIL_FIELD.test(label)),
    ),
    identityFields: Math.min(
      2,
      count(labels, (label) => IDENTITY_FIELD.test(label)),
    ),
    kindsOfSecret: asksFor.size,
    asksForMoney: asksFor.has('card') || asksFor.has('account'),
    postsToScript: secrets.some(({ action }) => SCRIPT_FILE.test(action)),
    postsToBrand: seen.postsToBrand,
    claim: claim ? 1 + Number(claim.isOutright) : 0,
    brandInTitle: brandsInTitle.length > 0,
    brandMisspelt: titleWords
      .slice(0, 6)
      .some((word) => !BRAND_BY_WORD.has(word) && findTypo(word)),
    signInTitle: titleWords.some((word) => SIGN_IN_TITLE.test(word)),
    hasTradeMark: /[®™]/.test(title),
    brandOpensTitle: BRAND_BY_WORD.has(titleWords[0]),
    brandInHeading: brandsAmong(latinWordsIn(page.headings[0] ?? '')).size > 0,
    brandInCopyright: brandsAmong(latinWordsIn(page.copyright)).size > 0,
    brandsInOpening: Math.min(4, brandsInOpening.size),
    titleBrandRepeats: Math.min(
      5,
      count(openingWords, (word) => brandsInTitle.includes(BRAND_BY_WORD.get(word))),
    ),
    ownTitleWords: Math.min(
      4,
      count(titleWords, (word) => !STOCK_WORDS.has(word)),
    ),
    isDisguised: DISGUISED.test(`${title} ${text.slice(0, 400)}`),
    hasSiteName: page.siteName !== '',
    hasCopyright: page.copyright !== '',
    headings: Math.min(4, page.headings.length),
    buttons: Math.min(4, page.buttons.length),
    ...Object.fromEntries(MODELLED_LURES.map((lure) => [lure, lures.has(lure)])),
  };
}

/**
 * What the model reads of what was seen: `traits`, small whole numbers by name, and `terms`, the
 * set of words, each marked with where it stood. A page `hasHook` if it has anything to catch a
 * person with. Null for a page that shows too little to tell.
 */
export function measurePage(seen) {
  const { page, secrets } = seen;
  const titleWords = latinWordsIn(page.title);
  const openingWords = wordsIn(seen.opening);
  const terms = new Set(openingWords);
  const add = (place, words) => words.forEach((word) => terms.add(`${place}:${word}`));
  add('title', titleWords);
  add('button', wordsIn(page.buttons.slice(0, 6).join(' ').toLowerCase()));
  for (const { name, label } of page.fields.slice(0, 12)) {
    add('field', wordsIn(`${name} ${label}`.toLowerCase()));
  }
  add(
    'action',
    secrets.map(({ action }) => SCRIPT_FILE.exec(action)?.[1].toLowerCase() ?? ''),
  );
  const traits = traitsOf(seen, titleWords, openingWords);
  const showsBrand =
    traits.brandInTitle || traits.brandOpensTitle || traits.brandMisspelt || traits.claim > 0;
  if (page.textLength < LEAST_TEXT && page.fields.length === 0 && !showsBrand) return null;
  const hasLure = MODELLED_LURES.some((lure) => traits[lure]);
  // A borrowed name on a whole site's page may be a reseller's or a fan's; a kit is one bare page.
  const isBare = seen.isShort || page.links.length <= FEW_LINKS;
  const borrowsName = isBare && (showsBrand || traits.signInTitle);
  // News of a scam names its brand and quotes its lure.
  const isBait = (hasLure || borrowsName) && !seen.lures.has('caution');
  const hasHook = secrets.length > 0 || traits.isDisguised || isBait;
  return { traits, terms, hasHook };
}
