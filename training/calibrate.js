import { createLinkJudge } from '../engine/judge-link.js';
import { scoreFor } from '../engine/model/scorer.js';
import { verdictFor } from '../engine/verdict.js';

// Shares of held-out benign rows, a little inside the required 85% and 0.5%.
const TARGETS = { safe: 0.851, risky: 0.0043 };
const ROWS_PER_SITE = 10;

/** Keeps one much-listed site from deciding a threshold. */
export function capPerSite(heldOut) {
  const seen = new Map();
  return heldOut.filter(({ parts: { domain } }) => {
    seen.set(domain, (seen.get(domain) ?? 0) + 1);
    return seen.get(domain) <= ROWS_PER_SITE;
  });
}

/**
 * The rows with the whole engine's verdicts. A row that has a held-out `margin` is scored by it;
 * other rows, and addresses wrapped inside a row, by `marginFor`.
 */
export function withVerdicts(rows, marginFor, thresholds) {
  return rows.map(({ url, kind, source, margin }) => {
    const judge = createLinkJudge((address) => {
      const isHeldOut = margin !== undefined && address.href === url;
      return scoreFor(isHeldOut ? margin : marginFor(address), thresholds);
    });
    return { url, kind, source, verdict: verdictFor(judge(url).phishingScore) };
  });
}

/** Bisects both thresholds at once, until the whole engine meets TARGETS on the benign rows. */
export function fitThresholds(heldOut, marginFor) {
  const benign = heldOut.filter(({ label }) => label === 0);
  const margins = Int32Array.from(benign, ({ margin }) => margin).sort();
  const quantile = (share) => margins[Math.floor(share * (margins.length - 1))];
  const unknown = { low: quantile(0.7), high: quantile(0.95) + 1 };
  const risky = { low: Math.max(quantile(0.98), unknown.high) + 1, high: quantile(0.9995) + 3 };
  const middleOf = ({ low, high }) => Math.ceil((low + high) / 2);
  while (unknown.high - unknown.low > 1 || risky.high - risky.low > 1) {
    const tried = { unknownFrom: middleOf(unknown), riskyFrom: middleOf(risky) };
    const judged = withVerdicts(benign, marginFor, tried);
    const share = (wanted) =>
      judged.filter(({ verdict }) => verdict === wanted).length / judged.length;
    unknown[share('safe') >= TARGETS.safe ? 'high' : 'low'] = tried.unknownFrom;
    risky[share('risky') <= TARGETS.risky ? 'high' : 'low'] = tried.riskyFrom;
  }
  return { unknownFrom: unknown.high, riskyFrom: risky.high };
}
