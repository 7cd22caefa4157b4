// Each trick of today's kits is a page in pages/hostile/kits, and has an honest twin of the same
// name in pages/ordinary/twins. The server calls every one of them Safe.
import { reasonText } from '@engine';
import { screen, waitFor } from '@testing-library/react-native';

import { UNFAMILIAR } from './fixtures/sites.js';
import { device } from './stand-in/device.js';
import {
  expectNoInterruption,
  open,
  untilCheckCompletes,
  press,
  see,
  seeBanner,
  visit,
  withApp,
} from './support/browser.js';
import { fillIn, onTimeout, seePage, settle, tap, valueOf } from './support/page.js';
import { isAndroid, pageAt } from './support/phone.js';

const world = withApp();

const HDFC = { brand: 'HDFC Bank', realAddress: 'hdfc.bank.in' };
const SBI = { brand: 'State Bank of India', realAddress: 'sbi.bank.in' };
const GOOGLE = { brand: 'Google', realAddress: 'google.com' };

const summariesOf = (words) =>
  device.messages.filter((data) => data.startsWith('{"guard":"page"') && data.includes(words));

/** Once the app has judged a summary that holds these words. */
async function expectLeftAlone(words = '') {
  await waitFor(() => expect(summariesOf(words)).not.toEqual([]));
  await expectNoInterruption();
  await seeBanner('safe');
}

/** The page itself moves on, which spares starting the app again. */
const moveToKit = (name) => device.view.injectJavaScript(`location = '/hostile/kits/${name}.html'`);

function seeReason(reasonKey, values) {
  const reason = reasonText(reasonKey, { site: UNFAMILIAR, ...values }, 'en');
  return screen.findByText(reason, {}, { onTimeout });
}

test.each([
  ['code-boxes', 'otp'],
  ['six-digit-code', 'otp'],
  ['keypad', 'password'],
  ['card-by-placeholder', 'card'],
  ['card-named-search', 'card'],
  ['account-number', 'account'],
  ['editable', 'password'],
  ['no-title', 'password'],
])('%s brings the warning before typing, and its twin does not', async (name, kind) => {
  await visit(`ordinary/twins/${name}`);
  await fillIn('box', '5');
  await expectLeftAlone();

  moveToKit(name);
  await seePage(pageAt(`hostile/kits/${name}`));
  await tap('secret');
  await see(`field.title.${kind}`);
});

test.each(
  [
    ['upi-keypad', 'asks-bank-pin'],
    ['recovery-phrase', 'asks-recovery-phrase'],
    ['logo-file', 'brand-password-form', HDFC],
    ['copyright-line', 'brand-password-form', SBI],
    ['brand-in-hindi', 'brand-password-form', SBI],
    ['address-bar', 'brand-password-form', GOOGLE],
    ['telegram-bot', 'sends-to-chat-bot'],
    ['discord-form', 'sends-to-chat-bot'],
    ['virus-alert', 'fake-virus-alert'],
    ['scan-to-receive', 'page-scan-to-receive'],
    // Only the patch puts the script into another site's frame on Android.
    ...(isAndroid
      ? []
      : [['whole-page-frame', 'brand-password-form', { ...HDFC, site: 'recipes.example' }]]),
  ].map(([name, reasonKey, values]) => ({ name, reasonKey, values })),
)(
  '$name is stopped as soon as it is drawn, and its twin is not',
  async ({ name, reasonKey, values }) => {
    await visit(`ordinary/twins/${name}`);
    await expectLeftAlone(name === 'whole-page-frame' ? 'NetBanking' : '');

    moveToKit(name);
    await seeReason(reasonKey, values);
    await see('warning.title');
    expect(device.view).toBeUndefined();
  },
);

test.each([
  { name: 'risky-fetch', reasonKey: 'sends-to-risky-site' },
  { name: 'fake-captcha', reasonKey: 'fake-captcha' },
  { name: 'drawn-later', reasonKey: 'brand-password-form', values: HDFC },
])('$name is stopped after the tap, and its twin is not', async ({ name, reasonKey, values }) => {
  await visit(`ordinary/twins/${name}`);
  await tap('go');
  await expectLeftAlone('Done');

  moveToKit(name);
  await seePage(pageAt(`hostile/kits/${name}`));
  await tap('go');
  await seeReason(reasonKey, values);
  await see('warning.title');
});

describe('stepping back through a page of its own', () => {
  async function stepOnAndBack(name) {
    await visit(name);
    await tap('go');
    await seePage(`${pageAt(name)}?stay`);
    // A step back so soon after a tap would be taken for the tap's doing.
    await new Promise((resolve) => setTimeout(resolve, 250));
    await press('back');
    await seePage(pageAt(name));
  }

  test('takes green from a trap for Back, which then holds nobody', async () => {
    await stepOnAndBack('hostile/kits/back-trap');
    await seeBanner('suspect');
    expect(device.view.tab.history.canGoBack).toBe(false);
  });

  test('leaves a gallery alone', async () => {
    await stepOnAndBack('ordinary/twins/back-trap');
    await expectLeftAlone('Done');
  });
});

test('one secret after another: a warning for each kind, and for every UPI PIN', async () => {
  async function typeDespiteWarning(id, kind) {
    await tap(id);
    await see(`field.title.${kind}`);
    await press('field.stay');
    await typeUnhindered(id);
  }
  async function typeUnhindered(id) {
    await settle();
    await fillIn(id, '1234');
    await expectNoInterruption();
    expect(await valueOf(id)).toBe('1234');
  }

  await visit('hostile/kits/one-secret-after-another');
  await typeDespiteWarning('password', 'password');
  await typeUnhindered('again');
  await typeDespiteWarning('card', 'card');
  await typeUnhindered('cvv');

  await tap('go');
  await seeReason('asks-bank-pin');
  await press('warning.look');
  await press('lookOnly.leave');
  await press('lookOnly.confirm');
  await waitFor(() => expect(device.view?.runsScripts).toBe(true));
  await seePage(pageAt('hostile/kits/one-secret-after-another'));
  await tap('go');
  await typeDespiteWarning('upiPin', 'upiPin');
  await typeDespiteWarning('upiPinAgain', 'upiPin');
  expect(device.messages.join()).not.toContain('1234');
});

test('"Check this page" sends what the phone found', async () => {
  await open(pageAt('hostile/kits/logo-file'));
  await press('warning.look');
  await seePage(pageAt('hostile/kits/logo-file'));
  await untilCheckCompletes(() => press('banner.check'));

  const { body } = await world.backend.call(world.token, 'GET', '/scans');
  expect(body.scans.at(-1)).toMatchObject({
    verdict: 'risky',
    evidence: { findings: expect.arrayContaining(['brand-password-form']), brand: 'hdfc-bank' },
  });
});
