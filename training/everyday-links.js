import { createRandom } from './random.js';

// The benign sources hold almost no payment, parcel, shop, form or sign-in links, so a model would
// learn that only scams have them. These invented pages are put on honest hosts to teach it
// otherwise. In a template, {9} is a number, {h} a hex token, {t} a mixed-case token and {u} a UUID.

const PAGES = `
  /login /login.php /Login.aspx /signin /user/login /account/login?return_url=%2Faccount /auth/login
  /my-account /admin/login /student/login /portal/login.jsp /users/sign_in /register /otp
  /auth/callback?code={t}&state={h} /verify-email?token={t} /auth/verify/{h} /password/reset/{h}
  /reset-password?token={u} /forgot-password /invite/{t} /unsubscribe?id={9}&hash={h} /confirm/{u}
  /pay/{t} /payment /payment/status?txnid={9} /pay-online /quickpay /fees/pay?id={9} /billpay
  /invoice/{u} /invoices/INV-{9}.pdf /receipt?id={9} /bill/{t} /checkout /checkouts/cn/{t} /cart
  /checkout/order-received/{9}/?key=wc_order_{t} /orders/{h} /order/{9} /donate /recharge
  /track/{9} /tracking?awb={9} /track-order?id={9} /shipment/{9} /tracking.php?ref={9} /delivery
  /products/cotton-kurta?variant={9} /collections/sale?utm_source=whatsapp&utm_medium=social /offers
  /menu?table={9} /booking/{t} /ticket/{u} /appointment /results.php?rollno={9} /reports/{h}
  /form/{t} /feedback?id={t} /apply /survey/{9} /kyc /support/ticket/{9} /index.php /index.html
  /?p={9} /?s={t} /?id={u} /?ref={t} /?session={h} /view?doc={t}&lang=en /page.php?id={9}&sid={h}
  /order-status?key={t} /my-account/view-order/{9} /checkout/order-pay/{9}/?pay_for_order=true&key={t}
  /{9}/orders/{h}?key={h} /thank-you?order_id={9}&signature={h} /download?file={t}&expires={9}
`
  .trim()
  .split(/\s+/);
// The doors of software that ordinary firms run, each with the subdomains that it is usually on.
// prettier-ignore
const STOCK_SOFTWARE = [
  ['www blog', '/wp-login.php /wp-login.php?redirect_to={t}&reauth=1 /wp-login.php?action=lostpassword'],
  ['www shop', '/wp-admin/ /wp-admin/admin.php?page={t} /administrator/index.php /customer/account/login'],
  ['mail webmail email owa exchange', '/owa/ /owa/auth/logon.aspx /owa/auth/logon.aspx?replaceCurrent=1&url={t}'],
  ['mail webmail cpanel', '/ /webmail /roundcube/?_task=login /zimbra /SOGo/ /login/?login_only=1'],
  ['sso adfs login auth', '/adfs/ls/?client-request-id={u} /cas/login?service={t} /idp/profile/SAML2/Redirect/SSO'],
  ['login accounts account auth id signin', '/ /login /signin /u/login?state={t} /oauth2/authorize?client_id={h}&response_type=code'],
  ['www portal app', '/Account/Login?ReturnUrl=%2F /Login.aspx?ReturnUrl=%2F /accounts/login/?next=/ /user/login?destination=home'],
  ['lms moodle erp vpn hrms', '/login/index.php /web/login /remote/login?lang=en /app/login'],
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
