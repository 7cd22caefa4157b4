import { LRUCache } from 'lru-cache';
import { parseAddress } from '../../engine/index.js';
import { isShortener, siteOf } from '../../engine/judge.js';
import { DAY_MS } from '../time.js';
import { resolveAddress } from './page/resolve-address.js';

const BOOTSTRAP_URL = 'https://data.iana.org/rdap/dns.json';
const HEADERS = {
  accept: 'application/rdap+json, application/json',
  'user-agent': 'url-safety-checker',
};
const REQUEST_LIMIT_MS = 8000;
const MAX_REDIRECTS = 5;
const RETRY_AFTER_MS = 60 * 1000;
const MAX_CACHED_DOMAINS = 50_000;

/** Remembers an answer for a day and a failure for a minute. Callers share one request. */
function remembered(max, ask) {
  const cache = new LRUCache({
    max,
    ttl: DAY_MS,
    ignoreFetchAbort: true,
    async fetchMethod(key, _stale, { options }) {
      const answer = await ask(key).catch(() => undefined);
      if (answer === undefined) options.ttl = RETRY_AFTER_MS;
      return { answer };
    },
  });
  return async (key) => (await cache.fetch(key))?.answer;
}

/** A tenant's age is not its host's, and a familiar site's is of no interest. */
function hasOwnRegistration(address) {
  const { isTenant, isFamiliar } = siteOf(address);
  return !(
    address.isIp ||
    address.isPrivateSuffix ||
    isTenant ||
    isFamiliar ||
    isShortener(address)
  );
}

/** Gives a function from an address to its domain's age in days, or undefined. It never rejects. */
export function createDomainAge(client) {
  async function getJson(url) {
    const deadline = performance.now() + REQUEST_LIMIT_MS;
    let address = parseAddress(url);
    // An answer that could be changed on its way is worth nothing, so no hop may drop https.
    for (let hop = 0; hop <= MAX_REDIRECTS && address?.scheme === 'https'; hop += 1) {
      const { status, body, location } = await client.get(address, { headers: HEADERS, deadline });
      if (location === undefined) return status === 200 ? JSON.parse(body.toString()) : undefined;
      address = resolveAddress(location, address);
    }
    return undefined;
  }

  const registries = remembered(1, async (url) => {
    const { services } = await getJson(url);
    const isSecure = (each) => each.startsWith('https://');
    return new Map(
      services.flatMap(([tlds, urls]) => tlds.map((tld) => [tld, urls.find(isSecure)])),
    );
  });

  const registeredAt = remembered(MAX_CACHED_DOMAINS, async (domain) => {
    const registry = (await registries(BOOTSTRAP_URL))?.get(domain.split('.').at(-1));
    if (!registry) return undefined;
    const { events } = await getJson(`${registry.replace(/\/$/, '')}/domain/${domain}`);
    const registration = events.find(({ eventAction }) => eventAction === 'registration');
    return Date.parse(registration?.eventDate) || undefined;
  });

  return async (address) => {
    const time = hasOwnRegistration(address) ? await registeredAt(address.domain) : undefined;
    return time && Math.max(0, Math.floor((Date.now() - time) / DAY_MS));
  };
}
