import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { isIP } from 'node:net';
import { isPublicAddress, isWebPort } from './address-guard.js';
import { addressesOf } from './dns.js';
import { readBody } from './read-body.js';
import { within } from './within.js';

const MAX_HEADER_BYTES = 64 * 1024;
const PROTOCOLS = {
  http: { transport: http, defaultPort: 80 },
  https: { transport: https, defaultPort: 443 },
};
const REDIRECT_STATUSES = new Set([301, 302, 303, 307, 308]);
// A chain that only lacks a link is not here: browsers fetch the link and show no warning.
const BAD_CERTIFICATE_CODES = new Set([
  'CERT_HAS_EXPIRED',
  'CERT_NOT_YET_VALID',
  'CERT_SIGNATURE_FAILURE',
  'DEPTH_ZERO_SELF_SIGNED_CERT',
  'ERR_TLS_CERT_ALTNAME_INVALID',
  'SELF_SIGNED_CERT_IN_CHAIN',
]);

/**
 * The only way out to the web. `get` makes one request, never rejects, and gives `{ status,
 * headers, location }` for a redirect, `{ status, headers, body, failure? }` for any other reply,
 * or `{ failure }`. The options after `resolver` exist so that tests can reach loopback.
 */
export function createGuardedClient({
  resolver,
  isAllowedAddress = isPublicAddress,
  portMap = {},
  ca,
}) {
  const inFlight = new Set();

  async function request(address, { headers, deadline, signal }) {
    const { transport, defaultPort } = PROTOCOLS[address.scheme];
    const port = Number(address.port || defaultPort);
    if (!isWebPort(port)) return { failure: 'unusual-port' };

    const host = address.host.replace(/^\[|\]$/g, '');
    const found = isIP(host)
      ? [host]
      : await within(deadline - performance.now(), addressesOf(host, resolver));
    if (!found) return { failure: 'unreachable' };
    const pinned = found.filter(isAllowedAddress).map((ip) => ({ address: ip, family: isIP(ip) }));
    if (pinned.length === 0) return { failure: 'not-public' };

    // Built from parts, so the user-info is never sent; with no shared agent, no proxy is either.
    const outgoing = transport.get({
      host,
      port: portMap[port] ?? port,
      path: address.path + address.query,
      headers: {
        host: port === defaultPort ? address.host : `${address.host}:${port}`,
        'accept-encoding': 'gzip, deflate',
        ...headers,
      },
      agent: false,
      // The socket gets the addresses that were tested, so a second DNS answer can change nothing.
      lookup: (_host, _options, done) => process.nextTick(done, null, pinned),
      autoSelectFamily: true,
      autoSelectFamilyAttemptTimeout: 2000,
      rejectUnauthorized: true,
      ca,
      maxHeaderSize: MAX_HEADER_BYTES,
      signal,
    });
    // Once the headers are in, an error also ends the body, and is reported from there.
    outgoing.on('error', () => {});
    const [response] = await once(outgoing, 'response', { signal });

    const reply = { status: response.statusCode, headers: response.headers };
    const { location } = response.headers;
    if (REDIRECT_STATUSES.has(reply.status) && location !== undefined) {
      // Node reads headers as Latin-1; browsers read this one as UTF-8.
      return { ...reply, location: Buffer.from(location, 'latin1').toString() };
    }
    const { body, failure } = await readBody(response);
    // A body that runs until the connection closes looks complete when it was we who closed it.
    return { ...reply, body, failure: failure ?? (signal.aborted ? 'unreachable' : undefined) };
  }

  return {
    /** `deadline` is on the clock of `performance.now()`. */
    async get(address, { headers, deadline }) {
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), Math.max(0, deadline - performance.now()));
      inFlight.add(controller);
      try {
        return await request(address, { headers, deadline, signal: controller.signal });
      } catch ({ code }) {
        return { failure: BAD_CERTIFICATE_CODES.has(code) ? 'bad-certificate' : 'unreachable' };
      } finally {
        clearTimeout(timer);
        inFlight.delete(controller);
        controller.abort();
      }
    },

    close() {
      for (const controller of inFlight) controller.abort();
    },
  };
}
