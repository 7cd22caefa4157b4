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

test('a Risky result opens look-only, and refuses a form', () => {
  const visit = openVisit({ platform: 'ios', verdict: 'risky' });
  expect(visit.shown).toMatchObject({ view: { isLookOnly: true }, banner: { kind: 'risky' } });
  expect(visit.ask(`${GARDEN}send`, { navigationType: 'formsubmit' })).toBe(false);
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
