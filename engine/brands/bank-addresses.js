// People type a bank's address from memory, so scammers register the names one slip away from it.

import { BRANDS } from './brand-table.js';
import { slipBetween } from './find-typo.js';

// Shorter names are often one slip from other people's: "sbl.co.in", "abbank.com".
const DISTINCT_NAME = 9;
const SHORTEST_NAME = 3;

const isBank = ({ domains }) => domains.some((domain) => domain.endsWith('.bank.in'));
const ADDRESSES = BRANDS.filter(isBank)
  .flatMap((brand) => brand.domains.map((real) => ({ brand, real, name: real.split('.')[0] })))
  .filter(({ name }) => name.length >= SHORTEST_NAME);

/** Groups by length, since a slip changes that by one at most. */
function byNearLength(entries, textOf) {
  const groups = [];
  for (const entry of entries) {
    for (const change of [-1, 0, 1]) (groups[textOf(entry).length + change] ??= []).push(entry);
  }
  return groups;
}

const BY_ADDRESS = byNearLength(ADDRESSES, ({ real }) => real);
const BY_NAME = byNearLength(
  ADDRESSES.filter(({ name, real }) => name.length >= DISTINCT_NAME && /bank/.test(real)),
  ({ name }) => name,
);

function slipOf(written) {
  for (const { brand, real, name } of BY_ADDRESS[written.length] ?? []) {
    const slip = slipBetween(written, real);
    if (slip === null) continue;
    const isInEnding = written.startsWith(`${name}.`);
    const isDisguised = slip === 'sly' && (name.length > SHORTEST_NAME || /\d/.test(written));
    return { brand, isBlatant: isDisguised || (name.length >= DISTINCT_NAME && !isInEnding) };
  }
  return null;
}

/** The bank whose address this one misses by a slip or by its ending: `{ brand, isBlatant }`. */
export function nearBankAddress({ host, domain, name, subdomain }) {
  const slip = slipOf(domain) ?? (subdomain === '' ? null : slipOf(host.replace(/^www\./, '')));
  if (slip !== null) return slip;
  const near = BY_NAME[name.length]?.find(
    (bank) => bank.name === name || slipBetween(name, bank.name) !== null,
  );
  return near === undefined ? null : { brand: near.brand, isBlatant: false };
}
