import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { after, before, beforeEach } from 'node:test';
import { verdictFor } from '../../../../engine/index.js';
import { createAnalyser } from '../../../analysis/analyser.js';
import { createAuthority } from './certificates.js';
import { startNameServer } from './name-server.js';

const LOOPBACK = '127.0.0.1';

export const redirect = (location, headers) => ({ status: 302, headers: { location, ...headers } });
export const html = (body, status = 200) => ({
  status,
  headers: { 'content-type': 'text/html' },
  body,
});

/**
 * DNS, HTTP and HTTPS servers on loopback that answer for every name. Tests fill in:
 * - `sites`: by address, a `{ status, headers, body }` or a `(request, response)` handler
 * - `zones`: by name, DNS records (or a function giving them) other than A 127.0.0.1
 * - `flaws`: by name, what is wrong with its certificate
 */
export async function startInternet() {
  const state = {};
  const authority = await createAuthority();
  const contexts = new Map();

  function answer(request, response) {
    const scheme = request.socket.encrypted ? 'https' : 'http';
    const href = `${scheme}://${request.headers.host}${request.url}`;
    state.requests.push({ href, headers: request.headers });
    const site = state.sites[href] ?? html('Not found', 404);
    const reply = typeof site === 'function' ? site(request, response) : site;
    if (reply?.status) response.writeHead(reply.status, reply.headers).end(reply.body);
  }

  function SNICallback(host, done) {
    const key = `${host} ${state.flaws[host]}`;
    if (!contexts.has(key)) contexts.set(key, authority.contextFor(host, state.flaws[host]));
    contexts.get(key).then((context) => done(null, context), done);
  }

  const servers = [http.createServer(answer), https.createServer({ SNICallback }, answer)];
  await Promise.all(servers.map((server) => once(server.listen(0, LOOPBACK), 'listening')));
  const [plain, secure] = servers.map((server) => server.address().port);
  const nameServer = await startNameServer((name, type) => {
    state.queries.push(`${type} ${name}`);
    const zone = state.zones[name] ?? { A: [LOOPBACK] };
    return typeof zone === 'function' ? zone() : zone;
  });

  const reset = () =>
    Object.assign(state, { sites: {}, zones: {}, flaws: {}, requests: [], queries: [] });

  return Object.assign(reset(), {
    reset,
    requested: () => state.requests.map(({ href }) => href),
    network: (overrides) => ({
      resolver: nameServer.createResolver(),
      isAllowedAddress: (ip) => ip === LOOPBACK,
      portMap: { 80: plain, 8080: plain, 443: secure, 8443: secure },
      ca: authority.ca,
      // Long enough that a busy machine never decides a test.
      timeLimitMs: 60_000,
      sideWaitMs: 60_000,
      ...overrides,
    }),
    close() {
      nameServer.close();
      for (const server of servers) server.close().closeAllConnections();
    },
  });
}

/** Gives each test of a file an empty internet, and a `check` that uses it. */
export function useInternet() {
  const used = {};
  before(async () => {
    used.internet = await startInternet();
  });
  beforeEach(() => used.internet.reset());
  after(() => used.internet.close());

  used.analyser = ({ network, ...options } = {}) =>
    createAnalyser({ ...options, network: used.internet.network(network) });

  used.check = async (target, options) => {
    const analyser = used.analyser(options);
    const type = target.startsWith('http') ? 'url' : 'email';
    const judgement = await analyser.analyse({ type, target });
    await analyser.close();
    return { ...judgement, verdict: verdictFor(judgement.phishingScore) };
  };
  return used;
}
