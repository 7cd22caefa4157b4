import { fileKindOf } from '@engine';
import { block } from './blocking';
import { brandPosedAs } from './impostor';
import { locate } from './place';
import { looksLikeOurs, readMessage } from './read-message';
import { findingAgainst, impostorAt } from './standing';

// Long, because on a slow phone a flood is itself read slowly.
const WINDOW_MS = 5000;
const MOST_PER_WINDOW = 30;

const isWatched = (state, page) => !page.isFamiliar || Boolean(findingAgainst(state, page));

export const downloadRefused = (state, { file }) => ({
  ...block(state, fileKindOf(file.split(/[?#]/)[0]) === 'app' ? 'install' : 'download'),
  isLoading: state.page !== null && state.isLoading,
});

function pageDescribed(state, { origin, field, isFocused, names }, frameUrl) {
  const { page } = state;
  // A message can outlive its page, or arrive before the page is known.
  if (!page || locate(origin)?.origin !== page.origin || !isWatched(state, page)) return {};

  const isNamedField = field !== null && field !== 'unseen';
  const brand = page.brand ?? brandPosedAs(names, page, frameUrl);
  const asksForDetails = page.asksForDetails || isNamedField;
  const isNewImpostor = brand && asksForDetails && !impostorAt(state, page);
  const replacesFocus = isFocused && (isNamedField || !page.focusedField);
  return {
    page: { ...page, brand, asksForDetails, ...(replacesFocus && { focusedField: field }) },
    ...(isNewImpostor && { impostors: [...state.impostors, { siteId: page.siteId, brand }] }),
  };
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
  if (!state.page || state.page.focusedField) return {};
  const flood = { origin: state.page.origin, field: 'unseen', isFocused: true, names: [] };
  return pageDescribed(state, flood, url);
}
