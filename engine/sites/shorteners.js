import { brandRegistering } from '../brands/brand-table.js';
import { isListedAs, ranksWithin } from '../model/model.js';
import { BUSINESS_SHORTENERS } from './business-hosts.js';

// Shorteners, share buttons and QR code makers that the model's list lacks.
const SHORTENERS = new Set(
  `bit.ly tinyurl.com t.co goo.gl cutt.ly rb.gy is.gd t.ly aka.ms page.link app.link onelink.me
  onelink.to bnc.lt clk.im smarturl.it hyperurl.co urlzs.com surl.onl supr.link bitli.in fkrt.cc
  openinapp.co openinapp.link linktw.in tiny.one search.app share.google me-qr.com qr.link qrs.ly
  qrfy.io qr.io qr1.be qrco.de qrto.org qr-code.click qrcodes.pro qr.codes q-r.to uqr.to l.ead.me
  flowto.it scan.page scanned.page myqrcode.mobi hovqr.me`.split(/\s+/),
);

// A big site's click counter forwards to wherever its customer chose, without showing where.
const CLICK_COUNTER = /^\/(?:(?:ls|wf|track)\/click|ck\/a$|slink$|(?:pagead\/)?aclk$|C?L0\/|ddm\/)/;
const BIG_SITE_RANK = 50_000;

const isBigSite = ({ host, domain }) =>
  ranksWithin(host, BIG_SITE_RANK) || ranksWithin(domain, BIG_SITE_RANK);

/** Whether the address is a short link. A brand's own (youtu.be) leads only to that brand. */
export function isShortener(address) {
  const { host, domain, path, ownQuery } = address;
  if (path === '/' && ownQuery === '') return false;
  if (SHORTENERS.has(host) || SHORTENERS.has(domain) || BUSINESS_SHORTENERS.has(domain))
    return true;
  if (CLICK_COUNTER.test(path)) return isBigSite(address) || brandRegistering(address) !== null;
  return isListedAs('shortener', host) && brandRegistering(address) === null;
}

const REDIRECT_SCRIPT =
  /^\/(?:[\w-]+\/)?(?:l|go|goto|out|away|exit|link|click|track|redir|redirect|url|rd)(?:\.\w+)?(?:\/|$)|^\/r\//i;

/** Whether the path is of the kind with which sites send their visitors elsewhere. */
export const looksLikeRedirector = ({ path }) => REDIRECT_SCRIPT.test(path);
