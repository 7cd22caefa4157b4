import {
  FAMILIAR,
  GARDEN,
  LIBRARY,
  openVisit,
  OTHER_SCAM,
  SCAM,
  scanOf,
  startVisit,
} from './support/visit';

function unlock(visit) {
  visit.send('unlockAsked');
  visit.send('accepted');
  visit.arrive(visit.shown.view.url);
}

test('a Risky result opens look-only, and refuses a form, a link and a popup', () => {
  const visit = openVisit({ platform: 'ios', verdict: 'risky' });
  expect(visit.shown).toMatchObject({ view: { isLookOnly: true }, banner: { kind: 'risky' } });
  expect(visit.ask(`${GARDEN}send`, { navigationType: 'formsubmit' })).toBe(false);
  expect(visit.ask(LIBRARY, { navigationType: 'click' })).toBe(false);
  visit.fire('onOpenWindow', { targetUrl: LIBRARY });
  expect(visit.shown.view.url).toBe(GARDEN);
  expect(visit.commands).toEqual([]);
});

test('unlocking takes a second step, and lasts for that site alone', () => {
  const visit = openVisit({ url: SCAM, verdict: 'risky' });
  visit.send('unlockAsked');
  visit.send('declined');
  expect(visit.shown.view.isLookOnly).toBe(true);

  unlock(visit);
  expect(visit.shown).toMatchObject({ view: { isLookOnly: false }, banner: { kind: 'risky' } });
  expect(visit.ask(`${SCAM}/next`)).toBe(true);
  expect(visit.ask(OTHER_SCAM)).toBe(false);
  visit.send('accepted');
  expect(visit.shown.view).toMatchObject({ url: OTHER_SCAM, isLookOnly: true });

  visit.arrive(OTHER_SCAM);
  visit.send('wentBack');
  expect(visit.shown.view).toMatchObject({ url: SCAM, isLookOnly: false });
});

test('a Risky page cannot shake off look-only by moving to a harmless address', () => {
  const visit = openVisit({ verdict: 'risky' });
  visit.arrive(LIBRARY);
  visit.fire('onRenderProcessGone', {});
  visit.send('reloaded');
  expect(visit.shown.view).toMatchObject({ url: LIBRARY, isLookOnly: true });
});

test('a Risky verdict that comes later locks the page, and a milder one does not free it', () => {
  const visit = openVisit();
  visit.send('checked', { scan: scanOf(GARDEN, 'risky', { id: 'second' }) });
  visit.arrive(GARDEN);
  visit.send('checked', { scan: scanOf(GARDEN, 'safe', { id: 'third' }) });
  expect(visit.shown).toMatchObject({ view: { isLookOnly: true }, banner: { kind: 'risky' } });
});

test("the link's late Risky verdict locks the site that it led to", () => {
  const visit = startVisit({ verdict: null });
  visit.arrive(LIBRARY);
  visit.send('checked', { scan: scanOf(GARDEN, 'risky') });
  expect(visit.shown.view).toMatchObject({ url: LIBRARY, isLookOnly: true });
});

test('a site found Risky is warned about when the person comes back to it', () => {
  const visit = openVisit({ url: FAMILIAR });
  visit.send('checked', { scan: scanOf(GARDEN, 'risky') });
  expect(visit.shown.view.isLookOnly).toBe(false);
  expect(visit.ask(`${GARDEN}roses`)).toBe(false);
});

test('one Risky page does not condemn the rest of a familiar site', () => {
  const visit = openVisit({ url: FAMILIAR });
  visit.send('checked', { scan: scanOf(`${FAMILIAR}bad`, 'risky') });
  expect(visit.ask(`${FAMILIAR}good`)).toBe(true);
  expect(visit.ask(`${FAMILIAR}bad`)).toBe(false);
});

describe('a Risky finding in the drawn page', () => {
  const SBI = { brand: 'State Bank of India', realAddress: 'sbi.bank.in' };

  test('ends the page at once and says why, and a milder one does not lift it', () => {
    const visit = openVisit();
    visit.judge('risky');
    expect(visit.shown).toMatchObject({
      view: null,
      prompt: { kind: 'risky', wasOpen: true, judgement: { reasonKey: 'brand-password-form' } },
    });
    visit.send('accepted');
    visit.load();
    unlock(visit);
    visit.judge('unknown');
    expect(visit.shown.banner.kind).toBe('risky');
  });

  test('offers the real site, which opens unlocked', () => {
    const visit = openVisit();
    visit.judge('risky', SBI);
    expect(visit.shown.realSite).toBe('sbi.bank.in');
    visit.send('realSiteChosen');
    expect(visit.shown.view).toMatchObject({ url: 'https://sbi.bank.in/', isLookOnly: false });
  });

  test('offers no site that we do not know', () => {
    const visit = openVisit();
    visit.judge('risky', { ...SBI, realAddress: 'library.example' });
    expect(visit.shown.realSite).toBeUndefined();
  });
});

test('the warning about a look-alike address offers the real site, and Back returns', () => {
  const visit = openVisit();
  visit.ask(SCAM);
  expect(visit.shown.realSite).toBe('paypal.com');
  visit.send('realSiteChosen');
  visit.load();
  visit.send('wentBack');
  expect(visit.shown.view.url).toBe(GARDEN);
});

describe('the warning before a secret', () => {
  function warnsOf(visit, kinds) {
    return kinds.filter((kind) => {
      visit.focus(kind);
      const isWarned = visit.shown.prompt?.field === kind;
      visit.send('accepted');
      return isWarned;
    });
  }

  test('comes once for each kind and site, and always for a UPI PIN', () => {
    const visit = openVisit();
    const asked = ['password', 'card', 'upiPin'];
    expect(warnsOf(visit, asked)).toEqual(asked);
    expect(warnsOf(visit, asked)).toEqual(['upiPin']);
    visit.follow(LIBRARY);
    expect(warnsOf(visit, asked)).toEqual(asked);
  });

  test('comes on a familiar site only for a UPI PIN', () => {
    expect(warnsOf(openVisit({ url: FAMILIAR }), ['password', 'upiPin'])).toEqual(['upiPin']);
  });
});
