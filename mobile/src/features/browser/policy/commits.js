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
  return {
    page: place.url === state.page?.url ? state.page : place,
    landingSiteId: state.landingSiteId ?? place.siteId,
    heading: null,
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
export function progressed(state, { progress = state.progress, isLoading, mayBeUnasked }) {
  if (!mayBeUnasked) return { progress, isLoading };
  if (!isLoading) return { progress, isLoading, isCovered: false, heading: null };
  const isUnasked = !state.heading && (!state.isLoading || progress < state.progress);
  return { progress, isLoading, isCovered: state.isCovered || isUnasked };
}

export const historyChanged = (state, { canGoBack, canGoForward }) => ({ canGoBack, canGoForward });

/** The web build's frame moved on, and does not say where to. */
export const lostTrack = (state) => ({ page: state.page && { ...state.page, isLost: true } });
