import { failureKind } from '@/features/browser/load-errors';

import { GARDEN, LIBRARY, openVisit } from './support/visit';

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
  ['a warning was up', (visit) => visit.describePage({ field: 'otp', focused: true })],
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
