// What the visit knows about a place, and so what its page may do. A `judgement` is a server's check
// or the engine's own, and a `finding` is `{ place, judgement }` for a page as the phone drew it.

const newest = (list, isWanted) => list.filter(isWanted).pop();

// One bad page says nothing about the rest of a familiar site.
const reaches = (from, place) =>
  from.isFamiliar ? from.href === place.href : from.siteId === place.siteId;

const isMild = ({ verdict }) => verdict === 'safe' || verdict === 'unknown';

function riskyCheckOf({ checks }, place) {
  return newest(
    checks,
    ({ verdict, requested, judged }) =>
      verdict === 'risky' && (reaches(requested, place) || reaches(judged, place)),
  );
}

/** What was found in this very page as it was drawn. */
export const findingAt = ({ findings }, place) =>
  findings.find((finding) => finding.place.href === place.href);

/** Whether this page, or another of the same unfamiliar site, showed a warning sign. */
export const isSuspect = ({ findings }, place) =>
  findings.some((finding) => reaches(finding.place, place));

/**
 * The judgement that makes the place Risky, or null. A later, milder one does not lift it. The
 * server's covers the site; the phone's may be a false alarm, so it covers only the page.
 */
export function riskOf(state, place) {
  const drawn = findingAt(state, place)?.judgement;
  const own = [drawn, place.judgement].find((judgement) => judgement?.verdict === 'risky');
  return riskyCheckOf(state, place) ?? own ?? null;
}

/** The Risky judgement of the link that led here, if the page is, or was, locked because of it. */
export function inheritedRiskOf({ view, lockedFor, unlocked }, place) {
  if (view?.isLookOnly) return lockedFor;
  return unlocked.find((one) => one.isInherited && reaches(one.place, place))?.judgement ?? null;
}

export const isUnlocked = ({ unlocked }, place) =>
  unlocked.some((one) => one.place.siteId === place.siteId);

/** The judgement for which the place may only be looked at, or null. */
export const reasonToLock = (state, place) =>
  isUnlocked(state, place) ? null : riskOf(state, place);

/** Whether the place must wait behind the full-screen warning. */
export function needsWarning(state, place) {
  const isSeenThrough = state.view?.isLookOnly && state.lookedAt.includes(place.siteId);
  return reasonToLock(state, place) !== null && !isSeenThrough;
}

/** The Safe or Unknown check of this very page. */
export const checkOfPage = ({ checks }, place) =>
  newest(checks, (check) => isMild(check) && check.pages.includes(place.href));

export const checksOfSite = ({ checks }, place) =>
  checks.filter((check) => isMild(check) && check.judged.siteId === place.siteId);

export const isSiteFoundSafe = (state, place) =>
  checksOfSite(state, place).some(({ verdict }) => verdict === 'safe');

/**
 * A 'risky' page may never pay, call or hand off. A 'trusted' one may do what the person taps for.
 * An 'unproven' one works, but gets no dialog, upload or document.
 */
export function trustIn(state, place) {
  if (riskOf(state, place) ?? inheritedRiskOf(state, place)) return 'risky';
  if (isSuspect(state, place)) return 'unproven';
  if (place.isFamiliar) return 'trusted';
  const isDoubted = checkOfPage(state, place)?.verdict === 'unknown';
  return isSiteFoundSafe(state, place) && !isDoubted ? 'trusted' : 'unproven';
}

/** Whose request it is: the page's, or before there is one, that of the address being loaded. */
export const askingPlace = ({ page, destination, start }) => page ?? destination ?? start;
