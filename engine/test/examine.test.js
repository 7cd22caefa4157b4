import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { examine, examineCodes } from '../examine.js';
import { readInput } from '../input/read-input.js';
import { judgeLink } from '../judge-link.js';
import { warningText, warningTitle } from '../message/warning.js';
import { BRAND_IDS, EVIDENCE_CODES } from '../signals/evidence.js';
import { LANGUAGES } from '../wording.js';
import { examined } from './support/examined.js';
import { HONEST, SCAMS } from './support/messages.js';
import { awkwardText, holdsFor } from './support/properties.js';
import { worded } from './support/worded.js';

const ENTRIES = ['link', 'email', 'qr', 'share'];
const LINKING_KEYS = '2@Qq7+Rr/Ss9w,Tt0Uu1Vv2=,Ww3Xx4Yy5=,Zz6Aa7Bb8=,1';

// kind: [input, outcome, a finding that it must have]. Every entry must agree.
// prettier-ignore
const KINDS = {
  'the most dangerous link is checked': [
    ['See www.sbi.co.in, then sbi-pan-link.top', 'risky'],
    ['visit www.sbi.co.in or SBI-PAN-LINK.TOP', 'risky'],
    ['visit www.sbi.co.in or SbiKyc.Click', 'risky'],
    ['[www.sbi.co.in](sbi-pan-link.top)', 'risky'],
    ['<a href="https://sbi-pan-link.top/a">https://www.sbi.co.in</a>', 'risky'],
    ['see sbi-pan-link.top/?next=https://www.sbi.co.in', 'risky'],
    ['Map https://www.google.com/maps and menu tinyurl.com/zq7menu', 'unknown'],
    ['bit.ly/zq7a or tinyurl.com/zq7b', 'unknown', 'other-link-doubtful'],
    [`See www.sbi.co.in and https://kalpit.in/${'a'.repeat(2048)}`, 'unknown', 'other-link-doubtful'],
    ['See https://www.amazon.in/deals\nhttps://www.flipkart.com/offers', 'safe'],
  ],
  'text glued to a real link is no impostor': [
    ['Details at https://www.axisbank.com.Regards, Axis', 'safe'],
    ['Offer at www.hdfcbank.com.T&Cs apply', 'safe'],
    ['Details at www.sbi.co.in-SBI', 'safe'],
    ['Sale today.Shop at flipkart.com.Hurry', 'safe'],
    ['Visit www.icicibank.com.Call us', 'unknown', 'unclear-link'],
    ['see https://www.sbi.co.in.verifyy now', 'unknown', 'unclear-link'],
    ['see https://www.sbi.co.in.Pan-Link.Top now', 'risky'],
  ],
  'half of a wrapped link is not Safe': [
    ['Sign in at https://www.sbi.co.in\n.pan-link.top/a', 'risky', 'unclear-link'],
    ['Open https://www.amazon.in-\r\ngift.top/a', 'risky', 'unclear-link'],
    ['Open https://sites.google.com/\nview/sbi-kyc', 'unknown', 'unclear-link'],
    ['Open https://www.youtube.com/watch?v=\n> abcdef', 'unknown', 'unclear-link'],
    ['Open tinyurl.com/ zq7Abc', 'unknown', 'unclear-link'],
    ['Read https://en.wikipedia.org/wiki/Agra\nThanks', 'safe'],
    ['Details at www.sbi.co.in\n-SBI', 'safe'],
  ],
  'a tactic is set against the brand and the destination': [
    ['Your Paytm KYC has expired, account will be blocked. Visit paytm.com', 'unknown', 'kyc-demand'],
    ['Your HDFC account will be blocked today. Open https://bluehill.example/a', 'risky', 'link-not-brands'],
    ['உங்கள் எஸ்பிஐ கணக்கு முடக்கப்படும் https://bluehill.example/a', 'risky', 'link-not-brands'],
    ['India Post: your parcel is on hold, incomplete address. bit.ly/zq7a', 'risky', 'link-not-brands'],
    ['Beware of fraud your SBI account will be blocked today https://bluehill.example/a', 'risky'],
    ['Your SBI account will be blocked today. See https://www.wikipedia.org/a', 'risky', 'link-not-brands'],
    ['Beware of fraud. For your refund, install https://anydesk.com/en', 'unknown', 'remote-control'],
    ['Your traffic challan is pending. Pay now https://bluehill.example/a', 'risky', 'unfamiliar-destination'],
    ['Your SIM will be blocked. Call 9123456780 or see www.jio.com', 'risky', 'personal-number'],
    ['Like videos and earn Rs 50 per like https://wa.me/919123456780', 'risky', 'lure-to-chat'],
    ['Free IPO tips and 200% returns, join t.me/+AbCdEf', 'risky', 'lure-to-chat'],
    ['Join our society group https://chat.whatsapp.com/AbCdEfGh', 'unknown'],
    ['Order cakes on wa.me/919123456780, 10% off today', 'unknown'],
  ],
  'a firm’s own alerts, warnings and adverts raise nothing': [
    ['Rs 500 debited from A/c XX12. Not you? SMS BLOCK to 9123456780 or see www.icicibank.com', 'safe'],
    ['We never ask you to update KYC by a link. Learn more at www.hdfcbank.com', 'safe'],
    ['Your Jio plan expires today. Recharge now at https://www.jio.com/selfcare', 'safe'],
    ['Get a chance to win prizes worth Rs 1 lakh! flipkart.com/sale T&C apply', 'safe'],
  ],
  'a device-linking code': [
    [LINKING_KEYS, 'device-link'],
    [`https://wa.me/settings/linked_devices#${LINKING_KEYS}`, 'device-link'],
    ['Scan this tg://login?token=Zq7 and see www.sbi.co.in', 'device-link'],
    ['sgnl://linkdevice?uuid=Zq7&pub_key=Qq', 'device-link'],
    ['tsdevice:/?uuid=Zq7', 'device-link'],
  ],
  'a payment': [
    ['upi://pay?pa=tea@ybl&pn=Tea Stall&am=20', 'payment'],
    ['intent://pay?pa=tea@ybl#Intent;scheme=upi;package=com.zq7;end', 'payment'],
    ['zq7pay://upi/send?pa=tea@ybl', 'payment'],
    ['tea@okaxis', 'payment'],
    ['upi://pay?pn=Tea', 'payment'],
    ['Pay Rs 200 to get your tickets upi://pay?pa=club@ybl&am=200', 'payment'],
    ['You have won cashback! Tap upi://pay?pa=a@ybl&am=2000', 'scam-message'],
    ['पैसे पाने के लिए स्कैन करें upi://pay?pa=a@ybl', 'scam-message'],
    ['upi://pay?pa=a@ybl&am=20 scan this and you will get your refund', 'scam-message'],
    ['Approve upi://mandate?pa=a@ybl&am=50 please', 'autopay'],
    ['Bill at www.jio.com, pay by upi://pay?pa=a@ybl', 'unknown', 'asks-payment'],
    ['Refund from www.jio.com: upi://pay?pa=a@ybl', 'risky', 'pay-to-receive'],
  ],
  'a call-forwarding code': [
    ['**21*+919123456780#', 'call-forwarding'],
    ['tel:%2A%2A61%2A9123456780%23', 'call-forwarding'],
    ['Dial *401*9123456780 to reach the courier', 'call-forwarding'],
    ['Dial *401*9123456780, see www.jio.com', 'risky', 'call-forwarding'],
    ['https://en.wikipedia.org/wiki/*21*9123456780', 'safe'],
  ],
  'an app’s file name': [
    ['Wedding Card.pdf.apk', 'app-file'],
    ['शादी का कार्ड.APK', 'app-file'],
    ['Bank KYC.mobileconfig', 'app-file'],
    ['Rewards.ipa', 'app-file'],
    ['Open Rewards.apk (4 MB) from www.sbi.co.in', 'risky', 'app-file'],
    ['About https://en.wikipedia.org/wiki/File.apk here', 'safe'],
  ],
};

for (const [kind, cases] of Object.entries(KINDS)) {
  test(kind, () => {
    for (const [text, expected, finding] of cases) {
      for (const entry of ENTRIES) {
        const { outcome, judgement, evidence } = examined(text, entry);
        assert.equal(outcome, expected, `${entry}: ${text.slice(0, 90)}`);
        if (finding) assert.ok(evidence?.findings.includes(finding), `${finding}: ${text}`);
        if (judgement) worded(judgement);
      }
    }
  });
}

test('a scam with no link gets a warning that names its tactic, in every language', () => {
  for (const [tactic, text] of SCAMS) {
    const { warning } = examine(text, 'link');
    assert.deepEqual([warning?.kind, warning?.sentences[0]], ['scam-message', tactic], text);
    for (const language of LANGUAGES) {
      assert.ok(warningTitle(warning, language) && warningText(warning, language));
    }
  }
});

test('honest words and harmless codes get none', () => {
  const harmless = ['##002#', 'Dial *121# now', 'Never open .apk files', 'Ask hr.ipa@gmail.com'];
  for (const text of [...HONEST, ...harmless]) {
    assert.deepEqual(examine(text, 'share'), { error: 'no-link' }, text);
  }
});

test('words with a dot are not links', () => {
  const texts = [
    'M.Com and B.TECH, see notes.pdf and photos.zip',
    'Rs.50.00 excl.tax, ref.no 2',
    'Ask SBI.Call me at 5.Ok',
  ];
  for (const text of texts) assert.equal(examine(text, 'link').error, 'no-link', text);
});

test('a long text hides nothing', () => {
  const filler = 'The train to Agra leaves at six and reaches by noon. '.repeat(180);
  const scam = 'Your HDFC account will be blocked today. Open https://bluehill.example/a ';
  assert.equal(examined(filler + scam + filler).outcome, 'risky');
  const links = Array.from({ length: 40 }, (_, at) => `www.sbi.co.in/${at}`).join(' ');
  const { outcome, otherLinks } = examined(`${links} sbi-pan-link.top`);
  assert.deepEqual([outcome, otherLinks.length], ['risky', 10]);
});

test('the first link is checked among equals, and the others are named once', () => {
  const { target, otherLinks } = examine('bit.ly/a1 www.jio.com bit.ly/b2 www.jio.com', 'share');
  assert.equal(target, 'https://bit.ly/a1');
  assert.deepEqual(
    otherLinks.map((link) => [link.target, link.isDoubtful]),
    [
      ['https://bit.ly/b2', true],
      ['https://www.jio.com/', false],
    ],
  );
});

test('a link that arrives alone is taken exactly', () => {
  for (const entry of ENTRIES) {
    assert.equal(examine('https://kalpit.in/a_(b).', entry).target, 'https://kalpit.in/a_(b).');
    assert.equal(examine('https://kalpit.in/?🙏', entry).target, 'https://kalpit.in/?%F0%9F%99%8F');
  }
});

test('either tab checks a link or a sender, and keeps its own error', () => {
  assert.equal(examine('priya@kalpit.in', 'link').type, 'email');
  assert.equal(examine('kalpit.in', 'email').type, 'url');
  for (const text of ['abc@@x', 'priya@gmail', 'a@kalpit.in, b@kalpit.in']) {
    assert.deepEqual(examine(text, 'email'), { error: 'invalid-email' }, text);
  }
  assert.deepEqual(examine('notes.txt', 'link'), { error: 'invalid-link' });
});

test('an email pasted whole is judged by its sender where that is worse', () => {
  const email = (from) => `From: ${from}\nSubject: Hello\n\nRead www.hdfcbank.com`;
  const forged = examined(email('HDFC Bank <a@kalpit.in>'));
  assert.deepEqual(
    [forged.outcome, forged.target, forged.otherLinks.length],
    ['risky', 'a@kalpit.in', 1],
  );
  assert.equal(examined(email('Priya <a@kalpit.in>')).target, 'https://www.hdfcbank.com/');
});

test('a device-linking address is Risky for a server that is led to it', () => {
  assert.equal(worded(judgeLink('https://wa.me/settings/linked_devices')).reasonKey, 'device-link');
  assert.equal(judgeLink('https://wa.me/919123456780').reasonKey, 'opens-chat');
});

test('an AutoPay says how much, how often and until when', () => {
  const link = 'upi://mandate?pa=gym@ybl&am=125000.5&recur=WEEKLY&validityend=05032031';
  assert.match(examined(link).said, /₹1,25,000.50 each time.*every week.*05-03-2031.*gym@ybl/);
  assert.match(examined('upi://mandate?pa=gym@ybl').said, /at any time.*no end date/);
});

test('in Hindi, a payment leaves the account', () => {
  const { warning } = examine('upi://pay?pa=tea@ybl&am=20', 'qr');
  assert.match(warningText(warning, 'hi'), /आपके खाते से ₹20 कटेंगे/);
});

test('of a picture’s codes, the most dangerous is chosen and the other links are named', () => {
  const [safe, short, scam] = [
    'https://www.jio.com/',
    'https://bit.ly/a1',
    'https://sbi-pan-link.top/',
  ];
  const chosen = examineCodes([safe, 'Table 4', scam, safe]);
  assert.deepEqual([chosen.text, chosen.otherLinks.map(({ target }) => target)], [scam, [safe]]);
  assert.equal(chosen.evidence, undefined);
  assert.deepEqual(examineCodes([short, scam]).evidence, { findings: ['other-link-doubtful'] });
  assert.equal(examineCodes([safe, 'upi://pay?pa=a@ybl']).warning.kind, 'payment');
  assert.equal(examineCodes([scam, LINKING_KEYS]).warning.kind, 'device-link');
});

test('any text gives an error, or a target that the server reads back and evidence of codes only', () => {
  const openings = fc.constantFrom(
    '',
    'SBI <',
    'Your SBI account will be blocked ',
    'www.jio.com\n',
  );
  holdsFor(openings, awkwardText, fc.constantFrom(...ENTRIES), (opening, text, entry) => {
    const { type, target, evidence, error } = examined(opening + text, entry);
    if (error) return;
    assert.equal(readInput(target, type === 'url' ? 'link' : 'email').target, target);
    const { findings = [], brand = BRAND_IDS[0], ...rest } = evidence ?? {};
    assert.ok(findings.every((code) => EVIDENCE_CODES.includes(code)) && BRAND_IDS.includes(brand));
    assert.deepEqual(rest, {});
  });
});
