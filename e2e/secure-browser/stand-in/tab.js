import { closePage } from './close-page.js';
import { watchNavigations } from './navigations.js';
import { watchPopups } from './popups.js';

const DIALOG_POLL_MS = 20;

export const SCREEN = { width: 390, height: 640 };

/** What start scripts call to reach the view: `SEND(JSON.stringify({ … }))`. */
export const SEND = '__sendToView';

/**
 * A Chromium page that reports what happens in it to `view`, in order, and decides nothing.
 * It talks raw DevTools protocol, since Playwright's own calls count as taps to the page.
 */
export class Tab {
  history = { canGoBack: false, canGoForward: false, title: '' };
  mimeTypes = new Map();
  /** Chromium can be told only to get an address, so a post is put in on the way. */
  postInsteadOfGet = null;
  #queue = Promise.resolve();
  #startScriptIds = [];

  static async open(profile, view) {
    const tab = new Tab();
    const page = await profile.context.newPage();
    const session = await profile.context.newCDPSession(page);
    const { frameTree } = await session.send('Page.getFrameTree');
    Object.assign(tab, { profile, view, page, session, mainFrameId: frameTree.frame.id });

    // Playwright dismisses a dialog that nobody listens for.
    page.on('dialog', () => {});
    tab.on('Page.javascriptDialogOpening', (dialog) => view.onDialog(dialog));
    tab.on('Page.fileChooserOpened', (chooser) => view.onFileChooser(chooser));
    page.on('download', (download) =>
      tab.inOrder(() => view.onDownload(download.url(), download.suggestedFilename())),
    );
    tab.on('Runtime.bindingCalled', ({ name, payload }) => {
      if (name === SEND) view.onScriptCall(JSON.parse(payload));
    });
    await Promise.all([
      page.setViewportSize(SCREEN),
      tab.send('Page.enable'),
      tab.send('Page.setInterceptFileChooserDialog', { enabled: true }),
      tab.send('Runtime.enable'),
      tab.send('Runtime.addBinding', { name: SEND }),
      watchNavigations(tab),
      watchPopups(tab).then((stop) => (tab.stopWatchingPopups = stop)),
    ]);
    return tab;
  }

  send(method, parameters) {
    return this.session.send(method, parameters);
  }

  /** For commands that a navigation or a closed page may rightly cut short. */
  sendAndForget(method, parameters) {
    this.send(method, parameters).catch(() => {});
  }

  on(event, handle) {
    this.session.on(event, (parameters) => this.inOrder(() => handle(parameters)));
  }

  /** A dialog holds the page still, and with it any call to the page, until the app answers. */
  async unlessHeldByDialog(call) {
    let timer;
    const isHeld = () => ['alert', 'confirm', 'prompt'].includes(this.view.question?.kind);
    const held = new Promise((resolve) => {
      timer = setInterval(() => isHeld() && resolve(), DIALOG_POLL_MS);
    });
    await Promise.race([call, held]).finally(() => clearInterval(timer));
  }

  inOrder(task) {
    this.#queue = this.#queue
      .then(() => this.isClosed || task())
      .catch((error) => this.isClosed || this.view.onStandInError(error));
    return this.#queue;
  }

  async setScripts({ enabled, startScripts }) {
    await this.send('Emulation.setScriptExecutionDisabled', { value: !enabled });
    for (const identifier of this.#startScriptIds.splice(0)) {
      await this.send('Page.removeScriptToEvaluateOnNewDocument', { identifier });
    }
    for (const source of enabled ? startScripts : []) {
      const { identifier } = await this.send('Page.addScriptToEvaluateOnNewDocument', { source });
      this.#startScriptIds.push(identifier);
    }
  }

  async readHistory() {
    // Chromium refuses while a further page is committing, and that commit reads it again.
    const list = await this.send('Page.getNavigationHistory').catch(() => null);
    if (!list) return;
    const { entries, currentIndex } = list;
    const [back, forward] = [entries[currentIndex - 1], entries[currentIndex + 1]];
    this.history = {
      back,
      forward,
      // A tab starts on a blank page, which a web view does not have.
      canGoBack: back !== undefined && back.url !== 'about:blank',
      canGoForward: forward !== undefined,
      title: entries[currentIndex].title,
    };
  }

  load(url, cause = 'app') {
    this.cause = cause;
    this.sendAndForget('Page.navigate', { url });
  }

  reload() {
    this.cause = 'reload';
    this.sendAndForget('Page.reload');
  }

  goTo(entry) {
    this.sendAndForget('Page.navigateToHistoryEntry', { entryId: entry.id });
  }

  async close() {
    this.isClosed = true;
    await this.stopWatchingPopups();
    await closePage(this.page);
  }
}
