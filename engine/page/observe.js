// What the signals and the model read of a page, worked out once.

import { displayHost } from '../address/display-host.js';
import { parseAddress } from '../address/parse-address.js';
import { brandRegistering } from '../brands/brand-table.js';
import { brandsNamedIn } from '../brands/brands.js';
import { brandsOnShow, claimedBrand, namesOwnSite } from '../facts/brand-claim.js';
import { secretKindOf } from '../facts/secret-field.js';
import { TENANCY } from '../facts/shared-hosts.js';
import { siteOf } from '../sites/site-of.js';
import { wholeSummary } from './summary.js';
import { luresIn, plainText } from './wording-cues.js';

const MAIL_SUBDOMAIN = /mail|owa|outlook|exchange|remote/;
// A site's own pages are not served from its folders for uploads and plug-ins.
const PLANTED =
  /\/(?:wp-(?:content|includes|admin)|\.well-known|uploads?|sites\/default\/files)\//i;
// Banks hire these to ask for the OTP of a card payment, under the bank's name.
const CARD_CHECKERS = new Set([
  'arcot.com',
  'cardinalcommerce.com',
  'enstage.com',
  'enstage-sas.com',
  'fssnet.co.in',
  'm2pfintech.com',
  'wibmo.com',
]);
// A scam says what it wants at once, and a long page says everything somewhere.
const OPENING_LENGTH = 1200;
const FEWEST_LINKS_HOME = 3;
// Longer than this, a page is about something, and may quote a scam or carry a sign-in box.
const SHORT_PAGE = 2500;

const isGovernment = ({ domains }) => domains[0].endsWith('.gov.in');

/** A host puts its own name, and its own sign-in box, round the files and chats that it lets out. */
function isHostsFrame({ kind }, secrets) {
  const isHostsBox = ({ type }) => type === 'password' && kind !== TENANCY.named;
  return secrets.every(isHostsBox);
}

/** Firms run Outlook's web mail on their own hosts, under Microsoft's name. It has no PHP; kits do. */
const isOwnMailServer = ({ address, site }, secrets) =>
  address.path.startsWith('/owa/') &&
  (site.isEstablished || MAIL_SUBDOMAIN.test(address.subdomain)) &&
  !secrets.some(({ action }) => action.includes('.php'));

/** Whether the brand may rightly speak here, though our table may not list the site: "ebay.pl". */
function belongsTo(brand, { address, site }, secrets) {
  if (site.isTenant)
    return brandRegistering(address) === brand && isHostsFrame(site.tenant, secrets);
  if (site.brand === brand || site.isUnconfirmed || CARD_CHECKERS.has(address.domain)) return true;
  if (site.registry === 'government' && isGovernment(brand)) return true;
  if (brand.id === 'microsoft' && isOwnMailServer({ address, site }, secrets)) return true;
  if (site.isFamiliar) return brandsNamedIn(address.name).includes(brand);
  return site.isEstablished && brand.keywords.some(({ text }) => text === address.name);
}

/** The other site that an address as written leads to: `{ address, site, name }`, or null. */
function recipientOf(written, address, site) {
  if (/^mailto:/i.test(written)) return { name: 'mailto:', site: {} };
  const recipient = /^(?:https?:|[/\\]{2})/i.test(written) && parseAddress(written, address.href);
  if (!recipient) return null;
  const theirs = siteOf(recipient);
  const name = displayHost(recipient.host);
  return theirs.id === site.id ? null : { address: recipient, site: theirs, name };
}

const linksHome = ({ links }, { domain }) =>
  links.filter((host) => `.${host}`.endsWith(`.${domain}`)).length >= FEWEST_LINKS_HOME;

function observe({ page: summary, address, site }) {
  const page = wholeSummary(summary);
  const secrets = page.fields
    .map((field) => ({ ...field, kind: secretKindOf(field) }))
    .filter(({ kind }) => kind !== null);
  const recipientsOf = (addresses) =>
    [...new Set(addresses)].map((each) => recipientOf(each, address, site)).filter(Boolean);
  const claim = claimedBrand(page, address);
  const isOwn = (brand) => belongsTo(brand, { address, site }, secrets);
  const brandsInTitle = brandsOnShow(page.title);
  const isBrandsOwn = claim ? isOwn(claim.brand) : brandsInTitle.some(isOwn);
  const secretsGoTo = recipientsOf(secrets.map(({ action }) => action));
  const opening = plainText(`${page.title}. ${page.text.slice(0, OPENING_LENGTH)}`);
  return {
    page,
    isShort: page.textLength <= SHORT_PAGE,
    opening,
    lures: luresIn(opening),
    secrets,
    asksFor: new Set(secrets.map(({ kind }) => kind)),
    brandsInTitle,
    isBrandsOwn,
    claim: isBrandsOwn ? null : claim,
    isAtHome: !site.isTenant && !claim && (namesOwnSite(page, address) || linksHome(page, address)),
    isPlanted: PLANTED.test(address.path),
    secretsGoTo,
    postsToBrand:
      claim !== null &&
      secretsGoTo.length > 0 &&
      secretsGoTo.every((each) => each.site.brand === claim.brand),
    endpoints: recipientsOf([...page.fields.map(({ action }) => action), ...page.endpoints]),
  };
}

const observed = new WeakMap();

/**
 * What was seen at a stop `{ page, address, site }`:
 *   page, isShort           its whole summary, and whether it has little text
 *   opening, lures          the start of its text, and the lures there
 *   secrets, asksFor        its secret fields, and their kinds
 *   brandsInTitle           the brands that its title names
 *   isBrandsOwn             whether the brand that it claims or names may rightly speak there
 *   claim                   its claim to be a brand that the site is not
 *   isAtHome, isPlanted     whether it names or links to its site, or lies where no page should
 *   secretsGoTo, endpoints  the other sites that its secret fields go to, and that anything does
 *   postsToBrand            whether its secrets go to the very brand that it claims to be
 */
export function seenAt(stop) {
  if (!observed.has(stop)) observed.set(stop, observe(stop));
  return observed.get(stop);
}
