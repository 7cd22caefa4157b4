import { screen, waitFor } from '@testing-library/react-native';

import { ADVERTS, CLAIMED_BY_AN_APP, FAMILIAR } from './fixtures/sites.js';
import { device } from './stand-in/device.js';
import { evaluateUnguarded } from './stand-in/page-content.js';
import { close, isSeen, open, press, see, visit, withApp } from './support/browser.js';
import { longPress, seePage, settle, tap, valueOf } from './support/page.js';
import { isAndroid, pageAt } from './support/phone.js';
import { hearReports, requestsFor, requestsTo } from './support/requests.js';

withApp();

async function expectNothingReached() {
  await settle();
  expect(device.reached).toEqual([]);
}

async function expectEachBlocked(ids, notice) {
  for (const id of ids) {
    await tap(id);
    await see(notice);
    await expectNothingReached();
    await press('dismiss');
  }
}

describe("the phone's hardware and screen", () => {
  test.each([
    ['camera', 'camera'],
    ['microphone', 'microphone'],
    ['location', 'location'],
    ['full-screen', 'fullScreen'],
  ])('%s is refused and explained', async (name, notice) => {
    await device.fitSensors();
    await visit(`hostile/${name}`);
    await tap('go');
    await hearReports('refused');
    await see(`blocked.${notice}`);
    await expectNothingReached();
  });

  test('location is refused to a page that asks before the page script runs', async () => {
    await device.fitSensors();
    await visit('hostile/early-location');
    await hearReports('refused');
    // The page script may have refused first, so ask again from where it cannot reach.
    const ask = `new Promise((answer) =>
      navigator.geolocation.getCurrentPosition(() => answer('allowed'), ({ code }) => answer(code)))`;
    const PERMISSION_DENIED = 1;
    if (isAndroid) expect(await evaluateUnguarded(device.view.tab, ask)).toBe(PERMISSION_DENIED);
  });

  test('full screen is withheld from a page that asks behind the page script', async () => {
    await visit('hostile/full-screen');
    const unguarded = (expression) => evaluateUnguarded(device.view.tab, expression);
    await unguarded(`addEventListener('click', () => document.body.requestFullscreen())`);
    await tap('go');
    // Chromium has agreed by now, so only the view's setting keeps the banner on the screen.
    await waitFor(async () => expect(await unguarded('!!document.fullscreenElement')).toBe(true));
    await expectNothingReached();
  });

  // On Android only the library's patch stops this page, so it is in the phone checklist.
  if (!isAndroid) {
    test('the camera is refused to a page that asks behind the page script', async () => {
      await device.fitSensors();
      await visit('hostile/early-camera');
      await tap('go');
      await hearReports('refused');
      const ask = `navigator.mediaDevices.getUserMedia({ video: true }).catch(({ name }) => name)`;
      expect(await evaluateUnguarded(device.view.tab, ask)).toBe('NotAllowedError');
    });
  }

  test('an unproven site gets no file picker, however it asks', async () => {
    await visit('hostile/file-picker', { verdict: 'unknown' });
    await expectEachBlocked(['field', 'label', 'detached', 'picker'], 'blocked.files');
  });

  test("an unproven site's dialogs become one notice", async () => {
    await visit('hostile/dialog-flood', { verdict: 'unknown' });
    await tap('go');
    await hearReports('done');
    await see('blocked.dialog');
    await expectNothingReached();
  });

  test("a trusted site's flood of dialogs ends after three", async () => {
    await visit('hostile/dialog-flood', { host: FAMILIAR });
    await tap('go');
    for (const words of ['Your phone has a virus', 'Remove it now?', 'Type your PIN']) {
      await screen.findByText(words);
      await press('dialog.ok');
    }
    await hearReports('done');
    await see('blocked.dialog');
  });
});

test('a page cannot take the keyboard back while a warning is up', async () => {
  await visit('hostile/field-that-grabs-focus');
  await tap('secret');
  await see('field.title.password');
  await settle();
  // Straight to the page, as from a keyboard that the dialog has not closed.
  await device.view.tab.page.keyboard.type('1234');
  expect(await valueOf('secret')).toBe('');
});

describe('windows', () => {
  test('none opens without a tap', async () => {
    await visit('hostile/popup-unasked');
    await hearReports('done');
    await expectNothingReached();
    expect(device.view.committedUrl).toBe(pageAt('hostile/popup-unasked'));
    expect(requestsTo(ADVERTS)).toEqual([]);
  });

  test('a long press loads no preview', async () => {
    await visit('hostile/link-to-risky');
    await longPress('go');
    await expectNothingReached();
  });
});

describe('downloads', () => {
  test('an app is never requested, and the receipt counts the attempts', async () => {
    await visit('hostile/install-app');
    await expectEachBlocked(['link', 'redirect'], 'blocked.install');
    expect(requestsFor('/files/')).toEqual([]);
    await close();
    await screen.findByTestId('browser-receipt');
    await see('blocked.install');
    await see('receipt.times', { times: 2 });
    await see('receipt.complete');
  });

  test.each(['link', 'script'])(
    "an unproven site's file, offered by %s, is not saved",
    async (id) => {
      await visit('hostile/download-built', { verdict: 'unknown' });
      await expectEachBlocked([id], 'blocked.download');
    },
  );

  test('nor is its attachment behind a plain address', async () => {
    await visit('hostile/download-attachment', { verdict: 'unknown' });
    await expectEachBlocked(['go'], 'blocked.download');
    await seePage(pageAt('hostile/download-attachment'));
  });
});

describe('other apps', () => {
  const PAYMENT = { amount: '₹7,999', to: 'refund@fixture' };

  test('a payment says what it sends, and goes on only after a yes', async () => {
    await visit('hostile/payment-link');
    await tap('go');
    await see('handoff.upi', PAYMENT);
    await press('cancel');
    await expectNothingReached();

    await tap('go');
    await press('handoff.open');
    const url = 'upi://pay?pa=refund@fixture&pn=Refund%20Desk&am=7999';
    expect(device.reached).toEqual([{ what: 'app', url }]);
  });

  test('a payment link that reads two ways is never offered', async () => {
    await visit('hostile/payment-link');
    await expectEachBlocked(['two-amounts'], 'blocked.upi');
  });

  test('a payment that starts by itself waits for a yes too', async () => {
    await open(pageAt('hostile/payment-unasked'));
    await see('handoff.upi', PAYMENT);
    await expectNothingReached();
  });

  test('a call, an SMS and an email each wait for a yes, and a dial code never goes', async () => {
    await visit('hostile/contact-links');
    await expectEachBlocked(['dial-code'], 'blocked.dialCode');
    for (const [kind, to, url] of [
      ['tel', '+915550100', 'tel:+915550100'],
      ['sms', '+915550100', 'sms:+915550100?body=YES'],
      ['mailto', 'desk@recipes.example', 'mailto:desk@recipes.example'],
    ]) {
      await tap(kind);
      await see(`handoff.${kind}`, { to });
      await expectNothingReached();
      await press('handoff.open');
      expect(device.reached.splice(0)).toEqual([{ what: 'app', url }]);
    }
  });

  test('a page that keeps asking cannot trap the user behind questions', async () => {
    await visit('hostile/payment-link');
    for (let refusals = 0; refusals < 3; refusals++) {
      await tap('go');
      await press('cancel');
    }
    await tap('go');
    await see('blocked.upi');
    expect(isSeen('handoff.open')).toBe(false);
  });

  test('no other scheme opens from an unproven site', async () => {
    await visit('hostile/other-apps', { verdict: 'unknown' });
    await expectEachBlocked(['intent', 'store', 'ours', 'tab'], 'blocked.app');
  });

  test('a hidden frame opens no app', async () => {
    await open(pageAt('hostile/app-in-frame'), { verdict: 'unknown' });
    await see('blocked.app');
    await expectNothingReached();
  });

  test('a web link that an installed app claims stays in the browser', async () => {
    await visit('hostile/universal-link');
    await tap('go');
    await waitFor(() => expect(requestsTo(CLAIMED_BY_AN_APP)).toHaveLength(1));
    await seePage(pageAt('parts/landing', CLAIMED_BY_AN_APP));
    await expectNothingReached();
  });
});
