import { hash } from 'node:crypto';
import { percentDecode } from '../../engine/index.js';

// These are stored, so a change to how they are made needs a migration.

// 52 bits fit a JavaScript number; in a million entries, one look-up in 4 billion matches by chance.
export const FINGERPRINT_COUNT = 2 ** 52;
const fingerprint = (kind, text) =>
  Number.parseInt(hash('sha256', `${kind} ${text.normalize()}`).slice(0, 13), 16);

// Not the engine's longer list, which may change: this one decides what is stored.
const TRACKING = /^(?:utm_\w+|fbclid|gclid|msclkid|igsh(?:id)?|usp)(?:=|$)/i;

const withoutWww = (host) => host.replace(/^www\.(?=.*\.)/, '');

/** The whole host is listed. */
export const hostFingerprint = (host) => fingerprint('host', withoutWww(host));

/** Some page of the host is listed. */
export const neighbourFingerprint = (host) => fingerprint('neighbour', withoutWww(host));

/** Scheme, port, "www.", escapes and spare slashes do not tell pages apart. */
function pageName({ host, path }, parameters) {
  const segments = percentDecode(path).split('/').filter(Boolean);
  const query = parameters.length > 0 ? `?${parameters.join('&')}` : '';
  return `${withoutWww(host)}/${segments.join('/')}${query}`;
}

/** The page with just these parameters is listed. */
export const pageFingerprint = (address, parameters) =>
  fingerprint('page', pageName(address, parameters));

/** A page is listed whose parameters begin with these. It tells a look-up which ones to try next. */
export const beginningFingerprint = (address, parameters) =>
  fingerprint('beginning', pageName(address, parameters));

/** The parameters that can tell pages apart, decoded and in a fixed order. */
export function parametersOf({ query }) {
  const written = query.slice(1).split(/&(?:amp;)*/);
  const decoded = written.map((each) => percentDecode(each.replaceAll('+', ' ')).normalize());
  return [...new Set(decoded)].filter((each) => each !== '' && !TRACKING.test(each)).sort();
}

/** What to store for a listed page: its `entry`, and the `guides` by which a look-up finds it. */
export function fingerprintsOfPage(address) {
  const parameters = parametersOf(address);
  const beginnings = parameters
    .slice(1)
    .map((_, index) => beginningFingerprint(address, parameters.slice(0, index + 1)));
  return {
    entry: pageFingerprint(address, parameters),
    guides: [neighbourFingerprint(address.host), ...beginnings],
  };
}
