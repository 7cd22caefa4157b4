import { failureKind } from '@/features/browser/webview-events';

import { GARDEN, LIBRARY, openVisit, SCAM, scanOf, startVisit } from './support/visit';

test.each([
  [-2, 'net::ERR_INTERNET_DISCONNECTED', 'offline'],
  [-2, 'net::ERR_NAME_NOT_RESOLVED', 'unreachable'],
  [-9, 'net::ERR_TOO_MANY_REDIRECTS', 'loop'],
  [3, 'SSL error: The certificate authority is not trusted', 'certificate'],
  [-1009, '', 'offline'],
  [-1007, '', 'loop'],
  [-1202, '', 'certificate'],
  [-1001, '', 'unreachable'],
])('error %d %s gets the %s page', (code, description, kind) => {
  expect(failureKind({ code, description })).toBe(kind);
});

test('on iOS a failed link is the one retried, and Back returns to the page beneath', () => {
  const visit = openVisit({ platform: 'ios' });
  const fail = () => visit.fire('onError', { url: GARDEN, code: -1009 });
  visit.ask(LIBRARY);
  visit.fire('onLoadProgress', { url: GARDEN, loading: false, progress: 1 });
  fail();
  expect(visit.shown).toMatchObject({ banner: null, failure: { site: 'library.example' } });
  visit.send('reloaded');
  expect(visit.shown.view.url).toBe(LIBRARY);

  fail();
  visit.send('wentBack');
  expect(visit.shown).toMatchObject({ failure: null, url: GARDEN });
});

test("Android's own error page stays hidden, and is reloaded or stepped back from", () => {
  const visit = openVisit();
  const fail = () => {
    visit.fire('onError', { url: LIBRARY, code: -2, description: '' });
    visit.arrive(LIBRARY, { canGoBack: true });
  };
  fail();
  expect(visit.shown).toMatchObject({ isShowing: false, failure: { kind: 'unreachable' } });
  visit.send('reloaded');
  expect(visit.commands.at(-1)).toBe('reload');
  fail();
  visit.send('wentBack');
  expect(visit.commands.at(-1)).toBe('goBack');
});

test('a bad certificate on a followed link gets our page, and one on a picture does not', () => {
  const visit = openVisit();
  visit.ask(LIBRARY);
  visit.fire('onLoadSubResourceError', { url: 'https://pictures.example/a.png' });
  expect(visit.shown.failure).toBeNull();
  visit.fire('onLoadSubResourceError', { url: LIBRARY });
  expect(visit.shown.failure.kind).toBe('certificate');
});

test('a crashed page can be tried again in a new view, but not for ever', () => {
  const visit = openVisit();
  const retries = [1, 2, 3].map(() => {
    visit.fire('onRenderProcessGone', {});
    visit.send('reloaded');
    return visit.shown.view?.id;
  });
  expect(retries).toEqual([2, 3, undefined]);
  expect(visit.shown.failure).toMatchObject({ kind: 'crash', canRetry: false });
});

test('Back walks the history, then closes an ordinary visit without a receipt', () => {
  const visit = openVisit();
  visit.arrive(LIBRARY, { canGoBack: true });
  visit.send('wentBack');
  visit.arrive(GARDEN, { canGoForward: true });
  visit.send('wentForward');
  expect(visit.commands.filter((name) => name.startsWith('go'))).toEqual(['goBack', 'goForward']);
  visit.send('wentBack');
  expect(visit.shown).toMatchObject({ view: null, ending: 'quiet' });
});

test.each([
  ['something was blocked', (visit) => visit.ask('market://x')],
  ['a warning was up', (visit) => visit.focus('otp')],
])('closing gives a receipt when %s', (_, happen) => {
  const visit = openVisit();
  happen(visit);
  visit.send('closed');
  expect(visit.shown).toMatchObject({ view: null, prompt: null, ending: 'receipt' });
});

test('deciding against a call leaves an ordinary visit ordinary', () => {
  const visit = openVisit();
  visit.ask('tel:1930');
  visit.send('declined');
  visit.send('closed');
  expect(visit.shown.ending).toBe('quiet');
});

describe('Back across a lock', () => {
  const [ONE, TWO] = [`${LIBRARY}one`, `${LIBRARY}two`];

  function stepsBack(visit) {
    const steps = [];
    for (visit.send('wentBack'); !visit.shown.ending; visit.send('wentBack')) {
      steps.push([visit.shown.view.url, visit.shown.view.isLookOnly]);
      visit.load();
      expect(visit.shown.prompt).toBeNull();
    }
    return steps;
  }

  test('a Risky check keeps every earlier page', () => {
    const visit = openVisit();
    [ONE, TWO].forEach(visit.follow);
    visit.send('checked', { scan: scanOf(TWO, 'risky') });
    visit.load();
    expect(visit.shown.canGoBack).toBe(true);
    expect(stepsBack(visit)).toEqual([
      [ONE, true],
      [GARDEN, false],
    ]);
  });

  test('a Risky finding costs only its own page', () => {
    const visit = openVisit();
    [ONE, TWO].forEach(visit.follow);
    visit.judge('risky');
    expect(stepsBack(visit)).toEqual([
      [ONE, false],
      [GARDEN, false],
    ]);
  });

  test('pages that were stepped back from are not returned to', () => {
    const visit = openVisit();
    [ONE, TWO].forEach(visit.follow);
    visit.send('wentBack');
    visit.arrive(ONE, { canGoBack: true });
    visit.judge('risky');
    expect(stepsBack(visit)).toEqual([[GARDEN, false]]);
  });

  test('a page with a warning sign cannot bury the way out under steps of its own', () => {
    const visit = openVisit();
    visit.follow(ONE);
    visit.judge('unknown');
    for (const step of [1, 2, 3]) visit.arrive(`${ONE}?${step}`, { canGoBack: true });
    expect(stepsBack(visit)).toEqual([[GARDEN, false]]);
    expect(visit.commands).not.toContain('goBack');
  });
});

describe('the receipt', () => {
  const look = (visit) => (visit.send('accepted'), visit.load());
  const unlock = (visit) => (visit.send('unlockAsked'), look(visit));

  test.each([
    ['stopped', (visit) => (visit.ask(SCAM), visit.send('declined')), 'paypa1.example'],
    ['lookOnly', (visit) => (visit.ask(SCAM), look(visit)), 'paypa1.example'],
    ['unlocked', (visit) => (visit.ask(SCAM), look(visit), unlock(visit)), 'paypa1.example'],
    ['caught', (visit) => (visit.judge('risky'), look(visit))],
    ['caught', (visit) => visit.send('checked', { scan: scanOf(GARDEN, 'risky', { id: 2 }) })],
    ['suspect', (visit) => visit.judge('unknown')],
    ['secret', (visit) => visit.focus('otp')],
  ])('tells what befell a site: %s', (what, happen, site = 'garden.example') => {
    const visit = openVisit();
    happen(visit);
    visit.send('closed');
    expect(visit.shown).toMatchObject({ ending: 'receipt', warnings: [{ what, site }] });
  });

  test('tells of a Risky result that was only looked at', () => {
    const visit = openVisit({ verdict: 'risky' });
    visit.send('closed');
    expect(visit.shown.warnings).toEqual([{ what: 'lookOnly', site: 'garden.example' }]);
  });
});

describe('no dead ends', () => {
  test.each([
    [-1009, 'trusted'],
    [-1202, 'unproven'],
  ])('error %d offers the system browser, as %s', (code, trust) => {
    const visit = startVisit({ platform: 'ios' });
    visit.fire('onError', { url: '', code });
    expect(visit.shown.exit).toEqual({ url: GARDEN, trust });
  });

  test('a refusal offers the page to the system browser', () => {
    const visit = openVisit({ verdict: 'unknown' });
    visit.post({ guard: 'blocked', what: 'camera' });
    expect(visit.shown.noticeExit).toEqual({ url: GARDEN, trust: 'unproven' });
  });

  test.each([`${GARDEN}bank.apk`, 'tel:*21*123%23'])('the refusal of %s offers nothing', (url) => {
    const visit = openVisit();
    visit.ask(url);
    expect(visit.shown.noticeExit).toBeNull();
  });

  test('an installer is the one link with no way on', () => {
    const visit = startVisit({ url: `${GARDEN}bank.apk`, scan: null });
    visit.send('accepted');
    expect(visit.shown).toMatchObject({ view: null, failure: { kind: 'install' }, exit: null });
  });
});
