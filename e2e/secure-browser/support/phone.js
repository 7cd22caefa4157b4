import { cleanupAsync } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { wipeBrowsingData } from '@/features/browser/browsing-data';

import { UNFAMILIAR } from '../fixtures/sites.js';
import { device } from '../stand-in/device.js';

export const isAndroid = Platform.OS === 'android';

export const pageAt = (name, host = UNFAMILIAR) => `https://${host}/${name}.html`;

const timers = new Set();
const { setTimeout } = global;
global.setTimeout = (...details) => {
  const timer = setTimeout(...details);
  timers.add(timer);
  return timer;
};

/** Nothing that one test's app had planned, such as its last wipe, may happen in the next test. */
async function stopTheApp() {
  await cleanupAsync();
  timers.forEach(clearTimeout);
  timers.clear();
  // Wipes take turns, so this one ends after any that had begun.
  await wipeBrowsingData();
}

/** For each test of the file: a phone with empty storage, on which every other app is installed. */
export function withPhone() {
  beforeEach(() => {
    // Pages act when they like, as on a phone, so React must not expect to be told beforehand.
    global.IS_REACT_ACT_ENVIRONMENT = false;
    device.reset();
    global.fixtures.received.length = 0;
    Linking.canOpenURL.mockResolvedValue(true);
    Linking.openURL.mockImplementation(
      async (url) => void device.reached.push({ what: 'app', url }),
    );
  });

  afterEach(async () => {
    await stopTheApp();
    await device.switchOff();
    expect(device.standInErrors).toEqual([]);
  });
}
