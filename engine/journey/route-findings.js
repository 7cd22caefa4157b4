import { RISKY_FROM } from '../verdict.js';
import { finding } from './finding.js';

const UNDECIDED = 45;
// With these, not even a familiar site's name says where the link ends.
const ALWAYS_DOUBTFUL = new Map([
  ['loop', 'redirect-loop'],
  ['too-many-redirects', 'too-many-redirects'],
  ['opens-payment', 'opens-payment'],
  ['bad-certificate', 'bad-certificate'],
]);
const OWN_SIGNAL = new Set(['opens-app', 'single-use']);

/** The doubt, if any, that the way a journey ended leaves about its last stop. */
export function endingDoubt(ending, stops) {
  if (ending === 'not-followed') return null;
  const { address, site, name } = stops.at(-1);
  const doubt = (reasonKey, signal) => finding(reasonKey, UNDECIDED, { site: name }, { signal });
  if (ALWAYS_DOUBTFUL.has(ending)) return doubt(ALWAYS_DOUBTFUL.get(ending));
  if (ending === 'unreadable-redirect') return doubt('unreachable', 'page-not-seen');
  if (ending !== 'arrived' && !site.isFamiliar) {
    return doubt(ending, OWN_SIGNAL.has(ending) ? ending : 'page-not-seen');
  }
  // A shortener answers a dead or blocked link with a page of its own.
  const isStillOnShortener = stops.some(
    (stop) => stop.site.isShortener && stop.address.domain === address.domain,
  );
  return isStillOnShortener ? doubt('hidden-destination', 'shortened-link') : null;
}

/** A scam can send our server somewhere harmless, so every address before the last still counts. */
export function riskyHops(stops) {
  return stops.slice(0, -1).map(({ judgement, name }, index) => {
    const { phishingScore, reasonKey, reasonValues } = judgement;
    if (phishingScore < RISKY_FROM) return null;
    return index === 0
      ? finding(reasonKey, phishingScore, reasonValues, { signal: null })
      : finding('risky-hop', phishingScore, { site: name });
  });
}

export function unfamiliarRedirect(stops) {
  const start = stops.find(({ site }, index) => {
    const next = stops[index + 1];
    return next && next.site.id !== site.id && !site.isFamiliar && !site.isShortener;
  });
  if (!start) return null;
  const destination = stops[stops.indexOf(start) + 1].name;
  return finding('unfamiliar-redirect', UNDECIDED, { site: start.name, destination });
}
