import { bannerFor } from './banner';
import { currentPrompt } from './prompts';
import { shownAddress } from './shown-address';

// The system browser warns first for Risky, and for no verdict at all.
const VERDICT_OF_BANNER = { safe: 'safe', unknown: 'unknown', risky: 'risky', impostor: 'risky' };

function failureOf({ failure, page, isLoading, prompt }) {
  if (failure) {
    return { kind: failure.kind, site: failure.place?.name, canRetry: Boolean(failure.place) };
  }
  return page || isLoading || prompt ? null : { kind: 'empty', canRetry: true };
}

/** What the screen draws. The address and banner are there only while their page is in sight. */
export function present(state) {
  const { view, page, isCovered } = state;
  const failure = failureOf(state);
  const isShowing = Boolean(view?.isLive && page && !isCovered && !failure);
  const banner = isShowing ? bannerFor(state) : null;
  const isKnown = isShowing && !page.isLost;
  return {
    view: view?.isLive ? view : null,
    isShowing,
    address: isKnown ? shownAddress(page) : null,
    url: isKnown ? page.url : null,
    banner,
    verdict: VERDICT_OF_BANNER[banner?.kind] ?? null,
    failure,
    prompt: currentPrompt(state),
    notices: state.notices,
    isLoading: state.isLoading,
    progress: state.progress,
    canGoBack: state.canGoBack || state.earlier.length > 0 || Boolean(state.failure && page),
    canGoForward: state.canGoForward,
    blocked: state.blocked,
    ending: state.ending,
  };
}
