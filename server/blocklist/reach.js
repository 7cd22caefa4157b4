import { parseAddress } from '../../engine/index.js';
import { brandOwning, isShortener, siteOf } from '../../engine/judge.js';
import { parametersOf } from './fingerprints.js';

// How far an entry reaches. On a host that many share, it must not reach other people's pages.

// Paths that are the same for everyone, so that only the query says which file, form or video.
const COMMON_PAGE =
  /^(?:|uc|open|download|embed|view(?:er|form)?|folderview|watch|playlist|details|url|redir(?:ect)?|out|away|l|link|click|send|share|join|pay|search|s|profile|responsepage|forms?|file|get|index)(?:\.\w+)?$/i;
const ID_NAME = /^(?:\w*id|v|q|u|url|key|phone)=./i;
const looksLikeId = (text) => text.length >= 20 || (text.length >= 6 && /\d/.test(text));
const namesOneThing = (parameter) =>
  ID_NAME.test(parameter) || looksLikeId(parameter.slice(parameter.indexOf('=') + 1));

/** False where `host` is shared, and the address is only one tenant's page or short link on it. */
const answersFor = (host, address) =>
  !isShortener(address) && siteOf(parseAddress(`https://${host}/`)).id === siteOf(address).id;

/** Whether all of the address's host is in one pair of hands that nobody vouches for. */
export const isOnSmallSite = (address) =>
  !siteOf(address).isFamiliar && answersFor(address.host, address);

/** Whether an entry for `host`, which is the address's own or a parent of it, covers the address. */
export const hostCovers = (host, address) => !brandOwning(address) && answersFor(host, address);

function isCommonPage(address) {
  const segments = address.path.split('/').filter(Boolean);
  const isTenantsOwn = siteOf(address).tenant?.kind === 'named';
  return !isTenantsOwn && COMMON_PAGE.test(segments.at(-1) ?? '') && !segments.some(looksLikeId);
}

/** Whether an entry for the address's path, with only these of its parameters, covers it. */
export function pageCovers(parameters, address) {
  const written = parametersOf({ query: `?${parameters.join('&')}` });
  return (
    written.length >= parametersOf(address).length ||
    written.some(namesOneThing) ||
    isOnSmallSite(address) ||
    !isCommonPage(address)
  );
}
