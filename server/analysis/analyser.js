import { parseAddress } from '../../engine/index.js';
import { judgeEmail, judgeJourney, judgeLink } from '../../engine/judge.js';
import { createBlocklist } from '../blocklist/blocklist.js';
import { wrapperLayers } from './wrapper-layers.js';

/**
 * Turns a normalised link or email address into a Judgement. Without `db` there is no blocklist;
 * with `offline` nothing is fetched or resolved. Only tests pass `network`.
 */
export function createAnalyser({ db, offline = false, domainAge = false, network } = {}) {
  const blocklist = db && createBlocklist(db);
  // Imported on demand, so that an offline command starts without the network and HTML libraries.
  const lookUps = offline
    ? null
    : import('./look-ups.js').then(({ createLookUps }) => createLookUps({ domainAge, network }));

  async function withListing(hop) {
    if (!blocklist || (await blocklist.isEmpty())) return hop;
    return { ...hop, listing: await blocklist.listingOf(wrapperLayers(parseAddress(hop.href))) };
  }

  async function analyseLink(target) {
    if (offline) {
      const hop = await withListing({ href: target });
      return hop.listing
        ? judgeJourney({ hops: [hop], ending: 'not-followed' })
        : judgeLink(target);
    }
    const journey = await (await lookUps).follow(target);
    return judgeJourney({ ...journey, hops: await Promise.all(journey.hops.map(withListing)) });
  }

  async function analyseEmail(target) {
    if (offline) return judgeEmail(target);
    const domain = target.slice(target.lastIndexOf('@') + 1);
    return judgeEmail(target, { takesMail: await (await lookUps).takesMail(domain) });
  }

  return {
    analyse: ({ type, target }) => (type === 'email' ? analyseEmail(target) : analyseLink(target)),
    close: async () => (await lookUps)?.close(),
  };
}
