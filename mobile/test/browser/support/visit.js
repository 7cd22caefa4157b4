import { decide, NEW_VISIT, present } from '@/features/browser/policy/policy';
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

/** The policy behind the WebView's real callbacks, before any page has committed. */
export function startVisit({ platform = 'android', url = GARDEN, verdict = 'safe', scan } = {}) {
  let state = NEW_VISIT;
  const commands = [];
  const appLinks = [];

  function send(type, fields) {
    const decision = decide(state, { type, viewId: state.view?.id, ...fields });
    state = decision.state;
    if (decision.command) commands.push(decision.command);
    if (decision.appLink) appLinks.push(decision.appLink);
    return decision.isAllowed;
  }

  const handlers = webViewHandlers(platform, ({ type, ...fields }) => send(type, fields));
  const fire = (prop, nativeEvent) =>
    handlers[prop]({ nativeEvent: { canGoBack: false, canGoForward: false, ...nativeEvent } });

  const visit = {
    send,
    fire,
    commands,
    appLinks,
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
    describePage: (fields, frameUrl) =>
      visit.post({ guard: 'page', origin: state.page.origin, ...fields }, frameUrl),
  };
  send('opened', { url, scan: scan === undefined ? scanOf(url, verdict) : scan });
  return visit;
}

/** A visit whose first page is showing. */
export function openVisit(options) {
  const visit = startVisit(options);
  visit.arrive(visit.shown.view.url);
  return visit;
}

export const noticesOf = (visit) => visit.shown.notices.map(({ what }) => what);
