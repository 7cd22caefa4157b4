import { approached, committed, historyChanged, lostTrack, progressed } from './commits';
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
import { certificateRefused, crashed, failed } from './failures';
import { downloadRefused, messageReceived } from './messages';
import { accepted, realSiteChosen, unlockAsked } from './prompts';
import { popupRequested, requested } from './requests';
import { checked, opened } from './visit';

export { present } from './present';
export { NEW_VISIT } from './visit';

const FROM_THE_VIEW = {
  requested,
  popupRequested,
  approached,
  committed,
  progressed,
  historyChanged,
  lostTrack,
  downloadRefused,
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

/**
 * The secure browser's whole policy: no I/O, no clock. Each rule gives only what changes.
 * The decision is the next `state`, whether a requested load `isAllowed`, a `command` for the view,
 * and an `appLink` that the person has agreed to open.
 */
export function decide(state, event) {
  const outcome = ruleFor(state, event)?.(state, event) ?? {};
  const { isAllowed = false, command, appLink, ...changes } = outcome;
  const isChanged = Object.keys(changes).length > 0;
  return { state: isChanged ? { ...state, ...changes } : state, isAllowed, command, appLink };
}
