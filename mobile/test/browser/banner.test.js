import { FAMILIAR, GARDEN, LIBRARY, openVisit, SCAM, scanOf, startVisit } from './support/visit';

test('Safe holds on the checked site, and nowhere else', () => {
  const visit = openVisit();
  visit.arrive('https://www.garden.example/');
  expect(visit.shown.banner.kind).toBe('safe');

  visit.arrive(FAMILIAR);
  expect(visit.shown.banner).toEqual({
    kind: 'unchecked',
    note: { key: 'checkedElsewhere', checked: 'garden.example' },
  });
  expect(visit.shown.verdict).toBeNull();
});

test.each([
  ['https://alice.github.io/', 'https://bob.github.io/'],
  ['https://github.com/alice/notes', 'https://github.com/bob/notes'],
])('the verdict of %s does not pass to %s', (url, neighbour) => {
  const visit = openVisit({ url });
  visit.arrive(neighbour);
  expect(visit.shown.banner.kind).toBe('unchecked');
});

test('it says so when the link lands on a site that the server did not see', () => {
  const visit = startVisit();
  visit.arrive(LIBRARY);
  expect(visit.shown.banner.note).toEqual({ key: 'landedElsewhere', checked: 'garden.example' });
});

test('a check of this page that the server followed elsewhere does not make it Safe', () => {
  const visit = openVisit({ scan: null });
  visit.send('checked', { scan: scanOf(GARDEN, 'safe', { finalUrl: FAMILIAR }) });
  expect(visit.shown.banner).toMatchObject({ kind: 'unchecked', note: { key: 'landedElsewhere' } });
});

test('the phone never calls a page Safe, even a familiar one', () => {
  expect(openVisit({ url: FAMILIAR, scan: null }).shown.banner.kind).toBe('unchecked');
});

test('the phone overrules a Safe verdict when it finds the address Risky', () => {
  expect(startVisit({ url: SCAM, verdict: 'safe' }).shown.prompt.kind).toBe('risky');
});

test('it follows a check through waiting, failing and finishing', () => {
  const visit = openVisit({ verdict: null });
  const bannerAfter = (verdict, more) => {
    visit.send('checked', { scan: scanOf(GARDEN, verdict, more) });
    return [visit.shown.banner.kind, visit.shown.banner.note?.key];
  };
  expect(bannerAfter(null)).toEqual(['checking', undefined]);
  expect(bannerAfter(null, { obstacle: 'offline' })).toEqual(['unchecked', 'checkWaiting']);
  expect(bannerAfter(null, { obstacle: 'timeout', status: 'failed' })).toEqual([
    'unchecked',
    'checkFailed',
  ]);
  expect(bannerAfter('safe', { isFromCache: true })).toEqual(['safe', 'fromCache']);
  expect(bannerAfter('unknown')).toEqual(['unknown', undefined]);
});

test('a page keeps its own verdict when another page of the site gets a better one', () => {
  const visit = openVisit({ verdict: 'unknown' });
  visit.send('checked', { scan: scanOf(`${GARDEN}roses`, 'safe') });
  expect(visit.shown.banner.kind).toBe('unknown');
});

test('the web build stops vouching once its frame has moved on', () => {
  const visit = openVisit();
  visit.send('lostTrack');
  expect(visit.shown).toMatchObject({ banner: { kind: 'unchecked' }, address: null, url: null });
});
