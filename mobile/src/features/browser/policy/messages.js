// What the page script tells the app. Any frame can forge it, so a message only ever adds caution.
import { fileKindOf, SECRET_KINDS, wholeSummary } from '@engine';

import { LONGEST_MESSAGE } from '../page-script/limits';
import { block } from './blocking';
import { pageDrawn } from './drawn-page';
import { personTyped, secretFocused } from './findings';
import { refuseFile } from './page-questions';
import { locate } from './place';

const PREFIX = '{"guard":';
const ATTEMPTS = ['camera', 'microphone', 'location', 'files', 'fullScreen', 'print', 'app'];
const FOCUSED_KINDS = [...SECRET_KINDS, 'unseen'];
// Long, because on a slow phone a flood is itself read slowly.
const WINDOW_MS = 5000;
const MOST_PER_WINDOW = 30;

const isText = (value) => typeof value === 'string';

/** Cheap enough to run on a flood. Pages post messages of their own to any app that hosts them. */
const looksLikeOurs = (data) =>
  isText(data) && data.length <= LONGEST_MESSAGE && data.startsWith(PREFIX);

function parse(data) {
  try {
    return JSON.parse(data);
  } catch {
    return {};
  }
}

/** A message can outlive its page, or arrive before the page is known. */
const isAboutPage = ({ page }, origin) =>
  page !== null && isText(origin) && locate(origin)?.origin === page.origin;

function heed(state, { guard, what, file, origin, kind, page, isFramed }, senderUrl) {
  if (guard === 'blocked' && ATTEMPTS.includes(what)) return block(state, what);
  if (guard === 'download' && isText(file)) {
    return refuseFile(state, fileKindOf(file.split(/[?#]/)[0]) ? 'install' : 'download');
  }
  if (guard === 'typed') return personTyped(state);
  if (!isAboutPage(state, origin)) return {};
  if (guard === 'secret' && FOCUSED_KINDS.includes(kind)) return secretFocused(state, kind);
  if (guard !== 'page' || !page) return {};
  return pageDrawn(state, { summary: wholeSummary(page), senderUrl, isFramed });
}

export function messageReceived(state, { data, url, at }) {
  if (!looksLikeOurs(data)) return {};

  const isNewWindow = Math.abs(at - state.inbox.since) >= WINDOW_MS;
  const inbox = isNewWindow
    ? { since: at, count: 1 }
    : { ...state.inbox, count: state.inbox.count + 1 };
  if (inbox.count <= MOST_PER_WINDOW) return { inbox, ...heed(state, parse(data), url) };

  // A flood could drown the one message that matters, so it earns the warning itself.
  return state.page ? secretFocused(state, 'unseen') : {};
}
