import { brandRegistering } from '../brands/brand-table.js';
import { popularityOf } from '../model/model.js';
import { closedRegistryOf } from './closed-registry.js';
import { isShortener } from './shorteners.js';
import { tenantOf } from './tenant-of.js';

// A host vouches for itself from further down the ranking than a domain does for its subdomains.
const FAMILIAR_HOST_RANK = 50_000;
const FAMILIAR_DOMAIN_RANK = 10_000;

const isWithin = (rank, limit) => rank !== 0 && rank <= limit;

/**
 * What is known of the site that an address belongs to. `id` differs between sites and between
 * tenants of one host. A familiar site is a `brand`'s own, under a closed `registry`, or among the
 * most popular; a visited one is anywhere in the popularity list.
 */
export function siteOf(address) {
  const registry = closedRegistryOf(address);
  const tenant = registry === null ? tenantOf(address) : null;
  const isShort = registry === null && isShortener(address);
  const isOwn = tenant === null && !isShort;
  const brand = isOwn ? brandRegistering(address) : null;
  const hostRank = popularityOf(address.host);
  const domainRank = !isOwn ? 0 : address.subdomain ? popularityOf(address.domain) : hostRank;
  const isPopular =
    isWithin(hostRank, FAMILIAR_HOST_RANK) || isWithin(domainRank, FAMILIAR_DOMAIN_RANK);
  return {
    id: tenant?.id ?? address.domain,
    isTenant: tenant !== null,
    isFamiliar: isOwn && (brand !== null || registry !== null || isPopular),
    isVisited: hostRank !== 0 || domainRank !== 0,
    isShortener: isShort,
    tenant,
    brand,
    registry,
  };
}
