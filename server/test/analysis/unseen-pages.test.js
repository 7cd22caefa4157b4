import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseAddress, reasonText } from '../../../engine/index.js';
import { siteOf } from '../../../engine/judge.js';
import { OTHER_QUIET_HOST, QUIET_HOST } from '../../../engine/test/support/quiet-hosts.js';
import { html, redirect, useInternet } from './support/loopback-internet.js';

const used = useInternet();
const SITE = `https://${QUIET_HOST}/`;
const OTHER = `https://${OTHER_QUIET_HOST}/`;
const FAMILIAR = 'https://www.wikipedia.org/';
const LISTED = 'https://www.careerlauncher.com/';
const SCAM = 'https://hdfcbank-kyc-update.example/login';
const ARTICLE = `<title>Our garden</title><p>${'The roses open in March, and the pond is full by June. '.repeat(8)}</p>`;
const FAKE_BANK = '<title>HDFC Bank NetBanking</title><form><input type=password></form>';

const script = (code) => `<script>${code}</script>`;
const frame = (src, size = 'width="100%" height="100%"') =>
  `<iframe src="${src}" ${size}></iframe>`;

async function outcomeOf(reply, href = SITE) {
  used.internet.sites[href] = typeof reply === 'string' ? html(reply) : reply;
  const { verdict, reasonKey } = await used.check(href);
  return `${verdict}: ${reasonKey}`;
}

const FORWARDERS = {
  'a variable': (to) => script(`var a = "${to}"; window.location.href = a;`),
  'pieces of text': (to) =>
    script(
      `let w = window, u = "${to.slice(0, 9)}"; u += "${to.slice(9)}"; w["loc" + "ation"] = u`,
    ),
  Base64: (to) => script(`location.replace(atob("${btoa(to)}"))`),
  'a reversed text': (to) =>
    script(`top.location = "${[...to].reverse().join('')}".split("").reverse().join("")`),
  'eval of character codes': (to) =>
    script(`eval(String.fromCharCode(${[...Buffer.from(`location="${to}"`)]}))`),
  'a //host address': (to) => script(`location.assign("${to.replace('https:', '')}")`),
  'an onload handler': (to) =>
    `<body onload="go()">${script(`function go() { location = '${to}' }`)}`,
  'a timer': (to) =>
    script(`addEventListener("load", () => setTimeout(() => { location = \`${to}\` }, 900))`),
  'an address with the victim’s added': (to) => script(`location = "${to}?e=" + location.hash`),
  'a frame fixed over the page': (to) =>
    frame(to, 'style="position:fixed;width:100vw;height:100vh"'),
};

for (const [means, forwarderTo] of Object.entries(FORWARDERS)) {
  test(`a forwarder by ${means} is followed, even under an article`, async () => {
    for (const padding of ['', ARTICLE]) {
      used.internet.sites = { [OTHER]: html(FAKE_BANK), [`${OTHER}?e=`]: html(FAKE_BANK) };
      assert.equal(await outcomeOf(padding + forwarderTo(OTHER)), 'risky: brand-password-form');
    }
  });
}

test('a countdown, a relative address and a frameset are followed too', async () => {
  used.internet.sites[`${SITE}news`] = html(FAKE_BANK);
  for (const page of [
    script(`var n = 3; setInterval(function () { if (n == 0) location = "${SCAM}"; n--; }, 1000)`),
    script('location = "news"'),
    '<frameset><frame src="/news"></frameset>',
  ]) {
    assert.match(await outcomeOf(page), /^risky/, page);
  }
});

test('a jump that cannot be read, or that leaves the web, is never Safe', async () => {
  const form = (action) =>
    `<form method=post action="${action}"></form>${script('document.forms[0].submit()')}`;
  for (const [page, expected] of [
    [
      script('location.href = decode(new URLSearchParams(location.search).get("u"))'),
      'unknown: hidden-redirect',
    ],
    [script('location = atob(location.hash.slice(1))'), 'unknown: hidden-redirect'],
    [
      `<a href="${OTHER}">Go on</a>${script('document.querySelector("a").click()')}`,
      'unknown: hidden-redirect',
    ],
    [form('/next'), 'unknown: hidden-redirect'],
    [form(SCAM), 'risky: leads-to-scam'],
    [
      ARTICLE + script('if (navigator.share) location = "upi://pay?pa=stall@examplebank"'),
      'unknown: opens-payment',
    ],
    [ARTICLE + script(`if (navigator.share) location = "${OTHER}game.apk"`), 'unknown: sends-app'],
    [ARTICLE + script(`if (navigator.share) location = "${SCAM}"`), 'risky: leads-to-scam'],
    [ARTICLE + frame(SCAM, 'class=cover'), 'risky: leads-to-scam'],
  ]) {
    for (const href of [SITE, FAMILIAR]) assert.equal(await outcomeOf(page, href), expected, page);
  }
  assert.deepEqual(new Set(used.internet.requested()), new Set([SITE, FAMILIAR]));
});

test('what honest pages do with scripts and frames leaves them Safe and unmoved', async () => {
  const short = '<title>Our garden</title><p>Open from nine to five.</p>';
  for (const page of [
    short + script(`if (location.protocol !== "https:") location.href = "${SITE}news"`),
    short +
      script(
        'if (location.protocol == "http:") location.replace("https:" + location.href.slice(5))',
      ),
    short + script('if (top != self) top.location = self.location.href'),
    ARTICLE + script(`button.addEventListener("click", () => { location = "${OTHER}" })`),
    ARTICLE + script(`function pay() { document.forms[0].submit(); location = "${OTHER}" }`),
    ARTICLE +
      script(`(function () { if (!window.MSInputMethodContext) return; location = "${OTHER}" })()`),
    ARTICLE + script('setTimeout(() => { location = "/signed-out" }, 900000)'),
    ARTICLE + script('document.write(unescape("%3Cscript src=\'/count.js\'%3E%3C/script%3E"))'),
    `${ARTICLE}<form></form>${script('var counter = makeCounter(); counter.submit()')}`,
    ARTICLE +
      script(`var isOld = false; if (document.all) isOld = true; if (isOld) location = "${OTHER}"`),
    ARTICLE + script('document.getElementById("first-tab").click()'),
    `<title>One moment in a garden</title>${ARTICLE}`,
    ARTICLE + frame('https://www.youtube.com/embed/k3q'),
    `${ARTICLE}<noscript>${frame(OTHER)}</noscript>${frame(OTHER, 'width=0 height=0')}`,
  ]) {
    assert.equal(await outcomeOf(page), 'safe: page-clear', page);
  }
  assert.deepEqual(new Set(used.internet.requested()), new Set([SITE]));
});

test('an empty page, a shell or a gate is Unknown, unless the site is in the popularity list', async () => {
  const { isEstablished, isFamiliar } = siteOf(parseAddress(LISTED));
  assert.deepEqual([isEstablished, isFamiliar], [true, false]);
  const gate =
    '<title>Just a moment...</title><p>This site is reviewing the security of your connection before it lets you go any further. It will not take long.</p>';
  for (const reply of [
    '',
    { status: 204 },
    '<title>Welcome</title><div id=app></div><noscript>You need to enable JavaScript.</noscript><script src=/app.js></script>',
    gate,
    html(gate, 403),
    script(`document.write(unescape("${escape(ARTICLE)}"))`),
  ]) {
    assert.equal(await outcomeOf(reply), 'unknown: page-withheld');
    used.internet.sites[LISTED] = used.internet.sites[SITE];
    const { verdict, reasonValues } = await used.check(LISTED);
    assert.deepEqual([verdict, reasonValues.checked], ['safe', 'address']);
  }
});

test('a page that a script writes is read', async () => {
  const page = script(`document.write(atob("${btoa(FAKE_BANK)}"))`);
  assert.equal(await outcomeOf(page), 'risky: brand-password-form');
});

test('no encoding or host name breaks a check', async () => {
  for (const charset of ['iso-2022-kr', 'iso-2022-jp', 'x-user-defined', 'iso-8859-16', 'utf-7']) {
    assert.match(await outcomeOf(`<meta charset="${charset}">${FAKE_BANK}`), /^risky/, charset);
  }
  assert.doesNotMatch(await outcomeOf(redirect('https://xn--a.example/')), /^safe/);
  used.internet.sites['https://xn--a.example/'] = redirect(OTHER, { 'set-cookie': 'a=1' });
  assert.notEqual((await used.check('https://xn--a.example/')).verdict, 'safe');
});

test('any reply ends in a verdict that can be worded, within the limit on requests', async () => {
  const oneOf = (list) =>
    fc.oneof(fc.constantFrom(...list.split('|')), fc.string({ maxLength: 4 }));
  const joined = (list) => fc.array(oneOf(list), { maxLength: 14 }).map((parts) => parts.join(''));
  const address = joined(
    'https://|//|/|xn--a|.example|%00|[::|?u=|@|intent:|#Intent;|upi://pay|scheme=http;|..|\\',
  );
  const code = fc.array(
    fc.constantFrom(
      ...'var a = "x"|a += a|a = [a, a]|a = a.split("").join(a)|f = () => f(f())|f()|location = a|eval(a)|atob(a, 1n)|a[a][a]()|document.write(a)|decodeURI("%")|while (1) a++|return|setInterval(f)|`${a}`|[,a].join()|new a|var {a} = f|a?.[0]'.split(
        '|',
      ),
    ),
    { maxLength: 40 },
  );
  const body = fc.array(
    fc.oneof(
      joined(
        '<meta charset=|utf-16|hz-gb-2312|<base href=|<form action=|<input type=password>|>|<!--|&#0;|<title>|SBI',
      ),
      code.map((lines) => script(lines.join(';'))),
      address.map((src) => frame(src)),
      address.map((to) => script(`location = ${JSON.stringify(to)}`)),
    ),
    { maxLength: 4 },
  );
  const headers = fc.record(
    {
      location: address,
      refresh: address.map((to) => `0;url=${to}`),
      'content-type': joined('text/html|;charset=|iso-2022-cn|application/pdf'),
      'content-disposition': joined('attachment;|filename=|.apk|%'),
      'set-cookie': joined('a=1|;domain=|xn--a|;path=|;expires='),
    },
    { requiredKeys: [] },
  );
  const replies = fc.record({
    status: fc.constantFrom(200, 200, 204, 302, 404),
    headers,
    body: body.map((parts) => parts.join('')),
  });
  const analyser = used.analyser();
  const endsInVerdict = async (reply) => {
    used.internet.reset();
    used.internet.sites = new Proxy({}, { get: () => reply });
    const target = SITE.replace('https', 'http');
    const { phishingScore, reasonKey, reasonValues } = await analyser.analyse({
      type: 'url',
      target,
    });
    assert.ok(Number.isInteger(phishingScore) && reasonText(reasonKey, reasonValues, 'ta'));
    assert.ok(used.internet.requests.length <= 6);
  };
  await fc.assert(fc.asyncProperty(replies, endsInVerdict), { seed: 1, numRuns: 250 });
});
