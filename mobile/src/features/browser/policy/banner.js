import {
  checkOfPage,
  checksOfSite,
  findingAt,
  inheritedRiskOf,
  isSiteFoundSafe,
  isSuspect,
  riskOf,
} from './trust';

/** The last check that was asked for this page: of its own address, or of the link that led to it. */
export function checkAskedAt({ checks, landing }, page) {
  const isAsked = ({ requested, isOfLink }) =>
    requested.href === page.href || (isOfLink && landing.href === page.href);
  return checks.filter(isAsked).pop();
}

export const isUnderWay = (check) => Boolean(check) && !check.verdict && !check.obstacle;

function unfinishedNote(check) {
  if (!check || check.verdict || !check.obstacle) return null;
  return { key: check.obstacle === 'offline' ? 'checkWaiting' : 'checkFailed' };
}

function elsewhereNote(state, page, asked) {
  if (asked?.verdict && asked.judged.siteId !== page.siteId) {
    return { key: 'landedElsewhere', checked: asked.judged.name };
  }
  if (checksOfSite(state, page).length > 0) return { key: 'checkedAnotherPage' };
  const last = state.checks.filter(({ verdict }) => verdict).pop();
  return last ? { key: 'checkedElsewhere', checked: last.judged.name } : null;
}

function cautionFor(state, page, note) {
  const risk = riskOf(state, page);
  if (risk) {
    const byAddress = risk === page.judgement ? { key: 'byAddress' } : null;
    return { kind: 'risky', judgement: risk, note: note ?? byAddress };
  }
  const inherited = inheritedRiskOf(state, page);
  if (inherited) return { kind: 'ledHere', judgement: inherited, note };
  if (!isSuspect(state, page)) return null;
  const judgement = findingAt(state, page)?.judgement;
  return { kind: 'suspect', judgement, note: note ?? { key: judgement ? 'found' : 'foundNearby' } };
}

/**
 * What the banner says about the committed page: `{ kind, judgement?, note? }`. The most cautious
 * thing known wins. Green takes a server's check: of this page, or of a familiar site.
 */
export function bannerFor(state) {
  const { page } = state;
  if (page.isLost) return { kind: 'unchecked' };

  const asked = checkAskedAt(state, page);
  const note = unfinishedNote(asked);
  const caution = cautionFor(state, page, note);
  if (caution) return caution;
  if (isUnderWay(asked)) return { kind: 'checking' };

  const check = checkOfPage(state, page);
  if (check) {
    const cacheNote = check.isFromCache ? { key: 'fromCache' } : note;
    return { kind: check.verdict, judgement: check, note: cacheNote };
  }
  const sharesGreen = page.isFamiliar && page.judgement.verdict === 'safe';
  if (sharesGreen && isSiteFoundSafe(state, page)) {
    return { kind: 'safe', judgement: page.judgement, note };
  }
  return { kind: 'unchecked', note: note ?? elsewhereNote(state, page, asked) };
}
