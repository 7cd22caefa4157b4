import { displayHost } from './address/display-host.js';
import { parseAddress } from './address/parse-address.js';
import { judgeLink } from './judge-link.js';
import { findingsOf, weigh } from './signals/findings.js';
import { PAGE_EVIDENCE } from './signals/page.js';
import { PAGE_SIGNALS } from './signals/registry.js';
import { siteOf } from './sites/site-of.js';
import { UNKNOWN_FROM, verdictFor } from './verdict.js';

/** A page on its own, as the one stop of a journey. */
export const stopOfPage = (address, page) => ({
  page,
  address,
  site: siteOf(address),
  name: displayHost(address.host),
  judgement: judgeLink(address.href),
  judgeLink,
  isLast: true,
});

/** A finding travels under codes that give its verdict, and say no more than was found. */
function evidenceCodesOf({ signal, floor, brand }) {
  const vague = brand ? 'poses-as-brand' : 'doubtful-page';
  const code = floor >= PAGE_EVIDENCE[signal]?.floor ? signal : vague;
  return verdictFor(PAGE_EVIDENCE[code].floor) === verdictFor(floor) ? [code] : [code, 'scam-page'];
}

/**
 * Judges a page as the phone drew it, from its summary. Null if nothing was found, which is not the
 * same as Safe. Otherwise `{ phishingScore, verdict, signals, reasonKey, reasonValues }`, the
 * `brand` that it poses as (or null), and the `evidence` to send with a check.
 */
export function judgePage(href, page) {
  const address = parseAddress(href);
  if (address === null) return null;
  const findings = findingsOf(PAGE_SIGNALS, stopOfPage(address, page)).filter(
    ({ floor }) => floor >= UNKNOWN_FROM,
  );
  if (findings.length === 0) return null;

  const { phishingScore, verdict, signals, reasonKey, values } = weigh(findings, 0);
  const brand = findings.find((each) => each.brand)?.brand ?? null;
  const codes = [...new Set(findings.flatMap(evidenceCodesOf))];
  const evidence = { findings: codes, ...(brand && { brand: brand.id }) };
  return { phishingScore, verdict, signals, reasonKey, reasonValues: values, brand, evidence };
}
