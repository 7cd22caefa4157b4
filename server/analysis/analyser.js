import { judgeEmail, judgeJourney, judgeLink } from '../../engine/judge.js';
import { createListings } from './listings.js';

/**
 * Turns a normalised link or email address into a Judgement. Without `db` there is no blocklist;
 * with `offline` nothing is fetched or resolved. Only tests pass `network`.
 */
export function createAnalyser({ db, offline = false, domainAge = false, network } = {}) {
  const listingsOf = db ? createListings(db) : async () => undefined;
  // Imported on demand, so that an offline command starts without the network and HTML libraries.
  const lookUps = offline
    ? null
    : import('./look-ups.js').then(({ createLookUps }) => createLookUps({ domainAge, network }));

  async function analyseLink({ target, userId, evidence }) {
    if (!offline) {
      return judgeJourney(await (await lookUps).follow(target, { userId, evidence, listingsOf }));
    }
    const listings = await listingsOf({ href: target });
    if (!listings) return judgeLink(target);
    return judgeJourney({ hops: [{ href: target, ...listings }], ending: 'not-followed' });
  }

  async function analyseEmail({ target }) {
    if (offline) return judgeEmail(target);
    const domain = target.slice(target.lastIndexOf('@') + 1);
    return judgeEmail(target, { takesMail: await (await lookUps).takesMail(domain) });
  }

  return {
    analyse: (check) => (check.type === 'email' ? analyseEmail(check) : analyseLink(check)),
    close: async () => (await lookUps)?.close(),
  };
}
