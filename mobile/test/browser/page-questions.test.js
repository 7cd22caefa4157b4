import { FAMILIAR, GARDEN, LIBRARY, openVisit, SCAM, scanOf, startVisit } from './support/visit';

describe('dialogs, uploads and downloads', () => {
  const TICKET = { kind: 'download', url: `${GARDEN}ticket`, name: 'ticket.pdf', canSave: true };
  const QUESTIONS = [{ kind: 'files' }, TICKET, { kind: 'confirm', text: 'Send it?' }];

  function answersOf(visit) {
    QUESTIONS.forEach(visit.put);
    visit.send('accepted');
    return visit.answers;
  }

  test.each([
    ['a site found Safe', () => openVisit()],
    ['a familiar site', () => openVisit({ url: FAMILIAR, scan: null })],
  ])('work on %s', (_, open) => {
    expect(answersOf(open())).toEqual([true, true, true]);
  });

  test.each([
    ['an unchecked site', (visit) => visit.follow(LIBRARY)],
    ['a Safe site with a finding since', (visit) => visit.judge('unknown')],
    [
      'an Unknown page of a Safe site',
      (visit) => visit.send('checked', { scan: scanOf(GARDEN, 'unknown', { id: 2 }) }),
    ],
  ])('are refused on %s, with a way out', (_, happen) => {
    const visit = openVisit();
    happen(visit);
    expect(answersOf(visit)).toEqual([false, false, false]);
    expect(visit.shown.noticeExit.trust).toBe('unproven');
  });

  test('work once a check that the notice suggests finds the site Safe', () => {
    const visit = openVisit({ scan: null });
    visit.put(TICKET);
    expect(visit.shown.wouldCheckHelp).toBe(true);
    visit.send('checked', { scan: scanOf(GARDEN, 'safe') });
    visit.put(TICKET);
    expect(visit).toMatchObject({ answers: [false, true], shown: { wouldCheckHelp: false } });
  });

  test("a refused dialog's words are quoted, unless the site has shown a warning sign", () => {
    const visit = openVisit({ verdict: 'unknown' });
    visit.put({ kind: 'alert', text: 'Enter\nyour \u202ename' });
    expect(visit.shown.notices).toEqual([{ what: 'dialog', words: 'Enter your name' }]);
    visit.send('noticesDismissed');
    visit.judge('unknown');
    visit.put({ kind: 'alert', text: 'Call our helpline' });
    expect(visit.shown.notices).toEqual([{ what: 'dialog' }]);
  });

  test('a dialog names the frame that asks, and takes a reply; a Risky frame gets none', () => {
    const visit = openVisit();
    visit.put({ kind: 'prompt', url: LIBRARY, text: 'How many?' });
    expect(visit.shown.prompt).toMatchObject({ site: 'library.example', words: 'How many?' });
    visit.send('accepted', { text: '3' });
    visit.put({ kind: 'alert', url: SCAM, text: 'Virus' });
    expect(visit.answers).toEqual(['3', false]);
  });

  test('a dialog that loses the screen is answered no', () => {
    const visit = openVisit();
    visit.put({ kind: 'confirm', text: 'Sure?' });
    visit.arrive(LIBRARY);
    expect(visit).toMatchObject({ answers: [false], shown: { prompt: null } });
  });

  test('a page gets three for each touch', () => {
    const visit = openVisit();
    for (let asked = 0; asked < 4; asked += 1) visit.put(TICKET);
    visit.send('touched');
    visit.put(TICKET);
    expect(visit.answers).toEqual([true, true, true, false, true]);
  });

  test.each([
    { name: 'ticket.pdf.apk' },
    { name: 'setup.exe' },
    { mimeType: 'application/vnd.android.package-archive' },
  ])('an installer is refused even on a Safe site: %j', (file) => {
    const visit = openVisit();
    visit.put({ ...TICKET, ...file });
    expect(visit).toMatchObject({ answers: [false], shown: { blocked: { install: 1 } } });
  });

  test.each([
    ['safe', true, 'saving'],
    ['safe', false, 'download'],
    ['unknown', true, 'download'],
  ])('a link that is a file (%s, can be saved: %s) ends at "%s"', (verdict, canSave, kind) => {
    const visit = startVisit({ url: TICKET.url, verdict });
    visit.put({ ...TICKET, canSave });
    expect(visit.answers).toEqual([kind === 'saving']);
    expect(visit.shown).toMatchObject({ failure: { kind }, exit: { url: TICKET.url } });
  });
});
