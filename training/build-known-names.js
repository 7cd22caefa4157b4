import { parseAddress } from '../engine/address/parse-address.js';
import {
  LIST_BIT,
  LIST_KINDS,
  SPACES,
  TAIL_RANK,
  withoutWww,
} from '../engine/model/known-names.js';
import { buildNameTable } from './build-name-table.js';
import { readList } from './data-folder.js';

// 30 bits a name where a match can grant trust, and 12 where it is only a hint to the model.
const EXACT_DIGITS = 5;
const ROUGH_DIGITS = 2;

const fameOf = (rank) => (rank <= 10000 ? 3 : rank < TAIL_RANK ? 2 : 1);

function keepBest(ranks, key, rank) {
  if (!(ranks.get(key) <= rank)) ranks.set(key, rank);
}

function readLists(folder) {
  const lists = new Map();
  for (const kind of LIST_KINDS) {
    for (const line of readList(folder, kind)) {
      const address = parseAddress(`https://${line}/`);
      if (!address) continue;
      const host = withoutWww(address.host);
      lists.set(host, (lists.get(host) ?? 0) | LIST_BIT[kind]);
    }
  }
  return lists;
}

function buildExact(hostRanks, lists) {
  const facts = [{ rank: 0, lists: 0 }];
  const values = new Map();
  const topHosts = [...hostRanks.keys()].filter((host) => hostRanks.get(host) < TAIL_RANK);
  const entries = [...new Set([...topHosts, ...lists.keys()])].map((name) => {
    const fact = { rank: hostRanks.get(name) ?? 0, lists: lists.get(name) ?? 0 };
    const key = `${fact.rank} ${fact.lists}`;
    if (!values.has(key)) values.set(key, facts.push(fact) - 1);
    return { name, space: SPACES.host, value: values.get(key) };
  });
  return { facts, exact: buildNameTable(entries, EXACT_DIGITS) };
}

/** Packs the reference lists for `createKnownNames`. `popular` holds `{ address, rank }`. */
export function buildKnownNames(folder, popular) {
  const [hostRanks, siteRanks, nameRanks] = [new Map(), new Map(), new Map()];
  for (const { address, rank } of popular) {
    keepBest(hostRanks, withoutWww(address.host), rank);
    keepBest(siteRanks, address.domain, rank);
    if (rank < TAIL_RANK && !address.isPrivateSuffix) keepBest(nameRanks, address.name, rank);
  }
  const outshinesDomain = ([domain, rank]) =>
    !hostRanks.has(domain) || fameOf(rank) > fameOf(hostRanks.get(domain));
  const entriesOf = (ranks, space) =>
    ranks.map(([name, rank]) => ({ name, space, value: fameOf(rank) }));
  const rough = [
    ...entriesOf(
      [...hostRanks].filter(([, rank]) => rank >= TAIL_RANK),
      SPACES.host,
    ),
    ...entriesOf([...siteRanks].filter(outshinesDomain), SPACES.site),
    ...entriesOf([...nameRanks], SPACES.name),
  ];
  return {
    ...buildExact(hostRanks, readLists(folder)),
    rough: buildNameTable(rough, ROUGH_DIGITS),
  };
}
