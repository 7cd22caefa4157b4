import { parseAddress } from '../../engine/index.js';
import { brandOwning, isShortener, siteOf } from '../../engine/judge.js';
import { prepared } from '../database/prepared.js';
import { hostFingerprint, neighbourFingerprint, pageFingerprint } from './fingerprints.js';

/** How long a server trusts having found the list empty, which spares each check a query. */
export const EMPTY_TRUSTED_MS = 100;
const MAX_QUERY_PARAMETERS = 12;
const MAX_SUBDOMAIN_LEVELS = 6;
const SLOTS = Array.from({ length: 12 }, (_, index) => index);

const entries = (db) => db.selectFrom('blocklistEntries').select('fingerprint');
const selectAmong = prepared((db, slot) =>
  entries(db).where(
    'fingerprint',
    'in',
    SLOTS.map((index) => slot[index]),
  ),
);

/** One fixed query serves every address: most need it once, and spare slots repeat a value. */
async function storedAmong(db, fingerprints) {
  const stored = new Set();
  for (let start = 0; start < fingerprints.length; start += SLOTS.length) {
    const values = SLOTS.map((index) => fingerprints[start + index] ?? fingerprints[start]);
    for (const row of await selectAmong(db, values)) stored.add(row.fingerprint);
  }
  return stored;
}

/** The query and its beginnings, so that adding "&utm_source=sms" escapes no entry. */
function queriesOf({ query }) {
  const parameters = query.split('&', MAX_QUERY_PARAMETERS);
  const beginnings = parameters.map((_, index) => parameters.slice(0, index + 1).join('&'));
  return [...new Set(['', ...beginnings, query])];
}

function hostsOf({ host, domain, subdomain }) {
  const labels = subdomain === '' ? [] : subdomain.split('.').slice(-MAX_SUBDOMAIN_LEVELS);
  const parents = labels.map((_, index) => [...labels.slice(index), domain].join('.'));
  return [...new Set([host, ...parents, domain])];
}

/** False where `host` is shared, and the address is only one tenant's page or short link on it. */
const answersFor = (host, address) =>
  !isShortener(address) && siteOf(parseAddress(`https://${host}/`)).id === siteOf(address).id;

/** Each entry that could concern the address, the strongest first. `applies` runs only on a hit. */
function candidatesFor(address) {
  const { host } = address;
  const isSmallSite = () => !siteOf(address).isFamiliar && answersFor(host, address);
  return [
    ...queriesOf(address).map((query) => ({
      fingerprint: pageFingerprint({ ...address, query }),
      listing: 'listed',
      applies: () => true,
    })),
    ...hostsOf(address).map((each) => ({
      fingerprint: hostFingerprint(each),
      listing: 'listed',
      applies: () => !brandOwning(address) && answersFor(each, address),
    })),
    {
      fingerprint: pageFingerprint({ host, path: '/', query: '' }),
      listing: 'listed',
      applies: isSmallSite,
    },
    { fingerprint: neighbourFingerprint(host), listing: 'neighbour', applies: isSmallSite },
  ];
}

export function createBlocklist(db) {
  let hasEntries = false;
  let foundEmptyAt = -Infinity;

  return {
    async isEmpty() {
      const now = performance.now();
      if (!hasEntries && now - foundEmptyAt >= EMPTY_TRUSTED_MS) {
        hasEntries = (await entries(db).limit(1).executeTakeFirst()) !== undefined;
        foundEmptyAt = now;
      }
      return !hasEntries;
    },

    /** 'listed', 'neighbour' (another page of the same small site is listed) or undefined. */
    async listingOf(addresses) {
      const candidates = addresses.flatMap(candidatesFor);
      const stored = await storedAmong(
        db,
        candidates.map(({ fingerprint }) => fingerprint),
      );
      const listings = candidates
        .filter(({ fingerprint, applies }) => stored.has(fingerprint) && applies())
        .map(({ listing }) => listing);
      return listings.includes('listed') ? 'listed' : listings[0];
    },
  };
}
