import { fileURLToPath } from 'node:url';

import { act } from '@testing-library/react-native';

import { device } from './device.js';
import { isUncovered } from './layers.js';
import { isWebAddress } from './navigations.js';
import { Tab } from './tab.js';

const answers = new Map();
let lastLock = 0;
let lastQuestionId = 0;

/** Stands in for the library's turbo module, through which the app answers a view's question. */
export const webViewModule = {
  isFileUploadSupported: async () => true,
  shouldStartLoadWithLockIdentifier: (shouldStart, lock) => answers.set(lock, shouldStart),
};

/**
 * What the Android and iOS views of react-native-webview have in common. Where our patch only
 * repeats a guard of the app's, the views are left unpatched, so that the app's own is tested.
 */
export class NativeView {
  isMounted = true;
  isLoading = false;
  /** The address of the document in the view. */
  committedUrl = '';
  /** The address on its way, where the platform gives that out as the view's own. */
  pendingUrl = null;
  unfinishedCommands = 0;
  /** What the app has been asked, and has not answered. */
  question = null;

  constructor(props) {
    this.props = props;
    this.createdWith = props;
    this.commands = this.chooseProfile().then(async (profile) => {
      this.tab = await Tab.open(profile, this);
      await this.applySettings();
    });
    this.command(() => this.loadSource());
  }

  get url() {
    return this.pendingUrl ?? this.committedUrl;
  }

  /** With scripts off the patched view only scrolls. */
  get takesTaps() {
    return this.runsScripts;
  }

  get isIdle() {
    return this.unfinishedCommands === 0 && !this.isLoading;
  }

  command(run) {
    this.unfinishedCommands++;
    this.commands = this.commands
      .then(() => this.isMounted && run())
      .catch((error) => this.isMounted && this.onStandInError(error))
      .finally(() => this.unfinishedCommands--);
  }

  update(props) {
    const before = this.props;
    this.props = props;
    const differs = (name) => JSON.stringify(before[name]) !== JSON.stringify(props[name]);
    if (['javaScriptEnabled', 'injectedJavaScriptBeforeContentLoaded'].some(differs)) {
      this.command(() => this.applyScripts());
    }
    if (differs('newSource')) this.command(() => this.loadSource());
  }

  applyScripts() {
    return this.tab.setScripts({ enabled: this.runsScripts, startScripts: this.startScripts() });
  }

  loadSource() {
    const { uri } = this.props.newSource;
    if (uri !== this.url) this.load(uri);
  }

  load(url, cause) {
    this.isLoading = true;
    this.tab.load(url, cause);
  }

  goBack() {
    if (this.tab.history.canGoBack) this.tab.goTo(this.tab.history.back);
  }

  goForward() {
    if (this.tab.history.canGoForward) this.tab.goTo(this.tab.history.forward);
  }

  reload() {
    this.tab.reload();
  }

  stopLoading() {
    this.tab.sendAndForget('Page.stopLoading');
  }

  injectJavaScript(expression) {
    if (this.runsScripts) this.tab.sendAndForget('Runtime.evaluate', { expression });
  }

  /** Sends a native event to the app, and lets React finish with it. */
  emit(name, details = {}) {
    if (!this.isMounted) return;
    const { canGoBack, canGoForward, title } = this.tab.history;
    const base = { url: this.url, loading: this.isLoading, canGoBack, canGoForward, title };
    let isPrevented = false;
    const event = {
      nativeEvent: { ...base, ...details },
      persist() {},
      preventDefault: () => (isPrevented = true),
      isDefaultPrevented: () => isPrevented,
    };
    act(() => void this.props[name]?.(event));
    this.noteWhatShows();
  }

  ask(details) {
    const lockIdentifier = ++lastLock;
    this.emit('onShouldStartLoadWithRequest', { ...details, lockIdentifier });
    const isAllowed = Boolean(answers.get(lockIdentifier));
    if (!isAllowed) device.refused.push(details.url);
    return isAllowed;
  }

  /** A new document is on screen before the app can hear of it. */
  showDocument(url, { isErrorPage }) {
    Object.assign(this, { committedUrl: url, pendingUrl: null, isErrorPage, hasKeyboard: false });
    this.noteWhatShows();
  }

  noteWhatShows() {
    const hasPage = this.isMounted && this.committedUrl && !this.isErrorPage;
    if (hasPage && isUncovered()) device.pagesShown.add(this.committedUrl);
  }

  deliverMessage(data, url) {
    device.messages.push(data);
    this.emit('onMessage', { data, url });
  }

  askApp(question, reply) {
    this.settleQuestion();
    this.question = { ...question, id: ++lastQuestionId, reply };
    if (!this.isMounted) this.settleQuestion();
    else this.emit('onMessage', { url: 'webview-patch', data: JSON.stringify(this.question) });
  }

  receiveAnswer({ id, values }) {
    if (id === this.question?.id) this.settleQuestion(values);
  }

  /** Without `values` it is a refusal. */
  settleQuestion(values) {
    const { question } = this;
    this.question = null;
    if (question) this.tab.inOrder(() => question.reply(values));
  }

  onDialog({ type: kind, url, message: text, defaultPrompt }) {
    const close = (values) =>
      this.tab.sendAndForget('Page.handleJavaScriptDialog', {
        accept: Boolean(values),
        promptText: values?.[0],
      });
    if (kind === 'beforeunload') close([]);
    else
      this.askApp({ kind, url, text, ...(kind === 'prompt' && { value: defaultPrompt }) }, close);
  }

  onFileChooser({ mode, backendNodeId }) {
    const question = { kind: 'files', url: this.committedUrl, isMultiple: mode !== 'selectSingle' };
    this.askApp(question, (uris) => {
      const files = uris?.map((uri) => fileURLToPath(uri));
      if (files) this.tab.sendAndForget('DOM.setFileInputFiles', { files, backendNodeId });
    });
  }

  onDownload(url, name) {
    const canSave = isWebAddress(url);
    const mimeType = this.tab.mimeTypes.get(url) ?? '';
    this.askApp({ kind: 'download', url, name, mimeType, canSave }, (values) => {
      if (values && canSave) device.reached.push({ what: 'download', url, name });
    });
  }

  onStandInError(error) {
    device.standInErrors.push(error);
  }

  async crash() {
    await this.tab.close();
    this.isLoading = false;
    this.emit(this.crashEvent, { didCrash: true });
  }

  destroy() {
    this.isMounted = false;
    this.settleQuestion();
    return (this.destroyed ??= this.commands.then(() => this.tab?.isClosed || this.tab?.close()));
  }
}
