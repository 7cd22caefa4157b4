import { CAPABILITIES } from './capabilities';
import { FIELDS } from './fields';
import { WATCHER } from './watcher';

// The parts are strings because Hermes keeps no source for a function. They share one scope.
const MESSENGER = String.raw`
const bridge = window.webkit?.messageHandlers?.ReactNativeWebView ?? window.ReactNativeWebView;
const post = bridge.postMessage.bind(bridge);
const stringify = JSON.stringify;
const send = (message) => post(stringify(message));
`;

/**
 * Runs in each page, and in its frames where the platform allows. It shares the page's world, so a
 * page can undo it: it explains and warns, and the native side enforces. A second run only makes
 * it report again.
 */
export const PAGE_SCRIPT = `(() => {
const RUN_AGAIN = Symbol.for('secure-browser');
if (window[RUN_AGAIN]) return window[RUN_AGAIN]();
${MESSENGER}${CAPABILITIES}${FIELDS}${WATCHER}
Object.defineProperty(window, RUN_AGAIN, { value: reportAfresh });
reportAfresh();
})();
true;`;

/** Takes the keyboard away while a question is up. An inert page cannot take it back. */
export const HOLD_SCRIPT =
  'document.activeElement?.blur(); document.documentElement.inert = true; true;';
export const RELEASE_SCRIPT = 'document.documentElement.inert = false; true;';
