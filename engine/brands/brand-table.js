import { INDIAN_BRANDS } from './india.js';
import { WORLD_BRANDS } from './world.js';

function toBrand([name, domains, keywords], isWorldwide) {
  return {
    id: name
      .toLowerCase()
      .match(/[a-z0-9]+/g)
      .join('-'),
    name,
    domains: domains.split(' '),
    isWorldwide,
    keywords: keywords
      .split(' ')
      .map((word) => ({ text: word.replace('*', ''), isEveryday: word.startsWith('*') })),
  };
}

export const BRANDS = [
  ...INDIAN_BRANDS.map((row) => toBrand(row, false)),
  ...WORLD_BRANDS.map((row) => toBrand(row, true)),
];

const BRAND_BY_DOMAIN = new Map(
  BRANDS.flatMap((brand) => brand.domains.map((domain) => [domain, brand])),
);

/** The brand that registered this host, whoever may be a tenant on it. */
export const brandRegistering = ({ host, domain }) =>
  BRAND_BY_DOMAIN.get(host) ?? BRAND_BY_DOMAIN.get(domain) ?? null;

/** The brand whose real address is spelt out among these labels, as in "booking.com.example". */
export function brandSpeltIn(labels) {
  for (let start = 0; start + 2 <= labels.length; start += 1) {
    for (const count of [3, 2]) {
      const written = labels.slice(start, start + count).join('.');
      const brand = BRAND_BY_DOMAIN.get(written);
      // A brand's short links (a.co) are too short to mean anything here.
      if (brand !== undefined && (written.length > 6 || written === brand.domains[0])) return brand;
    }
  }
  return null;
}
