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
`
  .trim()
  .split(/\s+/);
const SUBDOMAINS = 'app pay portal my shop track erp fees online secure account order'.split(' ');

const SHARE_OF_HOSTS = 0.12;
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

/** Invented benign rows on a seeded sample of the sites in `examples` that are benign. */
export function everydayRows(examples) {
  const random = createRandom(2);
  const honest = examples.filter(({ label, parts }) => label === 0 && !parts.isTenant);
  return [...new Map(honest.map(({ parts }) => [parts.domain, parts])).values()]
    .filter(({ name }) => name !== '' && random.fraction() < SHARE_OF_HOSTS)
    .map(({ host, domain }) => {
      const hasOwnHost = random.fraction() < SHARE_WITH_SUBDOMAIN;
      const site = hasOwnHost ? `${random.pick(SUBDOMAINS)}.${domain}` : host;
      return { url: `https://${site}${fillIn(random.pick(PAGES), random)}`, kind: 'benign' };
    });
}
