import { displayHost } from '../address/display-host.js';
import { parseAddress } from '../address/parse-address.js';
import { judgeLink } from '../judge-link.js';
import { siteOf } from '../sites/site-of.js';
import { RISKY_FROM, UNKNOWN_FROM, verdictFor } from '../verdict.js';
import { findingsAt, newDomain } from './page-findings.js';
import { endingDoubt, riskyHops, unfamiliarRedirect } from './route-findings.js';

const SUSPECT_ADDRESS_FROM = 50;
const CORROBORATED = 75;
const ROUTE_SIGNALS = new Set(['shortened-link', 'wrapped-link']);
const REASSURING_SIGNALS = new Set(['official-site', 'closed-registry', 'well-known-site']);
const NO_ANSWER = new Set(['unreachable', 'not-public']);

function toStop(hop) {
  const judgement = judgeLink(hop.href);
  const address = parseAddress(judgement.finalUrl);
  return { ...hop, judgement, address, site: siteOf(address), name: displayHost(address.host) };
}

/** Two different warning signs are Risky together. An address that is itself suspect is one. */
function corroborated(findings, last) {
  const signs = new Set(findings.filter((each) => each.isWarningSign).map(({ signal }) => signal));
  const isAddressSuspect = last.judgement.phishingScore >= SUSPECT_ADDRESS_FROM;
  if (signs.size + Number(isAddressSuspect) < 2) return findings;
  return findings.map((each) =>
    each.isWarningSign ? { ...each, score: Math.max(each.score, CORROBORATED) } : each,
  );
}

function signalsOf(stops, findings, verdict) {
  const fromAddresses = stops.flatMap(({ judgement: { signals, phishingScore } }, index) =>
    index === stops.length - 1 || phishingScore >= RISKY_FROM
      ? signals
      : signals.filter((signal) => ROUTE_SIGNALS.has(signal)),
  );
  const all = new Set([...findings.map(({ signal }) => signal), ...fromAddresses]);
  return [...all].filter((each) => each && (verdict === 'safe' || !REASSURING_SIGNALS.has(each)));
}

/** The weightiest finding that by itself gives the verdict; failing that, the address's reason. */
function reasonOf({ judgement, site, name }, findings, verdict, ending) {
  const listed = findings.find(({ reasonKey }) => reasonKey === 'on-blocklist');
  if (listed) return listed;
  if (judgement.phishingScore >= RISKY_FROM) return judgement;
  const isClear = verdict === 'safe' && ending === 'arrived' && !site.isFamiliar;
  if (isClear) return { reasonKey: 'page-clear', reasonValues: { site: name } };
  const deciding = findings.find(({ score }) => verdictFor(score) === verdict);
  // "It uses a bank's name" tells more than "it did not answer".
  const hasOwnDoubt = judgement.phishingScore >= UNKNOWN_FROM && judgement.reasonKey !== 'unclear';
  const isOutdone = hasOwnDoubt && NO_ANSWER.has(deciding?.reasonKey);
  return deciding && !isOutdone ? deciding : judgement;
}

/**
 * Judges what the server saw on following a link; docs/following-links.md gives the rules.
 *
 * `hops` has one `{ href, page?, download?, listing? }` for each address in turn, the last of which
 * may never have been requested. `ending` is 'arrived', 'not-followed' (offline) or why following
 * stopped. `domainAgeDays` is the age of the last address's domain, where it is known.
 */
export function judgeJourney({ hops, ending, domainAgeDays }) {
  const stops = hops.map(toStop);
  const last = stops.at(-1);
  const doubt = endingDoubt(ending, stops);
  const seen = [...stops.flatMap(findingsAt), ...riskyHops(stops), newDomain(last, domainAgeDays)];
  const weightiestFirst =
    ending === 'loop' ? [doubt, ...seen] : [...seen, doubt, unfamiliarRedirect(stops)];
  const findings = corroborated(weightiestFirst.filter(Boolean), last);

  const phishingScore = Math.max(
    last.judgement.phishingScore,
    ...findings.map(({ score }) => score),
  );
  const verdict = verdictFor(phishingScore);
  const { reasonKey, reasonValues } = reasonOf(last, findings, verdict, ending);
  // The engine's closing "Only the address was checked" is untrue once the page has been read.
  const { checked, ...otherValues } = reasonValues;
  return {
    ...last.judgement,
    phishingScore,
    signals: signalsOf(stops, findings, verdict),
    reasonKey,
    reasonValues: ending === 'arrived' ? otherValues : reasonValues,
  };
}
