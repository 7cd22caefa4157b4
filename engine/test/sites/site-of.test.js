import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseAddress } from '../../address/parse-address.js';
import { isShortener } from '../../sites/shorteners.js';
import { siteOf } from '../../sites/site-of.js';

const address = (link) => parseAddress(`https://${link}`);
const site = (link) => siteOf(address(link));

test('brands, closed registries and the most popular sites are familiar', () => {
  for (const link of [
    'pay.phonepe.com',
    'kalpit.bank.in',
    'a.kalpit.gov.in',
    'ta.wikipedia.org',
    'github.com/login',
    'www.dropbox.com/plans',
  ]) {
    assert.equal(site(link).isFamiliar, true, link);
  }
});

test('strangers, shorteners and names that only contain a familiar one are not', () => {
  for (const link of [
    'kalpit.in',
    'bit.ly/a1',
    'sbi.bank.in.kalpit.in',
    'kalpitgov.in',
    '192.0.2.1',
  ]) {
    assert.equal(site(link).isFamiliar, false, link);
  }
});

test('tenants of one host are unfamiliar and differ from each other', () => {
  for (const pattern of [
    '*.pages.dev',
    '*.weebly.com',
    '*.duckdns.org',
    '*.sharepoint.com/a',
    '*.westus.cloudapp.azure.com',
    'sites.google.com/view/*',
    'github.com/*/app',
    'docs.google.com/forms/d/e/*/viewform',
    'forms.office.com/Pages/ResponsePage.aspx?id=*',
    'onedrive.live.com/?cid=*',
    'storage.googleapis.com/*/index.html',
    's3.amazonaws.com/*/index.html',
    'www.dropbox.com/scl/fi/*/a.pdf',
    'linktr.ee/*',
    'wa.me/*',
  ]) {
    const [one, other] = ['kalpit1', 'kalpit2'].map((name) => site(pattern.replace('*', name)));
    assert.deepEqual([one.isTenant, one.isFamiliar], [true, false], pattern);
    assert.notEqual(one.id, other.id, pattern);
  }
});

test('the pages of one site or tenant share an id', () => {
  assert.equal(site('kalpit.in/a').id, site('shop.kalpit.in/b').id);
  assert.equal(site('github.com/kalpit').id, site('www.github.com/kalpit/app').id);
});

test('a short link is one that hides a destination which could be anywhere', () => {
  for (const link of [
    'bit.ly/a1',
    'kalpit.page.link/a',
    'www.bing.com/ck/a?u=a1',
    'www.linkedin.com/slink?code=a',
  ]) {
    assert.equal(isShortener(address(link)), true, link);
  }
  for (const link of ['bit.ly', 'youtu.be/a1', 'kalpit.in/a1', 'kalpit.in/ls/click?upn=a']) {
    assert.equal(isShortener(address(link)), false, link);
  }
});
