import { fileKindOf } from '@engine';
import { block } from './blocking';
import { pageJudged, secretFocused } from './findings';
import { brandPosedAs } from './impostor';
import { refuseFile } from './page-questions';
import { locate } from './place';
import { looksLikeOurs, readMessage } from './read-message';

// Long, because on a slow phone a flood is itself read slowly.
const WINDOW_MS = 5000;
const MOST_PER_WINDOW = 30;

const downloadRefused = (state, { file }) =>
  refuseFile(state, fileKindOf(file.split(/[?#]/)[0]) ? 'install' : 'download');

const impostorJudgement = ({ name, domains }, page) => ({
  verdict: 'risky',
  phishingScore: 85,
  reasonKey: 'brand-password-form',
  reasonValues: { brand: name, realAddress: domains[0], site: page.name },
});

function pageDescribed(state, { origin, field, isFocused, names }, frameUrl) {
  const { page } = state;
  // A message can outlive its page, or arrive before the page is known.
  if (!page || locate(origin)?.origin !== page.origin || field === null) return {};
  const brand = !page.isFamiliar && field !== 'unseen' && brandPosedAs(names, page, frameUrl);
  const judged = brand ? pageJudged(state, impostorJudgement(brand, page)) : {};
  return { ...(isFocused && secretFocused(state, field)), ...judged };
}

function heed(state, message, frameUrl) {
  if (message?.guard === 'blocked') return block(state, message.what);
  if (message?.guard === 'download') return downloadRefused(state, message);
  return message ? pageDescribed(state, message, frameUrl) : {};
}

/** Nothing here can lower caution: a message only ever adds a notice or a warning. */
export function messageReceived(state, { data, url, at }) {
  if (!looksLikeOurs(data)) return {};

  const isNewWindow = Math.abs(at - state.inbox.since) >= WINDOW_MS;
  const inbox = isNewWindow
    ? { since: at, count: 1 }
    : { ...state.inbox, count: state.inbox.count + 1 };
  if (inbox.count <= MOST_PER_WINDOW) return { inbox, ...heed(state, readMessage(data), url) };

  // A flood could drown the one message that matters, so it earns the warning itself.
  if (!state.page || state.page.focusedSecret) return {};
  const flood = { origin: state.page.origin, field: 'unseen', isFocused: true, names: [] };
  return pageDescribed(state, flood, url);
}
