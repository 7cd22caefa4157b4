import * as fc from 'fast-check';

import {
  FAMILIAR,
  GARDEN,
  LIBRARY,
  noticesOf,
  openVisit,
  SCAM,
  scanOf,
  startVisit,
} from './support/visit';

describe.each(['android', 'ios'])('on %s', (platform) => {
  test('an ordinary link goes on, and a Risky one waits behind the warning', () => {
    const visit = openVisit({ platform });
    expect(visit.ask(LIBRARY)).toBe(true);
    expect(visit.ask(SCAM)).toBe(false);
    expect(visit.shown.prompt).toMatchObject({ kind: 'risky', place: { url: SCAM } });

    visit.send('declined');
    expect(visit.shown).toMatchObject({ prompt: null, url: GARDEN });
  });

  test('a Risky address that commits unasked takes the view with it', () => {
    const visit = openVisit({ platform });
    visit.arrive(SCAM);
    expect(visit.shown).toMatchObject({ view: null, address: null, prompt: { kind: 'risky' } });

    visit.send('declined');
    expect(visit.shown.view).toMatchObject({ url: GARDEN, isLookOnly: false });
  });

  test.each([
    'http://192.168.1.1/admin',
    'http://0x7f.1/',
    'http://2130706433/',
    'http://[::1]:8080/',
    'http://[::ffff:10.0.0.1]/',
    'http://100.64.0.1/',
    'http://router/',
    'http://printer.local./',
    'http://app.localhost/',
    'https://garden.example@10.0.0.1/',
  ])('a page cannot lead to %s', (url) => {
    const visit = openVisit({ platform });
    expect(visit.ask(url)).toBe(false);
    visit.fire('onOpenWindow', { targetUrl: url });
    expect(visit.shown).toMatchObject({ view: { url: GARDEN }, blocked: { local: 2 } });

    visit.arrive(url);
    expect(visit.shown).toMatchObject({ view: null, failure: { canRetry: false } });
  });

  test('a private address that the person opened works, but only that one', () => {
    const visit = openVisit({ platform, url: 'http://192.168.1.1/', verdict: 'unknown' });
    expect(visit.ask('http://192.168.1.1/wifi')).toBe(true);
    expect(visit.ask('http://192.168.1.1:22/')).toBe(false);
    expect(visit.ask('http://192.168.1.2/')).toBe(false);
  });

  test.each([
    [`${GARDEN}Update.APK?v=2`, 'install'],
    [`${GARDEN}update%2Eapk`, 'install'],
    ['itms-services://?action=download-manifest', 'install'],
    ['intent://pay#Intent;scheme=upi;end', 'upi'],
    ['urlsafetychecker://browser?scanId=1', 'app'],
    ['file:///etc/hosts', 'app'],
    ['blob:https://garden.example/1234', 'nameless'],
    [GARDEN + 'a'.repeat(20_000), 'nameless'],
  ])('refusal %# is explained', (url, what) => {
    const visit = openVisit({ platform });
    expect(visit.ask(url)).toBe(false);
    expect(noticesOf(visit)).toEqual([what]);
  });

  test('a popup is screened, then takes the place of the page, even twice over', () => {
    const visit = openVisit({ platform });
    visit.fire('onOpenWindow', { targetUrl: LIBRARY });
    expect(visit.shown.view).toMatchObject({ url: LIBRARY, loads: 1 });
    visit.arrive(GARDEN);
    visit.fire('onOpenWindow', { targetUrl: LIBRARY });
    expect(visit.shown.view).toMatchObject({ url: LIBRARY, loads: 2 });

    visit.fire('onOpenWindow', { targetUrl: 'about:blank' });
    visit.fire('onOpenWindow', { targetUrl: SCAM });
    expect(visit.shown).toMatchObject({ view: { url: LIBRARY }, prompt: { kind: 'risky' } });
    expect(noticesOf(visit)).toEqual(['window']);
  });

  test('a page with no web address is closed', () => {
    const visit = openVisit({ platform });
    visit.arrive('blob:https://garden.example/1234');
    expect(visit.shown).toMatchObject({ view: null, failure: { kind: 'nameless' } });
    visit.send('wentBack');
    expect(visit.shown.view.url).toBe(GARDEN);
  });
});

describe('the first load', () => {
  test('waits behind the warning when only the phone knows that it is Risky', () => {
    const visit = startVisit({ url: SCAM, scan: null });
    expect(visit.shown).toMatchObject({ view: null, prompt: { kind: 'risky' } });
    visit.send('declined');
    expect(visit.shown.ending).toBe('receipt');
  });

  test('is refused when a public link ends at a private address', () => {
    const url = 'http://10.0.0.1/';
    const visit = startVisit({ url, scan: scanOf(GARDEN, 'unknown', { finalUrl: url }) });
    visit.send('reloaded');
    expect(visit.shown).toMatchObject({ view: null, failure: { kind: 'empty' } });
  });

  test('does not spin for ever when it leads only to another app', () => {
    const visit = startVisit();
    visit.ask('market://details?id=x');
    expect(visit.shown).toMatchObject({ isLoading: false, failure: { kind: 'empty' } });
  });
});

test('Android covers a load that it did not ask about, until it commits or ends', () => {
  const visit = openVisit();
  visit.fire('onLoadProgress', { progress: 0.1 });
  expect(visit.shown).toMatchObject({ isShowing: false, address: null, banner: null });
  visit.fire('onLoadProgress', { progress: 1 });
  expect(visit.shown.url).toBe(GARDEN);

  visit.ask(LIBRARY);
  visit.fire('onLoadProgress', { progress: 0.1 });
  expect(visit.shown.url).toBe(GARDEN);
});

test('Android does not cover a screened page whose first progress comes after its commit', () => {
  const visit = openVisit();
  visit.ask(LIBRARY);
  visit.fire('onLoadStart', { url: LIBRARY, loading: true });
  visit.fire('onLoadProgress', { progress: 0.4 });
  expect(visit.shown).toMatchObject({ url: LIBRARY, isLoading: true });
});

describe('iOS', () => {
  test('never shows an address that a page only pretends to go to', () => {
    const visit = openVisit({ platform: 'ios' });
    visit.fire('onLoadStart', { url: FAMILIAR, loading: false });
    visit.fire('onLoad', { url: FAMILIAR, loading: true, mainDocumentURL: '' });
    expect(visit.shown).toMatchObject({ isShowing: false, address: null });

    visit.fire('onLoadProgress', { url: GARDEN, loading: false, progress: 1 });
    expect(visit.shown.url).toBe(GARDEN);
  });

  test('shows a page as soon as the patch reports its commit', () => {
    const visit = openVisit({ platform: 'ios' });
    visit.fire('onLoadStart', { url: LIBRARY });
    visit.fire('onLoad', { url: LIBRARY, loading: true, mainDocumentURL: LIBRARY });
    visit.fire('onLoadProgress', { url: LIBRARY, loading: true, progress: 0.6 });
    expect(visit.shown).toMatchObject({ url: LIBRARY, isLoading: true, progress: 0.6 });
  });

  test('lifts the cover from a load that never commits, and vouches for nothing there', () => {
    const visit = openVisit({ platform: 'ios' });
    visit.ask(LIBRARY);
    visit.fire('onLoadProgress', { url: LIBRARY, loading: true, progress: 0.1 });
    expect(visit.shown).toMatchObject({ isShowing: false, isAwaitingCommit: true });

    visit.send('commitOverdue');
    visit.fire('onLoadProgress', { url: LIBRARY, loading: true, progress: 0.2 });
    visit.put({ kind: 'alert', text: 'Hello' });
    expect(visit.shown).toMatchObject({
      isShowing: true,
      address: null,
      banner: null,
      prompt: null,
    });

    visit.arrive(LIBRARY);
    visit.send('commitOverdue');
    expect(visit.shown.url).toBe(LIBRARY);
  });

  test('does not leave green over a stalled load of the same site', () => {
    const visit = openVisit({ platform: 'ios' });
    visit.ask(`${GARDEN}roses`);
    visit.fire('onLoadProgress', { url: `${GARDEN}roses`, loading: true, progress: 0.1 });
    visit.send('commitOverdue');
    expect(visit.shown).toMatchObject({ isShowing: true, banner: null });
  });

  test('screens frames without a full-screen warning', () => {
    const visit = openVisit({ platform: 'ios' });
    const frame = { isTopFrame: false, navigationType: 'other' };
    expect(visit.ask(LIBRARY, frame)).toBe(true);
    expect(visit.ask('about:srcdoc', frame)).toBe(true);
    expect(visit.ask(SCAM, frame)).toBe(false);
    expect(visit.ask('http://192.168.0.1/', frame)).toBe(false);
    expect(visit.shown.prompt).toBeNull();
    expect(noticesOf(visit)).toEqual(['risky', 'local']);
  });
});

test('a page that keeps asking is reduced to a notice, which can still be opened', () => {
  const visit = openVisit();
  for (let round = 0; round < 4; round += 1) {
    visit.ask(SCAM);
    visit.send('declined');
  }
  expect(noticesOf(visit)).toEqual(['risky']);
  visit.send('noticeReviewed');
  expect(visit.shown.prompt.kind).toBe('risky');
});

test('a replaced view is not listened to', () => {
  const visit = openVisit();
  expect(visit.send('requested', { url: LIBRARY, viewId: 0 })).toBe(false);
  visit.send('committed', { url: LIBRARY, viewId: 0 });
  expect(visit.shown.url).toBe(GARDEN);
});

describe('a sign-in', () => {
  const request = (host, returnTo) =>
    `https://${host}/oauth/authorize?client_id=7&redirect_uri=${encodeURIComponent(returnTo)}`;
  const FOR_AN_APP = request('library.example', 'notes-app://signed-in');
  const AT_GOOGLE = request('accounts.google.com', `${GARDEN}back`);

  test('that another app sent goes to the usual browser as it came, not as our server left it', () => {
    const finalUrl = `${LIBRARY}login?session=ours`;
    const scan = scanOf(FOR_AN_APP, 'safe', { finalUrl, fragment: '#hint' });
    const visit = startVisit({ url: finalUrl, scan });
    expect(visit.shown).toMatchObject({
      view: null,
      prompt: { kind: 'signIn', exit: { url: `${FOR_AN_APP}#hint`, trust: 'trusted' } },
    });
    visit.send('signInLeft');
    expect(visit.shown).toMatchObject({ prompt: null, failure: { kind: 'handedOver' } });
  });

  test('that the link redirects to starts again from the link', () => {
    const visit = startVisit();
    expect(visit.ask(AT_GOOGLE)).toBe(false);
    expect(visit.shown.prompt.exit.url).toBe(GARDEN);
  });

  test.each([
    [AT_GOOGLE, `${GARDEN}account`],
    [request('accounts.google.com', 'storagerelay://https/garden.example'), `${GARDEN}account`],
    ['https://accounts.google.com/gsi/select?client_id=7', `${GARDEN}account`],
    [FOR_AN_APP, FOR_AN_APP],
  ])('that is tapped for at %s goes on from %s', (url, from) => {
    const visit = openVisit();
    visit.follow(`${GARDEN}account`);
    visit.ask(url);
    expect(visit.shown.prompt.exit.url).toBe(from);
  });

  test('can be tried here, and is then not asked about again', () => {
    const visit = openVisit();
    visit.ask(AT_GOOGLE);
    visit.send('accepted');
    expect(visit.shown.view.url).toBe(AT_GOOGLE);
    expect(visit.ask(AT_GOOGLE)).toBe(true);
  });

  test.each([request('login.fixture.gov.in', `${GARDEN}back`), `${LIBRARY}?client_id=7`])(
    'that works in a web view is left alone: %s',
    (url) => expect(openVisit().ask(url)).toBe(true),
  );

  test('is no way past the warnings for a scam', () => {
    const scam = request('paypa1.example', 'notes-app://signed-in');
    expect(startVisit({ url: scam, scan: null }).shown.prompt.kind).toBe('risky');
    expect(startVisit({ url: FOR_AN_APP, verdict: 'risky' }).shown.prompt).toBeNull();
    const unknown = startVisit({ url: FOR_AN_APP, verdict: 'unknown' });
    expect(unknown.shown.prompt.exit.trust).toBe('unproven');
  });
});

test.each(['android', 'ios'])('on %s, no order of events breaks the promises', (platform) => {
  const SIGN_IN = `${LIBRARY}authorize?client_id=7&redirect_uri=notes-app:back`;
  const page = fc.constantFrom(GARDEN, `${GARDEN}two`, LIBRARY, FAMILIAR, SCAM, SIGN_IN);
  const link = fc.oneof(page, fc.constantFrom('tel:1930', `${GARDEN}a.apk`, 'http://10.0.0.1/'));
  const verdict = fc.constantFrom('safe', 'unknown', 'risky', null);
  const controls =
    'accepted declined wentBack reloaded stopped unlockAsked realSiteChosen signInLeft touched commitOverdue noticeReviewed crashed';
  const step = fc.oneof(
    fc.constantFrom(...controls.split(' ')).map((type) => (visit) => visit.send(type)),
    link.map((url) => (visit) => visit.ask(url)),
    link.map((url) => (visit) => visit.arrive(url)),
    link.map((url) => (visit) => visit.fire('onError', { url, code: -1202 })),
    link.map((url) => (visit) => visit.put({ kind: 'download', url, name: 'a.pdf' })),
    fc.constant((visit) => visit.put({ kind: 'confirm', text: 'Sure?' })),
    fc.constant((visit) => visit.shown.view && visit.load()),
    fc
      .constantFrom('risky', 'unknown')
      .map((one) => (visit) => visit.shown.url && visit.judge(one)),
    fc
      .tuple(page, verdict)
      .map((scan) => (visit) => visit.send('checked', { scan: scanOf(...scan) })),
  );
  fc.assert(
    fc.property(
      page,
      verdict,
      fc.array(step, { maxLength: 30, size: 'max' }),
      (url, first, steps) => {
        const visit = startVisit({ platform, url, verdict: first });
        let hasUnlocked = false;
        for (const take of steps) {
          const before = { ...visit.shown, links: visit.appLinks.length };
          take(visit);
          const { view, banner, prompt, isShowing, failure, ending, url: shown } = visit.shown;
          hasUnlocked ||= prompt?.kind === 'unlock';
          if (view?.isLookOnly && banner) expect(['risky', 'ledHere']).toContain(banner.kind);
          if (shown === SCAM && !hasUnlocked) expect(view.isLookOnly).toBe(true);
          if (visit.appLinks.length > before.links) expect(before.prompt.kind).toBe('handoff');
          // There is always a page, a load, a question or an explanation.
          expect(Boolean(isShowing || view || prompt || failure || ending)).toBe(true);
        }
      },
    ),
    { seed: 3, numRuns: 60 },
  );
});
