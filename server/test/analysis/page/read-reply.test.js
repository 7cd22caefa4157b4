import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseAddress } from '../../../../engine/index.js';
import { readReply } from '../../../analysis/page/read-reply.js';

const HERE = 'https://shop.example/dir/page';
const THERE = 'https://other.example/next';

const read = (body, headers = { 'content-type': 'text/html' }, href = HERE) =>
  readReply({ status: 200, headers, body: Buffer.from(body) }, parseAddress(href));
const meta = (content) => `<meta http-equiv="refresh" content="${content}">`;

test('reads a refresh however it is written', () => {
  const contents = [`0;url=${THERE}`, ` 0 ; URL = '${THERE}' `, `2.5,${THERE}`, `900 ${THERE}`];
  for (const content of contents) {
    assert.equal(read(meta(content)).location, THERE, content);
    assert.equal(read('', { refresh: content }).location, THERE, content);
  }
  assert.equal(read(`<META HTTP-EQUIV=Refresh CONTENT=0;URL=${THERE} />`).location, THERE);
  assert.equal(read(meta(`0;url=${THERE}?a=1&amp;b=2`)).location, `${THERE}?a=1&b=2`);
  assert.equal(read(`<noscript>${meta(`0;url=${THERE}`)}</noscript>`).location, THERE);
  assert.equal(read(`<base href="${THERE}">${meta('0;url=next')}`).location, THERE);
  assert.equal(read(meta('0;url=next')).location, 'https://shop.example/dir/next');
});

test('reads a page in UTF-16, or one that names no type', () => {
  const page = meta(`0;url=${THERE}`);
  assert.equal(read(Buffer.from(`\ufeff${page}`, 'utf16le')).location, THERE);
  assert.equal(read(page, {}).location, THERE);
});

test('a reload, a session timer, a no-script version or quoted markup is no redirect', () => {
  const pages = [
    meta('5'),
    meta(`5;url=${HERE}`),
    meta('900;url=/signed-out'),
    `<noscript>${meta('0;url=/plain')}</noscript>`,
    `<!-- ${meta(`0;url=${THERE}`)} -->`,
    `<textarea>${meta(`0;url=${THERE}`)}</textarea>`,
  ];
  for (const page of pages) assert.equal(read(page).location, undefined, page);
  assert.equal(read(meta(`0;url=${THERE}`), { 'content-type': 'text/plain' }).location, undefined);
});

test('a jump under a condition is taken only on a page that does nothing else', () => {
  const script = `<script>if (navigator.maxTouchPoints) location.replace('${THERE}')</script>`;
  assert.equal(read(`Please wait${script}`).location, THERE);
  const { location, evidence } = read('An article. '.repeat(30) + script);
  assert.deepEqual([location, evidence.leads], [undefined, [THERE]]);
});

test('gives the title, the headings and where each field is sent', () => {
  const { page } = read(`<title> Tom &amp;\n Co </title><svg><title>Icon</title></svg>
    <h1>Sign <b>in</b></h1><form action="//search.example/"><input name=q></form>
    <form action="${THERE}"><input type=password></form><input name=cvv>`).evidence;
  assert.deepEqual([page.title, page.headings], ['Tom & Co', ['Sign in']]);
  assert.deepEqual(
    page.fields.map(({ action }) => action),
    ['https://search.example/', THERE, ''],
  );
});

test('knows a download by its type, its file name or its first bytes', () => {
  const kind = (...reply) => read(...reply).evidence.download;
  const binary = { 'content-type': 'application/octet-stream' };
  const named = (name) => ({ 'content-disposition': `attachment; ${name}` });
  assert.equal(kind('', { 'content-type': 'application/vnd.android.package-archive' }), 'app');
  assert.equal(kind('', named('filename="Invitation.pdf.APK"')), 'app');
  assert.equal(kind('', named("filename=bill.pdf; filename*=UTF-8''bill.exe")), 'program');
  assert.equal(kind('PK\x03\x04 AndroidManifest.xml', { 'content-type': 'image/png' }), 'app');
  assert.equal(kind('MZ\0\0PE\0\0', binary), 'program');
  assert.equal(kind('', binary, 'https://shop.example/setup.msi'), 'program');
  assert.equal(kind('<h1>APK</h1>', undefined, 'https://shop.example/wiki/.apk'), undefined);
  assert.equal(kind('%PDF', named('filename=bill.pdf')), undefined);
});

test('any markup is read without an error, into a bounded summary', () => {
  const pieces = ['<', '>', '"', '=', '&#x', '&amp', '<title>', '</title>', '<h1>', '</h1>', '<!--']
    .concat('<form action=', '<input type=password>', '<script>', '</script>', '<base href=')
    .concat('<meta http-equiv=refresh content=', '0;url=', 'http://[', '<constructor __proto__=');
  const markup = fc.array(fc.oneof(fc.constantFrom(...pieces), fc.string()), { size: 'large' });
  const isBounded = (parts) =>
    JSON.stringify(read(parts.join('')).evidence.page.title).length < 700;
  fc.assert(fc.property(markup, isBounded), { seed: 1, numRuns: 300 });
  assert.equal(read('<h1>a</h1><div>'.repeat(100_000)).evidence.page.headings.length, 8);
});
