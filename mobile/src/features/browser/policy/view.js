import { needsLookOnly } from './standing';

const LOADING = {
  isLoading: true,
  progress: 0,
  failure: null,
  prompt: null,
  isOwnLoad: true,
  wasAsked: true,
};

/** iOS fixes whether scripts run when the view is made, so each change of mode is a new view. */
export function freshView(state, place, isLookOnly) {
  return {
    ...LOADING,
    view: { id: (state.view?.id ?? 0) + 1, url: place.url, loads: 0, isLookOnly, isLive: true },
    page: null,
    heading: place,
    isCovered: true,
    canGoBack: false,
    canGoForward: false,
  };
}

/** Ends the page and its scripts at once. */
export const killView = ({ view }) => ({
  view: view && { ...view, isLive: false },
  isLoading: false,
  canGoBack: false,
  canGoForward: false,
});

/** Loads a place that has been screened. A new view has no history, so the page left is noted. */
export function openPlace(state, place, isLookOnly = needsLookOnly(state, place)) {
  const { view, page } = state;
  if (!view?.isLive || view.isLookOnly !== isLookOnly) {
    const isLeaving = page && page.href !== place.href;
    const left = isLeaving ? [{ place: page, isLookOnly: view.isLookOnly }] : [];
    return { ...freshView(state, place, isLookOnly), earlier: [...state.earlier, ...left] };
  }
  // The native view ignores a source that it is already showing.
  if (page?.url === place.url) return { ...LOADING, heading: place, command: 'reload' };
  return { ...LOADING, heading: place, view: { ...view, url: place.url, loads: view.loads + 1 } };
}

/** Returns to a place in a new view. What was look-only stays so, until it is unlocked. */
export function reopen(state, place, wasLookOnly) {
  const isStillLocked = wasLookOnly && !state.unlocked.includes(place.siteId);
  return freshView(state, place, isStillLocked || needsLookOnly(state, place));
}
