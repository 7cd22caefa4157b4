import { pageJudged, secretFocused } from '@/features/browser/policy/findings';
import { decide, NEW_VISIT, present } from '@/features/browser/policy/policy';
import { withWarningsNoted } from '@/features/browser/policy/receipt';
import { webViewHandlers } from '@/features/browser/webview-events';

export const GARDEN = 'https://garden.example/';
export const LIBRARY = 'https://library.example/';
export const FAMILIAR = 'https://www.wikipedia.org/';
export const SCAM = 'https://paypa1.example/signin';
export const OTHER_SCAM = 'https://sbi-kyc-update.example/login';

export const scanOf = (url, verdict, more) => ({
  id: `scan of ${url}`,
  normalizedTarget: url,
  finalUrl: verdict ? url : null,
  status: verdict ? 'complete' : 'pending',
  obstacle: null,
  verdict,
  ...more,
});

/** What the engine makes of a drawn page. */
export const judgementOf = (verdict, reasonValues = {}) => ({
  verdict,
  phishingScore: verdict === 'risky' ? 85 : 50,
  reasonKey: 'brand-password-form',
  reasonValues,
  evidence: { findings: ['brand-password-form'] },
});

/** The policy behind the WebView's real callbacks, before any page has committed. */
export function startVisit({ platform = 'android', url = GARDEN, verdict = 'safe', scan } = {}) {
  let state = NEW_VISIT;
  const commands = [];
  const appLinks = [];
  const answers = [];

  function send(type, fields) {
    const decision = decide(state, { type, viewId: state.view?.id, ...fields });
    state = decision.state;
    if (decision.command) commands.push(decision.command);
    if (decision.handoff) appLinks.push(decision.handoff.url);
    if (decision.answer) answers.push(decision.answer.text ?? decision.answer.isAccepted);
    return decision.isAllowed;
  }

  function apply(rule, detail) {
    state = withWarningsNoted(state, { ...state, ...rule(state, detail) });
  }

  const handlers = webViewHandlers(platform, ({ type, ...fields }) => send(type, fields));
  const fire = (prop, nativeEvent) =>
    handlers[prop]({ nativeEvent: { canGoBack: false, canGoForward: false, ...nativeEvent } });

  const visit = {
    send,
    fire,
    commands,
    appLinks,
    answers,
    judge: (...details) => apply(pageJudged, judgementOf(...details)),
    focus: (kind) => apply(secretFocused, kind),
    /** A question from the native patch. */
    put: (question) =>
      fire('onMessage', { url: 'webview-patch', data: JSON.stringify({ url: '', ...question }) }),
    /** A tap on a link, and its page. */
    follow(address) {
      send('touched');
      visit.ask(address);
      visit.arrive(address, { canGoBack: true });
    },
    /** The page that a new view was made for. */
    load: () => visit.arrive(visit.shown.view.url),
    get shown() {
      return present(state);
    },
    ask: (address, more) =>
      handlers.onShouldStartLoadWithRequest({
        url: address,
        ...(platform === 'ios' && { isTopFrame: true, navigationType: 'formsubmit' }),
        ...more,
      }),
    arrive(address, more) {
      if (platform === 'ios') fire('onLoad', { url: address, loading: false, ...more });
      else fire('onLoadStart', { url: address, ...more });
      if (platform === 'android') fire('onLoadProgress', { progress: 1, ...more });
    },
    post(message, frameUrl = state.page.origin) {
      fire('onMessage', { data: JSON.stringify(message), url: frameUrl });
    },
  };
  send('opened', { url, scan: scan === undefined ? scanOf(url, verdict) : scan });
  return visit;
}

/** A visit whose first page is showing. */
export function openVisit(options) {
  const visit = startVisit(options);
  visit.load();
  return visit;
}

export const noticesOf = (visit) => visit.shown.notices.map(({ what }) => what);
