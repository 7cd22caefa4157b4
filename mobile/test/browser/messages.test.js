import * as fc from 'fast-check';

import { FAMILIAR, GARDEN, LIBRARY, noticesOf, openVisit } from './support/visit';

const focus = (visit, field) => visit.describePage({ field, focused: true });

describe('the warning before private details', () => {
  test('never comes on a familiar site', () => {
    const visit = openVisit({ url: FAMILIAR });
    visit.describePage({ field: 'password', focused: true, names: ['SBI login'] });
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
    visit.describePage({ origin: 'https://garden.example', field: 'otp', focused: true });
    expect(visit.shown.prompt).toBeNull();
  });
});

describe('a borrowed brand', () => {
  test.each(['SBI Online', 'Welcome | State Bank of India', 'Update your SBI KYC to keep banking'])(
    '"%s" with a password box is called out',
    (title) => {
      const visit = openVisit();
      visit.describePage({ field: 'password', names: [title] });
      expect(visit.shown.prompt.kind).toBe('risky');
    },
  );

  test.each([
    'Sign in with Google',
    'Checkout, powered by Paytm',
    'How to reset your SBI password',
    'Our garden club thanks SBI for the new benches',
  ])('"%s" is not', (title) => {
    const visit = openVisit();
    visit.describePage({ field: 'password', names: [title] });
    expect(visit.shown.prompt).toBeNull();
  });

  test("is not borrowed inside the brand's own frame", () => {
    const visit = openVisit();
    visit.describePage({ field: 'card', names: ['Paytm'] }, 'https://secure.paytm.com');
    expect(visit.shown.prompt).toBeNull();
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
    visit.post({ guard: 'blocked', what: 'camera', padding: 'x'.repeat(3000) });
    visit.post({ guard: 'blocked', what: 'constructor' });
    visit.fire('onMessage', { data: '{"guard":', url: GARDEN });
    expect(visit.shown.blocked).toEqual({});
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
      guard: fc.constantFrom('page', 'blocked', 'download', 'checked', 'accepted'),
      origin: fc.oneof(fc.constant('https://garden.example'), fc.jsonValue()),
      what: fc.oneof(fc.constant('camera'), fc.jsonValue()),
      field: fc.oneof(fc.constant('otp'), fc.jsonValue()),
      focused: fc.jsonValue(),
      file: fc.jsonValue(),
      names: fc.oneof(fc.array(fc.string()), fc.jsonValue()),
    });
    fc.assert(
      fc.property(fc.array(message), (messages) => {
        const visit = openVisit({ scan: null });
        const { view } = visit.shown;
        focus(visit, 'password');
        messages.forEach((forged) => visit.post({ ...forged }));
        expect(visit.shown).toMatchObject({ view, url: GARDEN });
        expect(visit.shown.prompt).not.toBeNull();
        expect(['unchecked', 'impostor']).toContain(visit.shown.banner.kind);
        expect(visit.appLinks).toEqual([]);
      }),
      { seed: 3, numRuns: 60 },
    );
  });
});
