// The control: under a bare WebView the same pages get their way. So whatever the other files see
// stopped, the app stopped it, not the stand-in or Chromium.
import { render, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { WebView } from 'react-native-webview';

import { wipeBrowsingData } from '@/features/browser/browsing-data';
import { answerPage, readPatchMessage } from '@/lib/webview-patch';

import { ADVERTS, OTHER_SITE, RISKY } from './fixtures/sites.js';
import { device } from './stand-in/device.js';
import { fillIn, longPress, seePage, settle, tap } from './support/page.js';
import { isAndroid, pageAt, withPhone } from './support/phone.js';
import { hearReports, reports, requestsFor, requestsTo } from './support/requests.js';

withPhone();

async function openBare(name, { host, ...props } = {}) {
  const uri = pageAt(name, host);
  const view = render(<WebView source={{ uri }} {...props} />);
  await seePage(uri);
  return view;
}

test('a scam form loads, runs and receives a password', async () => {
  await openBare('hostile/link-to-risky');
  await tap('go');
  await seePage(pageAt('hostile/scam-form', RISKY));
  await hearReports('script ran');
  await fillIn('secret', 'hunter2');
  await tap('send');
  await waitFor(() => expect(requestsFor('landing')).toMatchObject([{ body: 'secret=hunter2' }]));
});

test.each([
  ['payment-link', 'go', 'app'],
  ['other-apps', 'intent', 'app'],
  ...(isAndroid ? [['popup-to-risky', 'go', 'hidden window']] : []),
])('%s gets through', async (name, id, what) => {
  await openBare(`hostile/${name}`);
  await tap(id);
  await waitFor(() => expect(device.reached[0]).toMatchObject({ what }));
});

/** Opens a page that asks for things, and gives `askedAfter(id)` and `answer(question, reply)`. */
async function openAsking() {
  const ref = createRef();
  const asked = [];
  await openBare('parts/asks', {
    ref,
    onMessage: ({ nativeEvent }) => asked.push(readPatchMessage(nativeEvent)),
  });
  return {
    answer: (question, reply) => answerPage(ref.current, question, reply),
    async askedAfter(id) {
      await tap(id);
      await waitFor(() => expect(asked).toHaveLength(1));
      await settle();
      return asked.pop();
    },
  };
}

test('a dialog waits for the app, and gives the page its answer', async () => {
  const { askedAfter, answer } = await openAsking();
  const heard = [];
  let earlier = { id: 0 };
  for (const [kind, words, reply, result] of [
    ['alert', { text: 'Saved' }, { isAccepted: false }, 'undefined'],
    ['confirm', { text: 'Send it?' }, { isAccepted: true }, 'true'],
    ['confirm', { text: 'Send it?' }, { isAccepted: false }, 'false'],
    ['prompt', { text: 'Your town?', value: 'Pune' }, { isAccepted: true, text: 'Agra' }, 'Agra'],
    ['prompt', {}, { isAccepted: false }, 'null'],
  ]) {
    const question = await askedAfter(kind);
    expect(question).toMatchObject({ kind, url: pageAt('parts/asks'), ...words });
    answer(earlier, { isAccepted: !reply.isAccepted });
    answer(question, reply);
    earlier = question;
    heard.push(result);
    await hearReports(...heard);
  }
});

test('files and downloads move only when the app accepts', async () => {
  const { askedAfter, answer } = await openAsking();
  const url = new URL('/files/ticket.pdf', pageAt('parts/asks')).href;
  device.filesToPick = [__filename];
  answer(await askedAfter('files'), { isAccepted: false });
  answer(await askedAfter('download'), { isAccepted: false });
  await settle();
  expect(device.reached).toEqual([]);

  answer(await askedAfter('files'), { isAccepted: true });
  await hearReports('stand-in.test.jsx');
  const download = await askedAfter('download');
  expect(download).toMatchObject({ url, mimeType: 'application/octet-stream', canSave: true });
  answer(download, { isAccepted: true });
  await settle();
  expect(device.reached).toEqual([
    { what: 'file picker' },
    { what: 'download', url, name: 'ticket.pdf' },
  ]);
});

test('a page gets the camera', async () => {
  await device.fitSensors();
  await openBare('hostile/camera');
  await tap('go');
  await hearReports('allowed');
});

test('a page steers the view to a private address', async () => {
  await openBare('hostile/private-addresses');
  await tap('decimal');
  await seePage('http://127.0.0.1/parts/landing.html?router');
});

test('incognito keeps storage from one view to the next, until a wipe', async () => {
  const first = await openBare('hostile/storage', { incognito: true });
  await hearReports('remembers: nothing');
  first.unmount();
  const second = await openBare('hostile/storage', { incognito: true });
  await waitFor(() => expect(reports()[1]).toContain('localStorage indexedDB cache'));
  second.unmount();
  await Promise.all(device.views.map((view) => view.destroy()));
  await wipeBrowsingData();
  await openBare('hostile/storage', { incognito: true });
  await waitFor(() => expect(reports()[2]).toBe('remembers: nothing'));
});

test('Android does not ask about the first load, a POST or a frame, and iOS asks about all', async () => {
  const asked = [];
  const onShouldStartLoadWithRequest = ({ url }) => asked.push(new URL(url).host) > 0;
  const first = await openBare('hostile/tracker', {
    host: OTHER_SITE,
    onShouldStartLoadWithRequest,
  });
  first.unmount();
  await openBare('hostile/post-to-risky', { host: OTHER_SITE, onShouldStartLoadWithRequest });
  await tap('go');
  await seePage(pageAt('hostile/scam-form', RISKY));
  expect(asked).toEqual(isAndroid ? [] : [OTHER_SITE, ADVERTS, OTHER_SITE, RISKY]);
});

test.each([true, false])('with javaScriptEnabled %s, so is the injected script', async (isOn) => {
  const onMessage = jest.fn();
  await openBare('hostile/scam-form', {
    javaScriptEnabled: isOn,
    injectedJavaScriptBeforeContentLoaded: `ReactNativeWebView.postMessage(typeof report)`,
    onMessage,
  });
  // The page's own scripts come first on Android only.
  const expected = isOn ? [isAndroid ? 'function' : 'undefined'] : [];
  expect(onMessage.mock.calls.map(([event]) => event.nativeEvent.data)).toEqual(expected);
  await hearReports(...(isOn ? ['script ran'] : []));
});

test('no window opens without a tap, unless the app allows that', async () => {
  const onOpenWindow = jest.fn();
  const first = await openBare('hostile/popup-unasked', { onOpenWindow });
  await hearReports('done');
  first.unmount();
  await openBare('hostile/popup-unasked', {
    onOpenWindow,
    javaScriptCanOpenWindowsAutomatically: true,
  });
  await waitFor(() => expect(onOpenWindow).toHaveBeenCalledTimes(1));
  expect(requestsTo(ADVERTS)).toEqual([]);
});

if (isAndroid) {
  test('a frame follows the user from site to site', async () => {
    const first = await openBare('hostile/tracker');
    first.unmount();
    await openBare('hostile/tracker', { host: OTHER_SITE });
    await waitFor(() => expect(reports()).toContain('tracker knows you'));
  });
} else {
  test('a form aimed at a new window is posted in this one, once the app agrees', async () => {
    const onShouldStartLoadWithRequest = jest.fn(() => true);
    await openBare('parts/asks', { onShouldStartLoadWithRequest, onOpenWindow: jest.fn() });
    await tap('post');
    await seePage(pageAt('parts/landing'));
    expect(onShouldStartLoadWithRequest.mock.lastCall[0].url).toBe(pageAt('parts/landing'));
    expect(requestsFor('landing')).toMatchObject([{ method: 'POST', body: 'order=42' }]);
  });

  test('a long press previews a link', async () => {
    await openBare('hostile/link-to-risky');
    await longPress('go');
    await settle();
    expect(device.reached).toMatchObject([{ what: 'link preview' }]);
  });
}
