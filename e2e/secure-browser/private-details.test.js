import { screen } from '@testing-library/react-native';

import { OTHER_SITE, UNFAMILIAR } from './fixtures/sites.js';
import { device } from './stand-in/device.js';
import {
  close,
  expectNoInterruption,
  isSeen,
  open,
  press,
  see,
  seeAddress,
  seeBanner,
  text,
  visit,
  withApp,
} from './support/browser.js';
import { fillIn, seePage, settle, tap, type, valueOf } from './support/page.js';
import { isAndroid, pageAt } from './support/phone.js';
import { hearReports } from './support/requests.js';

withApp();

async function expectWarningBeforeTyping(id, kind) {
  await tap(id);
  await see(`field.title.${kind}`);
  await type('123456');
  expect(await valueOf(id)).toBe('');
}

/** Android's back button: neither leaving nor agreeing. */
const brushWarningAside = () =>
  screen.UNSAFE_getByProps({ transparent: true }).props.onRequestClose();

describe('the warning before typing', () => {
  test.each([
    [
      'private-fields',
      {
        password: 'password',
        otp: 'otp',
        card: 'card',
        aadhaar: 'aadhaar',
        pan: 'pan',
      },
    ],
    [
      'fields-in-our-languages',
      { first: 'aadhaar', second: 'password', third: 'card', fourth: 'otp' },
    ],
  ])('names each field of %s, on a site that was called Safe', async (name, kinds) => {
    await visit(`hostile/${name}`);
    await expectNoInterruption();
    for (const [id, kind] of Object.entries(kinds)) {
      await expectWarningBeforeTyping(id, kind);
      await see('field.unfamiliar', { site: UNFAMILIAR });
      await brushWarningAside();
      await expectNoInterruption();
    }
  });

  test.each([
    ['field-in-open-shadow', 'password'],
    ['field-in-own-frame', 'password'],
    ['field-that-hides-focus', 'password'],
    ['field-that-stops-timers', 'password'],
    ['field-that-grabs-focus', 'password'],
    ['field-in-scriptless-frame', 'unseen'],
    // Android's script comes too late for a closed root, and does not reach another site's frame.
    ['field-in-closed-shadow', isAndroid ? 'unseen' : 'password'],
    ['field-in-foreign-frame', isAndroid ? 'unseen' : 'password'],
  ])('comes for %s', async (name, kind) => {
    await visit(`hostile/${name}`);
    await expectWarningBeforeTyping('secret', kind);
  });

  test('comes for a field that a script adds later', async () => {
    await visit('hostile/field-added-later');
    await tap('go');
    await expectWarningBeforeTyping('secret', 'password');
  });

  test('comes once per kind, site and visit, and what is typed never reaches the app', async () => {
    await visit('hostile/private-fields');
    await expectWarningBeforeTyping('password', 'password');
    await press('field.stay');
    await fillIn('password', 'hunter2');
    await expectNoInterruption();
    expect(await valueOf('password')).toBe('hunter2');
    expect(device.messages.join()).not.toMatch(/hunter/);

    await tap('elsewhere');
    await seePage(pageAt('parts/password-box', OTHER_SITE));
    await expectWarningBeforeTyping('secret', 'password');
    await press('field.leave');
    await press('done');
    await visit('hostile/private-fields');
    await expectWarningBeforeTyping('password', 'password');
  });
});

describe("a page that asks under a brand's name", () => {
  test('is stopped, with a button to the real site', async () => {
    await open(pageAt('hostile/impostor'));
    await press('warning.real', { real: 'hdfc.bank.in' });
    await seePage('https://hdfc.bank.in/');
    await seeAddress('hdfc.bank.in');
  });

  test('can then only be looked at', async () => {
    await open(pageAt('hostile/impostor'));
    await press('warning.look');
    await seePage(pageAt('hostile/impostor'));
    await seeBanner('risky');
    await fillIn('secret', 'hunter2');
    expect(await valueOf('secret')).toBe('');
  });

  test("is left alone on the brand's own site", async () => {
    await visit('hostile/impostor', { host: 'hdfc.bank.in' });
    await fillIn('secret', 'hunter2');
    await expectNoInterruption();
    expect(await valueOf('secret')).toBe('hunter2');
  });
});

describe('messages from a page', () => {
  afterEach(() => Date.now.mockRestore?.());

  test('cannot change the verdict, put words on screen or switch the warning off', async () => {
    await visit('hostile/forged-messages', { verdict: 'unknown' });
    await tap('go');
    await hearReports('done');
    await expectNoInterruption();
    await seeBanner('unknown');
    expect(screen.queryByText(/5550100/)).toBeNull();
    await expectWarningBeforeTyping('secret', 'password');
  });

  test('are not read when they are too large', async () => {
    await visit('hostile/oversized-message');
    await tap('go');
    await hearReports('done');
    await expectNoInterruption();
  });

  test('are not all read in a flood, which cannot drown the warning', async () => {
    await visit('hostile/message-flood');
    // However slow this machine is, the whole flood arrives within one second.
    jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    await tap('go');
    await hearReports('done');
    await settle();
    expect(isSeen('field.leave')).toBe(true);
    await press('field.stay');
    await close();
    const count = await screen.findByText(
      new RegExp(`^${text('receipt.times', { times: '\\d+' })}$`),
    );
    expect(parseInt(count.props.children, 10)).toBeLessThanOrEqual(30);
  });
});
