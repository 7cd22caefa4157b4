// People type a bank's address from memory, so scammers register the names one slip away from it.

import { withoutWww } from '../model/known-names.js';
import { BRANDS } from './brand-table.js';
import { slipBetween } from './find-typo.js';

// Shorter names are often one slip from other people's: "sbl.co.in", "abbank.com".
const DISTINCT_NAME = 9;
const SHORTEST_NAME = 3;

const isBank = ({ domains }) => domains.some((domain) => domain.endsWith('.bank.in'));
const ADDRESSES = BRANDS.filter(isBank)
  .flatMap((brand) => brand.domains.map((real) => ({ brand, real, name: real.split('.')[0] })))
  .filter(({ name }) => name.length >= SHORTEST_NAME);

const keyOf = (length, letter) => (length << 7) | letter;

/**
 * Gives the function from a text to the few entries that could be one slip from it. A slip changes
 * the length by one at most, and leaves one of an entry's first two letters as the text's first or second.
 */
function indexed(entries, textOf) {
  const groups = new Map();
  for (const entry of entries) {
    const text = textOf(entry);
    for (const length of [text.length - 1, text.length, text.length + 1]) {
      for (const key of new Set([0, 1].map((at) => keyOf(length, text.charCodeAt(at))))) {
        groups.set(key, [...(groups.get(key) ?? []), entry]);
      }
    }
  }
  const groupAt = (text, at) => groups.get(keyOf(text.length, text.charCodeAt(at))) ?? [];
  return (text) => groupAt(text, 0).concat(groupAt(text, 1));
}

const addressesNear = indexed(ADDRESSES, ({ real }) => real);
const namesNear = indexed(
  ADDRESSES.filter(({ name, real }) => name.length >= DISTINCT_NAME && /bank/.test(real)),
  ({ name }) => name,
);

function slipOf(written) {
  for (const { brand, real, name } of addressesNear(written)) {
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
  const slip = slipOf(domain) ?? (subdomain === '' ? null : slipOf(withoutWww(host)));
  if (slip !== null) return slip;
  const near = namesNear(name).find(
    (bank) => bank.name === name || slipBetween(name, bank.name) !== null,
  );
  return near === undefined ? null : { brand: near.brand, isBlatant: false };
}
