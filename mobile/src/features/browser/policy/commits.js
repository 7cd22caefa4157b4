import { block } from './blocking';
import { locate, screen } from './place';
import { isOffLimits, warningFor } from './requests';
import { needsWarning } from './standing';
import { killView } from './view';

const closeWith = (state, kind) => ({ ...killView(state), failure: { kind }, prompt: null });

/**
 * A document is now in the view. Android does not ask before a form post or a step through
 * history, so every address is screened again here, and one that fails takes the view with it.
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
    page: isSamePage ? state.page : place,
    landingSiteId: state.landingSiteId ?? place.siteId,
    heading: isSamePage ? state.heading : null,
    wasAsked: false,
    isOwnLoad: false,
    isCovered: false,
    command: state.view.isLookOnly ? undefined : 'runPageScript',
  };
}

/** iOS names an address that may or may not be showing yet. The old banner must not vouch for it. */
export function approached(state, { url }) {
  const place = locate(url);
  const isSameSite = place?.origin === state.page?.origin && place?.siteId === state.page?.siteId;
  return isSameSite ? {} : { isCovered: true };
}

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
