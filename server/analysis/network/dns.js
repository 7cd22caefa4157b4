import { NODATA, NOTFOUND, Resolver } from 'node:dns/promises';

// Not dns.lookup: a few names that never answer would fill the thread pool that it runs on.
export const createResolver = () => new Resolver({ timeout: 1500, tries: 2 });

/** An answer of "there are none" is an empty list; a look-up that failed rejects. */
async function recordsOf(query) {
  try {
    return await query;
  } catch (error) {
    if (error.code === NODATA || error.code === NOTFOUND) return [];
    throw error;
  }
}

/** The host's IPv4 addresses or, if it has none, its IPv6 ones. */
export async function addressesOf(host, resolver) {
  const ipv4 = await recordsOf(resolver.resolve4(host));
  return ipv4.length > 0 ? ipv4 : recordsOf(resolver.resolve6(host));
}

/** True or false where DNS says so, and undefined where it could not be asked. */
export async function takesMail(domain, resolver) {
  try {
    const exchanges = await recordsOf(resolver.resolveMx(domain));
    // An exchange with no name is the "null MX" of RFC 7505: the domain refuses all mail.
    if (exchanges.length > 0) return exchanges.some(({ exchange }) => exchange !== '');
    // With no MX record, mail goes to the domain's own address (RFC 5321, section 5.1).
    return (await addressesOf(domain, resolver)).length > 0;
  } catch {
    return undefined;
  }
}
