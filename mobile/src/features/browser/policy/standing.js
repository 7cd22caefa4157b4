// One bad page says nothing about the rest of a familiar site.
const condemns = (checked, place) =>
  checked.isFamiliar ? checked.href === place.href : checked.siteId === place.siteId;

const newest = (checks, isWanted) => checks.filter(isWanted).pop();

/** The server's Risky check that covers this place. A later, milder one does not lift it. */
export function riskyCheckOf({ checks }, place) {
  return newest(
    checks,
    ({ verdict, requested, judged }) =>
      verdict === 'risky' && (condemns(requested, place) || condemns(judged, place)),
  );
}

/** Why the place is Risky, by the server's word or the phone's; null if it is not. */
export const findingAgainst = (state, place) => riskyCheckOf(state, place) ?? place.finding;

export const impostorAt = ({ impostors }, place) =>
  impostors.find(({ siteId }) => siteId === place.siteId);

export const needsLookOnly = (state, place) =>
  Boolean(findingAgainst(state, place)) && !state.unlocked.includes(place.siteId);

/** Whether the place must wait behind the full-screen warning. */
export function needsWarning(state, place) {
  const isSeenThrough = state.view?.isLookOnly && state.accepted.includes(place.siteId);
  return needsLookOnly(state, place) && !isSeenThrough;
}

/** A page that may not even ask to open another app. */
export function isDistrusted(state, place) {
  return (
    state.view.isLookOnly ||
    state.unlocked.includes(place.siteId) ||
    Boolean(findingAgainst(state, place) ?? impostorAt(state, place))
  );
}

/** The Safe or Unknown check that speaks for this place: its own, or else its site's. */
export function mildCheckOf({ checks }, place) {
  const ofSite = checks.filter(
    ({ verdict, judged }) => verdict && verdict !== 'risky' && judged.siteId === place.siteId,
  );
  return newest(ofSite, ({ judged }) => judged.href === place.href) ?? ofSite.pop();
}

export const lastCheckAskedAt = ({ checks }, place) =>
  newest(checks, ({ requested }) => requested.siteId === place.siteId);
