import { parseAddress } from '../../engine/address/parse-address.js';
import { percentDecode } from '../../engine/address/percent-decode.js';
import { readUpi } from '../../engine/input/upi.js';
import { isShortener } from '../../engine/sites/shorteners.js';
import { looksSingleUse } from '../../engine/sites/single-use.js';
import { createCookies } from './cookies.js';
import { readReply } from './page/read-reply.js';
import { wrapperLayers } from './wrapper-layers.js';

const MAX_REDIRECTS = 5;
// A cookie bounce comes back once. Coming back again is a loop, however the cookies change.
const MAX_VISITS = 2;
const MAX_LOCATION_LENGTH = 8192;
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
  if (location.length > MAX_LOCATION_LENGTH) return { ending: 'unreachable' };
  const fallback = INTENT_FALLBACK.exec(location)?.[1];
  const next = fallback
    ? parseAddress(percentDecode(fallback))
    : parseAddress(location, address.href);
  if (next) return { next };
  if (readUpi(location)) return { ending: 'opens-payment' };
  return { ending: /^(https?:|\/\/)/i.test(location) ? 'unreachable' : 'opens-app' };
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
    const reply = await client.get(address, { headers, deadline });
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
