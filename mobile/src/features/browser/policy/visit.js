import { addressAsSent } from './sign-in';
import { locate, screen } from './place';
import { ASKS_PER_TOUCH } from './page-questions';
import { objectionTo } from './requests';
import { isUnlocked, reasonToLock } from './trust';
import { freshView } from './view';

/** All that a visit knows. It lives in memory and ends with the visit. */
export const NEW_VISIT = {
  /** The first place loaded, and the link as the person got it, before any redirect. */
  start: null,
  link: null,
  chosenAuthority: null,
  checks: [],
  findings: [],

  view: null,
  lockedFor: null,
  /** The committed page, the place that the view was last allowed to go to, and the first page. */
  page: null,
  destination: null,
  landing: null,
  trail: [],
  /** Whether the load under way was screened beforehand, and whether it is a step back. */
  wasAsked: false,
  isGoingBack: false,
  isCovered: true,
  /** The cover was lifted from something that never gave its address. */
  isUnnamed: false,
  isLoading: false,
  progress: 0,
  canGoBack: false,
  canGoForward: false,

  /** What the person has done: on this page, and in the whole visit. */
  wasTouched: false,
  hasTouched: false,
  hasTyped: false,
  asksLeft: ASKS_PER_TOUCH,

  /** What the person has answered. `lookedAt` and `declined` hold site ids. */
  lookedAt: [],
  declined: [],
  unlocked: [],
  allowedSecrets: [],
  signsInHere: false,

  prompt: null,
  failure: null,
  notices: [],
  blocked: {},
  warnings: [],
  crashes: 0,
  inbox: { since: 0, count: 0 },
  ending: null,
};

/** `pages` are the addresses that a verdict is about: those of its hops on the site that it judged. */
function checkFrom(scan) {
  const requested = locate(scan.normalizedTarget);
  const judged = locate(scan.finalUrl ?? '') ?? requested;
  const pages = [requested, locate(scan.openUrl ?? ''), judged]
    .filter((place) => place?.siteId === judged.siteId)
    .map(({ href }) => href);
  return { ...scan, requested, judged, pages };
}

/** Android does not ask about the first load, so it is screened before there is a view at all. */
export function opened(state, { url, scan }) {
  const start = screen(url);
  if (!start) return { failure: { kind: 'nameless' } };

  const check = scan && checkFrom(scan);
  // Whoever opens a Risky result has just read its warning.
  const lockedFor = scan?.verdict === 'risky' ? check : null;
  const next = {
    ...state,
    start,
    link: (scan && screen(addressAsSent(scan))) || start,
    chosenAuthority: (check?.requested ?? start).authority,
    checks: check ? [{ ...check, isOfLink: true }] : [],
    lookedAt: lockedFor ? [start.siteId] : [],
    view: { id: 0, isLookOnly: lockedFor !== null, isLive: false },
    lockedFor,
  };
  return { ...next, ...(objectionTo(next, start) ?? freshView(next, start, lockedFor)) };
}

// A scam can send our server one way and the phone another, so its verdict follows the person.
function riskOfLink(state, check, place) {
  const isFollowed = check.isOfLink && !place.isFamiliar && !isUnlocked(state, place);
  return isFollowed && check.verdict === 'risky' ? check : null;
}

/** A check began, ended or changed. A Risky verdict locks the page that it is about. */
export function checked(state, { scan }) {
  const old = state.checks.find(({ id }) => id === scan.id);
  const check = { ...checkFrom(scan), isOfLink: old?.isOfLink };
  const checks = old
    ? state.checks.map((one) => (one === old ? check : one))
    : [...state.checks, check];
  const place = state.page ?? state.destination;
  if (!place || !state.view.isLive || state.view.isLookOnly) return { checks };

  const isNews = old?.verdict !== check.verdict;
  const lockedFor =
    reasonToLock({ ...state, checks }, place) ?? (isNews ? riskOfLink(state, check, place) : null);
  if (!lockedFor) return { checks };
  const lookedAt = [...state.lookedAt, place.siteId];
  return { checks, lookedAt, ...freshView(state, place, lockedFor) };
}
