// Evidence is what the phone found in things that never leave it, reduced to
// `{ findings: [code], brand? }`. Each code here is also a signal, and has:
//   floor        the least score that it allows
//   needsBrand   optional: it means nothing without `brand`
//   reason       optional: its reason's key, if that is not the code
//   isTactic     optional: its sentence opens the reason of whichever finding is weightiest
//   isDoubtOnly  optional: any other reason for not being Safe tells more

import { displayHost } from '../address/display-host.js';
import { parseAddress } from '../address/parse-address.js';
import { BRANDS } from '../brands/brand-table.js';
import { TACTIC_CODES } from '../message/tactics.js';
import { verdictFor } from '../verdict.js';
import { REASSURING_SIGNALS } from './familiar-site.js';
import { brandValues } from './findings.js';
import { PAGE_EVIDENCE } from './page.js';

const TACTIC = { floor: 55, reason: 'message-tactic', isTactic: true };

const EVIDENCE = new Map(
  Object.entries({
    // What a message says, and where it sends its reader
    ...Object.fromEntries(TACTIC_CODES.map((code) => [code, TACTIC])),
    'link-not-brands': { floor: 88, needsBrand: true },
    'lure-to-chat': { floor: 84 },
    'personal-number': { floor: 78 },
    'unfamiliar-destination': { floor: 76 },
    'doubtful-wording': { floor: 35, isDoubtOnly: true },

    // What else it holds
    'device-link': { floor: 92 },
    'call-forwarding': { floor: 90 },
    'pay-to-receive': { floor: 90 },
    'app-file': { floor: 72 },
    'asks-payment': { floor: 45 },
    'unclear-link': { floor: 42, isDoubtOnly: true },
    'other-link-doubtful': { floor: 40, isDoubtOnly: true },

    // A sender's display name
    'name-claims-brand': { floor: 87, needsBrand: true },
    'name-claims-authority': { floor: 86 },
    'name-claims-address': { floor: 82 },
    'name-claims-service': { floor: 74 },
    'name-mentions-brand': { floor: 60, needsBrand: true },

    ...PAGE_EVIDENCE,
  }),
);

export const EVIDENCE_CODES = [...EVIDENCE.keys()];
export const BRAND_IDS = BRANDS.map(({ id }) => id);

/** In one order and without repeats, so that the same evidence is always the same text. */
export function toEvidence(findings, brand) {
  const codes = EVIDENCE_CODES.filter((code) => findings.includes(code));
  if (codes.length === 0) return undefined;
  const needsBrand = codes.some((code) => EVIDENCE.get(code).needsBrand);
  return needsBrand ? { findings: codes, brand: brand.id } : { findings: codes };
}

function siteName({ finalUrl, reasonValues }) {
  const address = finalUrl ? parseAddress(finalUrl) : null;
  return address ? displayHost(address.host) : reasonValues.site;
}

/** Adds evidence to a judgement. It can only raise the score; unknown codes count for nothing. */
export function withEvidence(judgement, evidence) {
  if (!evidence) return judgement;
  const brand = BRANDS.find(({ id }) => id === evidence.brand);
  const found = evidence.findings
    .filter((code) => EVIDENCE.has(code) && (brand || !EVIDENCE.get(code).needsBrand))
    .map((code) => ({ code, ...EVIDENCE.get(code) }))
    .sort((one, other) => other.floor - one.floor);
  if (found.length === 0) return judgement;

  const [cause] = found;
  const signals = [...found.map(({ code }) => code), ...judgement.signals];
  const raised = {
    ...judgement,
    phishingScore: Math.max(judgement.phishingScore, cause.floor),
    signals: [...new Set(signals)].filter((signal) => !REASSURING_SIGNALS.has(signal)),
  };
  const verdict = verdictFor(judgement.phishingScore);
  if (verdict === 'risky' || (verdict === 'unknown' && cause.isDoubtOnly)) return raised;

  const tactic = found.find(({ isTactic }) => isTactic)?.code;
  return {
    ...raised,
    reasonKey: cause.reason ?? cause.code,
    reasonValues: {
      site: siteName(judgement),
      ...(brand && brandValues(brand)),
      ...(tactic && { tactic }),
    },
  };
}
