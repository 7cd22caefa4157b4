// A signal is a function from a subject to a finding, or null. A finding has:
//   signal          its stable code
//   floor           the least score that it allows
//   modelCeiling    optional: the most that the model alone may give
//   points          optional: added to the final score (only the largest counts)
//   unknown, risky  optional: the reason to give when the verdict is that
//   values          optional: for the reason's placeholders

import { siteOf } from '../sites/site-of.js';
import { verdictFor } from '../verdict.js';

export const brandValues = ({ name, domains }) => ({ brand: name, realAddress: domains[0] });

/** What every signal reads, worked out once. `stem` is the part of the host that its owner chose. */
export function subjectFor(address) {
  const { name, subdomain } = address;
  const site = siteOf(address);
  const stem = site.tenant?.label ?? (subdomain ? `${subdomain}.${name}` : name);
  return { address, site, stem: site.isShortener ? '' : stem };
}

/** Strongest first; among equals, in the registry's order. */
export function findingsOf(signals, subject) {
  const findings = [];
  for (const signal of signals) {
    const finding = signal(subject);
    if (finding === null) continue;
    let at = findings.length;
    while (at > 0 && findings[at - 1].floor < finding.floor) at -= 1;
    findings.splice(at, 0, finding);
  }
  return findings;
}

/** Rules bound the model's score and don't add to it, since it has seen the same letters. */
export function weigh(findings, modelsScore) {
  let score = modelsScore;
  let points = 0;
  const signals = [];
  for (const finding of findings) {
    score = Math.min(score, finding.modelCeiling ?? score);
    points = Math.max(points, finding.points ?? 0);
    if (!signals.includes(finding.signal)) signals.push(finding.signal);
  }
  const phishingScore = Math.min(100, Math.max(score, findings[0]?.floor ?? 0) + points);
  const verdict = verdictFor(phishingScore);
  const cause = findings.find((finding) => finding[verdict] !== undefined);
  return { phishingScore, verdict, signals, reasonKey: cause?.[verdict], values: cause?.values };
}
