import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseAddress } from '../../address/parse-address.js';
import { claimedBrand } from '../../facts/brand-claim.js';
import { wholeSummary } from '../../page/summary.js';

function claimOf(title, ...headings) {
  const claim = claimedBrand(
    wholeSummary({ title, headings }),
    parseAddress('https://www.meenastores.example/'),
  );
  return claim && [claim.brand.name, claim.isOutright];
}

test("a title of a brand's name and stock words is an outright claim", () => {
  const titles = {
    'Welcome to HDFC Bank NetBanking': 'HDFC Bank',
    'State Bank of India - Personal Banking': 'State Bank of India',
    'SBI YONO | KYC Update': 'State Bank of India',
    'Log in to your PayPal account': 'PayPal',
    'Facebook – log in or sign up': 'Facebook',
    'Sign in - Google Accounts': 'Google',
    'Amazon Sign-In': 'Amazon',
    'P\u0430yPal: Login': 'PayPal',
  };
  for (const [title, brand] of Object.entries(titles)) {
    assert.deepEqual(claimOf(title), [brand, true], title);
  }
});

test('a heading speaks for a page whose title says nothing', () => {
  assert.deepEqual(claimOf('Secure login', 'ICICI Bank'), ['ICICI Bank', true]);
  assert.deepEqual(claimOf('', 'Verify your Paytm wallet'), ['Paytm', true]);
});

test('a brand beside other words is only a possible claim', () => {
  assert.deepEqual(claimOf('Netflix - Watch TV Shows Online'), ['Netflix', false]);
  assert.deepEqual(claimOf('Session timed out', 'Axis Bank'), ['Axis Bank', false]);
});

test('a page that only mentions a brand claims nothing', () => {
  const pages = [
    ['Sign in with Google'],
    ['Login', 'Continue with Facebook'],
    ['Checkout', 'We accept Visa, Mastercard and PayPal'],
    ['Checkout', 'Mastercard', 'PayPal'],
    ['HDFC Bank shares rise after results'],
    ['SBI PO mock test | Login'],
    ['Apple Valley School'],
    ['Amazon Gift Card | Meena Stores'],
    ['Login'],
  ];
  for (const page of pages) assert.equal(claimOf(...page), null, page.join(' / '));
});

test("a patron's or a banker's name on a site's own page claims nothing", () => {
  const claimOn = (href, page) => claimedBrand(wholeSummary(page), parseAddress(href));
  const patron = { headings: ['Government of India'], logos: ['भारत सरकार | emblem.png'] };
  const banker = { title: 'Pay your fees', headings: ['Canara Bank'] };
  assert.equal(
    claimOn('https://www.weavers.example/', { title: 'Handloom Board', ...patron }),
    null,
  );
  assert.equal(claimOn('https://school.example/', { ...banker, links: Array(30).fill('/') }), null);
  assert.equal(
    claimOn('https://gvhs.example/', { ...banker, title: 'Green Valley High School' }),
    null,
  );
  assert.equal(claimOn('https://school.example/', banker).brand.name, 'Canara Bank');
});
