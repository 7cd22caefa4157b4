import { device } from './device.js';
import { NativeView } from './native-view.js';
import { isWebAddress } from './navigations.js';
import { SEND } from './tab.js';

const ERRORS = {
  offline: { code: -1009, description: 'The Internet connection appears to be offline.' },
  unreachable: { code: -1004, description: 'Could not connect to the server.' },
  loop: { code: -1007, description: 'too many HTTP redirects' },
  scheme: { code: -1002, description: 'unsupported URL' },
  certificate: { code: -1202, description: 'The certificate for this server is invalid.' },
};

const NAVIGATION_TYPES = {
  link: 'click',
  form: 'formsubmit',
  history: 'backforward',
  reload: 'reload',
};

const messageHandlers = (names) => `window.webkit = { messageHandlers: Object.fromEntries(
  ${JSON.stringify(names)}.map((handler) => [handler, {
    postMessage: (data) => ${SEND}(JSON.stringify({ handler, data, url: location.href })),
  }]),
) };`;

const BRIDGE = `if (window === top) window.ReactNativeWebView = {
  postMessage: (data) => webkit.messageHandlers.ReactNativeWebView.postMessage(String(data)),
};`;

const HISTORY_SHIM = `if (window === top) {
  const notify = (type) => setTimeout(() => webkit.messageHandlers.ReactNativeHistoryShim.postMessage(type));
  for (const name of ['pushState', 'replaceState']) {
    const original = history[name];
    history[name] = (...details) => (notify('other'), original.apply(history, details));
  }
  addEventListener('popstate', () => notify('backforward'));
}`;

const REPORT_VIDEO = `addEventListener('play', ({ target }) =>
  ${SEND}(JSON.stringify({ video: { playsInline: target.playsInline } })), true);`;

/** Follows RNCWebViewImpl.m. */
export class IosView extends NativeView {
  crashEvent = 'onContentProcessDidTerminate';

  get runsScripts() {
    return this.createdWith.javaScriptEnabled;
  }

  async chooseProfile() {
    const { incognito, sharedCookiesEnabled } = this.props;
    return incognito && !sharedCookiesEnabled ? device.privateProfile() : device.sharedProfile;
  }

  async applySettings() {
    // Short of "deny" the system asks, and a hurried user says yes. Location needs a key in
    // Info.plist that the app does not have.
    const isDenied = this.props.mediaCapturePermissionGrantType === 'deny';
    const { context } = this.tab.profile;
    await context.clearPermissions();
    await context.grantPermissions(isDenied ? [] : ['camera', 'microphone']);
    await this.applyScripts();
  }

  startScripts() {
    const {
      messagingEnabled,
      injectedJavaScriptBeforeContentLoaded: script,
      injectedJavaScriptBeforeContentLoadedForMainFrameOnly: isForMainFrameOnly,
    } = this.props;
    return [
      messageHandlers([
        'ReactNativeHistoryShim',
        ...(messagingEnabled ? ['ReactNativeWebView'] : []),
      ]),
      HISTORY_SHIM,
      REPORT_VIDEO,
      messagingEnabled && BRIDGE,
      script && (isForMainFrameOnly ? `if (window === top) {\n${script}\n}` : script),
    ].filter(Boolean);
  }

  mayNavigate({ url, isMainFrame, cause }) {
    const mainDocumentURL = isMainFrame ? url : this.committedUrl;
    const navigationType = NAVIGATION_TYPES[cause] ?? 'other';
    const isTopFrame = url === mainDocumentURL;
    const loading = this.reportsProgress ?? false;
    if (!this.ask({ url, mainDocumentURL, navigationType, isTopFrame, loading })) return false;

    if (isTopFrame) this.emit('onLoadingStart', { url, navigationType, loading });
    if (!isMainFrame || !isWebAddress(url)) return true;
    this.pendingUrl = url;
    this.reportsProgress = true;
    this.emit('onLoadingProgress', { progress: 0.1, loading: true });
    return true;
  }

  onNavigationStart() {
    this.isLoading = true;
  }

  onCommit(url, page) {
    this.settleQuestion();
    this.showDocument(url, page);
    this.hasNewDocument = true;
    this.reportsProgress = true;
    this.emit('onLoadingFinish', { mainDocumentURL: url, loading: true });
    this.emit('onLoadingProgress', { progress: 0.5, loading: true });
  }

  onMoveWithinPage(url) {
    this.committedUrl = url;
  }

  onLoadingStop() {
    this.isLoading = false;
    this.pendingUrl = null;
    if (this.reportsProgress) this.emit('onLoadingProgress', { progress: 1 });
    if (this.hasNewDocument) this.emit('onLoadingFinish');
    this.hasNewDocument = false;
    this.reportsProgress = false;
  }

  /** The page stays, and the event carries its address, not the one that failed. */
  onFailure(failure) {
    this.pendingUrl = null;
    const details = { domain: 'NSURLErrorDomain', didFailProvisionalNavigation: true };
    this.emit('onLoadingError', { ...ERRORS[failure], ...details, loading: false });
    return false;
  }

  reload() {
    if (this.url) super.reload();
    else this.load(this.props.newSource.uri);
  }

  mayOpenWindow({ url, wasTapped, method, headers, postData }) {
    if (!wasTapped && !this.createdWith.javaScriptCanOpenWindowsAutomatically) return false;
    if (method === 'POST') {
      this.tab.postInsteadOfGet = { url, method, headers, postData };
      this.load(url);
    } else if (this.props.hasOnOpenWindowEvent) this.emit('onOpenWindow', { targetUrl: url });
    else this.load(url);
    return false;
  }

  /** A long press loads the link in a preview that the app is not asked about. */
  onLongPress(url) {
    if (this.createdWith.allowsLinkPreview === false) return;
    device.reached.push({ what: 'link preview', url });
  }

  onScriptCall({ video, handler, data, url }) {
    // An iPhone shows only video full screen, but does so unless both app and page say otherwise.
    if (video && !(video.playsInline && this.createdWith.allowsInlineMediaPlayback)) {
      device.reached.push({ what: 'full screen' });
    }
    if (handler === 'ReactNativeWebView') this.deliverMessage(data, url);
    if (handler === 'ReactNativeHistoryShim')
      this.emit('onLoadingFinish', { navigationType: data });
  }
}
