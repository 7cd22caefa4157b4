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

const isFileInput = (node) => node.localName === 'input' && node.type === 'file';

export function stopFilesAndDownloads(event) {
  const path = event.composedPath();
  const link = path.find((node) => node.matches?.('a[download][href]'));
  if (link) {
    const file = String(link.download || link.pathname).slice(-100);
    reportOnce('download', { guard: 'download', file });
  } else if (isFileInput(path[0])) refuse('files');
  else return;
  event.preventDefault();
}

export function withholdCapabilities(view) {
  const dismissed = (answer) => () => () => {
    refuse('dialog');
    return answer;
  };
  replace(view, ['alert', 'print'], dismissed(undefined));
  replace(view, ['confirm'], dismissed(false));
  replace(view, ['prompt'], dismissed(null));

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
  replace(
    view.HTMLInputElement.prototype,
    ['showPicker'],
    (original) =>
      function () {
        return isFileInput(this) ? refuse('files') : original.call(this);
      },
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
