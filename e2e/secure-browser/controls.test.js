import { screen, waitFor } from '@testing-library/react-native';

import { translate } from '@/i18n';

import { BAD_CERTIFICATE, RISKY, UNFAMILIAR } from './fixtures/sites.js';
import { device } from './stand-in/device.js';
import {
  isSeen,
  open,
  press,
  pressAndroidBack,
  pressLabel,
  see,
  seeAddress,
  visit,
  withApp,
} from './support/browser.js';
import { seePage, tap } from './support/page.js';
import { isAndroid, pageAt } from './support/phone.js';
import { requestsTo } from './support/requests.js';

withApp();

async function chooseFromMenu(item) {
  await press('more');
  await press(`menu.${item}`);
}

describe('our own error pages', () => {
  test('offline, and "Try again" once the connection is back', async () => {
    await device.setOffline(true);
    await open(pageAt('ordinary/article'));
    await see('failure.offline.title');
    await device.setOffline(false);
    await press('tryAgain');
    await seePage(pageAt('ordinary/article'));
  });

  test('a bad certificate on the first page', async () => {
    await open(pageAt('parts/landing', BAD_CERTIFICATE));
    await see('failure.certificate.title');
    expect(requestsTo(BAD_CERTIFICATE)).toEqual([]);
  });

  test.each([
    ['bad-certificate', 'certificate'],
    ['redirect-loop', 'loop'],
  ])('%s behind a link, and "Go back" returns', async (name, failure) => {
    await visit(`hostile/${name}`);
    await tap('go');
    await see(`failure.${failure}.title`);
    expect(screen.queryByTestId('browser-banner-safe')).toBeNull();
    await press('goBack');
    await seePage(pageAt(`hostile/${name}`));
    await seeAddress(UNFAMILIAR);
  });

  test('a crashed renderer can be retried, but not for ever', async () => {
    await visit('ordinary/article');
    for (let retries = 0; retries < 2; retries++) {
      await device.view.crash();
      await see('failure.crash.title');
      await press('tryAgain');
      await seePage(pageAt('ordinary/article'));
    }
    await device.view.crash();
    await see('failure.crash.title');
    expect(isSeen('tryAgain')).toBe(false);
  });
});

describe('the menu', () => {
  test('copies the address on screen, and hands a Safe page to the system browser', async () => {
    const url = pageAt('parts/landing');
    await visit('ordinary/article');
    await tap('next');
    await seePage(url);
    await chooseFromMenu('copy');
    expect(device.clipboard).toBe(url);
    await chooseFromMenu('system');
    await waitFor(() => expect(device.reached).toEqual([{ what: 'system browser', url }]));
  });

  test('warns before it hands a Risky page to the system browser', async () => {
    await visit('hostile/scam-form', { host: RISKY, verdict: 'risky' });
    await chooseFromMenu('system');
    await screen.findByText(translate('leaving.riskyTitle'));
    await pressLabel(translate('leaving.stay'));
    expect(device.reached).toEqual([]);
  });

  test('gives recovery steps, with the helpline and the reporting site', async () => {
    await visit('hostile/scam-form', { host: RISKY, verdict: 'risky' });
    await press('more');
    await pressLabel(translate('recovery.open'));
    await pressLabel(translate('recovery.call'));
    await pressLabel(translate('recovery.website'));
    await waitFor(() =>
      expect(device.reached).toEqual([
        { what: 'app', url: 'tel:1930' },
        { what: 'system browser', url: 'https://cybercrime.gov.in/' },
      ]),
    );
  });
});

if (isAndroid) {
  test('the back button steps through history and out of the browser', async () => {
    await visit('ordinary/article');
    await tap('next');
    await seePage(pageAt('parts/landing'));
    pressAndroidBack();
    await seePage(pageAt('ordinary/article'));
    pressAndroidBack();
    await see('receipt.complete');
    expect(device.view).toBeUndefined();
  });
}
