import { Linking } from 'react-native';
import { createStore } from 'zustand';

import { translate } from '@/i18n';
import { showErrorToast, showToast } from '@/lib/toast';
import { answerPage } from '@/lib/webview-patch';

import { wipeBrowsingData } from './browsing-data';
import { HOLD_SCRIPT, PAGE_SCRIPT, RELEASE_SCRIPT } from './page-script';

// The native view goes a moment after React drops it, and could write until then.
const VIEW_TEARDOWN_MS = 100;

const TRUST_OF_VERDICT = { safe: 'trusted', risky: 'risky' };
const STARTING = { view: null, isLoading: true, progress: 0, notices: [], blocked: {} };

function cannotStart(kind, { url, scan }) {
  const exit = { url, trust: TRUST_OF_VERDICT[scan?.verdict] ?? 'unproven' };
  return { ...STARTING, isLoading: false, exit, failure: { kind, canRetry: true, exit } };
}

const COMMANDS = {
  goBack: (view) => view.goBack(),
  goForward: (view) => view.goForward(),
  reload: (view) => view.reload(),
  stopLoading: (view) => view.stopLoading(),
  runPageScript: (view) => view.injectJavaScript(PAGE_SCRIPT),
  hold: (view) => view.injectJavaScript(HOLD_SCRIPT),
  release: (view) => view.injectJavaScript(RELEASE_SCRIPT),
};

// A page that is waiting on its own dialog is already still.
const holdsPage = (prompt) => Boolean(prompt) && prompt.kind !== 'dialog';

// The policy brings the engine's model, which is too large to load with the app.
const loadPolicy = () =>
  import('@/late-chunk').then(
    ({ browserPolicy }) => browserPolicy,
    () => null,
  );

/** One visit: it feeds events to the policy, carries out the decisions, and holds what to draw. */
export function createVisit() {
  const store = createStore(() => STARTING);
  let opening = null;
  let policy = null;
  let state = null;
  let webView = null;
  let attempt = 0;
  let lastWipe = null;

  /** Gives whether a requested load may go on, because the WebView needs that answer at once. */
  function dispatch(event) {
    if (!policy) return false;
    const { state: next, isAllowed, command, answer, ...effects } = policy.decide(state, event);
    if (answer && webView) answerPage(webView, answer.question, answer);
    const wasHeld = holdsPage(store.getState().prompt);
    if (next !== state) {
      state = next;
      store.setState(policy.present(next), true);
    }

    // A page that has just arrived, or come back from history, is told too.
    const { prompt, view } = store.getState();
    const isHeld = holdsPage(prompt);
    const mustTellPage = isHeld !== wasHeld || command === 'runPageScript';
    if (mustTellPage && view && !view.isLookOnly) run(isHeld ? 'hold' : 'release');
    if (command) run(command);
    if (effects.handoff) handOff(effects.handoff);
    if (effects.savedFile !== undefined) {
      showToast(translate('browser.saving', { name: effects.savedFile }));
    }
    return isAllowed;
  }

  function handOff(handoff) {
    Linking.openURL(handoff.url).catch(() => {
      if (!handoff.fallback) showErrorToast(translate('browser.handoff.noApp'));
      dispatch({ type: 'appMissing', handoff });
    });
  }

  function run(command) {
    if (webView) COMMANDS[command](webView);
  }

  /** The link's own check may finish at any time, before the page loads or after. */
  function follow(url, scan) {
    opening = { url, scan };
    if (scan) dispatch({ type: 'checked', scan });
  }

  async function start() {
    const thisAttempt = (attempt += 1);
    store.setState(STARTING, true);
    const [loaded, wipe] = await Promise.all([loadPolicy(), wipeBrowsingData()]);
    if (thisAttempt !== attempt) return;
    if (!loaded || wipe === 'failed') {
      store.setState(cannotStart(loaded ? 'wipe' : 'offline', opening), true);
      return;
    }
    [policy, state, lastWipe] = [loaded, loaded.NEW_VISIT, null];
    dispatch({ type: 'opened', ...opening });
  }

  /** Resolves to the wipe's outcome, or null if no page was ever opened. It wipes only once. */
  function finish() {
    attempt += 1;
    if (!policy) return Promise.resolve(null);
    lastWipe ??= new Promise((resolve) => setTimeout(resolve, VIEW_TEARDOWN_MS)).then(
      wipeBrowsingData,
    );
    return lastWipe;
  }

  return {
    store,
    follow,
    start,
    finish,
    dispatch,
    hasStarted: () => policy !== null,
    attachView(view) {
      webView = view;
    },
  };
}
