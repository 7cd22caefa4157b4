import {
  approached,
  certificateRefused,
  commitOverdue,
  committed,
  crashed,
  failed,
  historyChanged,
  lostTrack,
  progressed,
} from './commits';
import {
  closed,
  declinedOrLeft,
  noticeReviewed,
  noticesDismissed,
  reloaded,
  stopped,
  wentBack,
  wentForward,
} from './controls';
import { messageReceived } from './messages';
import { downloadFailed, pageAsked, touched } from './page-questions';
import { accepted, realSiteChosen, signInLeft, unlockAsked } from './prompts';
import { withWarningsNoted } from './receipt';
import { appMissing, popupRequested, requested } from './requests';
import { checked, opened } from './visit';

export { present } from './present';
export { NEW_VISIT } from './visit';

const FROM_THE_VIEW = {
  requested,
  popupRequested,
  approached,
  committed,
  commitOverdue,
  progressed,
  historyChanged,
  lostTrack,
  touched,
  pageAsked,
  downloadFailed,
  messageReceived,
  failed,
  certificateRefused,
  crashed,
};

const FROM_THE_APP = {
  opened,
  checked,
  wentBack,
  wentForward,
  reloaded,
  stopped,
  accepted,
  declined: declinedOrLeft,
  realSiteChosen,
  signInLeft,
  appMissing,
  unlockAsked,
  noticesDismissed,
  noticeReviewed,
  closed,
};

function ruleFor({ view, ending }, { type, viewId }) {
  if (ending) return null;
  // A view that has been replaced can still speak for a moment.
  const isCurrent = view?.isLive && view.id === viewId;
  return FROM_THE_APP[type] ?? (isCurrent ? FROM_THE_VIEW[type] : null);
}

/** A page waits on its dialog, so one that leaves the screen in any other way is answered no. */
function answerOwed({ prompt }, next) {
  const isDropped = prompt?.kind === 'dialog' && next.prompt !== prompt;
  return isDropped ? { question: prompt.question, isAccepted: false } : undefined;
}

/**
 * The secure browser's whole policy: no I/O, no clock. Each rule gives only what changes.
 * The decision is the next `state`, whether a requested load `isAllowed`, a `command` for the view,
 * the `answer` to a page's question, a `handoff` that the person agreed to, and a `savedFile`'s name.
 */
export function decide(state, event) {
  const outcome = ruleFor(state, event)?.(state, event) ?? {};
  const { isAllowed = false, command, answer, handoff, savedFile, ...changes } = outcome;
  const isChanged = Object.keys(changes).length > 0;
  const next = isChanged ? withWarningsNoted(state, { ...state, ...changes }) : state;
  return {
    state: next,
    isAllowed,
    command,
    answer: answer ?? answerOwed(state, next),
    handoff,
    savedFile,
  };
}
