import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SUMMARY_LIMITS } from '../../../../engine/index.js';
import { judgePage } from '../../../../engine/judge.js';
import { readPage } from '../../../analysis/page/read-page.js';

const summaryOf = (html) => readPage(html).summary;
const labelsIn = (html) => summaryOf(html).fields.map(({ label }) => label);

test('summarises what a page shows, and nothing that it hides', () => {
  const { fields, ...summary } = summaryOf(`<title>Tea &amp; Co</title>
    <meta property="og:site_name" content="Tea House"><style>p { color: red }</style>
    <img src="/a/top.png?v=2" alt="Tea"><img src="leaf.jpg"><img src="visa-logo.svg">
    <h1>Fresh <b>tea</b></h1><noscript>Turn on scripts</noscript><select><option>Assam</select>
    <a href="#">Top</a><a href="//Shop.example/x">Shop</a><a href="more">More</a>
    <button>Buy</button><p>© 2026 Tea House</p>
    <script>fetch("https://stats.example/hit"); navigator.clipboard.writeText(x)</script>`);
  assert.deepEqual(fields, []);
  assert.deepEqual(summary, {
    title: 'Tea & Co',
    siteName: 'Tea House',
    headings: ['Fresh tea'],
    logos: ['Tea | top.png', 'visa-logo.svg'],
    copyright: '© 2026 Tea House',
    text: 'Fresh tea Top Shop More Buy © 2026 Tea House',
    textLength: 45,
    buttons: ['Buy'],
    links: ['', 'shop.example', '/'],
    endpoints: ['https://stats.example/hit'],
    behaviours: ['writes-clipboard'],
  });
});

test("a field's label is its own, wherever that stands, or else the text before it", () => {
  assert.deepEqual(labelsIn('Hello<input id=a><label for=a>OTP</label>'), ['OTP']);
  assert.deepEqual(labelsIn('<td>Card</td><td><input placeholder=16></td><input>'), [
    'Card | 16',
    '',
  ]);
});

test('a row of boxes is one field', () => {
  const { fields } = summaryOf(
    `Code ${'<div><input maxlength=1></div>'.repeat(6)} Age <input maxlength=1>`,
  );
  assert.deepEqual(
    fields.map(({ boxes }) => boxes),
    [6, 1],
  );
});

test('any markup gives a bounded summary that can be judged', () => {
  const pieces =
    `<title> </title> <h1> </h1> <label~for=a> </label> <input~id=a> <input~type=password>
    <form~action=//x.example> <form~action=http://[> <img~src=logo.png> <a~href=#> </a> <button> <select>
    © SBI Paytm OTP भारत~सरकार | , <script> </script> <textarea> &#x`.split(/\s+/);
  const piece = fc.constantFrom(...pieces.map((each) => each.replaceAll('~', ' ')));
  const isBounded = (parts) => {
    const summary = summaryOf(parts.join(' '));
    judgePage('https://shop.example/', summary);
    return (
      summary.fields.length <= SUMMARY_LIMITS.fields && summary.text.length <= SUMMARY_LIMITS.text
    );
  };
  const markup = fc.array(fc.oneof(piece, piece, fc.string()), { minLength: 20, maxLength: 200 });
  fc.assert(fc.property(markup, isBounded), { seed: 3, numRuns: 150 });
});
