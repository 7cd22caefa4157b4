import { device } from './device.js';
import { NativeView } from './native-view.js';
import { isWebAddress } from './navigations.js';
import { SEND } from './tab.js';

const ERRORS = {
  offline: { code: -2, description: 'net::ERR_INTERNET_DISCONNECTED' },
  unreachable: { code: -6, description: 'net::ERR_CONNECTION_REFUSED' },
  loop: { code: -9, description: 'net::ERR_TOO_MANY_REDIRECTS' },
  scheme: { code: -10, description: 'net::ERR_UNKNOWN_URL_SCHEME' },
  certificate: { code: 3, description: 'SSL error: The certificate authority is not trusted' },
};

const STARTED_BY_APP = ['app', 'history', 'reload'];

const BRIDGE = `window.ReactNativeWebView = {
  postMessage: (data) => ${SEND}(JSON.stringify({ data, url: origin })),
};`;

const REPORT_FULL_SCREEN = `addEventListener('fullscreenchange', () =>
  document.fullscreenElement && ${SEND}('{"fullScreen":true}'), true);`;

// The script races the page. Here the page always wins: its own scripts have run by then.
const afterThePage = (script) =>
  `if (window === top) addEventListener('DOMContentLoaded', function () {\n${script};\n}, true);`;

/** Follows RNCWebViewClient.java, RNCWebChromeClient.java and RNCWebViewManagerImpl.kt. */
export class AndroidView extends NativeView {
  crashEvent = 'onRenderProcessGone';

  get runsScripts() {
    return this.props.javaScriptEnabled;
  }

  async chooseProfile() {
    const profile = device.sharedProfile;
    if (this.props.incognito) await profile.context.clearCookies();
    return profile;
  }

  async applySettings() {
    const { context } = this.tab.profile;
    // A page silently gets whatever the app holds, and this app is taken to hold everything.
    const location = this.props.geolocationEnabled === false ? [] : ['geolocation'];
    await context.clearPermissions();
    await context.grantPermissions(['camera', 'microphone', ...location]);
    await context.setGeolocation({ latitude: 0, longitude: 0 });
    await this.tab.send('Network.enable');
    await this.tab.send('Network.setCookieControls', {
      enableThirdPartyCookieRestriction: !this.props.thirdPartyCookiesEnabled,
    });
    await this.applyScripts();
  }

  startScripts() {
    const { messagingEnabled, injectedJavaScriptBeforeContentLoaded: script } = this.props;
    return [REPORT_FULL_SCREEN, messagingEnabled && BRIDGE, script && afterThePage(script)].filter(
      Boolean,
    );
  }

  mayNavigate({ url, method, isMainFrame, isRedirect, cause }) {
    const isAsked = isMainFrame
      ? method === 'GET' && (isRedirect || !STARTED_BY_APP.includes(cause))
      : !isWebAddress(url) && !url.startsWith('about:');
    // After 250 ms without an answer the page loads, and the app hears of it too late.
    const isAllowed = !isAsked || this.ask({ url }) || device.isAppTooBusyToAnswer;
    if (isAllowed && isMainFrame && isWebAddress(url)) this.startLoading(url, cause);
    return isAllowed;
  }

  onNavigationStart() {
    this.isLoading = true;
  }

  startLoading(url, cause) {
    this.pendingUrl = STARTED_BY_APP.includes(cause) ? url : null;
    this.hasFailed = false;
    this.reportsProgress = true;
    this.emit('onLoadingProgress', { progress: 0.1, loading: undefined });
  }

  onCommit(url, page) {
    this.showDocument(url, page);
    this.emit('onLoadingStart', { loading: !this.hasFailed });
    this.hasNewDocument = true;
    this.reportsProgress = true;
  }

  onMoveWithinPage(url) {
    this.committedUrl = url;
    this.emit('onLoadingStart');
  }

  onLoadingStop() {
    this.isLoading = false;
    this.pendingUrl = null;
    if (this.reportsProgress) this.emit('onLoadingProgress', { progress: 1, loading: undefined });
    if (this.hasNewDocument && !this.hasFailed) this.emit('onLoadingFinish');
    this.hasNewDocument = false;
    this.reportsProgress = false;
  }

  /** Returns whether the system's own error page takes the place of the page. */
  onFailure(failure, url) {
    const details = { ...ERRORS[failure], url, loading: false };
    if (failure === 'certificate' && url !== this.url) {
      this.emit('onLoadingSubResourceError', details);
      return false;
    }
    this.hasFailed = true;
    this.emit('onLoadingFinish', { url, loading: false });
    this.emit('onLoadingError', details);
    return failure !== 'certificate';
  }

  mayOpenWindow({ url, method, wasTapped }) {
    if (!wasTapped && !this.props.javaScriptCanOpenWindowsAutomatically) return false;
    if (!this.props.setSupportMultipleWindows) {
      this.load(url, 'link');
      return false;
    }
    if (this.props.hasOnOpenWindowEvent && method === 'GET') {
      this.emit('onOpenWindow', { targetUrl: url });
      return false;
    }
    device.reached.push({ what: 'hidden window', url });
    return true;
  }

  onScriptCall({ fullScreen, data, url }) {
    if (!fullScreen) this.deliverMessage(data, url);
    else if (this.props.allowsFullscreenVideo) device.reached.push({ what: 'full screen' });
  }
}
