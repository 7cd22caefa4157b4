// Runs in each page, and in its frames where the platform allows. It shares the page's world, so a
// page can undo it: it explains and warns, and the native side enforces.

import { watchBehaviour } from './behaviours';
import { attempt } from './bridge';
import { stopFilesAndDownloads, withholdCapabilities } from './capabilities';
import { reportFocusAfresh, watchFocus } from './focus';
import { forEachNewRoot } from './roots';
import { surveyAfresh, surveyNow, surveyShortly, watchChanges } from './survey';

const RUN_AGAIN = Symbol.for('secure-browser');

function guard(root, view) {
  attempt(() => watchFocus(root, view));
  attempt(() => watchChanges(root, view));
  (view ?? root).addEventListener('click', stopFilesAndDownloads, true);
  if (!view) return;
  attempt(() => withholdCapabilities(view));
  watchBehaviour(view, { soon: surveyShortly, now: surveyNow });
}

function reportAfresh() {
  surveyAfresh();
  reportFocusAfresh();
}

// A second run only makes the first report again.
if (!window[RUN_AGAIN]) {
  Object.defineProperty(window, RUN_AGAIN, { value: reportAfresh });
  forEachNewRoot(guard);
}
window[RUN_AGAIN]();
