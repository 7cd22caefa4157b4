import { hash } from 'node:crypto';
import { percentDecode } from '../../engine/index.js';

// These are stored, so a change to how they are made needs a migration.
// 52 bits fit a JavaScript number; in a million entries, one look-up in 4 billion matches by chance.
const fingerprint = (kind, text) =>
  Number.parseInt(hash('sha256', `${kind} ${text.normalize()}`).slice(0, 13), 16);

const withoutWww = (host) => host.replace(/^www\.(?=.*\.)/, '');

/** The whole host is listed. */
export const hostFingerprint = (host) => fingerprint('host', withoutWww(host));

/** Some page of the host is listed. */
export const neighbourFingerprint = (host) => fingerprint('neighbour', withoutWww(host));

/** One page is listed. Scheme, port, "www.", escapes and spare slashes do not tell pages apart. */
export function pageFingerprint({ host, path, query }) {
  const segments = percentDecode(path).split('/').filter(Boolean);
  return fingerprint('page', `${withoutWww(host)}/${segments.join('/')}${percentDecode(query)}`);
}
