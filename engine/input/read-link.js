import { parseAddress } from '../address/parse-address.js';

const LONGEST_LINK = 2048;
const WEB_SCHEME = /^https?:/i;
// The URL standard lets through hosts such as "a..b" and "a,b", which no name server knows.
const REACHABLE_HOST = /^(?=.{1,253}$)(?:\[.+\]|[\w-]{1,63}(?:\.[\w-]{1,63})*)$/;
const WRITTEN_AS_IP = /^(?:[^/]*@)?(?:\d{1,3}(?:\.\d{1,3}){3}|\[[\da-f:.]+\])(?:$|[:/?#])/i;

export const hasWebScheme = (text) => WEB_SCHEME.test(text);

/** With https:// added, "hello" would pass for a host and "2.5" for an IP address. */
function isMeantAsLink(raw, { host, isIp }) {
  return isIp ? WRITTEN_AS_IP.test(raw) : /\.[a-z][a-z0-9-]+$/.test(host);
}

/** Normalises one link that has nothing around it. */
export function readLink(raw) {
  if (raw.length > LONGEST_LINK) return { error: 'too-long' };
  const hasScheme = hasWebScheme(raw);
  const address = parseAddress(hasScheme ? raw : `https://${raw}`);
  const isValid =
    address !== null &&
    REACHABLE_HOST.test(address.host) &&
    (hasScheme || isMeantAsLink(raw, address));
  if (!isValid) return { error: 'invalid-link' };
  // The server reads the target again, so it must fit the limit as well.
  if (address.href.length > LONGEST_LINK) return { error: 'too-long' };
  return { type: 'url', target: address.href, opens: address.href + address.fragment, raw };
}
