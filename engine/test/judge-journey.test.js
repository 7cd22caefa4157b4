import assert from 'node:assert/strict';
import { test } from 'node:test';
import { judgeJourney } from '../judge-journey.js';
import { judgeLink } from '../judge-link.js';
import { verdictFor } from '../verdict.js';
import { OTHER_QUIET_HOST, QUIET_HOST } from './support/quiet-hosts.js';
import { worded } from './support/worded.js';

const SITE = `https://${QUIET_HOST}/`;
const OTHER = `https://${OTHER_QUIET_HOST}/`;
const FAMILIAR = 'https://www.wikipedia.org/';
const SHORT = 'https://bit.ly/k3q';
const SCAM = 'https://hdfcbank-kyc-update.example/login';
const PLAIN_PAGE = { text: 'Open from nine to five.', textLength: 23 };
const UNSEEN = [
  'unreachable',
  'not-public',
  'unusual-port',
  'too-large',
  'page-withheld',
  'single-use',
  'opens-app',
];
const UNDECIDED = ['too-many-redirects', 'opens-payment', 'bad-certificate'];

/** Also proves that whatever is judged can be worded in every language. */
function judge(hops, ending = 'arrived', domainAgeDays) {
  const toHop = (hop) => (typeof hop === 'string' ? { href: hop, page: PLAIN_PAGE } : hop);
  return worded(judgeJourney({ hops: hops.map(toHop), ending, domainAgeDays }));
}

function outcome(...journey) {
  const { phishingScore, reasonKey } = judge(...journey);
  return `${verdictFor(phishingScore)}: ${reasonKey}`;
}

const withForm = (href, title, asksFor = 'password', action = href) => ({
  href,
  page: { title, fields: [{ name: asksFor === 'card' ? 'cvv' : asksFor, action }] },
});

test('a link that was not followed keeps the judgement of its address', () => {
  for (const href of [SITE, FAMILIAR, SHORT, SCAM]) {
    assert.deepEqual(judge([href], 'not-followed'), { ...judgeLink(href), openUrl: href });
  }
});

test('a page that was not seen leaves an unfamiliar site Unknown and a familiar one Safe', () => {
  for (const ending of UNSEEN) {
    assert.equal(outcome([SITE], ending), `unknown: ${ending}`);
    assert.deepEqual(judge([FAMILIAR], ending), { ...judgeLink(FAMILIAR), openUrl: FAMILIAR });
  }
});

test('when a site does not answer, what its address shows is the reason', () => {
  const href = 'http://192.168.1.1/';
  assert.equal(outcome([href], 'not-public'), `unknown: ${judgeLink(href).reasonKey}`);
});

test('a loop, a sixth redirect, a payment or a bad certificate is Unknown on any site', () => {
  for (const href of [SITE, FAMILIAR]) {
    for (const ending of UNDECIDED) assert.equal(outcome([href], ending), `unknown: ${ending}`);
    assert.equal(outcome([href, SITE, href], 'loop', 2), 'unknown: redirect-loop');
  }
});

test('doubt never lowers a Risky score or takes its reason', () => {
  const { phishingScore, reasonKey } = judgeLink(SCAM);
  for (const ending of [...UNSEEN, ...UNDECIDED, 'loop']) {
    assert.equal(judge([SCAM], ending).phishingScore, phishingScore);
    assert.equal(outcome([SCAM], ending), `risky: ${reasonKey}`);
  }
});

test('a Risky hop keeps the link Risky, with nothing to reassure', () => {
  assert.equal(outcome([SCAM, FAMILIAR]), `risky: ${judgeLink(SCAM).reasonKey}`);
  assert.equal(outcome([SHORT, SCAM, FAMILIAR]), 'risky: risky-hop');
  const { signals, finalUrl } = judge([SCAM, FAMILIAR]);
  assert.equal(finalUrl, FAMILIAR);
  assert.ok(!signals.includes('well-known-site'));
});

test('an unfamiliar site that redirects to another site is never Safe', () => {
  for (const hops of [
    [SITE, FAMILIAR],
    [SITE, OTHER],
    [SHORT, SITE, FAMILIAR],
    [SITE, FAMILIAR, SITE],
  ]) {
    assert.equal(outcome(hops), 'unknown: unfamiliar-redirect');
  }
  assert.doesNotMatch(
    outcome(['https://sites.google.com/view/choir', 'https://www.google.com/']),
    /^safe/,
  );
});

test('shorteners, familiar sites and redirects within a site leave the last address to decide', () => {
  for (const first of [SHORT, FAMILIAR, `http://${QUIET_HOST}/`]) {
    assert.equal(outcome([first, SITE]), 'safe: page-clear');
    assert.match(outcome([first, SCAM]), /^risky/);
  }
});

test('a shortener that keeps its destination to itself is Unknown', () => {
  assert.equal(outcome([SHORT]), 'unknown: hidden-destination');
  assert.equal(outcome([SHORT, 'https://bit.ly/']), 'unknown: hidden-destination');
});

test('only an unanswered link says that just its address was checked', () => {
  assert.equal(judge([FAMILIAR], 'unreachable').reasonValues.checked, 'address');
  assert.equal(judge([FAMILIAR]).reasonValues.checked, undefined);
});

test("a form under a brand's name is Risky anywhere but on a familiar site", () => {
  assert.equal(outcome([withForm(SITE, 'Paytm Login')]), 'risky: brand-password-form');
  assert.equal(outcome([withForm(SITE, 'Paytm Refund', 'card')]), 'risky: brand-card-form');
  assert.equal(judge([withForm(SITE, 'Paytm Login')]).reasonValues.realAddress, 'paytm.com');
  assert.match(outcome([withForm('https://sites.google.com/view/x', 'Gmail login')]), /^risky/);
  assert.match(outcome([withForm('https://paytm.com/', 'Paytm Login')]), /^safe/);
  assert.match(outcome([withForm(SITE, 'Members: sign in')]), /^safe/);
  assert.match(outcome([{ href: SITE, page: { title: 'Paytm' } }]), /poses-as-brand$/);
});

test('a secret sent to another site is Unknown, except a card sent to a familiar one', () => {
  for (const action of [OTHER, 'mailto:thief@mail.example']) {
    assert.equal(outcome([withForm(SITE, '', 'card', action)]), 'unknown: form-posts-elsewhere');
  }
  assert.match(outcome([withForm(SITE, '', 'password', FAMILIAR)]), /^unknown/);
  assert.match(outcome([withForm(SITE, '', 'card', 'https://api.razorpay.com/v1')]), /^safe/);
  assert.match(outcome([withForm(SITE, '', 'password', `https://id.${QUIET_HOST}/`)]), /^safe/);
});

test('one warning sign is Unknown and two are Risky', () => {
  const possibleClaim = withForm(SITE, 'Netflix - Watch TV Shows Online');
  assert.equal(outcome([possibleClaim]), 'unknown: brand-password-form');
  assert.equal(outcome([SITE], 'arrived', 3), 'unknown: new-domain');
  assert.equal(outcome([{ href: SITE, listing: 'neighbour' }]), 'unknown: near-blocklist');
  assert.equal(outcome([possibleClaim], 'arrived', 3), 'risky: brand-password-form');
  assert.equal(outcome([SITE], 'unreachable', 3), 'unknown: new-domain');
});

test("a download is never Safe unless it is a brand's own, and a hidden app is Risky", () => {
  assert.equal(outcome([{ href: SITE, download: 'app' }]), 'risky: sends-app');
  assert.equal(outcome([{ href: SITE, download: 'program' }]), 'unknown: sends-program');
  assert.equal(outcome([{ href: FAMILIAR, download: 'app' }]), 'unknown: sends-app');
  assert.match(outcome([{ href: 'https://www.whatsapp.com/android', download: 'app' }]), /^safe/);
});

test('a listed address outweighs every other reason', () => {
  for (const href of [FAMILIAR, SCAM]) {
    assert.equal(outcome([{ href, listing: 'listed' }], 'loop'), 'risky: on-blocklist');
  }
});
