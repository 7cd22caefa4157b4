// Where a link led. The first signals read one stop, and the rest the whole journey.

import { displayHost } from '../address/display-host.js';
import { RISKY_FROM } from '../verdict.js';
import { finding } from './findings.js';

const UNDECIDED = 45;
const NEW_DOMAIN_DAYS = 30;
// With these, not even a familiar site's name says where the link ends.
const ALWAYS_DOUBTFUL = new Set(['too-many-redirects', 'opens-payment', 'bad-certificate']);
const OWN_SIGNAL = new Set(['opens-app', 'single-use']);

export function blocklisted({ listing, name }) {
  if (!listing) return null;
  return listing === 'listed'
    ? finding('on-blocklist', 100, { site: name }, { leads: true })
    : finding('near-blocklist', 55, { site: name }, { isWarningSign: true });
}

export function sentFile({ download: kind, site, name, judgement }) {
  if (!kind || site.brand) return null;
  const signal = `${kind}-download`;
  // An app behind an address that looks like a page is how most phone malware arrives.
  const isHiddenApp = kind === 'app' && !site.isFamiliar && !judgement.signals.includes(signal);
  return finding(`sends-${kind}`, isHiddenApp ? 80 : 55, { site: name }, { signal });
}

/** A scam can send our server somewhere harmless, so every address before the last still counts. */
export function riskyHop({ judgement, name, isFirst, isLast }) {
  const { phishingScore, signals, reasonKey, reasonValues } = judgement;
  if (isLast || phishingScore < RISKY_FROM) return null;
  return isFirst
    ? finding(reasonKey, phishingScore, reasonValues, { signal: signals[0] })
    : finding('risky-hop', phishingScore, { site: name });
}

export function newDomain({ stops, domainAgeDays }) {
  if (!(domainAgeDays < NEW_DOMAIN_DAYS)) return null;
  const values = { site: displayHost(stops.at(-1).address.domain), days: NEW_DOMAIN_DAYS };
  return finding('new-domain', 55, values, { isWarningSign: true });
}

/** The doubt, if any, that the way a journey ended leaves about its last stop. */
export function unseenEnd({ stops, ending }) {
  if (ending === 'not-followed') return null;
  const { address, site, name } = stops.at(-1);
  const doubt = (code, more) => finding(code, UNDECIDED, { site: name }, more);
  if (ending === 'loop') return doubt('redirect-loop', { leads: true, risky: undefined });
  if (ALWAYS_DOUBTFUL.has(ending)) return doubt(ending);
  if (ending === 'unreadable-redirect') return doubt('unreachable', { signal: 'page-not-seen' });
  if (ending !== 'arrived' && !site.isFamiliar) {
    return doubt(ending, { signal: OWN_SIGNAL.has(ending) ? ending : 'page-not-seen' });
  }
  // A shortener answers a dead or blocked link with a page of its own.
  const isStillOnShortener = stops.some(
    (stop) => stop.site.isShortener && stop.address.domain === address.domain,
  );
  return isStillOnShortener ? doubt('hidden-destination', { signal: 'shortened-link' }) : null;
}

export function unfamiliarRedirect({ stops }) {
  const start = stops.find(({ site }, index) => {
    const next = stops[index + 1];
    return next && next.site.id !== site.id && !site.isFamiliar && !site.isShortener;
  });
  if (!start) return null;
  const destination = stops[stops.indexOf(start) + 1].name;
  return finding('unfamiliar-redirect', UNDECIDED, { site: start.name, destination });
}
