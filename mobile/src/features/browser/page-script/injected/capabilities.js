// Refuses what a page may not have, as a browser does when its user says no, and reports it.

import { replace, send } from './bridge';

const REPORT_EVERY_MS = 1000;
const lastReported = new Map();

function reportOnce(key, message) {
  const now = Date.now();
  if (now - lastReported.get(key) < REPORT_EVERY_MS) return;
  lastReported.set(key, now);
  send(message);
}

const refuse = (what) => reportOnce(what, { guard: 'blocked', what });

function reject(what) {
  refuse(what);
  return Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
}

const IN_THIS_WINDOW = /^(?:|_self|_top|_parent)$/i;

/** Dialogs, uploads and other downloads are the patch's. Neither phone can save a file made here. */
export function stopFilesAndDownloads(event) {
  const link = event.composedPath().find((node) => node.matches?.('a[download][href]'));
  if (!link || !/^(?:blob|data):/.test(link.href)) return;
  reportOnce('download', { guard: 'download', file: String(link.download).slice(-100) });
  event.preventDefault();
}

/** A new window's request reaches the app without its body, so the form is posted in this one. */
function postInThisWindow(form, submitter) {
  const attribute = (name) => submitter?.getAttribute(`form${name}`) ?? form.getAttribute(name);
  const target = attribute('target') ?? '';
  if (attribute('method')?.toLowerCase() !== 'post' || IN_THIS_WINDOW.test(target)) return;
  const frames = Array.from(form.ownerDocument.querySelectorAll('iframe, frame'));
  if (frames.some(({ name }) => name === target)) return;
  form.setAttribute('target', '_top');
  submitter?.removeAttribute('formtarget');
}

export function withholdCapabilities(view) {
  replace(view, ['print'], () => () => refuse('print'));

  view.addEventListener('submit', (event) => postInThisWindow(event.target, event.submitter), true);
  replace(
    view.HTMLFormElement.prototype,
    ['submit'],
    (original) =>
      function () {
        postInThisWindow(this);
        return original.call(this);
      },
  );

  const deviceOf = (wanted) => (wanted?.video ? 'camera' : 'microphone');
  replace(
    view.MediaDevices?.prototype,
    ['getUserMedia'],
    () => (wanted) => reject(deviceOf(wanted)),
  );
  replace(
    view.Navigator.prototype,
    ['getUserMedia', 'webkitGetUserMedia'],
    () => (wanted, _, fail) => {
      reject(deviceOf(wanted)).catch((error) => fail?.(error));
    },
  );
  replace(view.Geolocation?.prototype, ['getCurrentPosition', 'watchPosition'], () => (_, fail) => {
    reject('location').catch(({ message }) => fail?.({ code: 1, PERMISSION_DENIED: 1, message }));
    return 0;
  });
  replace(view.Navigator.prototype, ['share'], () => () => reject('app'));

  const fullScreen = () => () => reject('fullScreen');
  replace(view.Element.prototype, ['requestFullscreen', 'webkitRequestFullscreen'], fullScreen);
  replace(view.HTMLVideoElement.prototype, ['webkitEnterFullscreen'], fullScreen);
  // An iPhone plays a video full screen unless the video itself asks not to.
  replace(
    view.HTMLMediaElement.prototype,
    ['play'],
    (original) =>
      function () {
        this.playsInline = true;
        return original.call(this);
      },
  );

  replace(
    view,
    ['showOpenFilePicker', 'showSaveFilePicker', 'showDirectoryPicker'],
    () => () => reject('files'),
  );

  // A click on an element that is not in the document never reaches the window's listener.
  const guardingClicks = (original) =>
    function (...values) {
      if (this?.isConnected === false) this.addEventListener('click', stopFilesAndDownloads, true);
      return original.apply(this, values);
    };
  replace(view.HTMLElement.prototype, ['click'], guardingClicks);
  replace(view.EventTarget.prototype, ['dispatchEvent'], guardingClicks);
}
