const MOST_REDIRECTS = 16;
const OWN_WORLD = 'stand-in';
const LEAVE = '__leaveTheWeb';

const CAUSES = { anchorClick: 'link', formSubmissionGet: 'form', formSubmissionPost: 'form' };

export const isWebAddress = (url) => /^https?:/.test(url);

// Desktop Chromium would hand these addresses to the desktop, so they are taken from it and given
// to the view, as a phone's engine does. The page cannot see this script.
const CATCH_OTHER_SCHEMES = `
  if (window === top) navigation.addEventListener('navigate', (event) => {
    const { url } = event.destination;
    if (/^https?:/.test(url) || event.downloadRequest !== null || !event.cancelable) return;
    event.preventDefault();
    ${LEAVE}(JSON.stringify({ url, cause: event.sourceElement?.href ? 'link' : 'script' }));
  });`;

function failureOf(reason, url) {
  if (reason === 'InternetDisconnected') return 'offline';
  // The protocol has no word for a certificate error, and the fixtures fail in no other way.
  return reason === 'Failed' && url.startsWith('https:') ? 'certificate' : 'unreachable';
}

const asOverrides = ({ method, headers, postData = '' }) => ({
  method,
  headers: Object.entries(headers).map(([name, value]) => ({ name, value })),
  postData: Buffer.from(postData).toString('base64'),
});

const headerOf = (headers, wanted) =>
  headers?.find(({ name }) => name.toLowerCase() === wanted)?.value;

/** Holds each navigation of a tab until its view has decided, and reports how it went. */
export async function watchNavigations(tab) {
  const { view, mainFrameId } = tab;
  let redirects = 0;

  const proceed = (requestId, overrides) =>
    tab.sendAndForget('Fetch.continueRequest', { requestId, ...overrides });
  const drop = (requestId, errorReason = 'Aborted') =>
    tab.sendAndForget('Fetch.failRequest', { requestId, errorReason });
  const onMainFrame = (event, handle) =>
    tab.on(
      event,
      (details) => (details.frameId ?? details.frame.id) === mainFrameId && handle(details),
    );

  function leaveTheWeb(navigation) {
    if (!view.mayNavigate({ method: 'GET', ...navigation }) || !navigation.isMainFrame) return;
    if (navigation.url.startsWith('blob:')) tab.load(navigation.url);
    else view.onFailure('scheme', navigation.url);
  }

  function fail(requestId, failure, url) {
    const showsErrorPage = view.onFailure(failure, url);
    drop(requestId, showsErrorPage ? 'Failed' : 'Aborted');
  }

  function onRequest({ requestId, request, frameId, redirectedRequestId }) {
    const post = tab.postInsteadOfGet?.url === request.url && tab.postInsteadOfGet;
    const { method } = post || request;
    const url = request.url + (request.urlFragment ?? '');
    const isMainFrame = frameId === mainFrameId;
    const isRedirect = redirectedRequestId !== undefined;
    tab.profile.origins.add(new URL(url).origin);

    // A link with a `download` attribute makes a request without starting a navigation.
    if (isMainFrame && !view.isLoading) return proceed(requestId);
    if (isMainFrame) redirects = isRedirect ? redirects + 1 : 0;
    if (isMainFrame && redirects > MOST_REDIRECTS) return fail(requestId, 'loop', url);
    const cause = isMainFrame ? tab.cause : 'script';
    const allowed = view.mayNavigate({ url, method, isMainFrame, isRedirect, cause });
    if (post) tab.postInsteadOfGet = null;
    return allowed ? proceed(requestId, post && asOverrides(post)) : drop(requestId);
  }

  function onResponse({ requestId, request, frameId, responseErrorReason, responseHeaders }) {
    const isMainFrame = frameId === mainFrameId;
    if (responseErrorReason && responseErrorReason !== 'Aborted' && isMainFrame) {
      return fail(requestId, failureOf(responseErrorReason, request.url), request.url);
    }
    tab.mimeTypes.set(request.url, headerOf(responseHeaders, 'content-type')?.split(';')[0]);
    const location = headerOf(responseHeaders, 'location');
    const url = location && new URL(location, request.url).href;
    if (!url || isWebAddress(url)) return proceed(requestId);
    leaveTheWeb({ url, isMainFrame, isRedirect: true, cause: tab.cause });
    return drop(requestId);
  }

  tab.on('Fetch.requestPaused', (paused) =>
    (paused.responseStatusCode ?? paused.responseErrorReason)
      ? onResponse(paused)
      : onRequest(paused),
  );
  tab.on('Runtime.bindingCalled', ({ name, payload }) => {
    if (name === LEAVE) leaveTheWeb({ ...JSON.parse(payload), isMainFrame: true });
  });
  tab.on('Page.frameRequestedNavigation', ({ frameId, url, reason, disposition }) => {
    if (disposition !== 'currentTab') return;
    const isMainFrame = frameId === mainFrameId;
    const cause = CAUSES[reason] ?? 'script';
    if (isMainFrame) tab.cause = cause;
    if (!isWebAddress(url)) leaveTheWeb({ url, isMainFrame, cause });
  });
  onMainFrame('Page.frameStartedNavigating', ({ url, navigationType }) => {
    if (/samedocument/i.test(navigationType)) return;
    if (navigationType.startsWith('history')) tab.cause = 'history';
    view.onNavigationStart(url, tab.cause);
  });
  onMainFrame('Page.frameNavigated', async ({ frame }) => {
    await tab.readHistory();
    const url = frame.unreachableUrl ?? frame.url + (frame.urlFragment ?? '');
    view.onCommit(url, { isErrorPage: frame.unreachableUrl !== undefined });
  });
  onMainFrame('Page.navigatedWithinDocument', async ({ url }) => {
    await tab.readHistory();
    view.onMoveWithinPage(url);
  });
  onMainFrame('Page.frameStoppedLoading', async () => {
    await tab.readHistory();
    view.onLoadingStop();
  });

  const patterns = ['Request', 'Response'].map((requestStage) => ({
    resourceType: 'Document',
    requestStage,
  }));
  await Promise.all([
    tab.send('Fetch.enable', { patterns }),
    tab.send('Runtime.addBinding', { name: LEAVE, executionContextName: OWN_WORLD }),
    tab.send('Page.addScriptToEvaluateOnNewDocument', {
      source: CATCH_OTHER_SCHEMES,
      worldName: OWN_WORLD,
    }),
  ]);
}
