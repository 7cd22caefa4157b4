import { currentPrompt, declined } from './prompts';
import { objectionTo } from './requests';
import { killView, openPlace, reopen } from './view';

export function closed(state) {
  const { blocked, accepted, warned, impostors } = state;
  const wasEventful =
    Object.keys(blocked).length + accepted.length + warned.length + impostors.length > 0 ||
    currentPrompt(state) !== null;
  return { ...killView(state), prompt: null, ending: wasEventful ? 'receipt' : 'quiet' };
}

function stepBack(state) {
  if (state.canGoBack) return { failure: null, command: 'goBack' };
  const last = state.earlier[state.earlier.length - 1];
  if (!last) return closed(state);
  return { ...reopen(state, last.place, last.isLookOnly), earlier: state.earlier.slice(0, -1) };
}

function leaveFailure(state) {
  const { page, view, failure } = state;
  if (!page || page.href === failure.place?.href) return stepBack(state);
  return view.isLive ? { failure: null } : reopen(state, page, view.isLookOnly);
}

/** With no page behind the warning, turning it down goes a step further back. */
export function declinedOrLeft(state) {
  const changes = declined(state);
  if (state.page || state.prompt?.kind !== 'risky') return changes;
  return { ...changes, ...stepBack({ ...state, ...changes }) };
}

/** One step: out of a prompt, off an error page, through history, and at last out of the browser. */
export function wentBack(state) {
  if (currentPrompt(state)) return declinedOrLeft(state);
  return state.failure ? leaveFailure(state) : stepBack(state);
}

export const wentForward = (state) =>
  state.canGoForward ? { failure: null, command: 'goForward' } : {};

export const stopped = () => ({ command: 'stopLoading', isLoading: false });

export function reloaded(state) {
  const { view, page, failure, heading, start } = state;
  if (failure && !failure.place) return {};
  if (page && !failure && !page.isLost) return openPlace(state, page, view.isLookOnly);

  const place = failure?.place ?? page ?? heading ?? start;
  const objection = objectionTo(state, place);
  if (objection) return objection;
  const canKeepView = view?.isLive && page && !page.isLost;
  return canKeepView
    ? openPlace(state, place, view.isLookOnly)
    : reopen(state, place, view?.isLookOnly);
}

export const noticesDismissed = () => ({ notices: [] });

export function noticeReviewed({ notices }) {
  const notice = notices.find(({ prompt }) => prompt);
  return notice ? { prompt: notice.prompt, notices: [] } : {};
}
