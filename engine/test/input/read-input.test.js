import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { readInput } from '../../input/read-input.js';
import { awkwardText, holdsFor } from '../support/properties.js';

// kind: [entry, input, the target or error code]
// prettier-ignore
const KINDS = {
  'a typed link': [
    ['link', '  Kalpit.IN  ', 'https://kalpit.in/'],
    ['link', 'kalpit.in:8443/marks', 'https://kalpit.in:8443/marks'],
    ['link', 'kalpit.in:443', 'https://kalpit.in/'],
    ['link', '192.0.2.4/admin', 'https://192.0.2.4/admin'],
    ['link', 'किताबघर.भारत', 'https://xn--11bg9a6av5ff.xn--h2brj9c/'],
    ['link', 'https//kalpit.in/a', 'https://kalpit.in/a'],
    ['link', 'hello', 'invalid-link'],
    ['link', '2.5', 'invalid-link'],
    ['link', 'https://a..in/', 'invalid-link'],
    ['link', 'priya@kalpit.in', 'invalid-link'],
    ['link', '', 'invalid-link'],
  ],
  'an exact link keeps its punctuation': [
    ['link', 'https://kalpit.in/wiki/Agra,_U.P.', 'https://kalpit.in/wiki/Agra,_U.P.'],
    ['qr', 'https://kalpit.in/?f[]=(at)!', 'https://kalpit.in/?f[]=(at)!'],
  ],
  'punctuation after a link in a message': [
    ['share', 'बिल भरें https://kalpit.in/bill। जल्दी', 'https://kalpit.in/bill'],
    ['share', 'చూడండి:https://kalpit.in/a?! or https://b.in', 'https://kalpit.in/a'],
    ['share', '(see https://kalpit.in/A_(b)).', 'https://kalpit.in/A_(b)'],
    ['share', 'see https://kalpit.in/a,https://b.in', 'https://kalpit.in/a'],
    ['share', 'go https://kalpit.in/a🙏', 'https://kalpit.in/a'],
    ['link', 'https://kalpit.in,', 'https://kalpit.in/'],
  ],
  'markup around a link': [
    ['share', '*https://kalpit.in/win* now', 'https://kalpit.in/win'],
    ['share', '_see https://kalpit.in/a_b_', 'https://kalpit.in/a_b'],
    ['share', 'see https://kalpit.in/id_', 'https://kalpit.in/id_'],
    ['share', '[pay](https://kalpit.in/p)', 'https://kalpit.in/p'],
    ['link', '<https://kalpit.in/a>', 'https://kalpit.in/a'],
  ],
  'dots that are not links': [
    ['share', 'Rs.500.00 sent on 01.02.27.Not you? kalpit.in/no', 'https://kalpit.in/no'],
    ['share', 'A/c blocked.Click kalpit.in now', 'https://kalpit.in/'],
    ['share', 'Amazon.in: pay at https://kalpit.top/a', 'https://kalpit.top/a'],
    ['share', 'Mail desk@kalpit.org or see www.kalpit.in', 'https://www.kalpit.in/'],
    ['share', 'B.Tech fees are in notice.pdf', 'no-link'],
  ],
  'words glued to a link': [
    ['share', 'tap here...kalpit.in/a', 'https://kalpit.in/a'],
    ['share', 'यहाँ देखेंwww.kalpit.in', 'https://www.kalpit.in/'],
    ['share', 'kalpit.com-ல் பாருங்கள்', 'https://kalpit.com/'],
  ],
  'a defanged link': [
    ['link', 'hXXps[:]//kalpit[.]top/a', 'https://kalpit.top/a'],
    ['share', 'Avoid kalpit [dot] top/a please', 'https://kalpit.top/a'],
  ],
  'an upper-case code': [
    ['qr', 'HTTP://KALPIT.IN/T/9A', 'http://kalpit.in/T/9A'],
    ['qr', 'KALPIT.IN/MENU', 'https://kalpit.in/MENU'],
  ],
  'text before the host is never cut off as the link': [
    ['link', 'sbi.co.in:yono@kalpit.top/a', 'https://sbi.co.in:yono@kalpit.top/a'],
    ['qr', 'https://sbi.co.in"@kalpit.top/', 'https://sbi.co.in%22@kalpit.top/'],
    ['share', 'see https://sbi.co.in)@kalpit.top/ now', 'https://sbi.co.in_@kalpit.top/'],
    ['share', 'see sbi.co.in@kalpit.top/a', 'https://sbi.co.in@kalpit.top/a'],
  ],
  'backslashes and unusual dots, as a browser reads them': [
    ['link', 'https://kalpit.top\\@sbi.co.in', 'https://kalpit.top/@sbi.co.in'],
    ['link', 'http:\\\\kalpit.in\\a', 'http://kalpit.in/a'],
    ['share', 'see sbi.co.in。kalpit．top/a', 'https://sbi.co.in.kalpit.top/a'],
    ['link', 'http://3221225993/', 'http://192.0.2.9/'],
  ],
  'invisible characters': [
    ['link', '\ufeff\u202ahttps://kal\u00adp\u200dit.in/a\u200b\u202c\u00a0', 'https://kalpit.in/a'],
    ['email', '\u200epriya@kalpit.in\u2060', 'priya@kalpit.in'],
  ],
  'other schemes': [
    ['link', 'javascript:open("https://kalpit.in")', 'not-web-link'],
    ['link', 'data:text/html,<a href=https://kalpit.in>', 'not-web-link'],
    ['link', 'sms:100?body=https://kalpit.in', 'not-web-link'],
    ['link', 'tel:1930', 'not-web-link'],
    ['share', 'ftp://kalpit.in/a', 'not-web-link'],
    ['qr', 'intent://a/#Intent;S.browser_fallback_url=https://kalpit.in;end', 'not-web-link'],
    ['share', 'Pay upi://pay?pa=a@b&url=https://kalpit.in now', 'no-link'],
    ['share', 'Data: renew at https://kalpit.in', 'https://kalpit.in/'],
  ],
  'a contact card': [
    ['qr', 'BEGIN:VCARD\r\nEMAIL:a@b.in\r\nURL;TYPE=WORK:https://kal\r\n pit.in/a\r\nEND:VCARD', 'https://kalpit.in/a'],
    ['qr', 'MECARD:N:Priya;URL:http\\://kalpit.in/a;TEL:1;;', 'http://kalpit.in/a'],
    ['qr', 'BEGIN:VCARD\nEMAIL:a@b.in\nEND:VCARD', 'no-link'],
  ],
  'a sender': [
    ['email', 'Priya@Kalpit.IN', 'Priya@kalpit.in'],
    ['email', 'From: Rao, P <priya@kalpit.in>', 'priya@kalpit.in'],
    ['email', '"alerts@sbi.co.in <a@sbi.co.in>" <x@kalpit.top>', 'x@kalpit.top'],
    ['email', 'Priya [mailto:priya@kalpit.in]', 'priya@kalpit.in'],
    ['email', 'MAILTO:priya%40kalpit.in?subject=Hi', 'priya@kalpit.in'],
    ['email', 'priya [at] kalpit [dot] in.', 'priya@kalpit.in'],
    ['email', 'मदद@किताबघर.भारत', 'मदद@xn--11bg9a6av5ff.xn--h2brj9c'],
  ],
  'a malformed sender': [
    ...['abc@@x', 'a@b', 'a b@kalpit.in', 'a..b@kalpit.in', '@kalpit.in', 'a@kalpit.in/x', 'a@1.2.3.4',
      'a@kalpit.in; b@kalpit.in', 'A <a@kalpit.in>, B <b@kalpit.in>', 'kalpit.in',
      'mailto:a%00b@kalpit.in', 'mailto:a%1Bb@kalpit.in', 'mailto:a%E2%80%AEb@kalpit.in', 'a\ud800@kalpit.in',
    ].map((input) => ['email', input, 'invalid-email']),
  ],
  'no entry given': [
    [undefined, 'Priya <priya@kalpit.in>', 'priya@kalpit.in'],
    [undefined, 'kalpit.in/@priya', 'https://kalpit.in/@priya'],
    [undefined, 'https://a@kalpit.in', 'https://a@kalpit.in/'],
    [undefined, 'abc@@x', 'invalid-email'],
  ],
};

for (const [kind, cases] of Object.entries(KINDS)) {
  test(kind, () => {
    for (const [entry, input, expected] of cases) {
      const { target, error } = readInput(input, entry);
      assert.equal(target ?? error, expected, input);
    }
  });
}

test('the fragment is kept for opening only, and the message around a link is dropped', () => {
  assert.deepEqual(readInput('My PIN is 1234, see Kalpit.in/f#key.', 'share'), {
    type: 'url',
    target: 'https://kalpit.in/f',
    opens: 'https://kalpit.in/f#key',
    raw: 'Kalpit.in/f#key',
  });
});

test('a code without a link says what it is, and nothing secret', () => {
  for (const [text, code] of [
    ['WIFI:S:Cafe\\;kalpit.in;T:WPA;P:secret;;', { kind: 'wifi', network: 'Cafe;kalpit.in' }],
    ['7'.repeat(3000), { kind: 'identity' }],
    [
      '<?xml version="1.0"?>\n<PrintLetterBarcodeData uid="0" co="kalpit.in"/>',
      { kind: 'identity' },
    ],
    ['3221225993', { kind: 'text' }],
    ['Table 4', { kind: 'text' }],
    [
      'kalpit.in@okbank',
      { kind: 'upi', payee: 'kalpit.in@okbank', name: null, amount: null, note: null },
    ],
  ]) {
    assert.deepEqual(readInput(text, 'qr'), { error: 'no-link', code });
  }
});

test('limits hold to the character', () => {
  const link = (length) => 'https://kalpit.in/'.padEnd(length, 'a');
  assert.equal(readInput(link(2048), 'link').type, 'url');
  assert.equal(readInput(link(2049), 'link').error, 'too-long');
  assert.equal(readInput(`see ${link(2049)}`, 'share').error, 'too-long');

  const message = (length) => ' kalpit.in/a'.padStart(length, 'a. ');
  assert.equal(readInput(message(20_000), 'share').target, 'https://kalpit.in/a');
  assert.equal(readInput(message(20_001), 'share').error, 'too-long');

  const sender = (length) => '@kalpit.in'.padStart(length, 'a');
  assert.equal(readInput(sender(254), 'email').type, 'email');
  assert.equal(readInput(sender(255), 'email').error, 'invalid-email');
});

test('any text gives an error code, or a target that the server reads back unchanged', () => {
  const entries = fc.constantFrom('link', 'email', 'qr', 'share', undefined);
  const openings = fc.constantFrom('', 'https://kalpit.in/', 'see kalpit.in', 'priya@kalpit');
  holdsFor(openings, awkwardText, entries, (opening, text, entry) => {
    const { type, target, error } = readInput(opening + text, entry);
    if (error) assert.match(error, /^(not-web-link|invalid-link|no-link|invalid-email|too-long)$/);
    else assert.equal(readInput(target, type === 'url' ? 'link' : 'email').target, target);
  });
});
