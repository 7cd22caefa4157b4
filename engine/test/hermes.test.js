import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { judgePage } from '../judge.js';
import { examined } from './support/examined.js';
import { runOnHermes } from './support/hermes.js';
import { HONEST, SCAMS } from './support/messages.js';
import { awkwardText } from './support/properties.js';
import { sampleAddresses } from './support/sample-addresses.js';
import { wholeCheck } from './support/whole-check.js';
import { BRAND_SCAMS, HONEST_LINKS, OTHER_SCAMS } from './support/addresses.js';

const PAGE = 'https://kalpit.example/';
const UNICODE_HOSTS =
  `pаytm.com ＰＡＹＴＭ.com ПОЧТА.РФ straße.de İcici.com ΟΔΟΣ.gr ѕbі-kyc.in g००gle.com
  क्\u200dष.भारत ﬂipkart.com ⓢⓑⓘ.in 例え.jp مثال.com ಕನ್ನಡ。ಭಾರತ i❤.ws`.split(/\s+/);

test('Hermes and Node agree on every check', async () => {
  const inputs = [
    ...[HONEST_LINKS, OTHER_SCAMS, BRAND_SCAMS.map(([link]) => link), sampleAddresses(150)].flat(),
    ...UNICODE_HOSTS.flatMap((host) => [host, `care@${host}`, `देखें https://${host}/पता। जल्दी`]),
    'upi://pay?pa=tea@okbank&pn=%E0%B2%95&am=12.5',
    'sbi.kyc@gmail.com',
    ...fc.sample(awkwardText, { seed: 7, numRuns: 150 }),
  ];
  const messages = [
    ...HONEST,
    ...SCAMS.flatMap(([, text]) => [text, `${text} www.jio.com.Thanks bit.ly/a1`]),
    'upi://mandate?pa=gym@ybl&am=125000&recur=DAILY',
    'mailto:a%00b@kalpit.in',
    'Pаytm Care <a@kalpit.in>',
  ];
  const pages = [
    'SBI YONO',
    'भारतीय स्टेट बैंक',
    'Pаy𝐏al',
    'Webmail: verify your account',
    'Members',
  ].flatMap((title) =>
    ['Pāssword', 'ಖಾತೆ ಸಂಖ್ಯೆ', 'Name'].map((label) => ({ title, text: title, fields: [{ label }] })),
  );
  const { reports } = await runOnHermes(`
    import { wholeCheck } from './engine/test/support/whole-check.js';
    import { examined } from './engine/test/support/examined.js';
    import { judgePage } from './engine/judge.js';
    const drawn = ${JSON.stringify(pages)}.map((page) => judgePage('${PAGE}', page));
    const checks = ${JSON.stringify(inputs)}.map(wholeCheck);
    print(JSON.stringify(checks.concat(drawn, ${JSON.stringify(messages)}.map((text) => examined(text)))));
  `);
  const onNode = [
    ...inputs.map(wholeCheck),
    ...pages.map((page) => judgePage(PAGE, page)),
    ...messages.map((text) => examined(text)),
  ];
  assert.deepEqual(reports[0], JSON.parse(JSON.stringify(onNode)));
});
