// The control: under a bare WebView the same pages get their way. So whatever the other files see
// stopped, the app stopped it, not the stand-in or Chromium.
import { render, waitFor } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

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
  ['file-picker', 'field', 'file picker'],
  ['dialog-flood', 'go', 'dialog'],
  ['install-app', 'link', 'download'],
  ['payment-link', 'go', 'app'],
  ['other-apps', 'intent', 'app'],
  isAndroid ? ['popup-to-risky', 'go', 'hidden window'] : ['universal-link', 'go', 'app'],
])('%s gets through', async (name, id, what) => {
  await openBare(`hostile/${name}`);
  await tap(id);
  await waitFor(() => expect(device.reached[0]).toMatchObject({ what }));
});

test('a page gets the camera', async () => {
  await openBare('hostile/camera');
  await tap('go');
  await hearReports('allowed');
});

test('a page steers the view to a private address', async () => {
  await openBare('hostile/private-addresses');
  await tap('decimal');
  await seePage('http://127.0.0.1/parts/landing.html?router');
});

test('incognito keeps storage on Android, and nothing on iOS', async () => {
  const first = await openBare('hostile/storage', { incognito: true });
  await hearReports('remembers: nothing');
  first.unmount();
  await openBare('hostile/storage', { incognito: true });
  const kept = isAndroid ? 'localStorage indexedDB cache serviceWorker' : 'nothing';
  await hearReports('remembers: nothing', `remembers: ${kept}`);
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
  test('a long press previews a link', async () => {
    await openBare('hostile/link-to-risky');
    await longPress('go');
    await settle();
    expect(device.reached).toMatchObject([{ what: 'link preview' }]);
  });
}
