import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { launchApp } from '../../mobile/test/support/app.js';
import { connectionTo } from '../../mobile/test/support/sqlite.js';
import { OTHER_SITE, UNFAMILIAR } from './fixtures/sites.js';
import { device } from './stand-in/device.js';
import { isUncovered } from './stand-in/layers.js';
import { close, moveAppTo, open, press, see, visit, withApp } from './support/browser.js';
import { seePage, tap } from './support/page.js';
import { isAndroid, pageAt } from './support/phone.js';
import { hearReports, reports, requestsFor, requestsTo } from './support/requests.js';

const world = withApp();

const NOTHING = 'remembers: nothing';
const EVERYTHING = 'remembers: cookie localStorage indexedDB cache serviceWorker';

/** Loads the storage page outside the app, in the store that outlives it, and gives its report. */
async function askSharedStore() {
  const heard = reports().length;
  const page = await device.sharedProfile.context.newPage();
  device.sharedProfile.origins.add(`https://${UNFAMILIAR}`);
  await page.goto(pageAt('hostile/storage'));
  await waitFor(() => expect(reports()).toHaveLength(heard + 1));
  await page.close();
  return reports().at(-1);
}

test('a page keeps its storage during a visit, and has none in the next', async () => {
  await visit('hostile/storage');
  await hearReports(NOTHING);
  await press('reload');
  await hearReports(NOTHING, EVERYTHING);
  await close();
  await visit('hostile/storage');
  await hearReports(NOTHING, EVERYTHING, NOTHING);
});

test('closing leaves nothing on the phone, and says so without holding the user up', async () => {
  await visit('hostile/storage');
  await hearReports(NOTHING);
  await close();
  expect(screen.queryByTestId('browser-receipt')).toBeNull();
  await see('receipt.complete');
  expect(await askSharedStore()).toBe(NOTHING);
});

test('a page gets nothing that was stored before it opened', async () => {
  await visit('ordinary/article');
  await close();
  await see('receipt.complete');
  await askSharedStore();
  await visit('hostile/storage');
  await hearReports(NOTHING, NOTHING);
  expect(requestsFor('storage.html').map(({ cookie }) => cookie)).toEqual([undefined, undefined]);
});

test('the pages visited are neither stored nor sent to the server', async () => {
  await visit('ordinary/article');
  await tap('elsewhere');
  await seePage(pageAt('parts/landing', OTHER_SITE));
  await close();
  await see('receipt.complete');

  const stored = connectionTo().serialize().toString('latin1');
  const preferences = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const sent = await world.backend.requests();
  expect(stored).toContain(UNFAMILIAR);
  expect(stored + JSON.stringify([preferences, sent])).not.toContain(OTHER_SITE);
});

test('the page is covered while the app is away', async () => {
  await visit('ordinary/article');
  expect(device.isHiddenFromRecents).toBe(isAndroid);
  for (const state of ['inactive', 'background']) {
    moveAppTo(state);
    expect(isUncovered()).toBe(false);
    moveAppTo('active');
    expect(isUncovered()).toBe(true);
  }
});

// iOS keeps a view's data in memory, and gives an app no say over third-party cookies.
if (isAndroid) {
  test('a frame cannot follow the user from site to site', async () => {
    await visit('hostile/tracker');
    await tap('go');
    await seePage(pageAt('hostile/tracker', OTHER_SITE));
    await hearReports('tracker sees a stranger', 'tracker sees a stranger');
  });

  test('what a killed app left behind is wiped at launch', async () => {
    await askSharedStore();
    expect(await askSharedStore()).toBe(EVERYTHING);
    launchApp();
    await waitFor(async () => expect(await device.sharedProfile.context.cookies()).toEqual([]));
    expect(await askSharedStore()).toBe(NOTHING);
  });

  test('no page loads until the wipe before opening has worked', async () => {
    device.doesWipeFail = true;
    await open(pageAt('ordinary/article'));
    await see('failure.wipe.title');
    expect(device.views).toEqual([]);
    expect(requestsTo(UNFAMILIAR)).toEqual([]);

    device.doesWipeFail = false;
    await press('tryAgain');
    await seePage(pageAt('ordinary/article'));
  });

  test('a wipe that fails on closing is admitted', async () => {
    await visit('hostile/storage');
    device.doesWipeFail = true;
    await close();
    await see('receipt.failed');
  });
}
