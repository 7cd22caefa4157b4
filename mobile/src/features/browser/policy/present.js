import { bannerFor, checkAskedAt, isUnderWay } from './banner';
import { isAwaitingCommit } from './commits';
import { canRetry } from './controls';
import { currentPrompt, realSiteIn } from './prompts';
import { askingPlace, findingAt, trustIn } from './trust';
import { stepsBehind } from './view';

const FITS_ON_A_LINE = 24;
// Another browser would only finish what these set out to do.
const NEVER_ELSEWHERE = ['install', 'risky', 'dialCode', 'deviceLink'];
const NEEDS_TRUST = ['dialog', 'files', 'download'];

/** The address bar's text. Only `prefix` is ever cut, and from the front: `domain` stays whole. */
export function shownAddress({ address, name }) {
  const labels = name.split('.');
  const domainStart = labels.length - address.domain.split('.').length;
  const domain = labels.slice(domainStart).join('.');
  const prefix = [...name.slice(0, name.length - domain.length)];
  const room = Math.max(FITS_ON_A_LINE - domain.length, 2);
  return {
    prefix: prefix.length > room ? `…${prefix.slice(1 - room).join('')}` : prefix.join(''),
    domain: address.port ? `${domain}:${address.port}` : domain,
    isSecure: address.scheme === 'https',
  };
}

/** A way out to the system browser, which warns first unless `trust` is 'trusted'. */
const exitTo = (state, place) => ({ url: place.url, trust: trustIn(state, place) });

function failureOf(state) {
  const { page, isLoading, prompt, start } = state;
  const isEmpty = !page && !isLoading && !prompt && !state.isUnnamed;
  const failure = state.failure ?? (isEmpty ? { kind: 'empty', place: start } : null);
  if (!failure) return null;

  const { kind, place, file } = failure;
  const target = kind === 'install' ? null : (file ?? place ?? askingPlace(state));
  const exit = target && exitTo(state, target);
  // A site that cannot prove who it is does not get the trust that its name would earn.
  if (kind === 'certificate' && exit.trust === 'trusted') exit.trust = 'unproven';
  return { kind, site: (file ?? place)?.name, canRetry: canRetry(failure), exit };
}

function noticeExit(state) {
  const { notices, page } = state;
  if (!page || notices.length === 0 || trustIn(state, page) === 'risky') return null;
  if (notices.some(({ what, prompt }) => prompt || NEVER_ELSEWHERE.includes(what))) return null;
  return exitTo(state, notices.at(-1).place ?? page);
}

/** Whether a Safe check of this page would let it do what it was just refused. */
function wouldCheckHelp(state, banner) {
  const isUnproven = banner?.kind === 'unchecked' && trustIn(state, state.page) === 'unproven';
  return isUnproven && state.notices.some(({ what }) => NEEDS_TRUST.includes(what));
}

function promptOf(state) {
  const prompt = currentPrompt(state);
  return prompt?.kind === 'signIn' ? { ...prompt, exit: exitTo(state, prompt.from) } : prompt;
}

/** What the screen draws. The address and banner are there only while their page is in sight. */
export function present(state) {
  const { view, page, isCovered, isUnnamed } = state;
  const failure = failureOf(state);
  const isShowing = Boolean(view?.isLive && (page || isUnnamed) && !isCovered && !failure);
  const isNamed = isShowing && !isUnnamed;
  const isKnown = isNamed && !page.isLost;
  const banner = isNamed ? bannerFor(state) : null;
  return {
    view: view?.isLive ? view : null,
    isShowing,
    isAwaitingCommit: !isUnnamed && isAwaitingCommit(state),
    address: isKnown ? shownAddress(page) : null,
    url: isKnown ? page.url : null,
    banner,
    isChecking: isKnown && isUnderWay(checkAskedAt(state, page)),
    evidence: isKnown ? findingAt(state, page)?.judgement.evidence : undefined,
    realSite: realSiteIn(state)?.name,
    exit: failure ? failure.exit : state.start && exitTo(state, askingPlace(state)),
    failure,
    prompt: promptOf(state),
    notices: state.notices,
    noticeExit: noticeExit(state),
    wouldCheckHelp: wouldCheckHelp(state, banner),
    isLoading: state.isLoading,
    progress: state.progress,
    canGoBack: state.canGoBack || stepsBehind(state).length > 0 || Boolean(state.failure && page),
    canGoForward: state.canGoForward,
    hasTyped: state.hasTyped,
    blocked: state.blocked,
    warnings: state.warnings,
    ending: state.ending,
  };
}
