import { parseAddress, percentDecode } from '../address/parse-address.js';

const MAY_CARRY = /http|\/\/|%2f%2f|%252f/i;
const CARRIED = /(?:https?:[/\\]{1,2}|=\/\/)([^&\s"<>]+)/gi;
const SEARCH_PAGE = /^\/(?:search|results|s)\/?$/;

/** Addresses inside this one's path or query, to which it may send its visitor. */
export function carriedAddresses({ path, query }) {
  const place = path + query;
  if (!MAY_CARRY.test(place) || SEARCH_PAGE.test(path)) return [];
  return [...percentDecode(percentDecode(place)).matchAll(CARRIED)]
    .map(([, rest]) => parseAddress(`https://${rest}`))
    .filter((carried) => carried?.host.includes('.'));
}
