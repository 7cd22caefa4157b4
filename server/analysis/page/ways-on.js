// The ways in which a page takes its visitor to another one without being asked.

import { resolveAddress } from './resolve-address.js';
import { UNKNOWN } from './scripts/values.js';

/** A page with no more text than this is there only to pass the visitor on, if it does. */
const MOST_TEXT_OF_A_FORWARDER = 200;
export const isBare = ({ textLength }) => textLength <= MOST_TEXT_OF_A_FORWARDER;

const MAX_SAME_HOST_REFRESH_SECONDS = 10;
const MAX_LEADS = 20;
// The start of an address says whose it is, and judging a long one takes time.
const MAX_LEAD_LENGTH = 400;
const REFRESH = /^([\d.]+)(?:[\s;,]+(?:url\s*=\s*)?(.*))?$/is;
const HAS_WHOLE_HOST = /^(?:(?:https?:)?\/\/[^/?#]+[/?#]|(?!https?:)[a-z][\w+.-]*:)/i;
const HIDDEN = /display\s*:\s*none|visibility\s*:\s*hidden/i;

/** Reads a Refresh header or a meta refresh as browsers do: `{ seconds, target }`, or null. */
function readRefresh(content) {
  const [, delay, written] = REFRESH.exec(content.trim()) ?? [];
  if (!written) return null;
  const [quote] = written;
  const target = quote === '"' || quote === "'" ? written.split(quote, 2)[1] : written;
  return { seconds: Number.parseInt(delay, 10) || 0, target };
}

/** A reload, a session timer or a site's own no-script version takes the visitor nowhere new. */
function byRefresh({ content, isInNoscript }, { resolve, isOnSameHost }) {
  const refresh = readRefresh(content);
  if (!refresh) return [];
  const target = resolve(refresh.target);
  const isPrompt = refresh.seconds <= MAX_SAME_HOST_REFRESH_SECONDS && !isInNoscript;
  return isPrompt || !isOnSameHost(target) ? [{ target, isTaken: true }] : [];
}

function byScript({ target: written, isCertain }, { resolve, isOnSameHost, isForwarder }) {
  const [known, unknown] = written.split(UNKNOWN, 2);
  if (unknown !== undefined && !HAS_WHOLE_HOST.test(known) && !/^[^:]+[?#]/.test(known)) {
    const staysOnSite = /^\/[^/\\]/.test(known) || (known === '/' && unknown !== '');
    return isCertain && !staysOnSite ? [{ isHidden: true }] : [];
  }
  const target = resolve(known);
  // Sites switch language, layout or scheme under conditions that we cannot work out.
  if (!isCertain && isOnSameHost(target)) return [];
  return [{ target, isTaken: isCertain || isForwarder || /^(?:upi|intent):/i.test(target) }];
}

/** What a form's handler answers cannot be seen without sending the form, which we never do. */
const bySelfSubmit = ({ action }, { resolve }) => [{ target: resolve(action), isHidden: true }];

function fillsThePage({ tag, attributes }) {
  const { style = '' } = attributes;
  const isWhole = (side) =>
    /^(?:9\d|100)\s*%/.test(attributes[side]) ||
    new RegExp(`(?:^|[;\\s])${side}\\s*:\\s*(?:9\\d|100)(?:%|d?v[wh])`, 'i').test(style);
  return tag === 'frame' || (isWhole('width') && isWhole('height'));
}

function byFrame(frame, { resolve, isForwarder }) {
  const { src = '', style = '', width, height, hidden } = frame.attributes;
  const isShown = hidden === undefined && !HIDDEN.test(style) && width !== '0' && height !== '0';
  const target = resolve(src);
  if (!isShown || frame.isInNoscript || !/^https?:/.test(target)) return [];
  // Among other content, a map or a video fills only its own box.
  const coversContent = /position\s*:\s*fixed/i.test(style);
  return [{ target, isTaken: fillsThePage(frame) && (isForwarder || coversContent) }];
}

/**
 * `location` is where the page certainly goes next. Without one, `isHidden` says that it goes
 * somewhere that could not be read. `leads` are the other addresses that it frames or may go to.
 */
export function waysOn(
  { refreshes, jumps, submits, clicks, forms, frames, summary },
  address,
  resolve,
) {
  const context = {
    resolve,
    isOnSameHost: (href) => resolveAddress(href)?.host === address.host,
    isForwarder: isBare(summary),
  };
  const [certain, possible] = [true, false].map((wanted) =>
    jumps.filter(({ isCertain }) => isCertain === wanted),
  );
  const ways = [
    ...[...certain, ...possible].slice(0, MAX_LEADS).flatMap((jump) => byScript(jump, context)),
    ...refreshes.flatMap((refresh) => byRefresh(refresh, context)),
    ...(submits ? forms.flatMap((form) => bySelfSubmit(form, context)) : []),
    // Among other content, a script presses tabs and dialogs' buttons, and not links.
    ...(clicks && context.isForwarder ? [{ isHidden: true }] : []),
    ...frames.flatMap((frame) => byFrame(frame, context)),
  ].filter(({ target, isHidden }) => isHidden || target !== address.href);

  const isHidden = ways.some((way) => way.isHidden);
  // A decoy beside a hidden jump must not be judged in its place.
  const location = isHidden ? undefined : ways.find(({ isTaken }) => isTaken)?.target;
  const others = ways.map(({ target }) => target).filter((each) => each && each !== location);
  const leads = [...new Set(others.map((each) => each.slice(0, MAX_LEAD_LENGTH)))]
    .filter((each) => resolveAddress(each))
    .slice(0, MAX_LEADS);
  return { location, isHidden, leads };
}
