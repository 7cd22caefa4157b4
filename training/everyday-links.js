import { createRandom } from './random.js';

// The benign sources hold almost no payment, parcel, shop, form or sign-in links, so a model would
// learn that only scams have them. These invented pages are put on honest hosts to teach it
// otherwise. In a template, {9} is a number, {h} a hex token, {t} a mixed-case token and {u} a UUID.

const PAGES = `
  /login /login.php /Login.aspx /signin /user/login /account/login /auth/login /my-account
  /admin/login /student/login /portal/login.jsp /users/sign_in /register /otp /auth/callback
  /verify-email /auth/verify/{h} /password/reset/{h} /reset-password /forgot-password /invite/{t}
  /unsubscribe /confirm/{u} /pay/{t} /payment /payment/status /pay-online /quickpay /fees/pay
  /billpay /invoice/{u} /invoices/INV-{9}.pdf /receipt /bill/{t} /checkout /checkouts/cn/{t} /cart
  /checkout/order-received/{9}/ /orders/{h} /order/{9} /donate /recharge /track/{9} /tracking
  /track-order /shipment/{9} /tracking.php /delivery /products/cotton-kurta /collections/sale
  /offers /menu /booking/{t} /ticket/{u} /appointment /results.php /reports/{h} /form/{t} /feedback
  /apply /survey/{9} /kyc /support/ticket/{9} /index.php /index.html /view /page.php /order-status
  /my-account/view-order/{9} /checkout/order-pay/{9}/ /{9}/orders/{h} /thank-you /download
`
  .trim()
  .split(/\s+/);
// The doors of software that ordinary firms run, each with the subdomains that it is usually on.
// prettier-ignore
const STOCK_SOFTWARE = [
  ['www blog', '/wp-login.php'],
  ['www shop', '/wp-admin/ /wp-admin/admin.php /administrator/index.php /customer/account/login'],
  ['mail webmail email owa exchange', '/owa/ /owa/auth/logon.aspx'],
  ['mail webmail cpanel', '/ /webmail /roundcube/ /zimbra /SOGo/ /login/'],
  ['sso adfs login auth', '/adfs/ls/ /cas/login /idp/profile/SAML2/Redirect/SSO'],
  ['login accounts account auth id signin', '/ /login /signin /u/login /oauth2/authorize'],
  ['www portal app', '/Account/Login /Login.aspx /accounts/login/ /user/login'],
  ['lms moodle erp vpn hrms', '/login/index.php /web/login /remote/login /app/login'],
].map((row) => row.map((list) => list.split(' ')));
const SUBDOMAINS = 'app pay portal my shop track erp fees online secure account order'.split(' ');

const SHARE_OF_HOSTS = 0.15;
const SHARE_WITH_STOCK_SOFTWARE = 0.2;
const SHARE_WITH_SUBDOMAIN = 0.25;
const HEX = '0123456789abcdef';
const MIXED = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

function fillIn(template, random) {
  const run = (alphabet, length) => Array.from({ length }, () => random.pick(alphabet)).join('');
  const makers = {
    9: () => run('0123456789', 4 + random.below(9)),
    h: () => run(HEX, random.pick([16, 24, 32, 40])),
    t: () => run(MIXED, 8 + random.below(28)),
    u: () => [8, 4, 4, 4, 12].map((length) => run(HEX, length)).join('-'),
  };
  return template.replace(/\{(.)\}/g, (_, kind) => makers[kind]());
}

function placeOn({ host, domain }, random) {
  if (random.fraction() < SHARE_WITH_STOCK_SOFTWARE) {
    const [subdomains, pages] = random.pick(STOCK_SOFTWARE);
    return `${random.pick(subdomains)}.${domain}${random.pick(pages)}`;
  }
  const hasOwnHost = random.fraction() < SHARE_WITH_SUBDOMAIN;
  return (hasOwnHost ? `${random.pick(SUBDOMAINS)}.${domain}` : host) + random.pick(PAGES);
}

/** Invented benign rows on a seeded sample of the sites in `examples` that are benign. */
export function everydayRows(examples) {
  const random = createRandom(2);
  const honest = examples.filter(({ label, parts }) => label === 0 && !parts.isTenant);
  return [...new Map(honest.map(({ parts }) => [parts.domain, parts])).values()]
    .filter(({ name }) => name !== '' && random.fraction() < SHARE_OF_HOSTS)
    .map((parts) => ({ url: `https://${fillIn(placeOn(parts, random), random)}`, kind: 'benign' }));
}
