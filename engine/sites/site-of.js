import { brandRegistering } from '../brands/brand-table.js';
import { isListedAs } from '../model/model.js';
import { closedRegistryOf } from './closed-registry.js';
import { ranksWithin } from './popularity.js';
import { isShortener } from './shorteners.js';
import { tenantOf } from './tenant-of.js';

// A host vouches for itself from further down the ranking than a domain does for its subdomains.
const FAMILIAR_HOST_RANK = 50_000;
const FAMILIAR_DOMAIN_RANK = 10_000;

const isPopular = ({ host, domain }) =>
  ranksWithin(host, FAMILIAR_HOST_RANK) || ranksWithin(domain, FAMILIAR_DOMAIN_RANK);

const isListed = ({ domain }) => ranksWithin(domain, Infinity) || isListedAs('bank', domain);

/**
 * What is known of the site that an address belongs to. `id` differs between sites and between
 * tenants of one host. A familiar site is a `brand`'s own, under a closed `registry`, or among the
 * most popular; a visited one is anywhere in the popularity list, or in the list of banks.
 */
export function siteOf(address) {
  const registry = closedRegistryOf(address);
  const tenant = registry === null ? tenantOf(address) : null;
  const isShort = registry === null && isShortener(address);
  const isOwn = tenant === null && !isShort;
  const brand = isOwn ? brandRegistering(address) : null;
  return {
    id: tenant?.id ?? address.domain,
    isTenant: tenant !== null,
    isFamiliar: isOwn && (brand !== null || registry !== null || isPopular(address)),
    isVisited: ranksWithin(address.host, Infinity) || (isOwn && isListed(address)),
    isShortener: isShort,
    tenant,
    brand,
    registry,
  };
}
