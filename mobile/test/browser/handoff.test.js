import * as fc from 'fast-check';

import { readHandoff } from '@/features/browser/policy/handoff';
import { handoffTitle } from '@/features/browser/prompt-text';
import { translate } from '@/i18n';

import { GARDEN, LIBRARY, noticesOf, openVisit, SCAM } from './support/visit';

const TO_SHOP = 'pa=shop@okbank&am=250.00&sign=a%2Bb';
const PAYMENT = 'upi://pay?pa=prize@okbank&pn=SBI%20Refund&am=7999';

test.each([
  ['TEL:+91%2098765-43210', 'tel:+919876543210'],
  ['tel://1930', 'tel:1930'],
  ['sms:56161&body=STOP now', 'sms:56161?body=STOP%20now'],
  [
    'mailto:a@garden.example?bcc=b@x.example&subject=Hi&attach=/x',
    'mailto:a@garden.example?subject=Hi',
  ],
  ['tel:+91-80-5550100;ext=45', 'tel:+91805550100,45'],
  ['tel:1930,,1234', 'tel:1930,1234'],
  [
    'mailto:a@garden.example,%20b@x.example?cc=c@x.example',
    'mailto:a@garden.example,b@x.example,c@x.example',
  ],
  ['mailto:?subject=Roses%20%26%20okra', 'mailto:?subject=Roses%20%26%20okra'],
  [PAYMENT, PAYMENT],
  [`tez://upi/pay?${TO_SHOP}`, `tez://upi/pay?${TO_SHOP}`],
  [`phonepe://pay?${TO_SHOP}`, `phonepe://pay?${TO_SHOP}`],
  [`PAYTMMP://pay?${TO_SHOP}#more`, `paytmmp://pay?${TO_SHOP}`],
  [`odd-app://pay?${TO_SHOP}`, `upi://pay?${TO_SHOP}`],
  [`intent://pay?${TO_SHOP}#Intent;scheme=upi;component=a/.B;S.x=1;end`, `upi://pay?${TO_SHOP}`],
  [
    'whatsapp://send/?phone=%2B915550100&text=Hi&app_absent=0',
    'whatsapp://send?phone=915550100&text=Hi',
  ],
  ['whatsapp://send?text=Look', 'whatsapp://send?text=Look'],
  ['tg://resolve?domain=garden_club&startapp=x', 'tg://resolve?domain=garden_club'],
  ['market://details?id=example.garden&referrer=x', 'market://details?id=example.garden'],
  [
    'itms-apps://itunes.apple.com/in/app/garden/id123456?mt=8',
    'itms-apps://apps.apple.com/app/id123456',
  ],
  ['geo:12.97,77.59;u=35?q=Lal+Bagh', 'geo:12.97,77.59?q=Lal%20Bagh'],
  ['intent://open/7#Intent;scheme=notes-app;package=a.b;end', 'notes-app://open/7'],
])('%s is passed on as %s', (link, url) => {
  expect(readHandoff(link).url).toBe(url);
});

test.each([
  ['tel:*21*9876543210%23', 'dialCode'],
  ['tel:%2A401%2A9876543210', 'dialCode'],
  ['tel:1930,1,2,3', 'tel'],
  ['sms:111,222?body=x', 'sms'],
  ['mailto:a@garden.example%0Abcc:b@x.example', 'mailto'],
  ['upi://pay?pa=shop@okbank&PA=thief@okbank', 'upi'],
  ['upi://pay?pa=shop@okbank&am=1&%61m=9000', 'upi'],
  ['upi://pay?am=10', 'upi'],
  ['tg://login?token=abc', 'deviceLink'],
  ['intent:#Intent;action=android.settings.SETTINGS;end', 'app'],
  ['intent://x#Intent;scheme=urlsafetychecker;end', 'app'],
  ['intent:*21*1#Intent;scheme=tel;end', 'dialCode'],
  ['content://contacts/people', 'app'],
  ['googlechromes://garden.example/', 'app'],
  ['anydesk:123456789', 'app'],
])('%s is refused', (link, refused) => {
  expect(readHandoff(link).refused).toBe(refused);
});

test('any text is refused, or gives a link of the same scheme', () => {
  const starts = ['tel:', 'sms:123?body=', 'mailto:a@b.in?body=', 'upi://pay?pa=', 'geo:0,0?q='];
  const start = fc.constantFrom(...starts, 'whatsapp://send?text=', 'tg://resolve?domain=');
  fc.assert(
    fc.property(start, fc.string({ unit: 'binary' }), (begin, rest) => {
      const scheme = begin.split(':')[0];
      const intent = `intent:${begin.slice(scheme.length + 1)}${rest}#Intent;scheme=${scheme};end`;
      for (const { refused, url } of [begin + rest, intent].map(readHandoff)) {
        expect(Boolean(refused) || url.startsWith(`${scheme}:`)).toBe(true);
      }
    }),
    { seed: 3, numRuns: 500 },
  );
});

test('a payment names the amount and the account, not the name that the link claims', () => {
  expect(handoffTitle(readHandoff(PAYMENT), translate)).toBe(
    'This link SENDS ₹7,999 from your account to prize@okbank',
  );
});

test('another app opens only after a yes, and with the link that was shown', () => {
  const visit = openVisit();
  expect(visit.ask('tel:1930')).toBe(false);
  visit.ask(PAYMENT);
  expect(visit.appLinks).toEqual([]);
  visit.send('accepted');
  expect(visit.appLinks).toEqual(['tel:1930']);
});

test('a Risky page may not ask, even once it is unlocked', () => {
  const visit = openVisit({ url: SCAM, verdict: 'risky' });
  visit.send('unlockAsked');
  visit.send('accepted');
  visit.arrive(SCAM);
  visit.ask(PAYMENT);
  visit.send('noticeReviewed');
  visit.send('accepted');
  expect(noticesOf(visit)).toEqual(['upi']);
  expect(visit.appLinks).toEqual([]);
});

test('a site that a Risky link led to may not ask either, once it is unlocked', () => {
  const visit = openVisit({ url: SCAM, verdict: 'risky' });
  visit.arrive(LIBRARY);
  visit.send('unlockAsked');
  visit.send('accepted');
  visit.load();
  visit.follow(`${LIBRARY}pay`);
  visit.ask(PAYMENT);
  expect(visit.shown.prompt).toBeNull();
});

test('a false alarm on one page leaves the rest of the shop able to take a payment', () => {
  const visit = openVisit();
  visit.follow(`${GARDEN}offers`);
  visit.ask(PAYMENT);
  visit.judge('risky');
  expect(visit.shown.prompt.kind).toBe('risky');
  visit.send('declined');
  visit.load();
  visit.ask(PAYMENT);
  expect(visit.shown.prompt).toMatchObject({ kind: 'handoff', isTrusted: false });
});

test.each([
  ['tel:1930', true],
  [PAYMENT, true],
  ['https://wa.me/915550100?text=Hi', true],
  ['https://t.me/garden_club', true],
  [`upi://mandate?${TO_SHOP}&recur=MONTHLY`, false],
  ['market://details?id=example.garden', false],
  ['notes-app://open', false],
])('%s is offered by a Safe site; by an Unknown one: %s', (link, isOffered) => {
  const offers = ['safe', 'unknown'].map((verdict) => {
    const visit = openVisit({ verdict });
    expect(visit.ask(link)).toBe(false);
    return visit.shown.prompt?.kind === 'handoff';
  });
  expect(offers).toEqual([true, isOffered]);
});

test("a channel's post is a web page, not a chat", () => {
  expect(openVisit().ask('https://t.me/garden_club/12')).toBe(true);
});

describe("an intent's web fallback", () => {
  const intent = (scheme, fallback) =>
    `intent://pay?${TO_SHOP}#Intent;scheme=${scheme};S.browser_fallback_url=${encodeURIComponent(fallback)};end`;
  const toAnApp = (fallback) => intent('notes-app', fallback).replace(`pay?${TO_SHOP}`, 'open');

  test('loads in place of an unknown app', () => {
    const visit = openVisit();
    visit.ask(toAnApp(`${LIBRARY}?a=1&b=2`));
    expect(visit.shown).toMatchObject({ prompt: null, view: { url: `${LIBRARY}?a=1&b=2` } });
  });

  test.each([SCAM, 'http://192.168.1.1/', 'javascript:alert(1)'])('is screened: %s', (fallback) => {
    const visit = openVisit();
    visit.ask(toAnApp(fallback));
    expect(visit.shown.view.url).toBe(GARDEN);
  });

  test('loads when the confirmed app is not installed', () => {
    const visit = openVisit();
    visit.ask(intent('upi', LIBRARY));
    const { handoff } = visit.shown.prompt;
    visit.send('accepted');
    expect(visit.shown.view.url).toBe(GARDEN);
    visit.send('appMissing', { handoff });
    expect(visit.shown.view.url).toBe(LIBRARY);
  });
});

test('a late yes to a dialog does not pass to the payment that took its place', () => {
  const visit = openVisit();
  visit.put({ kind: 'confirm', text: 'Carry on?' });
  const shown = visit.shown.prompt;
  visit.arrive(`${GARDEN}pay`);
  visit.ask(PAYMENT);
  visit.send('accepted', { shown });
  expect(visit.appLinks).toEqual([]);
});

test('a payment that waited in a notice cannot be made once its page is found Risky', () => {
  const visit = openVisit();
  visit.follow(LIBRARY);
  for (let asked = 0; asked < 4; asked += 1) {
    visit.ask(PAYMENT);
    visit.send('declined');
  }
  visit.judge('risky');
  visit.send('declined');
  visit.send('noticeReviewed');
  expect(visit.shown.prompt.kind).toBe('handoff');
  visit.send('accepted');
  expect(visit.appLinks).toEqual([]);
});
