import { brandRegistering } from '../brands/brand-table.js';
import { isListedAs, ranksWithin } from '../model/model.js';

// Shorteners that the model's list lacks, many of them common in Indian text messages.
const SHORTENERS = new Set(
  `bit.ly tinyurl.com t.co goo.gl cutt.ly rb.gy is.gd t.ly aka.ms page.link app.link onelink.me
  1kx.in gs.im m9m.in u3.mnge.co nmc.sg bitli.in fkrt.cc openinapp.co openinapp.link tiny.one
  me-qr.com qr.link qrs.ly qrfy.io`.split(/\s+/),
);

// A big site's click counter forwards to wherever its customer chose, without showing where.
const CLICK_COUNTER = /^\/(?:(?:ls|wf|track)\/click|ck\/a$|slink$|(?:pagead\/)?aclk$|C?L0\/|ddm\/)/;
const BIG_SITE_RANK = 50_000;

const isBigSite = ({ host, domain }) =>
  ranksWithin(host, BIG_SITE_RANK) || ranksWithin(domain, BIG_SITE_RANK);

/** Whether the address is a short link. A brand's own (youtu.be) leads only to that brand. */
export function isShortener(address) {
  const { host, domain, path, query } = address;
  if (path === '/' && query === '') return false;
  if (SHORTENERS.has(host) || SHORTENERS.has(domain)) return true;
  if (CLICK_COUNTER.test(path)) return isBigSite(address) || brandRegistering(address) !== null;
  return isListedAs('shortener', host) && brandRegistering(address) === null;
}
