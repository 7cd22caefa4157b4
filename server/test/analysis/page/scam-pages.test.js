import assert from 'node:assert/strict';
import { test } from 'node:test';
import { OTHER_QUIET_HOST, QUIET_HOST } from '../../../../engine/test/support/quiet-hosts.js';
import { worded } from '../../../../engine/test/support/worded.js';
import { html, useInternet } from '../support/loopback-internet.js';

const used = useInternet();
const SITE = `https://${QUIET_HOST}/`;
const OWN_NAME = QUIET_HOST.split('.')[1];
const NEWSPAPER = 'https://www.thehindu.com';
const COLLECTOR = `https://${OTHER_QUIET_HOST}/collect.php`;
const PASSWORD =
  '<label>User ID <input name=u></label><label>Password <input type=password></label>';
const ARTICLE =
  '<p>The council met on Tuesday and agreed to mend the old bridge by spring.</p>'.repeat(40);
const FOOTER = `<a href="/about">About</a> <a href="/contact">Contact</a> <p>© 2026 ${OWN_NAME}</p>`;

const form = (fields, action = '') =>
  `<form action="${action}">${fields}<button>Continue</button></form>`;
const asking = (label) => form(`<label for=a>${label}</label><input id=a>`);
const page = (title, body) => `<!doctype html><title>${title}</title>${body}`;

async function outcome(source, href = SITE) {
  used.internet.sites[href] = html(source);
  const { verdict, reasonKey, reasonValues } = worded(await used.check(href));
  return verdict === 'safe'
    ? verdict
    : [verdict, reasonKey, reasonValues.brand].filter(Boolean).join(': ');
}

const SCAMS = [
  ['HDFC Bank NetBanking', asking('Enter OTP'), 'brand-otp-form: HDFC Bank'],
  ['SBI KYC Update', asking('Aadhaar number'), 'brand-identity-form: State Bank of India'],
  ['ICICI Bank', asking('PAN'), 'brand-identity-form: ICICI Bank'],
  ['Axis Bank - Verify', asking('Account number'), 'brand-account-form: Axis Bank'],
  [
    'Canara Bank',
    form('<input placeholder="XXXX XXXX XXXX XXXX">'),
    'brand-card-form: Canara Bank',
  ],
  ['भारतीय स्टेट बैंक', asking('खाता संख्या'), 'brand-account-form: State Bank of India'],
  ['இந்தியன் வங்கி உள்நுழைவு', asking('கடவுச்சொல்'), 'brand-password-form: Indian Bank'],
  [
    'SBI YONO',
    '<p>Keep your rewards</p><a href="/get">Install app</a>',
    'brand-app-offer: State Bank of India',
  ],
  [
    'Income Tax Portal, Government of India',
    form(PASSWORD),
    'brand-password-form: Income Tax Department',
  ],
  [
    `HDFC Bank NetBanking | ${QUIET_HOST.slice(4)}`,
    form(PASSWORD),
    'brand-password-form: HDFC Bank',
  ],
  [
    'Login',
    `<img src="/img/kotak-bank-logo.png">${form(PASSWORD)}`,
    'brand-password-form: Kotak Mahindra Bank',
  ],
  [
    'Login',
    `${form(PASSWORD)}<p>&copy; 2026 Bank of Baroda. All rights reserved.</p>`,
    'brand-password-form: Bank of Baroda',
  ],
  [
    'Members',
    `${form(PASSWORD)}<script>fetch("https://api.telegram.org/bot" + key)</script>`,
    'sends-to-chat-bot',
  ],
  [
    'Electricity bill',
    `<p>Your connection will be disconnected tonight.</p>${asking('Card number')}`,
    'pressing-page',
  ],
  ['सूचना', `<p>केवाईसी न होने से आपका खाता बंद हो जाएगा।</p>${asking('ओटीपी')}`, 'pressing-page'],
  ['Gift', `<p>You have won! Claim your prize.</p>${asking('Account number')}`, 'prize-bait'],
  ['Refund', asking('Enter your UPI PIN'), 'asks-bank-pin'],
  ['Sync', form('<textarea placeholder="Recovery phrase"></textarea>'), 'asks-recovery-phrase'],
];

for (const [title, body, expected] of SCAMS) {
  test(`"${title}" is Risky, as ${expected}`, async () => {
    assert.equal(await outcome(page(title, body)), `risky: ${expected}`);
  });
}

const HONEST = [
  ['Members: sign in', form(PASSWORD)],
  [`Login | ${OWN_NAME}`, `<h1>Welcome back</h1>${form(PASSWORD)}${FOOTER}`],
  [`Verify your mobile | ${OWN_NAME}`, asking('Enter OTP') + FOOTER],
  [`Admissions | ${OWN_NAME}`, asking('Aadhaar number') + FOOTER],
  [
    'Amazon Gift Card',
    `<h1>Amazon Gift Card</h1><p>₹500. In stock.</p><button>Add to cart</button>${form(PASSWORD)}${FOOTER}`,
  ],
  ['Amazon Gift Card', `<p>A present for every occasion, delivered today.</p>${form(PASSWORD)}`],
  [`HDFC Bank Credit Card | ${OWN_NAME}`, ARTICLE + form(PASSWORD) + FOOTER],
  ['State Bank of India raises its rates', ARTICLE + form(PASSWORD)],
  [
    'Checkout',
    `<h2>Follow us on Instagram</h2><img src="paytm-logo.png">${asking('Card number')}${FOOTER}`,
  ],
  [
    'Sign in',
    `<img src="google-logo.svg" alt="Google">Continue with Google${form(PASSWORD)}${FOOTER}`,
  ],
  [OWN_NAME, `<p>Order from your phone.</p><a href="/app">Install app</a>${FOOTER}`],
  [
    'Contact',
    `${asking('Your message')}${FOOTER}<script>fetch("https://api.telegram.org/bot" + key)</script>`,
  ],
  ['Billing', `<p>Your card has expired.</p>${asking('Card number')}${FOOTER}`],
  ['Apple Valley School', '<p>Welcome to our school. Admissions are open now.</p>'],
  ['Delivery', asking('PIN code') + FOOTER],
  ['Coming soon', '<h1>Coming soon</h1><p>Our shop opens in March.</p>'],
];

HONEST.forEach(([title, body], index) => {
  test(`honest page ${index + 1}, "${title}", stays Safe`, async () => {
    assert.equal(await outcome(page(title, body)), 'safe');
  });
});

test('a familiar name does not outweigh a kit that has been planted under it', async () => {
  const kit = (action) => page('State Bank of India', form(PASSWORD, action));
  const caught = 'risky: brand-password-form: State Bank of India';
  assert.equal(await outcome(kit(COLLECTOR), `${NEWSPAPER}/wp-content/x/index.html`), caught);
  assert.equal(await outcome(kit('next.php'), `${NEWSPAPER}/wp-content/x/index.html`), caught);
  assert.equal(await outcome(kit(COLLECTOR), 'https://tourism.example.gov.in/x/'), caught);
  assert.match(await outcome(kit(''), `${NEWSPAPER}/x/`), /^unknown/);
});

test("a familiar site's own sign-in, and its pages about a bank, stay Safe", async () => {
  for (const [href, title, body] of [
    [`${NEWSPAPER}/topic/sbi/`, 'State Bank of India', ARTICLE + form(PASSWORD)],
    [`${NEWSPAPER}/login/`, 'Sign in', form(PASSWORD, COLLECTOR)],
    ['https://eportal.incometax.gov.in/', 'Income Tax Portal, Government of India', form(PASSWORD)],
    ['https://tourism.example.gov.in/', 'Government of India', form(PASSWORD)],
    ['https://www.onlinesbi.sbi/', 'State Bank of India', form(PASSWORD)],
  ]) {
    assert.equal(await outcome(page(title, body), href), 'safe', href);
  }
});

test("a host's own name round a tenant's file or chat is no claim", async () => {
  for (const [href, title] of [
    ['https://t.me/choirnews', 'Telegram'],
    ['https://drive.google.com/file/d/abc/view', 'Google Drive'],
  ]) {
    const shown = page(title, '<p>Open it in the app, or download the file.</p>');
    assert.doesNotMatch(await outcome(shown, href), /risky|poses-as-brand/, href);
  }
});

test('the model catches a kit that names no brand, and the reason says what it saw', async () => {
  const fields =
    '<input name=email type=email placeholder=Email><input type=password placeholder="Email password">';
  const kit = (line) => page('Webmail Verification', `<p>${line}</p>${form(fields, 'post.php')}`);
  assert.equal(
    await outcome(kit('Sign in with your email to view the shared document.')),
    'risky: file-bait',
  );
  assert.equal(
    await outcome(kit('Your mailbox will be suspended. Verify your account to upgrade.')),
    'risky: pressing-page',
  );
});
