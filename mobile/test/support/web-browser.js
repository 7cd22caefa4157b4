// Stands in for expo-web-browser's native module, under the library's own JavaScript.
import { Platform } from 'react-native';

import { presented } from './modal';

export const browser = {
  reset() {
    /** What the person saw open, as `{ url, browserPackage }`. */
    this.shown = [];
    this.customTabs = { defaultBrowserPackage: 'example.browser', servicePackages: [] };
    this.isSafariStuck = false;
  },
};

/** Follows WebBrowserModule.swift: a session that never appeared is never ended. */
function showSafari(url) {
  if (browser.isSafariStuck) return { type: 'locked' };
  if (presented.size > 0) {
    browser.isSafariStuck = true;
    return new Promise(() => {});
  }
  browser.shown.push({ url });
  return { type: 'cancel' };
}

export default {
  getCustomTabsSupportingBrowsersAsync: async () => browser.customTabs,
  async openBrowserAsync(url, { browserPackage }) {
    if (Platform.OS === 'ios') return showSafari(url);
    browser.shown.push({ url, browserPackage });
    return { type: 'opened' };
  },
  async dismissBrowser() {
    browser.isSafariStuck = false;
  },
};
