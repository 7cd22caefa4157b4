import * as fc from 'fast-check';

import { readHandoff } from '@/features/browser/policy/handoff';
import { handoffTitle } from '@/features/browser/prompt-text';
import { translate } from '@/i18n';

import { noticesOf, openVisit, SCAM } from './support/visit';

const PAYMENT = 'upi://pay?pa=prize@okbank&pn=SBI%20Refund&am=7999';

test.each([
  ['TEL:+91%2098765-43210', 'tel:+919876543210'],
  ['tel://1930', 'tel:1930'],
  ['sms:56161&body=STOP now', 'sms:56161?body=STOP%20now'],
  [
    'mailto:a@garden.example?bcc=b@x.example&subject=Hi&attach=/x',
    'mailto:a@garden.example?subject=Hi',
  ],
  [PAYMENT, PAYMENT],
])('%s is passed on as %s', (link, url) => {
  expect(readHandoff(link).url).toBe(url);
});

test.each([
  ['tel:*21*9876543210%23', 'dialCode'],
  ['tel:%2A401%2A9876543210', 'dialCode'],
  ['tel:1930,,1234', 'tel'],
  ['sms:111,222?body=x', 'sms'],
  ['mailto:a@garden.example,b@x.example', 'mailto'],
  ['upi://pay?pa=shop@okbank&PA=thief@okbank', 'upi'],
  ['upi://pay?pa=shop@okbank&am=1&%61m=9000', 'upi'],
  ['upi://pay?am=10', 'upi'],
  ['phonepe://pay?pa=shop@okbank', 'app'],
])('%s is refused', (link, refused) => {
  expect(readHandoff(link).refused).toBe(refused);
});

test('any text is refused, or gives a link of the same scheme', () => {
  const scheme = fc.constantFrom(
    'tel:',
    'sms:123?body=',
    'mailto:a@b.in?body=',
    'upi://pay?pa=',
    '',
  );
  fc.assert(
    fc.property(scheme, fc.string({ unit: 'binary' }), (start, rest) => {
      const { refused, kind, url } = readHandoff(start + rest);
      expect(Boolean(refused) || url.startsWith(`${kind}:`)).toBe(true);
    }),
    { seed: 3, numRuns: 500 },
  );
});

test('a payment names the amount and the account, not the name that the link claims', () => {
  expect(handoffTitle(readHandoff(PAYMENT), translate)).toBe(
    'This link SENDS ₹7,999 to prize@okbank',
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
