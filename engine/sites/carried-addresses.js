import { parseAddress, percentDecode } from '../address/parse-address.js';

const MAY_CARRY = /http|\/\/|%2f%2f|%252f|aHR0c|=[\w-]+\.[a-z]/i;
const WRITTEN_OUT = /(?:https?:[/\\]{1,2}|=\/\/)([^&\s"<>]+)/gi;
const BARE_NAME =
  /[?&](?:u|to|url|link|goto|dest|destination|redirect|redirect_?ur[il])=((?:[a-z\d-]+\.)+(?!(?:php|html?|aspx?|jsp|pdf|jpe?g|png)\b)[a-z]{2,}(?:[/?][^&]*)?)(?=&|$)/gi;
// "aHR0c" is how "http" starts in Base64.
const IN_BASE64 = /aHR0c(?:[\w+/-]{3})(?:[\w+/-]{4})+(?:[\w+/-]{2,3})?/g;
const SEARCH_PAGE = /^\/(?:search|results|s)\/?$/;
// A sign-in page's return address is carried the same way as a scam's, so the depth is small.
const DEEPEST = 2;

const fromBase64 = (text) => ` ${atob(text.replace(/-/g, '+').replace(/_/g, '/'))} `;

function writtenIn({ path, ownQuery }) {
  const place = path + ownQuery;
  if (!MAY_CARRY.test(place) || SEARCH_PAGE.test(path)) return [];
  const text = percentDecode(percentDecode(place)).replace(IN_BASE64, fromBase64);
  return [...text.matchAll(WRITTEN_OUT), ...text.matchAll(BARE_NAME)]
    .map(([, rest]) => parseAddress(`https://${rest}`))
    .filter((carried) => carried?.host.includes('.'));
}

/** Addresses inside this one's path or query, and inside those, to which it may send its visitor. */
export function carriedAddresses(address, depth = DEEPEST) {
  if (depth === 0) return [];
  return writtenIn(address).flatMap((carried) => [
    carried,
    ...carriedAddresses(carried, depth - 1),
  ]);
}
