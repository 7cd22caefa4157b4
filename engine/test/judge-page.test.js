import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { judgeJourney, judgeLink, judgePage, withEvidence } from '../judge.js';
import { verdictFor } from '../verdict.js';
import { QUIET_HOST } from './support/quiet-hosts.js';
import { worded } from './support/worded.js';

const SITE = `https://${QUIET_HOST}/`;
const PASSWORD = [{ type: 'password', label: 'Password' }];
const BOT = 'https://discord.com/api/webhooks/1/x';
const CAPTCHA = 'Verify you are human. Press Windows + R, then Ctrl + V, then Enter.';

// [reason, the trick, what makes its honest twin]
const TRICKS = [
  [
    'brand-password-form',
    { logos: ['hdfc_logo@2x.png'], fields: PASSWORD },
    { logos: ['facebook-logo.png'] },
  ],
  [
    'brand-password-form',
    { copyright: '© 2026 ICICI Bank Ltd.', fields: PASSWORD },
    { copyright: 'Map data ©2026 Google' },
  ],
  [
    'brand-password-form',
    { headings: ['स्टेट बैंक में आपका स्वागत है'], fields: PASSWORD },
    { headings: ['Follow us on Instagram'] },
  ],
  ['brand-password-form', { title: 'ಕೆನರಾ ಬ್ಯಾಂಕ್ ಲಾಗಿನ್', fields: PASSWORD }, { title: 'ಶಾಲೆಯ ಲಾಗಿನ್' }],
  [
    'brand-password-form',
    { shownAddress: 'onlinesbi.sbi', fields: PASSWORD },
    { fields: [], text: 'A tour of our browser. '.repeat(120) },
  ],
  ['drawn-address-bar', { shownAddress: 'mybank.example', fields: PASSWORD }, { fields: [] }],
  [
    'sends-to-chat-bot',
    { endpoints: [BOT], fields: PASSWORD },
    { fields: [{ label: 'Your message' }] },
  ],
  [
    'sends-to-risky-site',
    { endpoints: ['https://sbi-kyc-update.example/a'], fields: PASSWORD },
    { endpoints: ['https://www.google.com/a'] },
  ],
  [
    'fake-virus-alert',
    { text: 'Your phone is infected with 3 viruses! Call 1800 123 4567 now.' },
    { text: 'Is your computer slow? We remove viruses. Call 1800 123 4567.' },
  ],
  [
    'fake-virus-alert',
    { text: 'आपके फ़ोन में वायरस मिला है। अभी 98765 43210 पर कॉल करें।' },
    { text: 'मरम्मत के लिए 98765 43210 पर कॉल करें।' },
  ],
  [
    'page-scan-to-receive',
    { text: 'Scan this code to receive ₹5,000' },
    { text: 'Scan this code to pay ₹5,000' },
  ],
  [
    'page-scan-to-receive',
    { text: 'To receive Rs. 5000, scan the QR below' },
    { text: 'Scammers say: scan this code to receive money.' },
  ],
  [
    'page-scan-to-receive',
    { text: '₹5,000 பெற இந்தக் குறியீட்டை ஸ்கேன் செய்யவும்' },
    { text: '₹5,000 செலுத்த ஸ்கேன் செய்யவும்' },
  ],
  [
    'fake-captcha',
    { text: CAPTCHA, behaviours: ['writes-clipboard'] },
    { text: 'Copy your coupon. This site is protected by reCAPTCHA.' },
  ],
  ['traps-back', { behaviours: ['traps-back'] }, { behaviours: [] }],
];

TRICKS.forEach(([reason, trick, twin], index) => {
  test(`trick ${index + 1} is found as ${reason}, and its twin is left alone`, () => {
    const found = worded(judgePage(SITE, trick));
    assert.equal(found.reasonKey, reason);
    assert.equal(found.verdict, reason === 'traps-back' ? 'unknown' : 'risky');
    assert.equal(judgePage(SITE, { title: 'Members', ...trick, ...twin }), null);
  });
});

test('the evidence of a page gives a check the verdict and brand that the phone found', () => {
  for (const page of [
    ...TRICKS.map(([, trick]) => trick),
    { title: 'Netflix - Watch TV Shows Online', fields: PASSWORD },
  ]) {
    const found = judgePage(SITE, page);
    const { phishingScore, reasonValues } = worded(withEvidence(judgeLink(SITE), found.evidence));
    assert.equal(verdictFor(phishingScore), found.verdict);
    assert.equal(reasonValues.brand, found.brand?.name);
  }
});

test("the model's Risky stays Risky as evidence", () => {
  const href = 'https://kestrio24.info/';
  const found = judgePage(href, { title: 'MetaMask® Login', text: 'MetaMask wallet login' });
  assert.deepEqual([found.verdict, found.reasonKey], ['risky', 'poses-as-brand']);
  assert.equal(verdictFor(withEvidence(judgeLink(SITE), found.evidence).phishingScore), 'risky');
});

test("a brand's own page is no impostor, even on a regional domain that the table lacks", () => {
  assert.equal(judgePage('https://paytm.com/', { title: 'Paytm Login', fields: PASSWORD }), null);
  assert.equal(
    judgePage('https://www.amazon.fr/', { title: 'Amazon Sign-In', fields: PASSWORD }),
    null,
  );
});

test("a firm's own Outlook server is left alone, and a kit in its folder is not", () => {
  const outlook = (action) => ({ title: 'Outlook', fields: [{ ...PASSWORD[0], action }] });
  const server = `https://${QUIET_HOST.replace('www', 'mail')}/owa/auth/logon.aspx`;
  assert.equal(judgePage(server, outlook('/owa/auth.owa')), null);
  assert.equal(judgePage(server, outlook('send.php')).verdict, 'risky');
  assert.equal(judgePage(`${SITE}owa/`, outlook('')).verdict, 'risky');
});

test("a shop's gift card is no claim at its natural address, but a free one is", () => {
  const href = `${SITE}products/amazon-gift-card`;
  assert.equal(judgePage(href, { title: 'Amazon Gift Card', fields: PASSWORD }), null);
  assert.equal(
    judgePage(href, { title: 'Free Amazon Gift Card', fields: PASSWORD }).verdict,
    'risky',
  );
});

test("a card payment's OTP page may show the bank's name", () => {
  const page = { title: 'HDFC Bank', fields: [{ label: 'OTP' }] };
  assert.equal(judgePage('https://acs.wibmo.com/pay', page), null);
  assert.equal(judgePage('https://api.razorpay.com/pay', page), null);
  assert.equal(judgePage(SITE, page).verdict, 'risky');
});

test("an ordinary page under the site's own name settles a slight doubt, and nothing else does", () => {
  const doubted = (least, most) =>
    ['vorlem', 'kestrio', 'dunavo', 'miralt', 'zentova', 'halquin']
      .flatMap((name) => ['', '24', 'hub'].map((more) => name + more))
      .flatMap((name) =>
        ['com', 'net', 'in', 'info', 'xyz'].map((end) => ({
          name,
          href: `https://${name}.${end}/`,
        })),
      )
      .find(({ href }) => {
        const { phishingScore, reasonKey } = judgeLink(href);
        return reasonKey === 'unclear' && phishingScore >= least && phishingScore <= most;
      });
  const verdictOf = ({ href, name }, title = `Recipes | ${name}`) => {
    const text =
      'Read about our recipes, news, events and books. Share, comment and subscribe. '.repeat(90);
    const page = { title, text, links: Array(80).fill('/'), headings: ['Recipes'] };
    return verdictFor(
      worded(judgeJourney({ hops: [{ href, page }], ending: 'arrived' })).phishingScore,
    );
  };
  assert.equal(verdictOf(doubted(30, 39)), 'safe');
  assert.equal(verdictOf(doubted(30, 39), 'Recipes'), 'unknown');
  assert.equal(verdictOf(doubted(40, 69)), 'unknown');
});

test('whatever a page makes of its summary, judging it throws nothing', () => {
  const parts =
    'title siteName headings logos copyright text textLength buttons fields links endpoints behaviours shownAddress';
  const anySummary = fc.dictionary(
    fc.constantFrom(...parts.split(' ')),
    fc.jsonValue({ maxDepth: 2 }),
  );
  const isJudged = (page) => judgePage(SITE, page)?.verdict !== 'safe';
  fc.assert(fc.property(anySummary, isJudged), { seed: 5, numRuns: 200 });
});
