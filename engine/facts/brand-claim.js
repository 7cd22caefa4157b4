import { baitSpelling } from '../brands/bait-words.js';
import { brandsNamedIn } from '../brands/brands.js';

const TITLE_PARTS = /[|:·•‹›»–—]| - /;
const WORD_BREAK = /[^a-z0-9\u00c0-\u1fff\u3040-\ud7ff]+/;
// "With" and "using" are left out on purpose: "Sign in with Google" claims to be nobody.
const SIGN_IN_WORDS = new Set(
  `sign log on up to into or and of for welcome home page personal retail corporate business
  internet ltd limited inc please continue enter details required`.split(/\s+/),
);
const SHORTEST_NAME = 4;

const wordsOf = (text) => text.toLowerCase().split(WORD_BREAK).filter(Boolean);
const isStockWord = (word) => SIGN_IN_WORDS.has(word) || baitSpelling(word) >= 0;

const isWordOf = (brand, word) =>
  wordsOf(brand.name).includes(word) ||
  brand.keywords.some(({ text }) => word.length > 2 && text.includes(word)) ||
  brandsNamedIn(word).includes(brand);

/** The brand, if the text is its name and stock words: "HDFC NetBanking", not "HDFC shares fall". */
function brandSpeakingIn(text) {
  const ownWords = wordsOf(text).filter((word) => !isStockWord(word));
  const isOnlyOf = (brand) => ownWords.every((word) => isWordOf(brand, word));
  // "Microsoft Outlook" and "Apple Inc" are found whole; "Log in or sign up: Apple" by its own words.
  return [...brandsNamedIn(text), ...brandsNamedIn(ownWords.join(' '))].find(isOnlyOf);
}

function namesSite(text, address) {
  const [written, name] = [text, address.name].map((each) => wordsOf(each).join(''));
  const isLongEnough = Math.min(written.length, name.length) >= SHORTEST_NAME;
  return isLongEnough && (written.includes(name) || name.includes(written));
}

/**
 * The brand that a page presents itself as: `{ brand, isOutright }`, or null. The claim is outright
 * when the title holds nobody else's words. Naming a brand in a sentence or a logo is no claim.
 */
export function claimedBrand({ title, headings }, address) {
  const isTitleBlank = wordsOf(title).every(isStockWord);
  const outright = [title, ...(isTitleBlank ? headings : [])].map(brandSpeakingIn).find(Boolean);
  if (outright) return { brand: outright, isOutright: true };

  const parts = title.split(TITLE_PARTS);
  const isOwnName = (part) =>
    !wordsOf(part).every(isStockWord) && !brandSpeakingIn(part) && namesSite(part, address);
  if (parts.some(isOwnName)) return null;
  const brands = new Set([...parts, ...headings].map(brandSpeakingIn).filter(Boolean));
  return brands.size === 1 ? { brand: [...brands][0], isOutright: false } : null;
}
