// What the view reports of a load: its commit, its progress and its failure.
import { block } from './blocking';
import { locate, screen } from './place';
import { isOffLimits, warningFor } from './requests';
import { needsWarning } from './trust';
import { killView, trailWith } from './view';

const MOST_CRASHES = 3;

const closeWith = (state, kind) => ({ ...killView(state), failure: { kind }, prompt: null });

function movedTo(state, place) {
  const isAnswerOwed = state.prompt?.kind === 'dialog';
  return {
    page: place,
    landing: state.landing ?? place,
    trail: trailWith(state, place),
    destination: null,
    isGoingBack: false,
    wasTouched: false,
    ...(isAnswerOwed && { prompt: null }),
  };
}

/**
 * A document is now in the view. Android does not ask before a step through history, so every
 * address is screened again here, and one that fails takes the view with it.
 */
export function committed(state, { url }) {
  const isEmptyView = !state.page && (url === '' || url === 'about:blank');
  if (isEmptyView) return {};

  const place = screen(url);
  if (!place) return closeWith(state, 'nameless');
  if (isOffLimits(state, place)) return { ...closeWith(state, 'empty'), ...block(state, 'local') };
  if (needsWarning(state, place)) {
    return { ...killView(state), failure: null, prompt: warningFor(state, place) };
  }
  // iOS names the old page again when a load fails, and the error page needs the new one.
  const isSamePage = place.url === state.page?.url;
  return {
    ...(!isSamePage && movedTo(state, place)),
    wasAsked: false,
    isCovered: false,
    isUnnamed: false,
    command: state.view.isLookOnly ? undefined : 'runPageScript',
  };
}

/** iOS names an address that may or may not be showing yet. The old banner must not vouch for it. */
export function approached(state, { url }) {
  const place = locate(url);
  const isSameSite = place?.origin === state.page?.origin && place?.siteId === state.page?.siteId;
  return isSameSite || state.isUnnamed ? {} : { isCovered: true };
}

/** Whether a load has begun, and has neither committed nor ended. */
export function isAwaitingCommit({ view, page, destination, isLoading, isCovered, failure }) {
  const isLeaving = isLoading && destination !== null && destination.url !== page?.url;
  return Boolean(view?.isLive) && !failure && (isCovered || isLeaving);
}

/** Apple's own "Deceptive website" page neither commits nor fails, and the person must see it. */
export const commitOverdue = (state) =>
  isAwaitingCommit(state) ? { isCovered: false, isUnnamed: true } : {};

/** On Android, a load that began without our being asked shows only as progress starting over. */
export function progressed(state, { isLoading, mayBeUnasked, ...event }) {
  const progress = event.progress ?? (state.isLoading ? state.progress : 0);
  if (!mayBeUnasked) return { progress, isLoading };
  if (!isLoading) return { progress, isLoading, isCovered: false, wasAsked: false };
  const isUnasked = !state.wasAsked && (!state.isLoading || progress < state.progress);
  return { progress, isLoading, isCovered: state.isCovered || isUnasked };
}

export const historyChanged = (state, { canGoBack, canGoForward }) => ({ canGoBack, canGoForward });

/** The web build's frame moved on, and does not say where to. */
export const lostTrack = (state) => ({ page: state.page && { ...state.page, isLost: true } });

/** `url` is Android's. iOS reports the old page's address, so the one last let through is used. */
export function failed(state, { kind, url }) {
  const place = (url && screen(url)) || state.destination || state.page || state.start;
  return { failure: { kind, place }, isLoading: false };
}

/** Android reports a bad certificate on a followed link as it does one on a picture. */
export function certificateRefused(state, { url }) {
  const isThePage = state.destination !== null && state.destination.href === locate(url)?.href;
  return isThePage ? failed(state, { kind: 'certificate', url }) : {};
}

export function crashed(state) {
  const crashes = state.crashes + 1;
  const place = state.page ?? state.destination;
  const isCrashed = state.trail.at(-1)?.place.href === place?.href;
  return {
    ...killView(state),
    crashes,
    page: null,
    trail: isCrashed ? state.trail.slice(0, -1) : state.trail,
    prompt: null,
    failure: { kind: 'crash', place, isFinal: crashes >= MOST_CRASHES },
  };
}
