import { parse as splitHost } from 'tldts';
import { URL } from 'whatwg-url-minimum';
import { withoutTracking } from './tracking.js';

// Without private suffixes, every tenant of pages.dev would be one site.
const HOST_OPTIONS = { allowPrivateDomains: true, extractHostname: false, validateHostname: false };

// .example stands for a real ending in documents and tests.
const isKnownEnding = ({ isIcann, isPrivate, publicSuffix }) =>
  isIcann === true || isPrivate === true || publicSuffix === 'example';

// Most links are already as the URL standard writes them, and seeing so costs far less than parsing.
const ALREADY_NORMAL =
  /^(https?:)\/\/((?:[a-z\d-]+\.)+[a-z][a-z\d-]*)(\/[\w./~%!$&()*+,;=:@-]*)(\?[\w./~%!$&()*+,;=:@?-]+)?$/;
const NEEDS_PARSING = /xn--|\/(?:\.|%2e)/i;

function readUrl(href, base) {
  const match = ALREADY_NORMAL.exec(href);
  if (match === null || NEEDS_PARSING.test(href)) return URL.parse(href, base);
  const [, protocol, hostname, pathname, search = ''] = match;
  return { href, protocol, username: '', password: '', hostname, port: '', pathname, search };
}

function split(href, base) {
  const url = readUrl(href, base);
  if (url === null) return null;
  const scheme = url.protocol.slice(0, -1);
  if (scheme !== 'https' && scheme !== 'http') return null;

  const { href: whole, hostname, username, password, search: query } = url;
  const host = hostname.endsWith('.') ? hostname.slice(0, -1) : hostname;
  if (host === '') return null;

  const fragmentAt = whole.indexOf('#');
  const parts = splitHost(host, HOST_OPTIONS);
  return {
    href: fragmentAt === -1 ? whole : whole.slice(0, fragmentAt),
    scheme,
    userInfo: password === '' ? username : `${username}:${password}`,
    host,
    port: url.port,
    path: url.pathname,
    query,
    ownQuery: withoutTracking(query),
    fragment: fragmentAt === -1 ? '' : whole.slice(fragmentAt),
    isIp: parts.isIp === true,
    suffix: parts.publicSuffix ?? '',
    domain: parts.domain ?? host,
    name: parts.domainWithoutSuffix ?? host,
    subdomain: parts.subdomain ?? '',
    isPrivateSuffix: parts.isPrivate === true,
    isKnownSuffix: isKnownEnding(parts),
  };
}

// A link is read and then judged straight away, so remembering one address halves the parsing.
let latest = null;

/**
 * Splits a web address into the parts that every check reads; null unless it is http(s).
 * `href` has no fragment, `host` is ASCII with no root dot, and absent parts are ''.
 * Judgements read `ownQuery`, which lacks tracking parameters, and requests send `query`.
 * The result may be shared between callers, so it must not be changed.
 */
export function parseAddress(href, base) {
  const isRepeat = latest !== null && latest.href === href && latest.fragment === '';
  if (!isRepeat) latest = split(href, base);
  return latest;
}

/** Whether the host ends in a top-level domain that exists. */
export const hasKnownSuffix = (host) => isKnownEnding(splitHost(host, HOST_OPTIONS));

const ESCAPE_RUN = /(?:%[0-9a-f]{2})+/gi;

function decodeRun(run) {
  try {
    return decodeURIComponent(run);
  } catch {
    return run;
  }
}

/** Like decodeURIComponent, but leaves a broken escape as it is. */
export const percentDecode = (text) =>
  text.includes('%') ? text.replace(ESCAPE_RUN, decodeRun) : text;
