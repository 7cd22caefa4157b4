import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseAddress } from '../../address/parse-address.js';
import { isListedAs, modelScore, popularityOf } from '../../model/model.js';
import { RISKY_FROM } from '../../verdict.js';

const scoreOf = (href) => modelScore(parseAddress(href));

test('any address gets a whole score from 0 to 100, whatever was scored before it', () => {
  const links = fc.webUrl({ withQueryParameters: true, size: 'large' }).filter(parseAddress);
  const longest = `https://${'a-'.repeat(300)}a.${'b-'.repeat(300)}b.in/${'c/'.repeat(300)}?${'d&'.repeat(99)}`;
  const holds = (link) => {
    const score = scoreOf(link);
    assert.ok(Number.isInteger(score) && score >= 0 && score <= 100);
    scoreOf(longest);
    assert.equal(scoreOf(link), score);
  };
  fc.assert(fc.property(links, holds), { seed: 1, examples: [[longest], ['http://[::1]/']] });
});

test('the scheme, www. and a trailing slash change nothing', () => {
  for (const link of ['kaverisilks.in', 'shop.kaverisilks.in/sarees', 'meena.weebly.com/about']) {
    assert.equal(scoreOf(`http://www.${link}/`), scoreOf(`https://${link}`), link);
  }
});

test('.example is read like any other suffix that training never met', () => {
  assert.equal(scoreOf('https://pustaka.example/list'), scoreOf('https://pustaka.neverseen/list'));
});

test('everyday pages on an unknown honest site are not Risky', () => {
  for (const link of [
    'https://annapoornasweets.com/account/login',
    'https://kaverisilks.in/tracking?awb=81234567890',
    'https://pay.nalandaschool.org/fees/pay?id=20417',
    'https://drmeenaclinic.in/reset-password?token=5c1d2e3f4a5b6c7d8e9f0a1b',
  ]) {
    assert.ok(scoreOf(link) < RISKY_FROM, link);
  }
});

test('addresses shaped like phishing kits are Risky with no rule', () => {
  for (const link of [
    'https://secure-wallet-login-help.webflow.io/',
    'https://post.com-parcelqz.top/in',
    'https://oldbakery.net/wp-includes/secure/bank/verify.php',
  ]) {
    assert.ok(scoreOf(link) >= RISKY_FROM, link);
  }
});

test('popularity belongs to one host, and does not pass to its subdomains', () => {
  assert.equal(popularityOf('google.com'), 1000);
  assert.equal(popularityOf('www.google.com'), 1000);
  assert.equal(popularityOf('invented-tenant.google.com'), 0);
});

test('lists match whole domains, each under its own kind', () => {
  assert.equal(isListedAs('free-mail', 'gmail.com'), true);
  assert.equal(isListedAs('shortener', 'bit.ly'), true);
  assert.equal(isListedAs('shortener', 'gmail.com'), false);
  assert.equal(isListedAs('free-mail', 'gmail.com.kalpit.net'), false);
});
