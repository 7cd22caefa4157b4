import { parseAddress, readIntent, readUpi } from '../../engine/index.js';
import { reasonNotToRequest, wrapperLayers } from '../../engine/judge.js';
import { createCookies } from './cookies.js';
import { readReply } from './page/read-reply.js';
import { resolveAddress } from './page/resolve-address.js';

const MAX_REDIRECTS = 5;
// A cookie bounce comes back once. Coming back again is a loop, however the cookies change.
const MAX_VISITS = 2;
const LATE_READ_BYTES = 16 * 1024;
const APP_SCHEME = /^(?!https?:)[a-z][a-z0-9+.-]*:/i;
// What sites answer to a visitor whom they take for a robot.
const GATE_STATUSES = new Set([401, 403, 429, 503]);
// Scam pages show themselves only to phones, and something harmless to whatever says it is a robot.
const BROWSER_HEADERS = {
  'user-agent':
    'Mozilla/5.0 (Linux; Android 10; K) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/140.0.0.0 Mobile Safari/537.36',
  accept: 'text/html,application/xhtml+xml,application/xml;q=0.9,*/*;q=0.8',
  'accept-language': 'en-IN,en;q=0.9,hi;q=0.8',
};

/** The web address to follow: for an `intent:` link that is meant for an app, its fallback. */
function webAddressOf(location) {
  const intent = readIntent(location);
  if (!intent) return { href: location };
  if (/^https?:/i.test(intent.link)) return { href: intent.link };
  return { href: intent.fallback ?? location, opensApp: intent.namesApp };
}

/** `{ next, opensApp }`, or the `ending` of a link that leads off the web. */
function destinationOf(location, address) {
  if (readUpi(location)) return { ending: 'opens-payment' };
  const { href, opensApp } = webAddressOf(location);
  const next = resolveAddress(href, address);
  if (next) return { next, opensApp };
  return { ending: APP_SCHEME.test(location) ? 'opens-app' : 'hidden-redirect' };
}

function endingOf({ status, failure }, { isHidden, isDocument }) {
  if (isHidden) return 'hidden-redirect';
  // Scam kits answer a checker with an error page, so one proves nothing about the real page.
  if (status >= 300) return GATE_STATUSES.has(status) ? 'page-withheld' : 'unreachable';
  // We read nothing in a document, so the rest of one would tell us no more than its start.
  return failure && !isDocument ? failure : 'arrived';
}

/** Many large pages can end together at the deadline; reading them all would delay every answer. */
function cutIfLate(reply, deadline) {
  if (!reply.body || performance.now() < deadline) return reply;
  return { ...reply, body: reply.body.subarray(0, LATE_READ_BYTES), failure: 'unreachable' };
}

/**
 * Follows a link as far as it may be followed, and gives the journey that judgeJourney reads.
 * `listingsOf` gives what the blocklist says of a hop. `onHop` hears of each address before it is
 * requested, so that other look-ups can start.
 */
export async function followLink(target, { client, deadline, evidence, listingsOf, onHop }) {
  const cookies = createCookies();
  const visits = [];
  const hops = [];

  function reasonToStopAt(address, hop) {
    const earlier = visits.filter(({ href }) => href === address.href);
    const isRepeat = earlier.some(({ cookieVersion }) => cookieVersion === cookies.version);
    if (isRepeat || earlier.length >= MAX_VISITS) return 'loop';
    if (visits.length > MAX_REDIRECTS) return 'too-many-redirects';
    // The engine reads some names that browsers and the cookie jar refuse, such as broken punycode.
    return (
      reasonNotToRequest(hop, evidence) ?? (URL.canParse(address.href) ? undefined : 'not-public')
    );
  }

  async function visit(address, hop) {
    visits.push({ href: address.href, cookieVersion: cookies.version });
    const cookie = cookies.headerFor(address);
    const headers = cookie ? { ...BROWSER_HEADERS, cookie } : BROWSER_HEADERS;
    const reply = cutIfLate(await client.get(address, { headers, deadline }), deadline);
    if (!reply.status) return { ending: reply.failure };

    cookies.keep(address, reply.headers['set-cookie']);
    const content = readReply(reply, address);
    Object.assign(hop, content.evidence);
    if (hop.leads?.length > 0) Object.assign(hop, await listingsOf(hop));
    if (content.location === undefined) return { ending: endingOf(reply, content) };
    return destinationOf(content.location, address);
  }

  let next = parseAddress(target);
  let ending;
  while (!ending) {
    const hop = { href: next.href };
    Object.assign(hop, await listingsOf(hop));
    const address = wrapperLayers(next).at(-1);
    hops.push(hop);
    onHop(address);
    ending = reasonToStopAt(address, hop);
    if (!ending) ({ next, ending, opensApp: hop.opensApp } = await visit(address, hop));
  }
  return { hops, ending };
}
