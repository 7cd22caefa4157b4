import { percentDecode } from '../../engine/index.js';
import { prepared } from '../database/prepared.js';
import {
  beginningFingerprint,
  hostFingerprint,
  neighbourFingerprint,
  pageFingerprint,
  parametersOf,
} from './fingerprints.js';
import { hostCovers, isOnSmallSite, pageCovers } from './reach.js';

/** How long a server trusts having found the list empty, which spares each check a query. */
export const EMPTY_TRUSTED_MS = 100;
const MAX_PARAMETERS_AS_WRITTEN = 12;
const MAX_SUBDOMAIN_LEVELS = 6;
const SLOTS = Array.from({ length: 12 }, (_, index) => index);

const entries = (db) => db.selectFrom('blocklistEntries').select('fingerprint');
const selectAny = prepared((db) => entries(db).limit(1));
const selectAmong = prepared((db, slot) =>
  entries(db).where(
    'fingerprint',
    'in',
    SLOTS.map((index) => slot[index]),
  ),
);

/** Keeps the candidates whose fingerprint is stored. Spare slots of the query repeat a value. */
async function storedAmong(db, candidates, fingerprintOf) {
  const fingerprints = candidates.map(fingerprintOf);
  const stored = new Set();
  for (let start = 0; start < fingerprints.length; start += SLOTS.length) {
    const values = SLOTS.map((index) => fingerprints[start + index] ?? fingerprints[start]);
    for (const row of await selectAmong(db, values)) stored.add(row.fingerprint);
  }
  return candidates.filter((_, index) => stored.has(fingerprints[index]));
}

function hostsOf({ host, domain, subdomain }) {
  const labels = subdomain === '' ? [] : subdomain.split('.').slice(-MAX_SUBDOMAIN_LEVELS);
  const parents = labels.map((_, index) => [...labels.slice(index), domain].join('.'));
  return [...new Set([host, ...parents, domain])];
}

/** 0.1.0 stored a query as it was written, so its entries match only a query that begins alike. */
function beginningsAsWritten({ query }) {
  const written = query.slice(1).split('&').map(percentDecode);
  const beginnings = written
    .slice(0, MAX_PARAMETERS_AS_WRITTEN)
    .map((_, index) => written.slice(0, index + 1));
  return [[], ...beginnings, written];
}

/** Tries the address's parameters in every selection that some entry begins with. */
async function isPageListed(db, address) {
  async function isAnyListed(page, selections) {
    const listed = await storedAmong(db, selections, (some) => pageFingerprint(page, some));
    return listed.some((some) => pageCovers(some, address));
  }

  if (await isAnyListed(address, beginningsAsWritten(address))) return true;
  // A link copied from a feed keeps the escapes that importing the feed took out.
  const page = { host: address.host, path: address.path.replace(/&(?:amp;)+/g, '&') };
  const parameters = parametersOf(address);
  for (let begun = [[]]; begun.length > 0;) {
    const longer = begun.flatMap((some) =>
      parameters.slice(parameters.indexOf(some.at(-1)) + 1).map((next) => [...some, next]),
    );
    if (await isAnyListed(page, [...begun, ...longer])) return true;
    begun = await storedAmong(db, longer, (some) => beginningFingerprint(page, some));
  }
  return false;
}

const SOME_PAGE = Symbol('any page of the host');

/** One query answers for nearly every address, as few are on a host that has a listed page. */
async function listingOf(db, address) {
  const found = await storedAmong(db, [SOME_PAGE, ...hostsOf(address)], (host) =>
    host === SOME_PAGE ? neighbourFingerprint(address.host) : hostFingerprint(host),
  );
  if (found.some((host) => host !== SOME_PAGE && hostCovers(host, address))) return 'listed';
  if (!found.includes(SOME_PAGE)) return undefined;
  if (await isPageListed(db, address)) return 'listed';
  if (!isOnSmallSite(address)) return undefined;
  const frontPage = { host: address.host, path: '/' };
  const listed = await storedAmong(db, [frontPage], (page) => pageFingerprint(page, []));
  return listed.length > 0 ? 'listed' : 'neighbour';
}

export function createBlocklist(db) {
  let hasEntries = false;
  let askedAt = -Infinity;
  let asking;

  return {
    async isEmpty() {
      if (hasEntries) return false;
      if (performance.now() - askedAt >= EMPTY_TRUSTED_MS) {
        askedAt = performance.now();
        asking = selectAny(db);
      }
      hasEntries = (await asking).length > 0;
      return !hasEntries;
    },

    /** 'listed', 'neighbour' (another page of the same small site is listed) or undefined. */
    async listingOf(addresses) {
      const listings = await Promise.all(addresses.map((address) => listingOf(db, address)));
      return listings.includes('listed') ? 'listed' : listings.find(Boolean);
    },
  };
}
