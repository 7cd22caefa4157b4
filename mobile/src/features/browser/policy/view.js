import { isUnlocked, reasonToLock } from './trust';

const LONGEST_TRAIL = 50;

const LOADING = {
  isLoading: true,
  progress: 0,
  failure: null,
  prompt: null,
  wasAsked: true,
  isGoingBack: false,
};

/**
 * iOS fixes whether scripts run when the view is made, so each change of mode is a new view.
 * `lockedFor` is the judgement that makes it look-only, or null.
 */
export function freshView(state, place, lockedFor) {
  const id = (state.view?.id ?? 0) + 1;
  const isRepeat = state.trail.at(-1)?.place.href === place.href;
  return {
    ...LOADING,
    view: { id, url: place.url, loads: 0, isLookOnly: lockedFor !== null, isLive: true },
    lockedFor,
    trail: isRepeat ? state.trail.slice(0, -1) : state.trail,
    page: null,
    destination: place,
    isCovered: true,
    isUnnamed: false,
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

/** Loads a place that has been screened. */
export function openPlace(state, place, lockedFor = state.lockedFor) {
  const { view, page } = state;
  if (!view?.isLive || view.isLookOnly !== (lockedFor !== null)) {
    return freshView(state, place, lockedFor);
  }
  const loading = { ...LOADING, destination: place, lockedFor };
  // The native view ignores a source that it is already showing.
  if (page?.url === place.url) return { ...loading, command: 'reload' };
  return { ...loading, view: { ...view, url: place.url, loads: view.loads + 1 } };
}

/** Returns to a place in a new view. What was look-only stays so, until it is unlocked. */
export function reopen(state, place, wasLockedFor = state.lockedFor) {
  const lockedFor = isUnlocked(state, place) ? null : (reasonToLock(state, place) ?? wasLockedFor);
  // The banner gives the reason, so the person who steps back here is not warned again.
  const lookedAt = lockedFor ? [...state.lookedAt, place.siteId] : state.lookedAt;
  return { ...freshView(state, place, lockedFor), lookedAt };
}

/**
 * A new view has no history, so the visit keeps its own trail. A step that nobody asked for, such
 * as a script's `pushState`, takes the place of the last one, so that a page cannot bury the way out.
 */
export function trailWith({ trail, view, lockedFor, isGoingBack, wasAsked, wasTouched }, place) {
  const step = { place, lockedFor, viewId: view.id };
  const hrefs = trail.map((one) => one.viewId === view.id && one.place.href);
  if (isGoingBack && hrefs.includes(place.href)) {
    return trail.slice(0, hrefs.lastIndexOf(place.href) + 1);
  }
  const isOwnView = trail.at(-1)?.viewId === view.id;
  const isNewStep = !isOwnView || (hrefs.at(-1) !== place.href && (wasAsked || wasTouched));
  return [...(isNewStep ? trail : trail.slice(0, -1)), step].slice(-LONGEST_TRAIL);
}

/** The trail without the page that the person is on. */
export function stepsBehind({ trail, page, view, canGoBack }) {
  if (!page) return trail;
  const isAtStartOfView = view.isLive && !canGoBack;
  return isAtStartOfView ? trail.filter(({ viewId }) => viewId !== view.id) : trail.slice(0, -1);
}
