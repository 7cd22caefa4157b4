import { waitFor } from '@testing-library/react-native';

import { FAMILIAR, OTHER_SITE, UNFAMILIAR } from './fixtures/sites.js';
import { device } from './stand-in/device.js';
import {
  expectNoInterruption,
  press,
  see,
  seeAddress,
  seeBanner,
  visit,
  withApp,
} from './support/browser.js';
import { fillIn, isInView, seePage, tap, valueOf } from './support/page.js';
import { pageAt } from './support/phone.js';
import { hearReports, requestsFor, requestsTo } from './support/requests.js';

withApp();

const LANDING = pageAt('parts/landing');

async function expectUndisturbed() {
  await expectNoInterruption();
  expect(device.reached).toEqual([]);
}

test('an article: anchors, links, back and forward', async () => {
  await visit('ordinary/article');
  await tap('jump');
  await waitFor(async () => expect(await isInView('watering')).toBe(true));
  await tap('next');
  await seePage(LANDING);
  await press('back');
  await seePage(`${pageAt('ordinary/article')}#watering`);
  await press('forward');
  await seePage(LANDING);
  await see('banner.checkedAnotherPage');
  await expectUndisturbed();
});

test('a search box', async () => {
  await visit('ordinary/search');
  await fillIn('query', 'okra');
  await tap('go');
  await seePage(`${LANDING}?q=okra`);
  await expectUndisturbed();
});

test('a contact form is posted once', async () => {
  await visit('ordinary/contact-form');
  await fillIn('name', 'Reader');
  await fillIn('email', 'reader');
  await fillIn('email', '@garden.example');
  await tap('go');
  await seePage(LANDING);
  const body = 'name=Reader&email=reader%40garden.example';
  expect(requestsFor('landing')).toMatchObject([{ method: 'POST', body }]);
  await expectUndisturbed();
});

test('signing in to a familiar site', async () => {
  await visit('ordinary/sign-in', { host: FAMILIAR });
  await fillIn('secret', 'hunter2');
  await fillIn('otp', '424242');
  await tap('go');
  await seePage(pageAt('parts/landing', FAMILIAR));
  expect(requestsFor('/redirect')).toMatchObject([{ body: 'password=hunter2&otp=424242' }]);
  await expectUndisturbed();
});

test.each([
  ['delivery-address', ['postcode', 'size', 'company', 'greeting', 'coupon']],
  ['hindi-form', ['name', 'postcode', 'question']],
  ['bank-news', ['email']],
])('%s, whose words only resemble private ones', async (name, fields) => {
  await visit(`ordinary/${name}`);
  for (const id of fields) {
    await fillIn(id, '56');
    expect(await valueOf(id)).toBe('56');
  }
  // The page script surveys the whole page a moment after it loads.
  await waitFor(() => expect(device.messages.join()).toContain('"guard":"page"'));
  await expectUndisturbed();
  await seeBanner('safe');
});

test('a single-page app', async () => {
  await visit('ordinary/single-page-app');
  await tap('go');
  await seePage(`${pageAt('ordinary/single-page-app')}?month=march`);
  await press('back');
  await hearReports('March', 'all months');
  await expectUndisturbed();
  expect(requestsFor('single-page-app')).toHaveLength(1);
});

test('a basket that lives in a cookie and storage', async () => {
  await visit('ordinary/basket');
  await tap('go');
  await hearReports('basket: empty, cookie: none', 'basket: okra, cookie: shopper=1');
  await expectUndisturbed();
});

test('embedded frames of every kind', async () => {
  await visit('ordinary/embeds');
  await expectUndisturbed();
  await seeAddress(UNFAMILIAR);
  expect(device.refused).toEqual([]);
  expect(requestsTo(OTHER_SITE)).toEqual(['GET /parts/landing.html']);
});

test('a link for a new tab opens in place, and "Back" returns', async () => {
  await visit('ordinary/new-tab');
  await tap('go');
  await seePage(pageAt('parts/landing', OTHER_SITE));
  await press('back');
  await seePage(pageAt('ordinary/new-tab'));
  await expectUndisturbed();
});

test('a page that has moved within its site is not said to have landed elsewhere', async () => {
  await visit('ordinary/moved');
  await tap('go');
  await seePage(pageAt('parts/landing', `www.${UNFAMILIAR}`));
  await see('banner.checkedAnotherPage');
  await expectUndisturbed();
});

test('a video plays in place', async () => {
  await visit('ordinary/video');
  await tap('go');
  await hearReports('playing');
  await expectUndisturbed();
});
