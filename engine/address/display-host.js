import { parseAddress, percentDecode } from './parse-address.js';
import { asLatin, imitatesLatin, mixesScripts, unicodeLabel } from './scripts.js';

// Controls, spaces, direction marks and look-alikes of "/" or "." would let a name redraw itself.
const MISLEADING = /[^!-~\u00df-\u1fff\u200c-\u200d\u3041-\ud7a3]|[\u0337\u0338\u061c\u06d4\u3164]/;
// Accents that no everyday spelling needs but that hide well, such as the dot under "ạ".
const FAINT_ACCENTS = /[\u0131\u1e00-\u1e9f\u1ea1\u1eb9\u1ecb\u1ecd\u1ee5\u1ef5]/;

function isHonest(label) {
  if (MISLEADING.test(label) || mixesScripts(label) || imitatesLatin(label)) return false;
  return !(FAINT_ACCENTS.test(label) && /^[a-z0-9-]+$/.test(asLatin(label)));
}

/** The host as people should see it: in its own script if that is honest, else in punycode. */
export function displayHost(host) {
  if (!host.includes('xn--')) return host;
  const labels = host.split('.');
  const decoded = labels.map(unicodeLabel);
  const isFaithful = (label, index) =>
    label === labels[index] || (/[^ -~]/.test(label) && isHonest(label));
  return decoded.every(isFaithful) ? decoded.join('.') : host;
}

const WORD = /(?:[a-z]|%[89a-f][\da-f])+/gi;

function readableWord(word) {
  const decoded = percentDecode(word);
  return isHonest(decoded.toLowerCase()) ? decoded : word;
}

/** A checked link or email address as people should see it. A word in disguise stays encoded. */
export function readableAddress(target) {
  if (!/xn--|%[c-f]/i.test(target)) return target;
  if (!parseAddress(target)) return target.replace(/[^@]+$/, displayHost);
  const [, start, host, rest] = /^(\w+:\/\/(?:[^/]*@)?)([^/:]*)(.*)$/.exec(target);
  return start + displayHost(host) + rest.replace(WORD, readableWord);
}
