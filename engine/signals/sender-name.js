// What a sender's display name claims, set against the address that it stands before.

import { parseAddress } from '../address/parse-address.js';
import { asLatin } from '../address/scripts.js';
import { BAIT, baitIn, baitSpelling } from '../brands/bait-words.js';
import { findKeywords } from '../brands/find-keywords.js';
import { findCues } from '../message/cues.js';
import { wordsOf } from '../message/words.js';
import { isListedAs } from '../model/model.js';
import { plainText, withLatinBrands } from '../page/wording-cues.js';
import { mailProviderOf } from '../sites/mail-provider.js';
import { siteOf } from '../sites/site-of.js';

const setOf = (list) => new Set(list.trim().split(/\s+/));

const OFFICE_WORDS = setOf(`
  the of and for inc ltd limited llc pvt co corp com in net org no reply do not it express global
  international member members customers supports notifications notify notices administrator
  administration administrators system systems server servers provider manager management message
  messages email e webmail mailbox postmaster webmaster division unit dept centre store fraud
  protection technical assistance upgrade maintenance quota storage delivery prime cloud
`);
const MAIL_WORD = /^(?:e|e?mail|webmail|mailbox|mailserver)$/;
const MAIL_ROLE =
  /^(?:admin|serv|secur|support|team|alert|verif|upgrade|update|cent|help|notif|system|account|quota)/;
const ACCOUNT_ROLE = /^(?:verif|secur|update|alert|protection|notif|recovery)/;
const BANK_NAME = /\b(?:bank|credit union)\b/;
const NOT_A_BANK =
  /\b(?:blood|food|eye|milk|book|question|data|seed|power|job|west|south|river|time) bank\b/;
const WRITTEN_ADDRESS = /(@?)((?:[a-z0-9-]{1,63}\.)+[a-z]{2,24})(?![a-z0-9@.-]*@)/;
const ABROAD_GOVERNMENT = /(?:^|\.)(?:gov|gob|gouv|go|govt|police|mil)\.[a-z]{2}$|^(?:int|edu)$/;

const isOfficeWord = (word) => OFFICE_WORDS.has(word) || baitSpelling(word) >= 0;
const lettersOf = (text) => text.split(/[^a-z]+/).filter(Boolean);

/** A brand's sister firms and country sites carry its name, and a look-alike is not established. */
function mayBeBrands(brand, { address, site, provider }) {
  if (provider !== null) return false;
  if (site.brand === brand || brand.domains[0].endsWith(`.${address.domain}`)) return true;
  if (site.registry !== null) {
    const isPublicBody = brand.domains.some((domain) => /\.(?:gov|nic)\.in$/.test(domain));
    return site.registry === 'bank' ? !brand.isWorldwide : isPublicBody;
  }
  const isKnown = site.isEstablished || site.brand !== null || site.isUnconfirmed;
  return isKnown && brand.keywords.some(({ text }) => address.name.includes(text));
}

function claimOfBrand(brand, isOutright, sender) {
  if (mayBeBrands(brand, sender)) return null;
  // One firm writes for its other brands: YouTube from google.com.
  const mayBeRelated =
    sender.provider === null && sender.site.brand?.isWorldwide && brand.isWorldwide;
  return { code: isOutright && !mayBeRelated ? 'name-claims-brand' : 'name-mentions-brand', brand };
}

function brandInName(name, sender) {
  const matches = findKeywords(name.replace(/@[\w.-]+|[^a-z0-9]+/g, '-')).filter(
    (each) => each.standsAlone,
  );
  const claims = matches.flatMap(({ keyword: { brand, isEveryday }, before, after }) => {
    const others = `${before} ${after}`;
    const ownWords = lettersOf(brand.name.toLowerCase());
    const isBrands = (word) =>
      ownWords.includes(word) || matches.some(({ keyword }) => keyword.text === word);
    const isAlone = lettersOf(others).every((word) => isOfficeWord(word) || isBrands(word));
    if (!isAlone && isEveryday) return [];
    const isBaited = baitIn(others.replace(/bank/g, '')) === BAIT.strong;
    return [claimOfBrand(brand, isAlone || isBaited, sender)];
  });
  // "Amazon Pay ICICI Bank" may come from either.
  return claims.includes(null) ? null : (claims[0] ?? null);
}

function addressInName(name, sender) {
  const [written, at, host] = WRITTEN_ADDRESS.exec(name) ?? [];
  const address = host && parseAddress(`https://${host}`);
  if (!address?.isKnownSuffix || address.name === sender.address.name || /\bvia\b/.test(name))
    return null;
  const isWholeName = at !== '' || lettersOf(name.replace(written, ' ')).every(isOfficeWord);
  // Initials make a name look like an address: "R.K.Sharma", "Dr.Co".
  const isAddress = at !== '' || (address.name.length > 2 && host.length > 6);
  if (!isWholeName || !isAddress) return null;
  const site = siteOf(address);
  if (site.brand !== null && mailProviderOf(address, site) === null)
    return claimOfBrand(site.brand, true, sender);
  return { code: 'name-claims-address' };
}

function authorityInName(name, { address, site, provider }) {
  const isPublicBody = site.registry !== null || ABROAD_GOVERNMENT.test(address.suffix);
  if (isPublicBody || (provider === null && (site.isEstablished || site.brand !== null)))
    return null;
  return findCues(wordsOf(name).words).has('authority') ? { code: 'name-claims-authority' } : null;
}

/** Whether the domain has one of the name's words, or its initials: boc.lk for Bank of Ceylon. */
function isNamesDomain(words, { name }) {
  const initials = words.map((word) => word[0]).join('');
  const isIn = (word) => word !== 'bank' && word.length > 2 && name.includes(word.slice(0, 5));
  return words.some(isIn) || name.includes(initials.slice(0, 2));
}

function serviceInName(name, { local, address, site, provider }) {
  const isOwn = provider === null;
  if (/^(?:mailer-daemon|postmaster)$/i.test(local) || (isOwn && site.isFamiliar)) return null;
  const words = lettersOf(name);
  const has = (pattern) => words.some((word) => pattern.test(word));
  const posesAsDesk =
    words.every(isOfficeWord) &&
    ((has(MAIL_WORD) && has(MAIL_ROLE)) ||
      has(/^(?:webmail|mailbox)$/) ||
      (has(/^accounts?$/) && has(ACCOUNT_ROLE)) ||
      (!isOwn && words.length > 1));
  const posesAsBank =
    BANK_NAME.test(name) &&
    !NOT_A_BANK.test(name) &&
    (isOwn
      ? !isListedAs('bank', address.domain) && !isNamesDomain(words, address)
      : words.length < 4);
  return posesAsDesk || posesAsBank ? { code: 'name-claims-service' } : null;
}

const NAME_SIGNALS = [addressInName, authorityInName, brandInName, serviceInName];

/** What a display name wrongly claims before a normalised address: `{ code, brand? }`, or null. */
export function claimOfName(senderName, target) {
  const at = target.lastIndexOf('@');
  const address = parseAddress(`https://${target.slice(at + 1)}`);
  const site = siteOf(address);
  const sender = {
    local: target.slice(0, at),
    address,
    site,
    provider: mailProviderOf(address, site),
  };
  const name = withLatinBrands(plainText(senderName)).replace(/[\u00c0-\u052f]+/g, asLatin);
  return NAME_SIGNALS.map((signal) => signal(name, sender)).find(Boolean) ?? null;
}
