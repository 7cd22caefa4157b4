import { FAMILIAR, GARDEN, LIBRARY, openVisit, SCAM, scanOf, startVisit } from './support/visit';

test('Safe holds on the checked page, and nowhere else', () => {
  const visit = openVisit();
  visit.arrive(`${GARDEN}#roses`);
  expect(visit.shown.banner.kind).toBe('safe');

  visit.arrive(`${GARDEN}blog/offer`);
  expect(visit.shown.banner).toEqual({ kind: 'unchecked', note: { key: 'checkedAnotherPage' } });

  visit.arrive(FAMILIAR);
  expect(visit.shown.banner).toEqual({
    kind: 'unchecked',
    note: { key: 'checkedElsewhere', checked: 'garden.example' },
  });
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

test('a familiar site shares its green, but not with a page that forwards elsewhere', () => {
  const visit = openVisit({ url: FAMILIAR });
  visit.follow(`${FAMILIAR}wiki/Okra`);
  expect(visit.shown.banner.kind).toBe('safe');
  visit.follow(`${FAMILIAR}out?url=https://bit.ly/abc`);
  expect(visit.shown.banner.kind).toBe('unchecked');
});

test('every hop of the check on the judged site is the checked page', () => {
  const [openUrl, finalUrl] = [`${GARDEN}go`, `${GARDEN}home`];
  const scan = scanOf('https://short.example/a', 'safe', { openUrl, finalUrl });
  const visit = openVisit({ url: openUrl, scan });
  expect(visit.shown.banner.kind).toBe('safe');
  visit.arrive(finalUrl);
  expect(visit.shown.banner.kind).toBe('safe');
  visit.arrive('https://short.example/a');
  expect(visit.shown.banner.kind).toBe('unchecked');
});

test('a check stays with the page that it began on, and lends no other its reason', () => {
  const visit = openVisit();
  visit.follow(`${GARDEN}one`);
  visit.send('checked', { scan: scanOf(`${GARDEN}one`, null) });
  expect(visit.shown).toMatchObject({ banner: { kind: 'checking' }, isChecking: true });

  visit.follow(`${GARDEN}two`);
  expect(visit.shown).toMatchObject({ banner: { kind: 'unchecked' }, isChecking: false });
  visit.send('checked', { scan: scanOf(`${GARDEN}one`, 'unknown') });
  expect(visit.shown.banner).toEqual({ kind: 'unchecked', note: { key: 'checkedAnotherPage' } });
});

test('Back after a later check does not say that the link landed elsewhere', () => {
  const visit = openVisit({ scan: null });
  visit.follow(LIBRARY);
  visit.send('checked', { scan: scanOf(LIBRARY, 'safe') });
  visit.arrive(GARDEN);
  expect(visit.shown.banner.note).toEqual({ key: 'checkedElsewhere', checked: 'library.example' });
});

test('a locked page is never green, even one that was checked Safe', () => {
  const visit = openVisit();
  visit.ask(SCAM);
  visit.send('accepted');
  visit.arrive(GARDEN);
  visit.send('unlockAsked');
  expect(visit.shown).toMatchObject({
    banner: { kind: 'ledHere' },
    prompt: { kind: 'unlock', isRisky: false },
  });
});

test('a finding takes green from the site, and gives its reason on its own page only', () => {
  const visit = openVisit();
  visit.follow(`${GARDEN}offer`);
  visit.judge('unknown');
  expect(visit.shown).toMatchObject({
    banner: { kind: 'suspect', judgement: { reasonKey: 'brand-password-form' } },
    evidence: { findings: ['brand-password-form'] },
    prompt: null,
  });
  visit.arrive(GARDEN);
  expect(visit.shown.banner).toEqual({ kind: 'suspect', note: { key: 'foundNearby' } });
  expect(visit.shown.evidence).toBeUndefined();
});
