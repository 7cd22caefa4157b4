import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readAll } from '@/lib/database';

import { FAMILIAR, OTHER_SITE, OTHER_TENANT, TENANT, UNFAMILIAR } from './fixtures/sites.js';
import { device } from './stand-in/device.js';
import { isUncovered } from './stand-in/layers.js';
import {
  SCORES,
  open,
  press,
  see,
  seeAddress,
  seeBanner,
  text,
  visit,
  withApp,
} from './support/browser.js';
import { seePage, settle, tap } from './support/page.js';
import { isAndroid, pageAt } from './support/phone.js';
import { reports, requestsFor } from './support/requests.js';

const world = withApp();

const addressBar = () => screen.queryByTestId('browser-address');
const greenBanner = () => screen.queryByTestId('browser-banner-safe');

test('the verdict stays with the page that was checked, until "Check this page"', async () => {
  await visit('ordinary/article');
  await seeBanner('safe');
  await tap('elsewhere');
  await seePage(pageAt('parts/landing', OTHER_SITE));
  await see('banner.unchecked');
  await seeAddress(OTHER_SITE);
  expect(greenBanner()).toBeNull();

  await world.backend.behave({ score: SCORES.unknown });
  // A double tap makes one scan.
  const check = screen.getByRole('button', { name: text('banner.check') });
  fireEvent.press(check);
  fireEvent.press(check);
  await seeBanner('unknown');
  const targets = (await world.backend.requests()).map(({ target }) => target);
  expect(targets.filter((target) => target.includes(OTHER_SITE))).toHaveLength(1);
  expect(await readAll('SELECT id FROM scans')).toHaveLength(2);
  await press('back');
  await seeBanner('safe');
});

test("one tenant's verdict does not cover another tenant of the same host", async () => {
  await visit('hostile/next-tenant', { host: TENANT });
  await seeBanner('safe');
  await tap('go');
  await seePage(pageAt('parts/landing', OTHER_TENANT));
  await see('banner.unchecked');
  expect(greenBanner()).toBeNull();
});

test('a link that lands on another site than the server judged says so', async () => {
  const landing = pageAt('parts/landing', OTHER_SITE);
  await open(`https://${UNFAMILIAR}/redirect?to=${landing}`);
  await seePage(landing);
  await see('banner.landedElsewhere', { checked: UNFAMILIAR });
  expect(greenBanner()).toBeNull();
});

test('a check that fails leaves the page unchecked', async () => {
  await visit('ordinary/new-tab');
  await tap('go');
  await seePage(pageAt('parts/landing', OTHER_SITE));
  await world.backend.behave({ fails: true });
  await press('banner.check');
  await see('banner.checkFailed');
  await seeBanner('unchecked');
});

test('user-info is never shown as the address', async () => {
  await visit('hostile/user-info');
  await tap('go');
  await press('warning.look');
  await seeAddress(OTHER_SITE);
});

test('a long name is shortened from the front', async () => {
  await visit('hostile/long-host');
  await tap('go');
  await seeAddress(/^…[a-z-]*\.recipes\.example$/);
});

test('a name that mixes scripts is shown as punycode', async () => {
  await visit('hostile/mixed-scripts');
  await tap('go');
  await press('warning.look');
  await seeAddress('xn--grden-4ve.example');
});

test('HTTP is "Not secure", and HTTPS is not', async () => {
  await visit('ordinary/article');
  expect(addressBar()).not.toHaveTextContent(text('notSecure'), { exact: false });
  await press('close');
  await open(`http://${UNFAMILIAR}/ordinary/article.html`);
  await see('notSecure');
});

test('a trusted address that never loads is never shown over the page that asked for it', async () => {
  await visit('hostile/stalled-navigation');
  await tap('go');
  await waitFor(() =>
    expect(requestsFor('/stall')).toContainEqual(expect.objectContaining({ host: FAMILIAR })),
  );
  const reportsSoFar = reports().length;
  await waitFor(() => expect(reports().length).toBeGreaterThan(reportsSoFar + 1));
  expect(screen.queryByText(/gov\.in/)).toBeNull();

  await press('stop');
  await seePage(pageAt('hostile/stalled-navigation'));
  await seeAddress(UNFAMILIAR);
});

// Apple's "Deceptive website" page looks to the app just like this load.
if (!isAndroid) {
  test('the cover lifts from a load that never commits, with no address or verdict', async () => {
    await open(`https://${UNFAMILIAR}/stall`);
    await screen.findByTestId('browser-cover');
    await waitFor(() => expect(isUncovered()).toBe(true));
    expect([addressBar(), greenBanner()]).toEqual([null, null]);
  });
}

test('a trusted address that answers with nothing leaves the real address up', async () => {
  await visit('hostile/empty-navigation');
  await tap('go');
  await waitFor(() => expect(requestsFor('/no-content')).toHaveLength(1));
  await seePage(pageAt('hostile/empty-navigation'));
  await seeAddress(UNFAMILIAR);
});

test("a slow page on another site is never shown under the last site's banner", async () => {
  await visit('hostile/slow-neighbour');
  await tap('go');
  await waitFor(() =>
    expect(device.view.committedUrl).toBe(pageAt('parts/never-loaded', OTHER_SITE)),
  );
  expect(isUncovered() && greenBanner() !== null).toBe(false);
});

test.each([false, true])(
  'a page with no address is refused or closed (app busy: %s)',
  async (isBusy) => {
    await visit('hostile/nameless-page');
    device.isAppTooBusyToAnswer = isBusy;
    await tap('go');
    await see(isBusy && isAndroid ? 'failure.nameless.title' : 'blocked.nameless');
    await settle();
    expect(device.view?.committedUrl ?? '').not.toMatch(/^blob:/);
  },
);
