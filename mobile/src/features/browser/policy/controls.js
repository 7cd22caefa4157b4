import { currentPrompt, declined } from './prompts';
import { objectionTo } from './requests';
import { isSuspect } from './trust';
import { killView, openPlace, reopen, stepsBehind } from './view';

export function closed(state) {
  const wasEventful = Object.keys(state.blocked).length + state.warnings.length > 0;
  return { ...killView(state), prompt: null, ending: wasEventful ? 'receipt' : 'quiet' };
}

function stepBack(state) {
  // A page with warning signs may have filled its history to keep the person there.
  const mayBeTrap = state.page && isSuspect(state, state.page);
  if (state.canGoBack && !mayBeTrap) return { failure: null, isGoingBack: true, command: 'goBack' };
  const behind = stepsBehind(state);
  const last = behind.at(-1);
  return last ? reopen({ ...state, trail: behind }, last.place, last.lockedFor) : closed(state);
}

function leaveFailure(state) {
  const { page, view, failure } = state;
  if (!page || page.href === failure.place?.href) return stepBack(state);
  return view.isLive ? { failure: null } : reopen(state, page);
}

/** With no page behind a question, turning it down goes a step further back. */
export function declinedOrLeft(state) {
  const changes = declined(state);
  if (state.page || !['risky', 'signIn'].includes(state.prompt?.kind)) return changes;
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

export const canRetry = ({ place, isFinal }) => Boolean(place) && !isFinal;

export function reloaded(state) {
  const { view, page, failure, destination, start, prompt } = state;
  if (prompt || (failure && !canRetry(failure))) return {};
  if (page && !failure && !page.isLost) return openPlace(state, page);

  const place = failure?.place ?? page ?? destination ?? start;
  const objection = objectionTo(state, place);
  if (objection) return objection;
  const canKeepView = view?.isLive && page && !page.isLost;
  return canKeepView ? openPlace(state, place) : reopen(state, place);
}

export const noticesDismissed = () => ({ notices: [] });

export function noticeReviewed({ notices }) {
  const notice = notices.find(({ prompt }) => prompt);
  return notice ? { prompt: notice.prompt, notices: [] } : {};
}
