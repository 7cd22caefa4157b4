import { Platform } from 'react-native';

import { reportError } from '@/lib/crash-reports';

import { hideFromRecents, wipeWebViewData } from '../../../modules/browsing-data';

const GIVE_UP_AFTER_MS = 10_000;

let lastWipe = Promise.resolve();

function wipeOnce() {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, GIVE_UP_AFTER_MS, 'failed');
    wipeWebViewData()
      .then(resolve, () => resolve('failed'))
      .finally(() => clearTimeout(timer));
  });
}

/**
 * Resolves to 'complete', 'partial' (an old Android WebView), 'web' or 'failed'. Wipes take turns, so that
 * one visit's last cannot run into the next visit.
 */
export async function wipeBrowsingData() {
  // The frame's cookies belong to the person's own browser, which gives no way to erase them.
  if (Platform.OS === 'web') return 'web';
  lastWipe = lastWipe.then(wipeOnce);
  return lastWipe;
}

/** The app may have been killed during a visit. A failure here is met again before a page loads. */
export function wipeAtLaunch() {
  wipeBrowsingData();
}

let openPages = 0;

function countOpenPages(change) {
  openPages += change;
  if (Platform.OS === 'android') hideFromRecents(openPages > 0).catch(reportError);
}

/** Keeps the page out of Android's app switcher until the function that it gives is called. */
export function keepOutOfRecents() {
  countOpenPages(1);
  return () => countOpenPages(-1);
}
