import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { readList } from '../../blocklist/read-list.js';
import { scratchFolder } from '../support/databases.js';

const folder = scratchFolder();

async function textsIn(content, name = 'list', textOf = ({ text }) => text) {
  writeFileSync(join(folder, name), content);
  const read = [...(await readList(join(folder, name)))];
  return read.filter(({ isOtherRule }) => !isOtherRule).map(textOf);
}

const HOSTS = ['one.example', 'two.example', 'three.example'];
const URLS = ['http://one.example/a,b', 'https://two.example/?x=1;y=2'];

const PAGES = ['http://one.example/login?a=1&b=2', 'https://two.example/kit/'];
const rowsOf = (row, addresses = PAGES) => addresses.map(row).join('\n');

const URLHAUS_ROWS = URLS.map(
  (url, id) => `"${id}","2026-01-02 03:04:05","${url}","online","https://feed.example/${id}/"`,
).join('\n');

const FORMATS = {
  'a plain list': [`# Bad sites\n${URLS[0]}\n\n  ${URLS[1]}  # seen in May\n`, URLS],
  'a list from a spreadsheet': [`URL,,\n"${URLS[0]}",,\n,,\n${URLS[1]},,\n`, URLS],
  'a list with notes and no header': [
    `one.example,seen in May\n"${URLS[0]}",fake bank\n${URLS[1]},\n`,
    [HOSTS[0], ...URLS],
  ],
  'a list with notes after tabs': [URLS.map((url) => `${url}\tfake bank`).join('\n'), URLS],
  'a hosts file': [
    `# address, hostname\n127.0.0.1 localhost\n::1 ip6-localhost\n0.0.0.0 0.0.0.0\n` +
      `0.0.0.0 one.example two.example # two\n127.0.0.1\tthree.example#note\n`,
    HOSTS,
  ],
  'URLhaus CSV': [
    `#####\n# Terms: https://feed.example/ #\n# id,dateadded,url,url_status,urlhaus_link\n${URLHAUS_ROWS}\n# 2 rows\n`,
    URLS,
  ],
  'URLhaus CSV without its comments': [URLHAUS_ROWS, URLS],
  'PhishTank CSV': [
    `phish_id,url,phish_detail_url,target\n1,"${URLS[0]}",http://feed.example/1,"A,\nB"\n2,${URLS[1]},http://feed.example/2,Other\n`,
    URLS,
  ],
  'a table with a title, semicolons and moved columns': [
    `sep=;\nFrom feed.example;;\n\nphish_detail_url;Host; URL\nhttp://feed.example/1;x;${URLS[0]}\n;;\nhttp://feed.example/2;x;"${URLS[1]}"\n`,
    URLS,
  ],
  'a table headed "Phishing URL"': [`Phishing URL,Brand\n${rowsOf((it) => `${it},SBI`)}`, PAGES],
  'a table headed "Website"': [`Website,Brand\n${rowsOf((it) => `${it},Paytm.com`, HOSTS)}`, HOSTS],
  'a table headed in Hindi': [`ब्रांड,पता\n${rowsOf((it) => `पेटीएम,${it}`)}\n`, ['पता', ...PAGES]],
  'a table with no header': [rowsOf((it) => `${it},paytm,2026-01-02`), PAGES],
  'a table with no header and the address last': [rowsOf((it) => `setup.exe|SBI|${it}`), PAGES],
  'a table with spaces in its notes and in a damaged address': [
    `http://bad one.example/a,SBI\n${rowsOf((it) => `${it},HDFC Bank`)}`,
    ['http://bad one.example/a', ...PAGES],
  ],
  'a table that gives the real site first': [
    `Real site,IP,Fake link\n${rowsOf((it) => `https://sbi.bank.in/,192.0.2.1,${it}`)}`,
    PAGES,
  ],
  'a table made from a web page': [rowsOf((it) => `${it.replace('&', '&amp;')};SBI`), PAGES],
  'a log with spaces': [rowsOf((it) => `2026-01-02 03:04 ${it} fake bank`), PAGES],
  'a list with one note': [
    `${PAGES.join('\n')}\n${PAGES[1]}x,Fake bank`,
    [...PAGES, `${PAGES[1]}x`],
  ],
  'a list under a title and a heading': [
    `Scam sites, May\nURL\n${URLS.join('\n')}`,
    ['Scam sites, May', ...URLS],
  ],
  'an Adblock list': [
    `[Adblock Plus 2.0]\n! Title: feed.example\n||one.example^\n||two.example^$all\nthree.example\n` +
      `news.example##.ad\nnews.example#@#.ad\n||cdn.example^$script,third-party\n/ads/*\n`,
    HOSTS,
  ],
  'a table with tabs': [`id\turl\n1\t${URLS[0]}\n2\t${URLS[1]}`, URLS],
};

const SAVINGS = {
  unchanged: (text) => text,
  'Windows line ends and a byte-order mark': (text) => `\ufeff${text.replaceAll('\n', '\r\n')}`,
  'old Mac line ends': (text) => text.replaceAll('\n', '\r'),
  'UTF-16': (text) => Buffer.from(`\ufeff${text}`, 'utf16le'),
};

for (const [format, [content, expected]] of Object.entries(FORMATS)) {
  test(`reads ${format}, however it was saved`, async () => {
    for (const [saving, save] of Object.entries(SAVINGS)) {
      assert.deepEqual(await textsIn(save(content)), expected, saving);
    }
    assert.deepEqual(await textsIn(gzipSync(content), 'list.gz'), expected);
  });
}

test('gives no address for a row that a broken download cut short', async () => {
  const content = 'id,url,target\n1,http://one.example/,Other\n2,https://sites.google.com/';
  assert.deepEqual(await textsIn(content), ['http://one.example/', '']);
});

test('any list of addresses comes back as it was written', async () => {
  const urls = fc.array(fc.webUrl({ withQueryParameters: true }).map((url) => `${url}/`));
  const longest = ({ text, orElse }) => orElse ?? text;
  const property = fc.asyncProperty(urls, async (written) => {
    assert.deepEqual(await textsIn(written.join('\n'), 'list', longest), written);
    const rows = written.map((url, id) => `${id},"${url}",x`);
    assert.deepEqual(await textsIn(['id,url,target', ...rows].join('\n')), written);
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
});
