import { parseAddress, percentDecode, readUpi } from '../../engine/index.js';
import { isShortener, looksSingleUse } from '../../engine/judge.js';
import { createCookies } from './cookies.js';
import { readReply } from './page/read-reply.js';
import { resolveAddress } from './page/resolve-address.js';
import { wrapperLayers } from './wrapper-layers.js';

const MAX_REDIRECTS = 5;
// A cookie bounce comes back once. Coming back again is a loop, however the cookies change.
const MAX_VISITS = 2;
const LATE_READ_BYTES = 16 * 1024;
const APP_SCHEME = /^(?!https?:)[a-z][a-z0-9+.-]*:/i;
const INTENT_FALLBACK = /^intent:.*;S\.browser_fallback_url=([^;]+)/i;
// Scam pages show themselves only to phones, and something harmless to whatever says it is a robot.
const BROWSER_HEADERS = {
  'user-agent':
    'Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Mobile Safari/537.36',
  accept: 'text/html,application/xhtml+xml,application/xml;q=0.9,*/*;q=0.8',
  'accept-language': 'en-IN,en;q=0.9,hi;q=0.8',
};

/** `{ next }`, or the `ending` of a link that leads off the web. */
function destinationOf(location, address) {
  const fallback = INTENT_FALLBACK.exec(location)?.[1];
  const next = resolveAddress(fallback ? percentDecode(fallback) : location, address);
  if (next) return { next };
  if (readUpi(location)) return { ending: 'opens-payment' };
  return { ending: APP_SCHEME.test(location) ? 'opens-app' : 'unreadable-redirect' };
}

/** Many large pages can end together at the deadline; reading them all would delay every answer. */
function cutIfLate(reply, deadline) {
  if (!reply.body || performance.now() < deadline) return reply;
  return { ...reply, body: reply.body.subarray(0, LATE_READ_BYTES), failure: 'unreachable' };
}

/**
 * Follows a link as far as it may be followed, and gives the journey that judgeJourney reads.
 * `onHop` hears of each address before it is requested, so that other look-ups can start.
 */
export async function followLink(target, { client, deadline, onHop }) {
  const cookies = createCookies();
  const visits = [];
  const hops = [];

  function reasonToStopAt(address) {
    const earlier = visits.filter(({ href }) => href === address.href);
    const isRepeat = earlier.some(({ cookieVersion }) => cookieVersion === cookies.version);
    if (isRepeat || earlier.length >= MAX_VISITS) return 'loop';
    if (visits.length > MAX_REDIRECTS) return 'too-many-redirects';
    if (looksSingleUse(address) && !isShortener(address)) return 'single-use';
    return undefined;
  }

  async function visit(address, hop) {
    visits.push({ href: address.href, cookieVersion: cookies.version });
    const cookie = cookies.headerFor(address);
    const headers = cookie ? { ...BROWSER_HEADERS, cookie } : BROWSER_HEADERS;
    const reply = cutIfLate(await client.get(address, { headers, deadline }), deadline);
    if (!reply.status) return { ending: reply.failure };

    cookies.keep(address, reply.headers['set-cookie']);
    const { location, evidence } = readReply(reply, address);
    Object.assign(hop, evidence);
    if (location !== undefined) return destinationOf(location, address);
    // Scam kits answer a checker with an error page, so one proves nothing about the real page.
    return { ending: reply.failure ?? (reply.status < 300 ? 'arrived' : 'unreachable') };
  }

  let next = parseAddress(target);
  let ending;
  while (!ending) {
    const hop = { href: next.href };
    const address = wrapperLayers(next).at(-1);
    hops.push(hop);
    onHop(address);
    ending = reasonToStopAt(address);
    if (!ending) ({ next, ending } = await visit(address, hop));
  }
  return { hops, ending };
}
