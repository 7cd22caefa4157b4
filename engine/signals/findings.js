// A signal is a function from a subject to a finding, or null. A finding has:
//   signal          its stable code
//   floor           the least score that it allows
//   modelCeiling    optional: the most that the model alone may give
//   points          optional: added to the final score (only the largest counts)
//   isWarningSign   optional: it points to a scam, rather than only keeping us from deciding
//   leads           optional: its reason comes before those of stronger findings
//   unknown, risky  optional: the reason to give when the verdict is that
//   values          optional: for the reason's placeholders

import { siteOf } from '../sites/site-of.js';
import { verdictFor } from '../verdict.js';

export const brandValues = ({ name, domains }) => ({ brand: name, realAddress: domains[0] });

/** A finding whose reason, at either verdict, has the name of its signal. */
export const finding = (code, floor, values, more) => ({
  signal: code,
  floor,
  unknown: code,
  risky: code,
  values,
  ...more,
});

/** What every signal reads, worked out once. `stem` is the part of the host that its owner chose. */
export function subjectFor(address) {
  const { name, subdomain } = address;
  const site = siteOf(address);
  const stem = site.tenant?.label ?? (subdomain ? `${subdomain}.${name}` : name);
  return { address, site, stem: site.isShortener || site.isUnconfirmed ? '' : stem };
}

/** Adds what the signals find to `findings`: strongest first, and among equals in their order. */
export function findingsOf(signals, subject, findings = []) {
  for (const signal of signals) {
    const found = signal(subject);
    if (found === null) continue;
    let at = findings.length;
    while (at > 0 && findings[at - 1].floor < found.floor) at -= 1;
    findings.splice(at, 0, found);
  }
  return findings;
}

/**
 * Rules bound the model's score and don't add to it, since it has seen the same letters. `cause` is
 * the finding whose reason is given, if any has one for the verdict.
 */
export function weigh(findings, modelsScore) {
  let score = modelsScore;
  let floor = 0;
  let points = 0;
  const signals = [];
  for (const found of findings) {
    score = Math.min(score, found.modelCeiling ?? score);
    floor = Math.max(floor, found.floor);
    points = Math.max(points, found.points ?? 0);
    if (!signals.includes(found.signal)) signals.push(found.signal);
  }
  const phishingScore = Math.min(100, Math.max(score, floor) + points);
  const verdict = verdictFor(phishingScore);
  const causes = findings.filter((found) => found[verdict] !== undefined);
  const cause = causes.find(({ leads }) => leads) ?? causes[0];
  const reasonKey = cause?.[verdict];
  return { phishingScore, verdict, signals, cause, reasonKey, values: cause?.values };
}
