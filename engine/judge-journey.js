import { displayHost } from './address/display-host.js';
import { parseAddress } from './address/parse-address.js';
import { isWithheld } from './facts/withheld-page.js';
import { judgeLink } from './judge-link.js';
import { withEvidence } from './signals/evidence.js';
import { REASSURING_SIGNALS } from './signals/familiar-site.js';
import { findingsOf, weigh } from './signals/findings.js';
import { PAGE_SIGNALS, ROUTE_SIGNALS, STOP_SIGNALS } from './signals/registry.js';
import { singleUseBy } from './sites/single-use.js';
import { siteOf } from './sites/site-of.js';
import { RISKY_FROM, UNKNOWN_FROM } from './verdict.js';

const SUSPECT_ADDRESS_FROM = 50;
const CORROBORATED = 75;
const KEPT_FROM_EARLIER_STOPS = new Set(['shortened-link', 'wrapped-link']);
const NO_ANSWER = new Set(['unreachable', 'not-public', 'page-withheld', 'opens-app']);

function toStop(hop, index, hops) {
  const judgement = judgeLink(hop.href);
  const address = parseAddress(judgement.finalUrl);
  return {
    ...hop,
    judgement,
    judgeLink,
    leads: hop.leads?.map(judgeLink) ?? [],
    address,
    site: siteOf(address),
    name: displayHost(address.host),
    isFirst: index === 0,
    isLast: index === hops.length - 1,
  };
}

/** Two different warning signs are Risky together. An address that is itself suspect is one. */
function corroborated(findings, last) {
  const signs = new Set(findings.filter((each) => each.isWarningSign).map(({ signal }) => signal));
  const isAddressSuspect = last.judgement.phishingScore >= SUSPECT_ADDRESS_FROM;
  if (signs.size + Number(isAddressSuspect) < 2) return findings;
  return findings.map((each) =>
    each.isWarningSign ? { ...each, floor: Math.max(each.floor, CORROBORATED) } : each,
  );
}

function signalsOf(stops, { signals: found, verdict }) {
  const fromAddresses = stops.flatMap(({ judgement: { signals, phishingScore }, isLast }) =>
    isLast || phishingScore >= RISKY_FROM
      ? signals
      : signals.filter((signal) => KEPT_FROM_EARLIER_STOPS.has(signal)),
  );
  const all = new Set([...found, ...fromAddresses]);
  return [...all].filter((each) => verdict === 'safe' || !REASSURING_SIGNALS.has(each));
}

/** The weightiest finding's reason, unless the last address tells more. */
function reasonOf({ judgement, site, name }, { verdict, cause, reasonKey, values }, wasRead) {
  if (verdict === 'safe' && wasRead && !site.isFamiliar) {
    return { reasonKey: 'page-clear', reasonValues: { site: name } };
  }
  // "It uses a bank's name" tells more than "it did not answer".
  const hasOwnDoubt = judgement.phishingScore >= UNKNOWN_FROM && judgement.reasonKey !== 'unclear';
  const isOutdone =
    judgement.phishingScore >= RISKY_FROM || (hasOwnDoubt && NO_ANSWER.has(reasonKey));
  return cause && (cause.leads || !isOutdone) ? { reasonKey, reasonValues: values } : judgement;
}

/** The first hop on the judged site, which skips the hops that could cloak and keeps its cookies. */
function openingOf(stops) {
  const onSite = stops.filter(({ site }) => site.id === stops.at(-1).site.id);
  const [first, second] = onSite.map(({ address }) => address.href);
  return first.replace(/^http:/, 'https:') === second ? second : first;
}

/**
 * Why the server must not request this hop, as a journey's `ending`; undefined if it may. A scam
 * learns from a request whom it has reached, and a one-time link is spent by it.
 */
export function reasonNotToRequest(hop, evidence) {
  const { judgement, address, site } = toStop(hop, 0, [hop]);
  const isListed = hop.listing === 'listed' || hop.listedLead !== undefined;
  if (isListed || withEvidence(judgement, evidence).phishingScore >= RISKY_FROM)
    return 'not-followed';
  return !site.isShortener && singleUseBy(address) !== null ? 'single-use' : undefined;
}

/**
 * Judges what the server saw on following a link; docs/following-links.md gives the rules.
 *
 * `hops` has one entry for each address in turn, the last of which may never have been requested:
 * its `href`, and where known its `page` (with `isDrawnLater` and `isDisguised`), `download`,
 * `leads` (addresses that it frames or may go to), `opensApp`, `listing` and `listedLead`. `ending`
 * is 'arrived', 'not-followed' or why following stopped. `domainAgeDays` is the age of the last
 * address's domain, where it is known.
 */
export function judgeJourney({ hops, ending: stoppedBy, domainAgeDays }) {
  const stops = hops.map(toStop);
  const last = stops.at(-1);
  const ending = stoppedBy === 'arrived' && isWithheld(last) ? 'page-withheld' : stoppedBy;
  const findings = [];
  for (const stop of stops) findingsOf([...STOP_SIGNALS, ...PAGE_SIGNALS], stop, findings);
  findingsOf(ROUTE_SIGNALS, { stops, ending, domainAgeDays }, findings);

  const weighed = weigh(corroborated(findings, last), last.judgement.phishingScore);
  const wasRead = ending === 'arrived' && last.page !== undefined;
  const { reasonKey, reasonValues } = reasonOf(last, weighed, wasRead);
  // The engine's closing "Only the address was checked" is untrue once the page has been read.
  const { checked, ...otherValues } = reasonValues;
  return {
    ...last.judgement,
    phishingScore: weighed.phishingScore,
    signals: signalsOf(stops, weighed),
    reasonKey,
    reasonValues: wasRead ? otherValues : reasonValues,
    openUrl: openingOf(stops),
  };
}
