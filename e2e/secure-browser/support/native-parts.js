// The native code under the secure browser, replaced by stand-ins that Chromium backs.
jest.mock('react-native-webview', () => require('react-native-webview/src/index'));
jest.mock('react-native-webview/src/RNCWebViewNativeComponent', () => {
  const standIn = require('../stand-in/RNCWebView.jsx');
  return { __esModule: true, default: standIn.default, Commands: standIn.commands };
});
jest.mock(
  'react-native-webview/src/NativeRNCWebViewModule',
  () => require('../stand-in/native-view.js').webViewModule,
);
jest.mock('../../../mobile/modules/browsing-data', () => require('../stand-in/device.js'));
jest.mock('expo-document-picker', () => require('../stand-in/device.js'));

// The ways out of the app that a user may choose.
jest.mock('../../../mobile/modules/default-browser', () => ({
  DefaultBrowser: {
    otherBrowsers: async () => ['example.browser'],
    openIn: (browser, url) => require('expo-web-browser').openBrowserAsync(url),
  },
}));
jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  getCustomTabsSupportingBrowsersAsync: async () => ({ servicePackages: [] }),
  openBrowserAsync: async (url) =>
    require('../stand-in/device.js').device.reached.push({ what: 'system browser', url }),
}));
jest.mock('expo-clipboard', () => ({
  setStringAsync: async (text) =>
    Boolean((require('../stand-in/device.js').device.clipboard = text)),
}));

// jest-expo has no Android side for this library, and no test here gives leave to notify.
jest.mock('expo-notifications', () => ({
  setNotificationHandler() {},
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: false }),
  getPresentedNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));
