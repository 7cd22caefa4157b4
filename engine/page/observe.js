// What the signals and the model read of a page, worked out once.

import { displayHost } from '../address/display-host.js';
import { parseAddress } from '../address/parse-address.js';
import { brandsNamedIn } from '../brands/brands.js';
import { claimedBrand } from '../facts/brand-claim.js';
import { secretKindOf } from '../facts/secret-field.js';
import { siteOf } from '../sites/site-of.js';
import { wholeSummary } from './summary.js';
import { luresIn, plainText } from './wording-cues.js';

// Firms run Outlook's web mail on their own hosts, under Microsoft's name.
const OWN_MAIL_SERVER = /^\/owa\//;
// A scam says what it wants at once, and a long page says everything somewhere.
const OPENING_LENGTH = 1200;

const isGovernment = ({ domains }) => domains[0].endsWith('.gov.in');

/** Whether the site is the brand's, though our table may not list it: "amazon.fr". */
function belongsTo(brand, address, site) {
  if (site.brand === brand || (site.registry === 'government' && isGovernment(brand))) return true;
  if (brand.id === 'microsoft' && !site.isTenant && OWN_MAIL_SERVER.test(address.path)) return true;
  return site.isFamiliar && brandsNamedIn(address.name).includes(brand);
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

function observe({ page: summary, address, site }) {
  const page = wholeSummary(summary);
  const secrets = page.fields
    .map((field) => ({ kind: secretKindOf(field), action: field.action }))
    .filter(({ kind }) => kind !== null);
  const recipientsOf = (addresses) =>
    [...new Set(addresses)].map((each) => recipientOf(each, address, site)).filter(Boolean);
  const claim = claimedBrand(page, address);
  const opening = plainText(`${page.title}. ${page.text.slice(0, OPENING_LENGTH)}`);
  return {
    page,
    opening,
    lures: luresIn(opening),
    asksFor: new Set(secrets.map(({ kind }) => kind)),
    claim: claim && !belongsTo(claim.brand, address, site) ? claim : null,
    secretsGoTo: recipientsOf(secrets.map(({ action }) => action)),
    endpoints: recipientsOf([...page.fields.map(({ action }) => action), ...page.endpoints]),
  };
}

const observed = new WeakMap();

/**
 * For a stop `{ page, address, site }`: its whole summary as `page`, the `opening` of its text and
 * the `lures` there, the kinds of secret that it `asksFor`, its `claim` to be a brand that the site
 * is not, and the other sites that its `secretsGoTo` and that are among its `endpoints`.
 */
export function seenAt(stop) {
  if (!observed.has(stop)) observed.set(stop, observe(stop));
  return observed.get(stop);
}
