import { locate, screen } from './place';
import { objectionTo } from './requests';
import { needsLookOnly } from './standing';
import { freshView } from './view';

/** All that a visit knows. It lives in memory and ends with the visit. */
export const NEW_VISIT = {
  start: null,
  chosenAuthority: null,
  checks: [],

  view: null,
  /** The committed page, and the place that the view was last allowed to go to. */
  page: null,
  heading: null,
  landingSiteId: null,
  /** The last page of each earlier view. */
  earlier: [],
  /** Whether the load under way was screened beforehand, and whether we began it. */
  wasAsked: false,
  isOwnLoad: false,
  isCovered: true,
  isLoading: false,
  progress: 0,
  canGoBack: false,
  canGoForward: false,

  /** Site ids, by what the person has answered there. */
  accepted: [],
  unlocked: [],
  warned: [],
  calledOut: [],
  declined: [],
  impostors: [],

  prompt: null,
  failure: null,
  notices: [],
  blocked: {},
  crashes: 0,
  inbox: { since: 0, count: 0 },
  ending: null,
};

function withCheck(checks, scan) {
  const requested = locate(scan.normalizedTarget);
  const check = { ...scan, requested, judged: locate(scan.finalUrl ?? '') ?? requested };
  const isKnown = checks.some(({ id }) => id === scan.id);
  return isKnown ? checks.map((old) => (old.id === scan.id ? check : old)) : [...checks, check];
}

/** Android does not ask about the first load, so it is screened before there is a view at all. */
export function opened(state, { url, scan }) {
  const start = screen(url);
  if (!start) return { failure: { kind: 'nameless' } };

  const checks = scan ? withCheck([], scan) : [];
  const visit = { start, checks, chosenAuthority: (checks[0]?.requested ?? start).authority };
  // Whoever opens a Risky result has just read its warning.
  const isForewarned = scan?.verdict === 'risky';
  const accepted = isForewarned ? [start.siteId] : [];
  const view = { id: 0, isLookOnly: isForewarned, isLive: false };

  const next = { ...state, ...visit, accepted, view };
  return { ...next, ...(objectionTo(next, start) ?? freshView(next, start, isForewarned)) };
}

// A scam can send our server one way and the phone another, so its verdict follows the person.
function cameFromRiskyLink({ checks, unlocked }, scan, place) {
  const isOpeningLink = scan.id === checks[0].id && scan.verdict === 'risky';
  return isOpeningLink && !place.isFamiliar && !unlocked.includes(place.siteId);
}

/** A check began, ended or changed. A Risky verdict locks the page that it is about. */
export function checked(state, { scan }) {
  const next = { ...state, checks: withCheck(state.checks, scan) };
  const { view, checks } = next;
  const place = state.page ?? state.heading;
  if (!place || !view.isLive || view.isLookOnly) return { checks };

  const isNews = state.checks.find(({ id }) => id === scan.id)?.verdict !== scan.verdict;
  const mustLock = needsLookOnly(next, place) || (isNews && cameFromRiskyLink(next, scan, place));
  if (!mustLock) return { checks };
  return { checks, accepted: [...state.accepted, place.siteId], ...freshView(state, place, true) };
}
