// Tells the app when the person is about to give a secret: at a field's focus, or a keypad's touch.

/* global injectedInEveryFrame */
import { secretKindOf } from '@engine';

import { attempt, isTopFrame, pageOrigin, send } from './bridge';
import { matches } from './dom';
import { boxesOf, describeField, isField, labelFinder } from './fields';
import { describeKeypad, keypadOf } from './keypad';
import { focusedElement } from './roots';
import { surveyNow } from './survey';

const POLL_MS = 200;
const FRAME_SELECTOR = 'iframe, frame, object, embed';
const SHADOW_HOST = /-|^(?:div|span|p|section|article|aside|main|header|footer|nav)$/;

// iOS runs this script in every frame. On Android the library's patch does, and declares the name.
const reachesEveryFrame =
  Boolean(window.webkit?.messageHandlers) || typeof injectedInEveryFrame !== 'undefined';

let lastFocused = null;
let lastReported = null;
let hasTyped = false;

/** Whether the focus went somewhere that no copy of this script can follow. */
function hidesItsField(element) {
  if (matches(element, FRAME_SELECTOR)) {
    const runsNoScript =
      element.hasAttribute('sandbox') && !element.sandbox?.contains('allow-scripts');
    return runsNoScript || !reachesEveryFrame;
  }
  const canTakeFocus =
    element.hasAttribute('tabindex') ||
    element.isContentEditable ||
    /auto|scroll/.test(getComputedStyle(element).overflow);
  return SHADOW_HOST.test(element.localName) && !canTakeFocus;
}

/** `holder` stands for the field, the row of boxes or the keypad, which is reported only once. */
function report(holder, kind) {
  if (!kind || (holder === lastReported?.holder && kind === lastReported.kind)) return;
  lastReported = { holder, kind };
  // A page that is going to be locked should be locked before the question is asked.
  attempt(surveyNow);
  send({ guard: 'secret', origin: pageOrigin(), kind });
}

function secretAt(element) {
  if (!isField(element)) return [element, hidesItsField(element) ? 'unseen' : null];
  const boxes = attempt(() => boxesOf(element), [element]);
  return [boxes[0], secretKindOf(describeField(boxes, labelFinder(element.getRootNode())))];
}

function lookAtFocus() {
  const element = focusedElement();
  lastFocused = element;
  if (element) report(...attempt(() => secretAt(element), [element, 'unseen']));
}

function followFocus() {
  if (focusedElement() !== lastFocused) lookAtFocus();
}

function lookAtTouch(event) {
  const firstKey = event.composedPath().slice(0, 2).map(keypadOf).find(Boolean);
  if (firstKey) report(firstKey, secretKindOf(describeKeypad(firstKey)));
}

function noteTyping({ isTrusted }) {
  if (hasTyped || !isTrusted) return;
  hasTyped = true;
  send({ guard: 'typed' });
}

export function watchFocus(root, view) {
  const target = view ?? root;
  target.addEventListener('focusin', lookAtFocus, true);
  // A field can be relabelled while it has the focus.
  target.addEventListener('keydown', lookAtFocus, true);
  target.addEventListener('pointerdown', (event) => attempt(() => lookAtTouch(event)), true);
  target.addEventListener('input', noteTyping, true);
  // The window loses the focus just before the frame that takes it becomes the active element.
  view?.addEventListener('blur', () => setTimeout(followFocus));
  // A page can swallow events or rewrite its document, but not hide which element has the focus.
  if (view === window && isTopFrame) setInterval(followFocus, POLL_MS);
}

export function reportFocusAfresh() {
  lastReported = null;
  lookAtFocus();
}
