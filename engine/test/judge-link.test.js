import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { parseAddress } from '../address/parse-address.js';
import { BRANDS } from '../brands/brand-table.js';
import { readInput } from '../input/read-input.js';
import { createLinkJudge, judgeLink } from '../judge-link.js';
import { siteOf } from '../sites/site-of.js';
import { verdictFor } from '../verdict.js';
import { BRAND_SCAMS, HONEST_LINKS, OTHER_SCAMS } from './support/addresses.js';
import { awkwardText, holdsFor } from './support/properties.js';
import { worded } from './support/worded.js';

function checkWith(judge, link) {
  const judgement = worded(judge(readInput(link, 'link').target));
  return { ...judgement, verdict: verdictFor(judgement.phishingScore) };
}

// A model that says the same of everything leaves only the rules to test.
const withModelScore = (score) => (link) =>
  checkWith(
    createLinkJudge(() => score),
    link,
  );
const [trusting, alarmed] = [withModelScore(0), withModelScore(100)];
const shipped = (link) => checkWith(judgeLink, link);

function assertNames(link, brandName) {
  const { verdict, reasonValues } = trusting(link);
  assert.deepEqual([verdict, reasonValues.brand], ['risky', brandName], link);
}

test('no honest link is Risky', () => {
  assert.deepEqual(
    HONEST_LINKS.filter((link) => shipped(link).verdict === 'risky'),
    [],
  );
});

test('no scam is Safe, whatever the model says', () => {
  assert.deepEqual(
    OTHER_SCAMS.filter((link) => trusting(link).verdict === 'safe'),
    [],
  );
});

test('an imitation is Risky and names its brand', () => {
  for (const [link, brandName] of BRAND_SCAMS) assertNames(link, brandName);
  assert.equal(trusting('hdfcbnak.com').reasonValues.realAddress, 'hdfc.bank.in');
});

test('every keyword of every brand is caught with bait, in a subdomain, in user-info and in disguise', () => {
  const CYRILLIC = {
    a: 'а',
    c: 'с',
    e: 'е',
    i: 'і',
    o: 'о',
    p: 'р',
    s: 'ѕ',
    h: 'һ',
    k: 'к',
    l: 'ӏ',
    t: 'т',
  };
  for (const { name, keywords } of BRANDS) {
    for (const { text } of keywords) {
      assertNames(`${text}-kyc-update.net`, name);
      assertNames(`secure${text}.net`, name);
      assertNames(`${text}.com.kalpit.net`, name);
      assertNames(`https://${text}@kalpit.net`, name);
      assertNames(`${text.replace(/[aceiopshklt]/, (letter) => CYRILLIC[letter])}.net`, name);
    }
  }
});

test('every brand’s real address is caught in front of another site’s', () => {
  for (const { name, domains } of BRANDS) {
    assertNames(`${domains[0]}.kalpit.net`, name);
    assertNames(`https://${domains[0]}@kalpit.net`, name);
  }
});

test('every long keyword is caught with a letter doubled or two swapped', () => {
  for (const { name, keywords } of BRANDS) {
    for (const { text } of keywords.filter((keyword) => keyword.text.length >= 6)) {
      assertNames(`${text[0]}${text}.net`, name);
      if (text[1] !== text[2])
        assertNames(`${text[0]}${text[2]}${text[1]}${text.slice(3)}.net`, name);
    }
  }
});

test('a brand’s own domains are Safe, whatever the model says of the path', () => {
  for (const { domains } of BRANDS) {
    for (const domain of domains) assert.equal(alarmed(`${domain}/login`).verdict, 'safe', domain);
  }
});

test('innocent neighbours of a brand trip no rule', () => {
  for (const link of 'purchase-desk.org kodak.in axios.in sbl.in taxis-login.in finance-login.in apple-orchard.in login.upsi.edu.my mycloud.in ಕನ್ನಡ.ಭಾರತ'.split(
    ' ',
  )) {
    assert.deepEqual(trusting(link).signals, [], link);
  }
});

test('each signal shows, with its own reason and verdict', () => {
  for (const [link, signal, verdict, reasonKey] of [
    ['kalpit.bank.in', 'closed-registry', 'safe', 'registered-bank'],
    ['kalpit.gov.in', 'closed-registry', 'safe', 'government-site'],
    ['wikipedia.org', 'well-known-site', 'safe', 'well-known-site'],
    ['http://kalpit.in', 'no-tls', 'safe', 'nothing-suspicious'],
    ['kalpit.in/account/login', 'credential-path', 'safe', 'nothing-suspicious'],
    ['a.b.c.kalpit.in', 'many-subdomains', 'safe', 'nothing-suspicious'],
    ['203.0.113.5', 'ip-address-host', 'unknown', 'ip-address'],
    ['tinyurl.com/a1', 'shortened-link', 'unknown', 'hidden-destination'],
    ['forms.gle/a1', 'shared-host', 'unknown', 'shared-host'],
    ['paytm-fans.in', 'borrowed-brand-name', 'unknown', 'brand-mention'],
    ['kalpit-kyc.in', 'lure-words', 'unknown', 'lure-words'],
    ['kalpit.in/game.apk', 'app-download', 'unknown', 'app-download'],
    ['kalpit.in/setup.exe', 'program-download', 'unknown', 'program-download'],
    ['https://guest@kalpit.in', 'text-before-host', 'unknown', 'text-before-host'],
    ['kalpit.in/photo.jpg%20%20.apk', 'disguised-file', 'risky', 'disguised-file'],
    ['kаlpit.in', 'disguised-letters', 'risky', 'disguised-letters'],
    ['xn--a.in', 'disguised-letters', 'unknown', 'unclear'],
    ['seva-gov-in.net', 'fake-official-ending', 'risky', 'fake-official-ending'],
  ]) {
    const judged = trusting(link);
    assert.deepEqual(
      [judged.signals, judged.verdict, judged.reasonKey],
      [[signal], verdict, reasonKey],
      link,
    );
  }
});

test('no TLS adds a little, on any site', () => {
  for (const host of ['kalpit.in', 'paytm.com']) {
    assert.equal(shipped(`http://${host}`).phishingScore - shipped(host).phishingScore, 3);
  }
});

test('the model alone cannot condemn an address whose letters say nothing', () => {
  for (const link of [
    'bit.ly/a1',
    'paytm.onelink.me/a1',
    'http://wa.me/910000000000',
    '10.0.0.1/login',
    'http://[::1]/',
  ]) {
    assert.equal(alarmed(link).verdict, 'unknown', link);
  }
  assert.deepEqual(alarmed('kalpit.in').signals, ['scam-pattern']);
});

test('a good name passes neither to a tenant nor to a redirect’s destination', () => {
  for (const link of [
    'sites.google.com/view/kalpit',
    'www.irctc.co.in/go?next=https%253A%252F%252Fkalpit.in%252F',
    'www.irctc.co.in/go?next=//kalpit.in/',
    'www.irctc.co.in/go?a=https://paytm.com/&b=https://paytm.com/&c=https://paytm.com/&d=https://paytm.com/&e=https://kalpit.in/',
    'www.google.com/url?q=https://wikipedia.org/&url=https://kalpit.in/',
  ]) {
    assert.equal(alarmed(link).verdict, 'risky', link);
  }
  assert.equal(
    withModelScore(50)('paytm.com/go?u=https://kalpit.in/').reasonKey,
    'forwards-elsewhere',
  );
});

test('wrappers are judged by the address inside them, however many', () => {
  const wrap = (link) => `https://www.google.com/url?q=${encodeURIComponent(link)}`;
  const { finalUrl, signals } = trusting(wrap(wrap(wrap('https://paypa1.com/a#secret'))));
  assert.deepEqual(
    [finalUrl, signals],
    ['https://paypa1.com/a', ['lookalike-domain', 'wrapped-link']],
  );
});

test('any link gets a whole score from 0 to 100 that never falls as the model’s rises', () => {
  const openings = fc.constantFrom(
    'https://',
    'https://sbi',
    'https://paytm.com/?u=',
    'http://bit.ly/',
  );
  holdsFor(openings, awkwardText, (opening, text) => {
    const { target } = readInput(opening + text, 'link');
    if (target === undefined) return;
    const scores = [trusting, shipped, alarmed].map((check) => check(target).phishingScore);
    assert.ok(scores.every(Number.isInteger));
    assert.deepEqual(
      [0, ...scores, 100],
      [0, ...scores, 100].sort((a, b) => a - b),
    );
  });
});

test('tracking parameters change no judgement', () => {
  const tags = [
    'fbclid=IwAR0x9',
    'gclid=Cj0KCQ&gad_source=1',
    'utm_source=https://kalpit.top/',
    'ttclid=E.C.P',
    'mc_eid=8a1',
  ];
  const judged = (link) => ({ ...shipped(link), finalUrl: undefined });
  for (const link of [...HONEST_LINKS, ...OTHER_SCAMS, 'bit.ly/']) {
    const { target } = readInput(link, 'link');
    // In a wrapper, the tag would be the inner link's.
    if (judged(target).signals.includes('wrapped-link')) continue;
    for (const tag of tags) {
      assert.deepEqual(
        judged(`${target}${target.includes('?') ? '&' : '?'}${tag}`),
        judged(target),
        link,
      );
    }
  }
});

test('order keys and the doors of stock software are not signs of a scam', () => {
  const names = [
    'nairtextiles.in',
    'deccanprinters.com',
    'sundaramhardware.co.in',
    'patelagro.com',
  ];
  const places = (name) => [
    `${name}/wp-login.php`,
    `mail.${name}/owa/`,
    `webmail.${name}/owa/auth/logon.aspx?replaceCurrent=1`,
    `${name}/checkout/order-received/4821/?key=wc_order_Hk3Zq8LmP0aTy`,
  ];
  assert.deepEqual(
    names.flatMap(places).filter((link) => shipped(link).verdict === 'risky'),
    [],
  );
});

test('any site’s carried address counts, however it is written, except its own', () => {
  const scam = 'paytm-kyc.example/login';
  for (const carrier of ['search.app/?link=', 'kalpit.in/out?url=', 'paytm.com/go?to=']) {
    for (const written of [scam, encodeURIComponent(`https://${scam}`), btoa(`https://${scam}`)]) {
      assert.equal(trusting(carrier + written).verdict, 'risky', carrier + written);
    }
  }
  for (const link of [
    'kalpit.in/login?next=https://kalpit.in/a.apk',
    'kalpit.in/view?url=index.php',
  ]) {
    assert.equal(trusting(link).verdict, 'safe', link);
  }
  for (const link of ['search.app/k3Qx', 'qr.io/r/k3Qx'])
    assert.equal(trusting(link).verdict, 'unknown');
});

test('too many wrappers are left unopened, and are never Safe', () => {
  const wrapped = (layers) => `https://${'www.google.com/amp/s/'.repeat(layers)}wikipedia.org/`;
  assert.equal(trusting(wrapped(10)).verdict, 'safe');
  assert.equal(trusting(wrapped(11)).reasonKey, 'too-many-redirects');
});

test('no one-slip copy of a bank’s address is Safe, and a disguised one is Risky', () => {
  const banks = BRANDS.filter(({ domains }) => domains.some((each) => each.endsWith('.bank.in')));
  for (const real of banks
    .flatMap(({ domains }) => domains)
    .filter((each) => each.indexOf('.') > 2)) {
    for (let at = 0; at < real.indexOf('.'); at += 1) {
      for (const slip of ['', 'q', real[at].repeat(2)]) {
        const copy = `https://${real.slice(0, at)}${slip}${real.slice(at + 1)}/`;
        const { isEstablished, isFamiliar } = siteOf(parseAddress(copy));
        if (!isEstablished && !isFamiliar) assert.notEqual(trusting(copy).verdict, 'safe', copy);
      }
    }
  }
  assertNames('i0b.in', 'Indian Overseas Bank');
  assertNames('kottak.com', 'Kotak Mahindra Bank');
  assertNames('federalbanj.co.in', 'Federal Bank');
  for (const link of ['adrindia.org', 'fairindia.org.in'])
    assert.notEqual(trusting(link).verdict, 'risky');
  assert.deepEqual(trusting('akrindia.org').signals, []);
});

test('India’s real addresses are not accused, and only a proven owner’s are Safe', () => {
  for (const [link, verdict, reasonKey, brand] of [
    ['hdfcbk.io/k/Zt41', 'safe', 'official-site', 'HDFC Bank'],
    ['hdfcergo.com', 'safe', 'official-site', 'HDFC ERGO'],
    ['icicibank-acs.wibmo.com/v1/auth', 'safe', 'official-site', 'Wibmo'],
    ['yesbnk.in/a/Zt41', 'unknown', 'hidden-destination'],
    ['icici.co', 'unknown', 'unconfirmed-owner'],
    ['t.me/kalpit', 'unknown', 'opens-chat'],
    ['x.com/PaytmKycHelp', 'unknown', 'brand-handle', 'Paytm'],
    ['youtube.com/@airtel.9000000001', 'unknown', 'brand-handle', 'Airtel'],
    ['x.com/kalpit/status/1', 'safe', 'social-post'],
    ['facebook.com/flipkart', 'safe', 'social-post'],
    ['facebook.com/login', 'safe', 'official-site', 'Facebook'],
    ['https://kalpit.comm', 'unknown', 'no-such-ending'],
  ]) {
    for (const check of [trusting, alarmed]) {
      const judged = check(link);
      assert.deepEqual(
        [judged.verdict, judged.reasonKey, judged.reasonValues.brand],
        [verdict, reasonKey, brand],
        link,
      );
    }
  }
});
