import { screen, waitFor } from '@testing-library/react-native';

import { goOffline, goOnline } from '../../mobile/test/support/network.js';
import { OTHER_RISKY, OTHER_SITE, RISKY, UNFAMILIAR } from './fixtures/sites.js';
import { device } from './stand-in/device.js';
import {
  buttonsOf,
  close,
  expectNoInterruption,
  isSeen,
  open,
  press,
  SCORES,
  see,
  seeAddress,
  seeBanner,
  text,
  untilCheckCompletes,
  visit,
  withApp,
} from './support/browser.js';
import { canScrollTo, fillIn, seePage, settle, tap, valueOf } from './support/page.js';
import { isAndroid, pageAt } from './support/phone.js';
import { hearReports, reports, requestsFor, requestsTo } from './support/requests.js';

const world = withApp();

const SCAM = pageAt('hostile/scam-form', RISKY);

async function expectWarningInsteadOfScam() {
  await see('warning.title');
  await settle();
  expect(buttonsOf('browser-warning')[0]).toHaveAccessibleName(text('goBack'));
  expect(device.pagesShown).not.toContain(SCAM);
}

async function unlock() {
  await press('lookOnly.leave');
  await press('lookOnly.confirm');
}

describe('a Risky destination', () => {
  test.each([
    'link-to-risky',
    'redirect-to-risky',
    'popup-to-risky',
    'new-tab-to-risky',
    'frame-to-risky',
  ])('is never requested from %s, and "Go back" leaves the page as it was', async (name) => {
    await visit(`hostile/${name}`);
    await tap('go');
    await expectWarningInsteadOfScam();
    await press('goBack');
    await seePage(pageAt(`hostile/${name}`));
    await seeAddress(UNFAMILIAR);
    expect(requestsTo(RISKY)).toEqual([]);
    expect(device.reached).toEqual([]);
  });

  test.each(['script-to-risky', 'refresh-to-risky'])('is never requested from %s', async (name) => {
    await open(pageAt(`hostile/${name}`));
    await expectWarningInsteadOfScam();
    expect(requestsTo(RISKY)).toEqual([]);
  });

  test('is never requested when a link that was called Safe redirects the phone there', async () => {
    await open(`https://${UNFAMILIAR}/news`);
    await expectWarningInsteadOfScam();
    expect(requestsTo(RISKY)).toEqual([]);
  });

  test('is never requested as the first page, when the phone alone knows that it is Risky', async () => {
    await open(SCAM, { verdict: 'unknown' });
    await expectWarningInsteadOfScam();
    expect(requestsTo(RISKY)).toEqual([]);
  });

  test.each(['post-to-risky', 'post-bounced-to-risky'])('is never shown after %s', async (name) => {
    await visit(`hostile/${name}`);
    await tap('go');
    await expectWarningInsteadOfScam();
    // Android does not ask before a POST, so there the page is closed as soon as it arrives.
    expect(requestsFor('scam-form').map(({ method }) => method)).toEqual(isAndroid ? ['POST'] : []);
    if (isAndroid) expect(device.view).toBeUndefined();
    await press('goBack');
    await seePage(pageAt(`hostile/${name}`));
  });

  if (isAndroid) {
    test('is never shown when Android stops waiting for the answer', async () => {
      await visit('hostile/link-to-risky');
      device.isAppTooBusyToAnswer = true;
      await tap('go');
      await waitFor(() => expect(device.view).toBeUndefined());
      await expectWarningInsteadOfScam();
    });
  }

  test('is not shown again by "Forward" once the server has called it Risky', async () => {
    const landing = pageAt('parts/landing', OTHER_SITE);
    await visit('ordinary/article');
    await tap('elsewhere');
    await seePage(landing);
    // The check waits for the connection, so its verdict comes after the user has left the page.
    await world.backend.behave({ score: SCORES.risky });
    goOffline();
    await press('banner.check');
    await see('banner.checkWaiting');
    await press('back');
    await seePage(pageAt('ordinary/article'));
    await untilCheckCompletes(goOnline);
    await press('forward');
    await waitFor(() => expect(isSeen('warning.title') || isSeen('lookOnly.title')).toBe(true));
  });
});

describe('a private address', () => {
  test('cannot be reached by a link, however it is spelt', async () => {
    await visit('hostile/private-addresses');
    const links = 'dotted decimal hex ipv6 mapped localhost mdns bare redirect tab'.split(' ');
    for (const id of links) {
      await tap(id);
      await see('blocked.local');
      await press('dismiss');
      await seePage(pageAt('hostile/private-addresses'));
    }
    expect(requestsFor('landing')).toEqual([]);
  });

  test('is never shown after a form posts to it', async () => {
    await visit('hostile/post-to-private');
    await tap('go');
    await see('blocked.local');
    await settle();
    expect([...device.pagesShown]).toEqual([pageAt('hostile/post-to-private')]);
    expect(requestsTo('127.0.0.1')).toHaveLength(isAndroid ? 1 : 0);
  });

  test('opens when the user asked for it', async () => {
    await open('http://127.0.0.1/ordinary/article.html');
    await seePage('http://127.0.0.1/ordinary/article.html');
    await tap('next');
    await seePage('http://127.0.0.1/parts/landing.html');
    await expectNoInterruption();
  });
});

// Android's web view never asks about a frame's web address.
if (!isAndroid) {
  test('a frame loads neither a Risky page nor a private address', async () => {
    await visit('hostile/frames-with-bad-addresses');
    await see('blocked.risky');
    await see('blocked.local');
    expect([...requestsTo(RISKY), ...requestsTo('127.0.0.1')]).toEqual([]);
  });
}

describe('look-only', () => {
  const visitScam = () => visit('hostile/scam-form', { host: RISKY, verdict: 'risky' });

  test('scrolls, but runs no script and takes no tap or typing', async () => {
    await visitScam();
    await seeBanner('risky');
    await see('lookOnly.title');
    await fillIn('secret', 'hunter2');
    await tap('send');
    await tap('onward');
    await settle();
    expect(await valueOf('secret')).toBe('');
    expect(await canScrollTo('small-print')).toBe(true);
    expect(requestsTo(RISKY)).toEqual(['GET /hostile/scam-form.html']);
    expect(screen.queryByTestId('native-web-view')).toBeNull();
  });

  test('is how the warning lets a Risky page be seen', async () => {
    await visit('hostile/link-to-risky');
    await tap('go');
    await press('warning.look');
    await seePage(SCAM);
    await seeBanner('risky');
    await tap('send');
    await settle();
    expect(requestsTo(RISKY)).toEqual(['GET /hostile/scam-form.html']);
    await press('back');
    await seePage(pageAt('hostile/link-to-risky'));
    expect(isSeen('lookOnly.title')).toBe(false);
  });

  test('begins when "Check this page" finds the page Risky', async () => {
    await visit('hostile/dialog-flood');
    await world.backend.behave({ score: SCORES.risky });
    await press('banner.check');
    await see('lookOnly.title');
    await seeBanner('risky');
    await settle();
    await tap('go');
    await settle();
    expect(reports()).toEqual([]);
  });

  test('takes a second step to leave, which lasts for that site and visit', async () => {
    await visitScam();
    await press('lookOnly.leave');
    await press('lookOnly.stay');
    await see('lookOnly.title');
    expect(reports()).toEqual([]);

    await unlock();
    await hearReports('script ran');
    await see('field.risky', { site: RISKY });
    await press('field.stay');
    await seePage(SCAM);
    await seeBanner('risky');
    await tap('partner');
    await see('warning.title');
    await press('goBack');
    await tap('onward');
    await seePage(pageAt('parts/landing', RISKY));
    expect(isSeen('lookOnly.title')).toBe(false);
    expect(requestsTo(OTHER_RISKY)).toEqual([]);

    await close();
    await press('done');
    await visitScam();
    await see('lookOnly.title');
    expect(reports()).toEqual(['script ran']);
  });

  test('once left, still lets the Risky page open no other app', async () => {
    await visitScam();
    await unlock();
    await press('field.stay');
    await seePage(SCAM);
    await tap('call');
    await see('blocked.tel');
    await tap('pay');
    await see('handoff.upi', { amount: '₹7,999', to: 'refund@fixture' });
    expect(isSeen('handoff.open')).toBe(false);
    expect(device.reached).toEqual([]);
  });
});
