// Runs in each page, and in its frames where the platform allows. It shares the page's world, so a
// page can undo it: it explains and warns, and the native side enforces.

import { reportAfresh, watch } from './watcher';

const RUN_AGAIN = Symbol.for('secure-browser');

// A second run only makes the first report again.
if (!window[RUN_AGAIN]) {
  watch();
  Object.defineProperty(window, RUN_AGAIN, { value: reportAfresh });
}
window[RUN_AGAIN]();
