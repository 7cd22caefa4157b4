import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readInput } from '../input/read-input.js';
import { judgeEmail } from '../judge-email.js';
import { verdictFor } from '../verdict.js';
import { worded } from './support/worded.js';

const check = (sender, facts) => worded(judgeEmail(readInput(sender, 'email').target, facts));

// prettier-ignore
const SENDERS = [
  ['safe', 'official-sender', 'alerts@hdfcbank.net noreply@mail.paytm.com help@dropbox.com'],
  ['safe', 'known-sender', 'office@kalpit.gov.in info@wikipedia.org'],
  ['unknown', 'unfamiliar-sender', 'accounts@kalpit.in verify@secure-login-x9.top मदद@किताबघर.भारत'],
  ['unknown', 'free-mail', 'priya@gmail.com chase.miller@outlook.com lesbian.taxis@yahoo.com priya+paytm@gmail.com'],
  ['unknown', 'disposable-mail', 'priya@mailinator.com'],
  ['unknown', 'brand-mention-sender', 'ramesh.sbi@gmail.com info@paytm-fans.in'],
  ['risky', 'brand-on-free-mail', 'hdfcbank@gmail.com amazon.care@outlook.com sbi_kyc9@yopmail.com pаytm.help@gmail.com'],
  ['risky', 'lookalike-sender', 'care@flipkert.com alerts@pаytm.com'],
  ['risky', 'borrowed-name-sender', 'a@icici-alerts.in sbi.kyc@kalpit.in a@hdfc-kyc.onmicrosoft.com'],
  ['risky', 'fake-official-ending', 'notice@tax-gov-in.net'],
];

for (const [verdict, reasonKey, senders] of SENDERS) {
  test(`${reasonKey} is ${verdict}`, () => {
    for (const sender of senders.split(' ')) {
      const judged = check(sender);
      assert.deepEqual(
        [verdictFor(judged.phishingScore), judged.reasonKey],
        [verdict, reasonKey],
        sender,
      );
      assert.deepEqual([judged.reasonValues.checked, judged.finalUrl], ['sender', null]);
    }
  });
}

test('a domain that takes no mail is Unknown, and an imitation stays Risky', () => {
  const verdictOf = (sender) => verdictFor(check(sender, { takesMail: false }).phishingScore);
  assert.equal(check('a@kalpit.in', { takesMail: false }).reasonKey, 'takes-no-mail');
  assert.deepEqual(['a@kalpit.in', 'a@no.paytm.com', 'a@paypa1.com'].map(verdictOf), [
    'unknown',
    'unknown',
    'risky',
  ]);
});
