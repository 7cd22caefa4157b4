import assert from 'node:assert/strict';
import { test } from 'node:test';

import { examined } from '../support/examined.js';

// prettier-ignore
const SENDERS = [
  ['risky', 'name-claims-brand', [
    'ICICI Bank <news@wikipedia.org>', 'Amazon Customer Service <ravi@gmail.com>', 'NetfIix <a@kalpit.in>',
    '"भारतीय स्टेट बैंक" <a@kalpit.in>', '"care@paypal.com" <a@kalpit.in>', 'a@kalpit.in (Paytm KYC)',
  ]],
  ['risky', 'name-claims-address', ['"office@wikipedia.org" <a@kalpit.in>', 'uni.ac.in Support <a@kalpit.in>']],
  ['risky', 'name-claims-authority', [
    'Mumbai Police <notice7@gmail.com>', 'साइबर क्राइम <a@kalpit.in>', 'delhipolice.cyber@gmail.com',
    'ed.officer.pune@outlook.com', 'customs.airport@yahoo.com', 'notice.gov.in@gmail.com',
  ]],
  ['risky', 'name-claims-service', ['Mailbox Admin <a@kalpit.in>', 'Zenith Bank <a@kalpit.in>']],
  ['unknown', 'name-mentions-brand', ['Ramesh (HDFC Bank) <ramesh@gmail.com>']],
  ['unknown', 'free-mail', [
    'Chase Miller <chase.m@gmail.com>', 'R.K.Sharma <rk@gmail.com>', 'herbie@gmail.com',
    'customs.broker.ravi@gmail.com', 'metropolicenter@gmail.com',
  ]],
  ['unknown', 'unfamiliar-sender', [
    'Apple Valley School <a@kalpit.in>', 'Kalpit Support <a@kalpit.in>', 'Kalpit Bank <a@kalpit.in>',
    'City Blood Bank <a@kalpit.in>', 'a@kalpit.com <a@mail.kalpit.in>', '"p@gmail.com via Club" <a@kalpit.in>',
  ]],
  ['safe', 'official-sender', [
    'HDFC Bank InstaAlerts <alerts@hdfcbank.net>', 'SBI <alerts@sbicard.com>', 'Google Pay <a@google.com>',
    'Amazon.com <orders@amazon.in>', 'Priya via LinkedIn <a@linkedin.com>',
  ]],
  ['safe', 'known-sender', ['Delhi Police <cp@kalpit.gov.in>']],
];

for (const [verdict, reasonKey, senders] of SENDERS) {
  test(`${reasonKey} is ${verdict}`, () => {
    for (const sender of senders) {
      const { outcome, judgement } = examined(sender, 'email');
      assert.deepEqual([outcome, judgement.reasonKey], [verdict, reasonKey], sender);
    }
  });
}

test('nothing of the name comes out', () => {
  assert.doesNotMatch(JSON.stringify(examined('Paytm Zebra KYC <a@kalpit.in>', 'email')), /zebra/i);
});
