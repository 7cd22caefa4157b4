import { parseAddress } from '../../engine/index.js';
import { carriedAddresses, wrapperLayers } from '../../engine/judge.js';
import { createBlocklist } from '../blocklist/blocklist.js';

/**
 * Gives the function from a hop to what the blocklist says of it: its own `listing`, and as
 * `listedLead` a listed address that it carries, frames or may go to. Undefined if it says nothing.
 */
export function createListings(db) {
  const blocklist = createBlocklist(db);

  async function firstListed(addresses) {
    const isListed = async (some) =>
      (await blocklist.listingOf(some.flatMap(wrapperLayers))) === 'listed';
    if (addresses.length === 0 || !(await isListed(addresses))) return undefined;
    for (const address of addresses) if (await isListed([address])) return address.href;
    return undefined;
  }

  return async function listingsOf({ href, leads = [] }) {
    if (await blocklist.isEmpty()) return undefined;
    const layers = wrapperLayers(parseAddress(href));
    const others = [...carriedAddresses(layers.at(-1)), ...leads.map((lead) => parseAddress(lead))];
    const [listing, listedLead] = [await blocklist.listingOf(layers), await firstListed(others)];
    return listing || listedLead ? { listing, listedLead } : undefined;
  };
}
