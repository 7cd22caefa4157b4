import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reasonText } from '../../../engine/index.js';
import { QUIET_HOST } from '../../../engine/test/support/quiet-hosts.js';
import { startServer } from '../support/server.js';
import { html, redirect, useInternet } from './support/loopback-internet.js';

const used = useInternet();
const SITE = `https://${QUIET_HOST}/`;
const SHORT = 'https://bit.ly/k3q';
const FAMILIAR = 'https://www.wikipedia.org/';
const SCAM = 'https://hdfcbank-kyc-update.example/login';
const SINGLE_USE = `${SITE}reset?token=9f8e7d6c5b4a39281706f5e4d3c2b1a0`;
const HELLO = html('<title>Hello</title><p>We are open from nine to five.</p>');

const intent = (data, scheme, fallback) =>
  `intent://${data}#Intent;scheme=${scheme};S.browser_fallback_url=${encodeURIComponent(fallback)};end`;

function chain(...hrefs) {
  hrefs.forEach((href, index) => {
    used.internet.sites[href] = hrefs[index + 1] ? redirect(hrefs[index + 1]) : HELLO;
  });
}

test('an ordinary page is Safe, and the reason says that it was opened', async () => {
  chain(SITE);
  const { verdict, reasonKey } = await used.check(SITE);
  assert.deepEqual([verdict, reasonKey], ['safe', 'page-clear']);
});

test('offline, nothing is requested or resolved', async () => {
  const { verdict, reasonValues } = await used.check(SITE, { offline: true, domainAge: true });
  assert.deepEqual([verdict, reasonValues.checked], ['safe', 'address']);
  assert.deepEqual([used.internet.requests, used.internet.queries], [[], []]);
});

const REDIRECTS = {
  'a 301': (to) => ({ status: 301, headers: { location: to } }),
  'a 308': (to) => ({ status: 308, headers: { location: to } }),
  'a Refresh header': (to) => ({ status: 200, headers: { refresh: `0; url=${to}` } }),
  'a meta refresh': (to) => html(`<meta http-equiv=refresh content="3;url=${to}">`),
  'a script': (to) => html(`<script>location = "${to}"</script>`),
  "an app link's fallback": (to) =>
    redirect(`intent://x#Intent;S.browser_fallback_url=${encodeURIComponent(to)};end`),
};

for (const [means, replyFor] of Object.entries(REDIRECTS)) {
  test(`a short link is judged by where ${means} leads`, async () => {
    for (const [destination, expected] of [
      [FAMILIAR, 'safe'],
      [SCAM, 'risky'],
    ]) {
      used.internet.sites = { [SHORT]: replyFor(destination), [destination]: HELLO };
      const { verdict, finalUrl, signals } = await used.check(SHORT);
      assert.deepEqual([verdict, finalUrl], [expected, destination]);
      assert.ok(signals.includes('shortened-link'));
    }
  });
}

test('a Location in raw UTF-8 is read as a browser reads it', async () => {
  used.internet.sites[SHORT] = redirect(Buffer.from(`${FAMILIAR}é`).toString('latin1'));
  assert.equal((await used.check(SHORT)).finalUrl, `${FAMILIAR}%C3%A9`);
});

test('five redirects are followed and a sixth is not', async () => {
  const steps = [1, 2, 3, 4, 5, 6].map((step) => `${SHORT}${step}`);
  chain(...steps, FAMILIAR);
  const { verdict, reasonKey } = await used.check(steps[0]);
  assert.deepEqual([verdict, reasonKey], ['unknown', 'too-many-redirects']);
  assert.deepEqual(used.internet.requested(), steps);
  assert.equal((await used.check(steps[1])).verdict, 'safe');
});

test('a loop is Unknown as "Redirect loop", also when each turn sets a new cookie', async () => {
  let turn = 0;
  for (const headers of [() => ({}), () => ({ 'set-cookie': `turn=${++turn}` })]) {
    used.internet.sites[SITE] = () => redirect('/about', headers());
    used.internet.sites[`${SITE}about`] = redirect('/');
    const { verdict, reasonKey, reasonValues } = await used.check(SITE);
    assert.equal(verdict, 'unknown');
    assert.match(reasonText(reasonKey, reasonValues, 'en'), /^Redirect loop/);
  }
});

test('a cookie bounce is no loop, and the cookie reaches no other site or check', async () => {
  used.internet.sites[SHORT] = ({ headers }) =>
    headers.cookie ? redirect(FAMILIAR) : redirect(SHORT, { 'set-cookie': 'seen=1' });
  const analyser = used.analyser();
  for (let round = 0; round < 2; round += 1) {
    assert.equal((await analyser.analyse({ type: 'url', target: SHORT })).finalUrl, FAMILIAR);
  }
  const cookies = used.internet.requests.map(({ headers }) => headers.cookie);
  assert.deepEqual(cookies, [undefined, 'seen=1', undefined, undefined, 'seen=1', undefined]);
});

test('a wrapper is unwrapped as text, at any hop', async () => {
  const wrapped = `https://www.google.com/url?q=${encodeURIComponent(SITE)}`;
  chain(SITE);
  used.internet.sites[SHORT] = redirect(wrapped);
  for (const target of [wrapped, SHORT]) assert.equal((await used.check(target)).finalUrl, SITE);
  assert.deepEqual(used.internet.requested(), [SITE, SHORT, SITE]);
});

test('a single-use address is never requested: typed, wrapped or redirected to', async () => {
  chain(SHORT, SINGLE_USE);
  const wrapped = `https://www.google.com/url?q=${encodeURIComponent(SINGLE_USE)}`;
  for (const target of [SINGLE_USE, wrapped, SHORT]) {
    const { verdict, signals } = await used.check(target);
    assert.notEqual(verdict, 'safe');
    assert.ok(signals.includes('single-use'));
  }
  assert.deepEqual(used.internet.requested(), [SHORT]);
});

test('a short link is expanded even if it looks single-use', async () => {
  const target = `${SHORT}?reset=1&token=9f8e7d6c5b4a39281706`;
  chain(target, FAMILIAR);
  assert.equal((await used.check(target)).finalUrl, FAMILIAR);
});

test('a redirect off the web says where it leads', async () => {
  const endings = {
    'upi://pay?pa=stall@examplebank&am=500': 'opens-payment',
    [intent('pay?pa=stall@examplebank', 'upi', FAMILIAR)]: 'opens-payment',
    'whatsapp://send?text=hi': 'opens-app',
  };
  for (const [location, expected] of Object.entries(endings)) {
    used.internet.sites[SITE] = redirect(location);
    const { verdict, reasonKey } = await used.check(SITE);
    assert.deepEqual([verdict, reasonKey], ['unknown', expected]);
  }
});

test('a redirect that cannot be read is Unknown, even from a familiar site', async () => {
  const refresh = (to) => html(`<meta http-equiv=refresh content="0;url=${to}">`);
  const replies = [
    redirect('http://[broken'),
    redirect(`https://${'a.'.repeat(200)}example/`),
    redirect(`/${'a'.repeat(9000)}`),
    refresh(`https://${'\u00ad'.repeat(600)}other.example/`),
  ];
  for (const reply of replies) {
    used.internet.sites[FAMILIAR] = reply;
    const { verdict, reasonKey, finalUrl } = await used.check(FAMILIAR);
    assert.deepEqual([verdict, reasonKey, finalUrl], ['unknown', 'hidden-redirect', FAMILIAR]);
  }
});

test("a fake bank page is Risky, even if it then refreshes to the bank's own site", async () => {
  const fake = '<title>HDFC Bank NetBanking</title><form><input type=password></form>';
  const exit = '<meta http-equiv=refresh content="600;url=https://www.hdfcbank.com/">';
  for (const reply of [html(fake), html(fake, 404), html(fake + exit)]) {
    used.internet.sites[SITE] = reply;
    const { verdict, reasonValues } = await used.check(SITE);
    assert.deepEqual([verdict, reasonValues.brand], ['risky', 'HDFC Bank']);
  }
});

test('an app behind an address that looks like a page is Risky, however large', async () => {
  const headers = { 'content-type': 'application/vnd.android.package-archive' };
  used.internet.sites[SITE] = { status: 200, headers, body: Buffer.alloc(3_000_000) };
  const { verdict, reasonKey } = await used.check(SITE);
  assert.deepEqual([verdict, reasonKey], ['risky', 'sends-app']);
});

test('the API answers with the followed link, in the language asked for', async (t) => {
  chain(SHORT, SITE);
  const phone = await (await startServer(t, { analyser: used.analyser() })).signIn();
  const { body } = await phone.check(SHORT, { language: 'ta' });
  assert.deepEqual([body.verdict, body.finalUrl], ['safe', SITE]);
  assert.equal(body.reason, reasonText('page-clear', { site: QUIET_HOST }, 'ta'));
});

test('an app link is judged by what Android would open, not only by its fallback', async () => {
  chain(FAMILIAR);
  for (const [location, expected] of [
    [intent(SCAM.slice('https://'.length), 'https', FAMILIAR), 'risky'],
    [intent('send?phone=910000000000', 'whatsapp', FAMILIAR), 'unknown'],
  ]) {
    used.internet.sites[SHORT] = redirect(location);
    assert.equal((await used.check(SHORT)).verdict, expected, location);
  }
});

test('an address that is already Risky is never requested', async () => {
  const scam = `${SCAM}?phone=9000000001`;
  chain(SHORT, scam);
  for (const target of [scam, SHORT]) {
    const { verdict, finalUrl } = await used.check(target);
    assert.deepEqual([verdict, finalUrl], ['risky', scam]);
  }
  assert.deepEqual(used.internet.requested(), [SHORT]);
});

test('a token added to a familiar site’s link does not make it Safe unseen', async () => {
  const token = '9f8e7d6c5b4a39281706';
  for (const [place, expected] of [
    [`story/12?verify=${token}`, 'unknown'],
    [`out/12/verify/${token}`, 'unknown'],
    [`reset-password?token=${token}`, 'safe'],
  ]) {
    assert.equal((await used.check(FAMILIAR + place)).verdict, expected, place);
  }
  assert.deepEqual(used.internet.requested(), []);
});

test('a link opens at its first secure hop on the judged site, which sets the cookies', async () => {
  const [start, end] = [`${SITE}about`, `${SITE}news`];
  chain(SHORT, start.replace('https', 'http'), start, end);
  const { openUrl, finalUrl } = await used.check(SHORT);
  assert.deepEqual([openUrl, finalUrl], [start, end]);
});

test('a large document keeps its address’s verdict, and is not said to have been read', async () => {
  const large = (type) => ({
    status: 200,
    headers: { 'content-type': type },
    body: Buffer.alloc(3e6),
  });
  for (const [type, expected] of [
    ['application/pdf', ['safe', 'address']],
    ['image/jpeg', ['safe', 'address']],
    ['application/zip', ['unknown', undefined]],
  ]) {
    used.internet.sites[SITE] = large(type);
    const { verdict, reasonValues } = await used.check(SITE);
    assert.deepEqual([verdict, reasonValues.checked], expected, type);
  }
});

test('an app that its link names is no hidden app, wherever it is stored', async () => {
  const release = 'https://github.com/kalpit/notes/releases/download/v2/notes.apk';
  const stored = 'https://release-assets.githubusercontent.com/asset/81/5e0c?sp=r';
  const headers = { 'content-type': 'application/vnd.android.package-archive' };
  used.internet.sites = { [release]: redirect(stored), [stored]: { status: 200, headers } };
  const { verdict, reasonKey, reasonValues } = await used.check(release);
  assert.deepEqual([verdict, reasonKey, reasonValues.site], ['unknown', 'sends-app', 'github.com']);
});

test('a known service that redirects is not called a site that we do not know', async () => {
  for (const [expected, ...hrefs] of [
    ['shared-host', 'https://docs.google.com/forms/d/e/1FA/edit', 'https://accounts.google.com/'],
    ['shared-host', 'https://forms.gle/k3q', 'https://docs.google.com/forms/d/e/1FA/viewform'],
    [
      'opens-chat',
      'https://wa.me/910000000000',
      'https://api.whatsapp.com/send/?phone=910000000000',
    ],
  ]) {
    chain(...hrefs);
    const { verdict, reasonKey } = await used.check(hrefs[0]);
    assert.deepEqual([verdict, reasonKey], ['unknown', expected], hrefs[0]);
  }
});

test('a link that the phone’s evidence makes Risky is never requested', async () => {
  const evidence = { findings: ['sends-to-chat-bot'] };
  await used.analyser().analyse({ type: 'url', target: SITE, evidence });
  assert.deepEqual(used.internet.requested(), []);
});
