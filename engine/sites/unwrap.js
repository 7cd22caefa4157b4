// Services that put their own address around a link. Each is read only on its own host:
// anywhere else, a decoy parameter could pass a scam off as the site that it names.

import { parseAddress } from '../address/parse-address.js';
import { percentDecode } from '../address/percent-decode.js';

const GOOGLE_SUFFIXES = new Set('com co.in co.uk com.au ca de fr es it ae com.sg co.jp'.split(' '));

/** A service that reads the other copy of a repeated parameter would go somewhere unjudged. */
function parameter({ query }, ...names) {
  const values = query
    .slice(1)
    .split('&')
    .filter((pair) => names.includes(percentDecode(pair.split('=', 1)[0]).toLowerCase()))
    .map((pair) => percentDecode(pair.slice(pair.indexOf('=') + 1)))
    .filter((value) => value !== '');
  return new Set(values).size === 1 ? values[0] : null;
}

const forwarder =
  (hosts, paths, ...names) =>
  (address) =>
    hosts.test(address.host) && paths.test(address.path) ? parameter(address, ...names) : null;

function ampPage({ path }, prefix) {
  const [, secure, rest] = prefix.exec(path) ?? [];
  return rest ? `${secure ? 'https' : 'http'}://${percentDecode(rest)}` : null;
}

function google(address) {
  if (/^translate\./.test(address.host)) return parameter(address, 'u');
  if (!/^(?:www|maps|images)?$/.test(address.subdomain)) return null;
  if (address.path === '/url') return parameter(address, 'q', 'url');
  const page = ampPage(address, /^\/amp\/(s\/)?(.+)/);
  return page && page + address.query;
}

/** In sbi--kyc-example.translate.goog, "-" stands for a dot and "--" for a hyphen. */
function translatedPage(address) {
  const encoded = (parameter(address, '_x_tr_hp') ?? '') + address.name;
  const flags = parameter(address, '_x_tr_enc')?.split(',') ?? [];
  const unprefixed = flags.includes('1') ? encoded.replace(/^1-/, '') : encoded;
  const isUnicode = flags.includes('0') && unprefixed.startsWith('0-');
  const host = unprefixed.slice(isUnicode ? 2 : 0).replace(/--?/g, (run) => (run[1] ? '-' : '.'));
  const scheme = parameter(address, '_x_tr_sch') === 'http' ? 'http' : 'https';
  const query = address.query.replace(/[?&]_x_tr_[^&]*/g, '').replace(/^&/, '?');
  return `${scheme}://${isUnicode ? 'xn--' : ''}${host}${address.path}${query}`;
}

function proofpoint(address) {
  const [, inner] = /^\/v3\/__(.+?)__;/.exec(address.path + address.query) ?? [];
  // A * stands for a character that is kept elsewhere in the link.
  if (inner) return inner.includes('*') ? null : inner;
  const encoded = address.path === '/v2/url' ? parameter(address, 'u') : null;
  return encoded && percentDecode(encoded.replace(/-/g, '%').replace(/_/g, '/'));
}

const safeLinks = forwarder(/\.safelinks\.protection\./, /^\/(?:$|ap\/)/, 'url');
const READER_BY_DOMAIN = new Map([
  ...[...GOOGLE_SUFFIXES].map((suffix) => [`google.${suffix}`, google]),
  ['outlook.com', safeLinks],
  ['office365.us', safeLinks],
  ['ampproject.org', (address) => ampPage(address, /^\/[cv]\/(s\/)?(.+)/)],
  ['facebook.com', forwarder(/^(?:l|lm|m|www)\./, /^\/l\.php$/, 'u')],
  ['messenger.com', forwarder(/^l\./, /^\/l\.php$/, 'u')],
  ['instagram.com', forwarder(/^l\./, /^\/$/, 'u')],
  ['wl.co', forwarder(/^l\./, /^\/l$/, 'u')],
  ['youtube.com', forwarder(/^(?:www\.|m\.)?youtube/, /^\/redirect$/, 'q')],
  ['linkedin.com', forwarder(/^www\./, /^\/(?:redir\/redirect|safety\/go)\/?$/, 'url')],
  ['duckduckgo.com', forwarder(/^duckduckgo/, /^\/l\/$/, 'uddg')],
  ['urldefense.com', proofpoint],
  [
    'proofpoint.com',
    (address) => (address.subdomain === 'urldefense' ? proofpoint(address) : null),
  ],
]);

/** The address inside one layer of a known wrapper, or null. */
export function unwrap(address) {
  const isTranslated = address.suffix === 'translate.goog' && address.name.includes('-');
  const read = isTranslated ? translatedPage : READER_BY_DOMAIN.get(address.domain);
  const inner = read?.(address);
  return inner ? parseAddress(inner) : null;
}
