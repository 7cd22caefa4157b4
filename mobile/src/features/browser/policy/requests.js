import { fileKindOf, isPrivateAddress } from '@engine';
import { block, interrupt } from './blocking';
import { readHandoff } from './handoff';
import { screen } from './place';
import { findingAgainst, isDistrusted, needsWarning } from './standing';
import { openPlace } from './view';

const INLINE_DOCUMENT = /^(?:about|blob|data|javascript):/i;

/** The person may open their own router's page, but a page may not lead them there. */
export const isOffLimits = (state, place) =>
  isPrivateAddress(place.address) && place.authority !== state.chosenAuthority;

export const warningFor = (state, place) => ({
  kind: 'risky',
  place,
  finding: findingAgainst(state, place),
});

/** Why this place may not load in the main frame, as changes to the state; null if it may. */
export function objectionTo(state, place) {
  if (isOffLimits(state, place)) return block(state, 'local');
  if (fileKindOf(place.address.path) === 'app') return block(state, 'install');
  return needsWarning(state, place) ? interrupt(state, warningFor(state, place)) : null;
}

function leaveTheWeb(state, url) {
  if (/^(?:https?|about|blob|data|javascript):/i.test(url)) return block(state, 'nameless');
  const handoff = readHandoff(url);
  if (handoff.refused) return block(state, handoff.refused);
  if (isDistrusted(state, state.page ?? state.start))
    return block(state, handoff.kind, { handoff });
  return interrupt(state, { kind: 'handoff', handoff });
}

function frameRequested(state, place) {
  if (isOffLimits(state, place)) return block(state, 'local');
  if (!needsWarning(state, place)) return { isAllowed: true };
  // Familiar sites carry adverts with odd addresses, which are not worth an alarm.
  return state.page?.isFamiliar ? {} : block(state, 'risky');
}

const isSubmission = (cause) => cause === 'formsubmit' || cause === 'formresubmit';

function pageRequested(state, place, cause) {
  const objection = objectionTo(state, place);
  if (objection) return objection;
  if (state.view.isLookOnly && isSubmission(cause)) return {};

  // iOS may hand a tap on another host to the app that claims it, but never a load made by us.
  const isOwnLoad = cause !== 'click' && (state.isOwnLoad || place.url === state.view.url);
  const mayOpenApp = cause === 'click' || cause === 'other';
  const changesHost = state.page && place.address.host !== state.page.address.host;
  if (mayOpenApp && changesHost && !isOwnLoad) {
    return openPlace(state, place, state.view.isLookOnly);
  }
  return { isAllowed: true, heading: place, wasAsked: true, isOwnLoad };
}

/** `isTopFrame` and `cause` are iOS's. Android asks only about pages, and frames off the web. */
export function requested(state, { url, isTopFrame, cause }) {
  // Android does not say which it is, and of these only a blob can replace the whole page.
  const isFrame = isTopFrame === undefined ? !/^blob:/i.test(url) : !isTopFrame;
  if (INLINE_DOCUMENT.test(url) && isFrame) return { isAllowed: true };

  const place = screen(url);
  if (place && isTopFrame === false) return frameRequested(state, place);
  const outcome = place ? pageRequested(state, place, cause) : leaveTheWeb(state, url);
  const endsFirstLoad = !state.page && !outcome.isAllowed && isTopFrame !== false;
  return endsFirstLoad ? { ...outcome, isLoading: false } : outcome;
}

/** There is one window, so a popup's address takes the page's place once it is screened. */
export function popupRequested(state, { url }) {
  if (url === '' || INLINE_DOCUMENT.test(url)) return block(state, 'window');
  const place = screen(url);
  if (!place) return leaveTheWeb(state, url);
  if (state.prompt) return block(state, 'window');
  return objectionTo(state, place) ?? openPlace(state, place, state.view.isLookOnly);
}
