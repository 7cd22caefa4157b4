import { parseAddress } from '../engine/address/parse-address.js';
import { tenantOf } from '../engine/facts/tenancy.js';
import { scramble } from '../engine/model/packing.js';
import { partsOf } from '../engine/model/parts.js';

export const FOLDS = 5;
const POPULAR_HOST_WEIGHT = 0.3;
// Scams outnumber honest pages on free hosts in the data, and honest tenants must not pay for it.
const HONEST_TENANT_WEIGHT = 1.7;

// The data's makers replaced victims' mail domains by this one, which must not become a clue.
const PLACEHOLDER_MAIL = /(@|%40)example\.com/gi;
const MAIL_DOMAINS = [
  'gmail.com',
  'yahoo.co.in',
  'outlook.com',
  'mail.net',
  'web.de',
  'office.org',
];

function siteHashOf({ host, domain, path, sharesPages }) {
  const site = sharesPages ? host + path : domain;
  return [...site].reduce((hash, char) => scramble(hash + char.charCodeAt(0)), 0) >>> 0;
}

/**
 * A site's rows share a fold, and a half, so a held-out score is that of a site never seen. On a
 * host of other people's pages, each page counts as a site.
 */
export function labelledExamples(rows, knownNames) {
  return rows.flatMap((row, at) => {
    const url = row.url.replace(PLACEHOLDER_MAIL, `$1${MAIL_DOMAINS[at % MAIL_DOMAINS.length]}`);
    const address = parseAddress(url);
    if (!address) return [];
    const parts = partsOf(address, tenantOf(address, knownNames));
    const hash = siteHashOf(parts);
    const label = row.kind === 'benign' ? 0 : 1;
    const weight = label === 0 && parts.isTenant ? HONEST_TENANT_WEIGHT : 1;
    return { ...row, url: address.href, parts, label, weight, fold: hash % FOLDS, half: hash & 1 };
  });
}

/** Popular hosts belong to no fold: the shipped model has seen them all, whatever it is asked. */
export function popularExamples(popular, knownNames) {
  return popular.map(({ address }) => ({
    parts: partsOf(address, tenantOf(address, knownNames)),
    label: 0,
    weight: POPULAR_HOST_WEIGHT,
    fold: null,
  }));
}
