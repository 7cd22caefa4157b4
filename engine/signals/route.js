// Where a link led. The first signals read one stop, and the rest the whole journey.

import { displayHost } from '../address/display-host.js';
import { parseAddress } from '../address/parse-address.js';
import { fileKindOf } from '../facts/file-kind.js';
import { isWithheld } from '../facts/withheld-page.js';
import { looksLikeRedirector } from '../sites/shorteners.js';
import { singleUseBy } from '../sites/single-use.js';
import { RISKY_FROM } from '../verdict.js';
import { sharedHost } from './address/host.js';
import { finding } from './findings.js';

const UNDECIDED = 45;
const NEW_DOMAIN_DAYS = 30;
// With these, not even a familiar site's name says where the link ends.
const ALWAYS_DOUBTFUL = new Set([
  'too-many-redirects',
  'hidden-redirect',
  'opens-payment',
  'bad-certificate',
]);
const OWN_SIGNAL = new Set([...ALWAYS_DOUBTFUL, 'opens-app', 'single-use']);

const nameOf = (href) => displayHost(parseAddress(href).host);

export function blocklisted({ listing, listedLead, name }) {
  if (listing === 'listed' || listedLead) {
    const site = listing === 'listed' ? name : nameOf(listedLead);
    return finding('on-blocklist', 100, { site }, { leads: true });
  }
  return listing ? finding('near-blocklist', 55, { site: name }, { isWarningSign: true }) : null;
}

/** A scam can send our server somewhere harmless, so every address before the last still counts. */
export function riskyHop({ judgement, name, isFirst, isLast }) {
  const { phishingScore, signals, reasonKey, reasonValues } = judgement;
  if (isLast || phishingScore < RISKY_FROM) return null;
  return isFirst
    ? finding(reasonKey, phishingScore, reasonValues, { signal: signals[0] })
    : finding('risky-hop', phishingScore, { site: name });
}

/** A frame, or a jump that the page makes only for some visitors, judged by its address. */
export function riskyLead(stop) {
  // Adverts are framed from odd addresses too, so the model alone counts only on a bare page.
  const counts = ({ phishingScore, reasonKey }) =>
    phishingScore >= RISKY_FROM && (reasonKey !== 'scam-pattern' || isWithheld(stop));
  const lead = stop.leads.find(counts);
  if (!lead) return null;
  const values = { site: stop.name, destination: lead.reasonValues.site };
  return finding('leads-to-scam', lead.phishingScore, values);
}

/** A phone with the app goes there, and not to the web page that we were given in its place. */
export function prefersApp({ opensApp, site, name }) {
  return opensApp && !site.isFamiliar ? finding('opens-app', UNDECIDED, { site: name }) : null;
}

export function sentFile({ stops }) {
  const { download, site, leads } = stops.at(-1);
  const named = stops.map(({ address }) => fileKindOf(address.path));
  const offered = leads.map(({ finalUrl }) => fileKindOf(parseAddress(finalUrl).path));
  const kind = download ?? [...named.slice(0, -1), ...offered].find(Boolean);
  if (!kind || site.brand) return null;
  // An app behind addresses that look like pages is how most phone malware arrives.
  const isHiddenApp = download === 'app' && !site.isFamiliar && !named.includes('app');
  const { name } = stops[named.indexOf(kind)] ?? stops.at(-1);
  return finding(
    `sends-${kind}`,
    isHiddenApp ? 80 : 55,
    { site: name },
    { signal: `${kind}-download` },
  );
}

export function newDomain({ stops, domainAgeDays }) {
  if (!(domainAgeDays < NEW_DOMAIN_DAYS)) return null;
  const values = { site: displayHost(stops.at(-1).address.domain), days: NEW_DOMAIN_DAYS };
  return finding('new-domain', 55, values, { isWarningSign: true });
}

/** Whether a site's name can stand in for a page that we did not see. */
function isVouchedFor({ address, site }, ending) {
  // Anyone can add a token to a link to keep us from following it.
  if (ending === 'single-use' && singleUseBy(address) === 'query') return false;
  if (looksLikeRedirector(address)) return false;
  return site.isFamiliar || (site.isEstablished && ending === 'page-withheld');
}

/** The doubt, if any, that the way a journey ended leaves about its last stop. */
export function unseenEnd({ stops, ending }) {
  if (ending === 'not-followed') return null;
  const last = stops.at(-1);
  const doubt = (code, more) => finding(code, UNDECIDED, { site: last.name }, more);
  if (ending === 'loop') return doubt('redirect-loop', { leads: true, risky: undefined });
  // A shortener answers a dead or blocked link with a page of its own.
  const isStillOnShortener = stops.some(
    ({ site, address }) => site.isShortener && address.domain === last.address.domain,
  );
  const wasShown = ending === 'arrived' || ending === 'page-withheld';
  if (isStillOnShortener && wasShown)
    return doubt('hidden-destination', { signal: 'shortened-link' });
  if (ending === 'arrived') return null;
  if (!ALWAYS_DOUBTFUL.has(ending) && !isStillOnShortener && isVouchedFor(last, ending))
    return null;
  return doubt(ending, { signal: OWN_SIGNAL.has(ending) ? ending : 'page-not-seen' });
}

export function unfamiliarRedirect({ stops }) {
  const start = stops.find(({ site }, index) => {
    const next = stops[index + 1];
    return next && next.site.id !== site.id && !site.isFamiliar && !site.isShortener;
  });
  if (!start) return null;
  const values = { site: start.name, destination: stops[stops.indexOf(start) + 1].name };
  // We do know docs.google.com. What we do not know is who made this page of it.
  if (start.site.tenant?.label === '') {
    const { signal, unknown } = sharedHost(start);
    return { signal, unknown, floor: UNDECIDED, values };
  }
  return finding('unfamiliar-redirect', UNDECIDED, values);
}
