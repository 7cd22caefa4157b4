import { brandRegistering } from '../brands/brand-table.js';
import { isListedAs } from '../model/model.js';

// Shorteners that the model's list lacks, many of them common in Indian text messages.
const SHORTENERS = new Set(
  `bit.ly tinyurl.com t.co goo.gl cutt.ly rb.gy is.gd t.ly aka.ms page.link app.link onelink.me
  1kx.in gs.im m9m.in u3.mnge.co nmc.sg bitli.in fkrt.cc openinapp.co openinapp.link tiny.one
  me-qr.com qr.link qrs.ly qrfy.io`.split(/\s+/),
);

/** Whether the address is a short link. A brand's own (youtu.be) leads only to that brand. */
export function isShortener(address) {
  const { host, domain, path, query } = address;
  if (path === '/' && query === '') return false;
  if (SHORTENERS.has(host) || SHORTENERS.has(domain)) return true;
  return isListedAs('shortener', host) && brandRegistering(address) === null;
}
