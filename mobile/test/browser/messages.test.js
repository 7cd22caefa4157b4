import { wholeSummary } from '@engine';
import * as fc from 'fast-check';

import { LONGEST_MESSAGE } from '@/features/browser/page-script/limits';

import { FAMILIAR, GARDEN, LIBRARY, noticesOf, openVisit } from './support/visit';

const originOf = (url) => new URL(url).origin;
const focus = (visit, kind, origin = originOf(visit.shown.url)) =>
  visit.post({ guard: 'secret', origin, kind });
const draw = (visit, page, { from, ...more } = {}) =>
  visit.post({ guard: 'page', origin: originOf(visit.shown.url), page, ...more }, from);

const KIT = { title: 'SBI Online', fields: [{ type: 'password' }] };
const SHOP = { title: 'Garden Seeds', text: 'Okra and beans. '.repeat(20) };

describe('the warning before private details', () => {
  test('never comes on a familiar site', () => {
    const visit = openVisit({ url: FAMILIAR });
    focus(visit, 'password');
    expect(visit.shown.prompt).toBeNull();
  });

  test('comes back if it was closed without an answer', () => {
    const visit = openVisit();
    focus(visit, 'card');
    visit.send('wentBack');
    expect(visit.shown.prompt).toBeNull();
    focus(visit, 'card');
    expect(visit.shown.prompt.field).toBe('card');
  });

  test('is not used up by a box that we could not see into', () => {
    const visit = openVisit();
    focus(visit, 'unseen');
    visit.send('accepted');
    focus(visit, 'password');
    expect(visit.shown.prompt.field).toBe('password');
  });

  test('outlasts another prompt', () => {
    const visit = openVisit();
    visit.ask('tel:1930');
    focus(visit, 'pan');
    visit.send('declined');
    expect(visit.shown.prompt.field).toBe('pan');
  });

  test("ignores the last page's late message", () => {
    const visit = openVisit();
    visit.arrive(LIBRARY);
    focus(visit, 'otp', originOf(GARDEN));
    expect(visit.shown.prompt).toBeNull();
  });
});

describe('a drawn page', () => {
  test('is stopped when the engine finds it Risky', () => {
    const visit = openVisit();
    draw(visit, KIT);
    expect(visit.shown).toMatchObject({ view: null, prompt: { kind: 'risky' } });
  });

  test('loses green for a lesser finding, and no later summary gives it back', () => {
    const visit = openVisit();
    draw(visit, SHOP);
    expect(visit.shown.banner.kind).toBe('safe');
    draw(visit, { ...SHOP, behaviours: ['traps-back'] });
    draw(visit, SHOP);
    expect(visit.shown).toMatchObject({ banner: { kind: 'suspect' }, prompt: null });
  });

  test.each([
    ['first', (steps) => steps],
    ['last', (steps) => steps.reverse()],
  ])('answers for the frame that it only wraps, when that reports %s', (_, inOrder) => {
    const visit = openVisit();
    const steps = [() => draw(visit, KIT, { from: LIBRARY }), () => draw(visit, {})];
    inOrder(steps).forEach((step) => step());
    expect(visit.shown.prompt.kind).toBe('risky');
  });

  test.each([
    ['of another site, whatever it claims', { from: LIBRARY, isFramed: false }],
    ['with no origin', { from: 'null', isFramed: true }],
  ])('with words of its own is not blamed for a frame %s', (_, sender) => {
    const visit = openVisit();
    draw(visit, SHOP);
    draw(visit, KIT, sender);
    expect(visit.shown).toMatchObject({ banner: { kind: 'safe' }, prompt: null });
  });

  test("may wrap the brand's own page", () => {
    const visit = openVisit();
    draw(visit, {});
    draw(visit, KIT, { from: 'https://onlinesbi.sbi.bank.in' });
    expect(visit.shown).toMatchObject({ banner: { kind: 'safe' }, prompt: null });
  });

  test('cannot escape by giving itself no origin', () => {
    const visit = openVisit();
    draw(visit, KIT, { from: 'null' });
    expect(visit.shown.prompt.kind).toBe('risky');
  });
});

describe('messages', () => {
  afterEach(() => jest.restoreAllMocks());

  test('explain what was blocked', () => {
    const visit = openVisit();
    visit.post({ guard: 'blocked', what: 'camera' });
    visit.post({ guard: 'download', file: 'Bank.apk' });
    visit.post({ guard: 'download', file: 'menu.pdf' });
    expect(noticesOf(visit)).toEqual(['camera', 'install', 'download']);
  });

  test('are dropped when oversized or of an unknown kind', () => {
    const visit = openVisit();
    visit.post({ guard: 'blocked', what: 'camera', padding: 'x'.repeat(LONGEST_MESSAGE) });
    visit.post({ guard: 'blocked', what: 'constructor' });
    visit.fire('onMessage', { data: '{"guard":', url: GARDEN });
    focus(visit, 'Call 5550100');
    expect(visit.shown.blocked).toEqual({});
    expect(visit.shown.prompt).toBeNull();
  });

  test('tell that the person has typed', () => {
    const visit = openVisit();
    visit.post({ guard: 'typed' });
    expect(visit.shown.hasTyped).toBe(true);
  });

  test('are limited in rate, and a flood brings the warning that it might have hidden', () => {
    const now = jest.spyOn(Date, 'now').mockReturnValue(5000);
    const visit = openVisit();
    for (let sent = 0; sent < 500; sent += 1) visit.post({ guard: 'blocked', what: 'camera' });
    expect(visit.shown).toMatchObject({ blocked: { camera: 30 }, prompt: { field: 'unseen' } });

    now.mockReturnValue(10_000);
    visit.post({ guard: 'blocked', what: 'camera' });
    expect(visit.shown.blocked.camera).toBe(31);
  });

  test('cannot lower caution, move the page or open an app, whatever they hold', () => {
    const message = fc.record({
      guard: fc.constantFrom('page', 'secret', 'blocked', 'download', 'checked', 'accepted'),
      origin: fc.oneof(fc.constant('https://garden.example'), fc.jsonValue()),
      what: fc.oneof(fc.constant('camera'), fc.jsonValue()),
      kind: fc.oneof(fc.constant('otp'), fc.jsonValue()),
      isFramed: fc.jsonValue(),
      file: fc.jsonValue(),
      page: fc.oneof(
        fc.jsonValue(),
        fc.dictionary(fc.constantFrom(...Object.keys(wholeSummary({}))), fc.jsonValue()),
      ),
    });
    fc.assert(
      fc.property(fc.array(message), (messages) => {
        const visit = openVisit({ scan: null });
        const { view } = visit.shown;
        focus(visit, 'password');
        messages.forEach((forged) => visit.post({ ...forged }));
        expect(visit.shown).toMatchObject({ view, url: GARDEN });
        expect(visit.shown.prompt).not.toBeNull();
        expect(['unchecked', 'suspect']).toContain(visit.shown.banner.kind);
        expect(visit.appLinks).toEqual([]);
      }),
      { seed: 3, numRuns: 60 },
    );
  });
});
