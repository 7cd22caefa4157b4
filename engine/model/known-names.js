import { lookUp } from './name-table.js';

export const LIST_KINDS = [
  'shortener',
  'free-mail',
  'disposable-mail',
  'subdomain-host',
  'dynamic-dns',
  'file-host',
  'platform',
  'landing-host',
  'bank',
  'trusted-sender',
];
export const LIST_BIT = Object.fromEntries(LIST_KINDS.map((kind, at) => [kind, 1 << at]));

/** The last rank bucket. Its many hosts are kept in the rough table, which may match by chance. */
export const TAIL_RANK = 500000;
export const SPACES = { host: 1, site: 2, name: 3 };

export const withoutWww = (host) => (host.startsWith('www.') ? host.slice(4) : host);

/** Reads what the reference lists say about a name from the tables that training packed. */
export function createKnownNames({ exact, facts, rough }) {
  // One check asks several things of the same host in a row.
  let latestHost, latestFacts;
  function factsOf(host) {
    if (host !== latestHost) latestFacts = facts[lookUp(exact, withoutWww(host), SPACES.host)];
    latestHost = host;
    return latestFacts;
  }
  return {
    /** The rank bucket of this very host, or 0. A popular tenant does not lift its parent. */
    popularityOf: (host) =>
      factsOf(host).rank || (lookUp(rough, withoutWww(host), SPACES.host) === 1 ? TAIL_RANK : 0),
    /** Whether the reference list of this kind (see LIST_KINDS) holds this very host. */
    isListedAs: (kind, host) => (factsOf(host).lists & LIST_BIT[kind]) !== 0,
    /** 1 to 3 where some host of the site is more popular than the domain itself, else 0. */
    subdomainFameOf: (domain) => lookUp(rough, domain, SPACES.site),
    /** 2 or 3 where a popular site has this name under any suffix, else 0. */
    nameFameOf: (name) => lookUp(rough, name, SPACES.name),
  };
}
