import { brandRegistering } from '../brands/brand-table.js';
import { tenantOf } from '../facts/tenancy.js';
import { isListedAs, knownNames, ranksWithin } from '../model/model.js';
import { isUnconfirmedBusiness } from './business-hosts.js';
import { isShortener } from './shorteners.js';

// A host vouches for itself from further down the ranking than a domain does for its subdomains.
const FAMILIAR_HOST_RANK = 50_000;
const FAMILIAR_DOMAIN_RANK = 10_000;

const isPopular = ({ host, domain }) =>
  ranksWithin(host, FAMILIAR_HOST_RANK) || ranksWithin(domain, FAMILIAR_DOMAIN_RANK);

const isListed = ({ domain }) => ranksWithin(domain, Infinity) || isListedAs('bank', domain);

/**
 * What is known of the site that an address belongs to. `id` differs between sites and between
 * tenants of one host. A familiar site is a `brand`'s own, under a closed `registry`, or among the
 * most popular; an established one is anywhere in the popularity list, or in the list of banks.
 * An unconfirmed one is used in honest text messages, by an owner whom we do not know.
 */
export function siteOf(address) {
  const registry = closedRegistryOf(address);
  const tenant = registry === null ? tenantOf(address, knownNames) : null;
  const isShort = registry === null && isShortener(address);
  const isOwn = tenant === null && !isShort;
  const brand = isOwn ? brandRegistering(address) : null;
  return {
    id: tenant?.id ?? address.domain,
    isTenant: tenant !== null,
    isFamiliar: isOwn && (brand !== null || registry !== null || isPopular(address)),
    isEstablished: ranksWithin(address.host, Infinity) || (isOwn && isListed(address)),
    isShortener: isShort,
    isUnconfirmed: isUnconfirmedBusiness(address),
    tenant,
    brand,
    registry,
  };
}

const KIND_BY_ENDING = new Map([
  ...['bank.in', 'fin.in', 'bank', 'sbi'].map((ending) => [ending, 'bank']),
  ...['gov.in', 'nic.in', 'mil.in', 'gov', 'mil', 'gov.uk', 'gov.au', 'gov.sg', 'gc.ca'].map(
    (ending) => [ending, 'government'],
  ),
]);

/** 'bank' or 'government' where the public cannot register names, else null. */
function closedRegistryOf({ suffix, isPrivateSuffix }) {
  const ending = isPrivateSuffix ? suffix.split('.').slice(-2).join('.') : suffix;
  return KIND_BY_ENDING.get(ending) ?? null;
}
