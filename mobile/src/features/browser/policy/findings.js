// What the page script's reports do to the visit. None of them can lower caution.
import { warningFor } from './requests';
import { findingAt, needsWarning, trustIn } from './trust';
import { killView } from './view';

const MOST_FINDINGS = 50;

/** The engine found something in the page as it is drawn. A milder judgement never replaces one. */
export function pageJudged(state, judgement) {
  const { page } = state;
  const old = findingAt(state, page);
  if (old && old.judgement.phishingScore > judgement.phishingScore) return {};

  const others = state.findings.filter((finding) => finding !== old);
  // The oldest stay, so that a page cannot push its finding out by changing its address.
  const findings = [...others.slice(0, MOST_FINDINGS - 1), { place: page, judgement }];
  const next = { ...state, findings };
  if (!needsWarning(next, page)) return { findings };
  const prompt = { ...warningFor(next, page), wasOpen: true };
  return { findings, ...killView(state), page: null, failure: null, prompt };
}

/** A field for a secret took the focus. `kind` is 'unseen' where the script cannot see the field. */
export function secretFocused(state, kind) {
  const { page, allowedSecrets } = state;
  const isAllowed = allowedSecrets.some((one) => one.siteId === page.siteId && one.kind === kind);
  const isExpected = page.isFamiliar && trustIn(state, page) === 'trusted';
  // No website has any use for a UPI PIN.
  if (kind !== 'upiPin' && (isAllowed || isExpected)) return {};
  const isOutranked = page.focusedSecret && (kind === 'unseen' || page.focusedSecret === 'upiPin');
  return isOutranked ? {} : { page: { ...page, focusedSecret: kind } };
}

export const personTyped = ({ hasTyped }) => (hasTyped ? {} : { hasTyped: true });
