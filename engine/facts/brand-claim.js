// Whose page a page says it is. The server and the browser both ask here.

import { parseAddress } from '../address/parse-address.js';
import { asLatin } from '../address/scripts.js';
import { baitSpelling } from '../brands/bait-words.js';
import { brandRegistering } from '../brands/brand-table.js';
import { brandsNamedIn } from '../brands/brands.js';
import { plainText, says, STOCK_WORDS, withLatinBrands } from '../page/wording-cues.js';

const TITLE_PARTS = /[|:,·•‹›«»–—]| - /;
const WORD_BREAK = /[^a-z0-9\u00c0-\u1fff\u3040-\ud7ff]+/;
const BARE_HOST = /^\s*(?:https?\W+)?[a-z0-9-]+(?:\.[a-z0-9-]+)*\.[a-z]{2,}\/?\s*$/;
const COPYRIGHT_WORDS = /©|\(c\)|copyright|all rights? reserved.*|\b(?:19|20)\d\d\b/g;
const LOGO_WORDS =
  /\.\w{3,4}$|logo|icon|brand|header|image|img|white|black|dark|light|colou?r|small|large|main|\d+x?|_/g;
const SHORTEST_NAME = 4;
const FEWEST_INITIALS = 3;
const JOINING_WORD = /^(?:of|and|for|the)$/;
const MOST_LINKS_OF_A_KIT = 15;
const MOST_PARTS = 4;
const MOST_WORDS = 12;
// Honest pages show these on their share, sign-in and pay buttons, in their maps and
// videos, and among their patrons.
const SHOWN_BY_ANYONE = new Set(
  `google youtube microsoft apple amazon facebook instagram whatsapp telegram x-twitter linkedin
  snapchat tiktok discord spotify github adobe paypal mastercard american-express paytm phonepe
  google-pay bhim-upi npci razorpay payu cashfree ccavenue billdesk government-of-india`.split(
    /\s+/,
  ),
);

const wordsOf = (text) => text.split(WORD_BREAK).filter(Boolean);
const isStockWord = (word) => STOCK_WORDS.has(word) || baitSpelling(word) >= 0;
const isBlank = (text) => wordsOf(text).every(isStockWord);
const readable = (text) => withLatinBrands(plainText(text));

/** The brands that a title names, in any of our scripts. */
export const brandsOnShow = (title) => brandsNamedIn(readable(title));

const isWordOf = (brand, word) =>
  wordsOf(brand.name.toLowerCase()).includes(word) ||
  brand.keywords.some(({ text }) => word.length > 2 && text.includes(word)) ||
  brandsNamedIn(word).includes(brand);

/** The brand, if the text is its name and stock words: "HDFC NetBanking", not "HDFC shares fall". */
function brandSpeakingIn(text) {
  const words = wordsOf(text);
  if (words.length === 0 || words.length > MOST_WORDS) return undefined;
  const ownWords = words.filter((word) => !isStockWord(word)).map(asLatin);
  const isOnlyOf = (brand) => ownWords.every((word) => isWordOf(brand, word));
  // "Microsoft Outlook" and "Apple Inc" are found whole; "Log in or sign up: Apple" by its own words.
  return brandsNamedIn(text).find(isOnlyOf) ?? brandsNamedIn(ownWords.join(' ')).find(isOnlyOf);
}

/** "Meena Stores" names meenastores.in, and "Indian Institute of Science" iisc.ac.in. */
function namesSite(text, address) {
  const words = wordsOf(text);
  const [written, name] = [words.join(''), wordsOf(address.name).join('')];
  const initials = words
    .filter((word) => !JOINING_WORD.test(word))
    .map((word) => word[0])
    .join('');
  const isSpelt =
    Math.min(written.length, name.length) >= SHORTEST_NAME &&
    (written.includes(name) || name.includes(written));
  const isAbbreviated = initials.length >= FEWEST_INITIALS && name.startsWith(initials);
  return (isSpelt || isAbbreviated) && !isBlank(text) && brandsNamedIn(text).length === 0;
}

/** A title of many parts is a list of topics, which is nobody's name after its first. */
const withoutLists = (parts) =>
  parts.length > MOST_PARTS ? [parts[0], parts.slice(1).join(' ')] : parts;

/** Each place where a page gives a name, as the parts of that name. */
function namesOn({ title, siteName, headings, logos, copyright }) {
  const partsOf = (text) => text.split(TITLE_PARTS).filter((part) => !isBlank(part));
  return {
    title: withoutLists(partsOf(readable(title))),
    siteName: partsOf(readable(siteName)),
    heading: headings.slice(0, 3).flatMap((heading) => partsOf(readable(heading))),
    logo: (logos[0] ?? '')
      .split(' | ')
      .flatMap((logo) => partsOf(readable(logo).replace(LOGO_WORDS, ' '))),
    copyright: partsOf(readable(copyright).replace(COPYRIGHT_WORDS, ' ').replace(/\. /g, '|')),
  };
}

const ownNamesAmong = ({ title, siteName, logo, copyright }, address) =>
  [...title, ...siteName, ...logo, ...copyright].filter((part) => namesSite(part, address));

/** Whether a page summary goes by the name of the site that it is on, as a planted one does not. */
export const namesOwnSite = (page, address) => ownNamesAmong(namesOn(page), address).length > 0;

/** Whether a page is for a gift card, a voucher or a recharge, and does not give it away. */
export function sellsWares({ title, headings }) {
  const naming = plainText(`${title} ${headings[0] ?? ''}`);
  return says(naming, 'wares') && !says(naming, 'giveaway');
}

/**
 * The brand that a page summary presents itself as: `{ brand, isOutright }`, or null. The claim is
 * outright when the page gives no other name, or gives the brand's in two places. Naming a brand in
 * a sentence, or showing its button, is no claim.
 */
export function claimedBrand(page, address) {
  const shown =
    page.shownAddress && parseAddress(page.shownAddress.replace(/^(?!http)/, 'https://'));
  const drawn = shown && brandRegistering(shown);
  if (drawn) return { brand: drawn, isOutright: true };

  const names = namesOn(page);
  const placesByBrand = new Map();
  for (const [place, parts] of Object.entries(names)) {
    for (const brand of new Set(parts.map(brandSpeakingIn).filter(Boolean))) {
      placesByBrand.set(brand, [...(placesByBrand.get(brand) ?? []), place]);
    }
  }
  const [first, second] = [...placesByBrand].sort((a, b) => b[1].length - a[1].length);
  if (!first) return null;

  const [brand, places] = first;
  const isTitled = places.includes('title');
  const hasOtherName = (place) =>
    names[place].some((part) => !BARE_HOST.test(part) && !brandSpeakingIn(part));
  // The site's bare address is no name, since a kit can print that wherever it is put.
  const hasOwnName = ownNamesAmong(names, address).some((part) => !BARE_HOST.test(part));
  // A list of the ways to pay names several brands alike.
  const isOneOfMany = !isTitled && second?.[1].length === places.length;
  const isBacked = isTitled || (places.length > 1 && places.includes('copyright'));
  const isOnlyShown = SHOWN_BY_ANYONE.has(brand.id) && !isBacked;
  if (hasOwnName || isOneOfMany || (isOnlyShown && places[0] === 'logo')) return null;
  if (sellsWares(page) && !places.includes('copyright')) return null;

  const isRepeated = places.length > 1 && !isOnlyShown;
  const isOutright = (isRepeated || !hasOtherName('title')) && !hasOtherName('siteName');
  // Under another name, a whole site's page has many reasons to show a brand: its bank, its patron.
  const isSuspect = isTitled || (!isOnlyShown && page.links.length <= MOST_LINKS_OF_A_KIT);
  return isOutright || isSuspect ? { brand, isOutright } : null;
}
