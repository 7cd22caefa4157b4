// Services that put their own address around a link. Each is read only on its own host:
// anywhere else, a decoy parameter could pass a scam off as the site that it names.

import { parseAddress, percentDecode } from '../address/parse-address.js';
import { ranksWithin } from '../model/model.js';

// Google has a domain in nearly every country. Popularity tells those from a stranger's google.xyz.
const GOOGLE_RANK = 100_000;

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

function ampPage({ path, query }, prefix) {
  const [, secure, rest] = prefix.exec(path) ?? [];
  return rest ? `${secure ? 'https' : 'http'}://${percentDecode(rest)}${query}` : null;
}

function google(address) {
  if (/^translate\./.test(address.host)) return parameter(address, 'u');
  if (!/^(?:www|maps|images)?$/.test(address.subdomain)) return null;
  if (address.path === '/url') return parameter(address, 'q', 'url');
  return ampPage(address, /^\/amp\/(s\/)?(.+)/);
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

function readerFor({ name, domain, suffix, isPrivateSuffix }) {
  if (suffix === 'translate.goog') return name.includes('-') ? translatedPage : undefined;
  if (name === 'google' && !isPrivateSuffix && ranksWithin(domain, GOOGLE_RANK)) return google;
  return READER_BY_DOMAIN.get(domain);
}

/** The address inside one layer of a known wrapper, or null. */
export function unwrap(address) {
  const inner = readerFor(address)?.(address);
  return inner ? parseAddress(inner) : null;
}

// Mail filters and forwarding add a few layers. Each costs a parse of the whole link.
const MOST_LAYERS = 10;

/** The address, then each one wrapped inside it. The last is still a wrapper if there were too many. */
export function wrapperLayers(address) {
  const layers = [address];
  for (let inner = unwrap(address); inner && layers.length <= MOST_LAYERS; inner = unwrap(inner)) {
    layers.push(inner);
  }
  return layers;
}
