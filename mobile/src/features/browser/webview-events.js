import { readPatchMessage } from '@/lib/webview-patch';

// Android's WebViewClient.ERROR_* codes.
const ANDROID_REDIRECT_LOOP = -9;
const ANDROID_SSL_HANDSHAKE = -11;

// iOS's NSURLError codes.
const IOS_OFFLINE = [-1009, -1018, -1020];
const IOS_REDIRECT_LOOP = -1007;
const isIosCertificateError = (code) => code <= -1200 && code >= -1206;

/** Which of our error pages a WebView's error gets. The two platforms' codes do not overlap. */
export function failureKind({ code, description = '' }) {
  if (IOS_OFFLINE.includes(code) || description.includes('INTERNET_DISCONNECTED')) return 'offline';
  if (code === ANDROID_REDIRECT_LOOP || code === IOS_REDIRECT_LOOP) return 'loop';
  const isCertificate =
    code === ANDROID_SSL_HANDSHAKE ||
    description.startsWith('SSL error') ||
    isIosCertificateError(code);
  return isCertificate ? 'certificate' : 'unreachable';
}

const history = ({ canGoBack, canGoForward }) => ({
  type: 'historyChanged',
  canGoBack,
  canGoForward,
});

function messageEvent({ data, url }) {
  const question = readPatchMessage({ data, url });
  if (!question) return { type: 'messageReceived', data, url, at: Date.now() };
  return { type: question.kind === 'downloadFailed' ? 'downloadFailed' : 'pageAsked', question };
}

const EITHER_PLATFORM = {
  onOpenWindow: ({ targetUrl }) => [{ type: 'popupRequested', url: targetUrl }],
  onMessage: (message) => [messageEvent(message)],
};

// Only onLoadStart names a committed address: onLoad also fires for loads that never commit.
const ANDROID = {
  onLoadStart: (event) => [
    history(event),
    { type: 'committed', url: event.url },
    ...(event.loading ? [{ type: 'progressed', isLoading: true }] : []),
  ],
  onLoadProgress: ({ progress, ...event }) => [
    history(event),
    { type: 'progressed', progress, isLoading: progress < 1, mayBeUnasked: true },
  ],
  onError: (error) => [{ type: 'failed', kind: failureKind(error), url: error.url }],
  onLoadSubResourceError: ({ url }) => [{ type: 'certificateRefused', url }],
  onRenderProcessGone: () => [{ type: 'crashed' }],
};

/**
 * While iOS is loading, the address that it reports may be one that the page only pretends to go
 * to. It counts once loading is over, or when our patch reports a commit in `mainDocumentURL`.
 */
function iosReport(event, committedUrl) {
  const { url, loading, progress } = event;
  const isSettled = Boolean(committedUrl) || !loading;
  return [
    history(event),
    { type: isSettled ? 'committed' : 'approached', url: committedUrl || url },
    { type: 'progressed', progress, isLoading: loading },
  ];
}

const IOS = {
  onLoadStart: ({ url }) => [{ type: 'approached', url }],
  onLoad: (event) => iosReport(event, event.mainDocumentURL),
  onLoadProgress: (event) => iosReport(event),
  onError: (error) => [{ type: 'failed', kind: failureKind(error) }, ...iosReport(error)],
  onContentProcessDidTerminate: () => [{ type: 'crashed' }],
};

/** The WebView's callback props, each turning what its platform says into the policy's events. */
export function webViewHandlers(platform, dispatch) {
  const isIos = platform === 'ios';
  const translators = Object.entries({ ...EITHER_PLATFORM, ...(isIos ? IOS : ANDROID) });
  const handlers = translators.map(([prop, translate]) => [
    prop,
    ({ nativeEvent }) => translate(nativeEvent).forEach((event) => dispatch(event)),
  ]);
  return {
    ...Object.fromEntries(handlers),
    onShouldStartLoadWithRequest: ({ url, isTopFrame, navigationType }) =>
      dispatch({ type: 'requested', url, ...(isIos && { isTopFrame, cause: navigationType }) }),
  };
}
