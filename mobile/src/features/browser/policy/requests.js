import { fileKindOf, isPrivateAddress } from '@engine';

import { block, interrupt, subjectOf } from './blocking';
import { readChatLink, readHandoff } from './handoff';
import { refuseFile } from './page-questions';
import { screen } from './place';
import { signInPromptFor } from './sign-in';
import { askingPlace, needsWarning, riskOf, trustIn } from './trust';
import { openPlace } from './view';

const INLINE_DOCUMENT = /^(?:about|blob|data|javascript):/i;

/** The person may open their own router's page, but a page may not lead them there. */
export const isOffLimits = (state, place) =>
  isPrivateAddress(place.address) && place.authority !== state.chosenAuthority;

export const warningFor = (state, place) => ({
  kind: 'risky',
  place,
  judgement: riskOf(state, place),
});

/** Why this place may not load in the main frame, as changes to the state; null if it may. */
export function objectionTo(state, place) {
  if (isOffLimits(state, place)) return block(state, 'local');
  if (fileKindOf(place.address.path) === 'app') return refuseFile(state, 'install');
  if (needsWarning(state, place)) return interrupt(state, warningFor(state, place));
  const signIn = signInPromptFor(state, place);
  return signIn && interrupt(state, signIn);
}

/** Loads a web address that came by some other way than a request. */
function openScreened(state, place) {
  return objectionTo(state, place) ?? openPlace(state, place);
}

function offer(state, handoff) {
  const from = askingPlace(state);
  const trust = trustIn(state, from);
  const isRefused = trust === 'risky' || (trust === 'unproven' && handoff.needsTrust);
  if (isRefused) return block(state, subjectOf(handoff), { handoff });
  return interrupt(state, { kind: 'handoff', handoff, from, isTrusted: trust === 'trusted' });
}

function leaveTheWeb(state, url) {
  if (/^https?:/i.test(url) || INLINE_DOCUMENT.test(url)) return block(state, 'nameless');
  const handoff = readHandoff(url);
  const fallback = handoff.fallback ? screen(handoff.fallback) : null;
  // The web page is the better way into an app that we know nothing about.
  const prefersWeb = fallback && (handoff.kind === 'app' || handoff.refused === 'app');
  if (prefersWeb) return state.prompt ? {} : openScreened(state, fallback);
  return handoff.refused ? block(state, handoff.refused) : offer(state, { ...handoff, fallback });
}

/** The app for a confirmed hand-off is not installed. */
export function appMissing(state, { handoff: { fallback } }) {
  if (fallback && !state.prompt) return openScreened(state, fallback);
  return state.failure?.kind === 'handedOver' ? { failure: null } : {};
}

/** A link such as wa.me is a hand-off in all but its scheme. As the first page it simply loads. */
function chatOffered(state, place) {
  const chat = state.page && readChatLink(place);
  return chat ? offer(state, chat) : null;
}

function frameRequested(state, place) {
  if (isOffLimits(state, place)) return block(state, 'local');
  if (!needsWarning(state, place)) return { isAllowed: true };
  // Familiar sites carry adverts with odd addresses, which are not worth an alarm.
  return state.page?.isFamiliar ? {} : block(state, 'risky');
}

// No tap should reach a look-only page. If one does, it still leads nowhere.
const BY_A_TAP = ['click', 'formsubmit', 'formresubmit'];

function pageRequested(state, place, cause) {
  if (state.view.isLookOnly && BY_A_TAP.includes(cause)) return {};
  const objection = objectionTo(state, place) ?? chatOffered(state, place);
  if (objection) return objection;
  return { isAllowed: true, destination: place, wasAsked: true };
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
  return endsFirstLoad ? { isLoading: false, ...outcome } : outcome;
}

/** There is one window, so a popup's address takes the page's place once it is screened. */
export function popupRequested(state, { url }) {
  if (url === '' || INLINE_DOCUMENT.test(url)) return block(state, 'window');
  const place = screen(url);
  if (!place) return leaveTheWeb(state, url);
  if (state.prompt || state.view.isLookOnly) return block(state, 'window');
  return objectionTo(state, place) ?? chatOffered(state, place) ?? openPlace(state, place);
}
