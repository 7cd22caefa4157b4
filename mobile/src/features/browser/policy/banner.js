import { impostorAt, lastCheckAskedAt, mildCheckOf, riskyCheckOf } from './standing';

function unfinishedNote(check) {
  if (!check || check.verdict || !check.obstacle) return null;
  return { key: check.obstacle === 'offline' ? 'checkWaiting' : 'checkFailed' };
}

function elsewhereNote(state, page, asked) {
  const check = asked?.verdict ? asked : state.checks.filter(({ verdict }) => verdict).pop();
  if (!check || check.judged.siteId === page.siteId) return null;
  const hasLanded = check === asked || page.siteId === state.landingSiteId;
  return { key: hasLanded ? 'landedElsewhere' : 'checkedElsewhere', checked: check.judged.name };
}

/**
 * What the banner says about the committed page: `{ kind, finding?, note?, brand? }`. The most
 * cautious thing known wins, and only a server's check of this very site gives `safe`.
 */
export function bannerFor(state) {
  const { page } = state;
  if (page.isLost) return { kind: 'unchecked' };

  const asked = lastCheckAskedAt(state, page);
  const riskyCheck = riskyCheckOf(state, page);
  if (riskyCheck) return { kind: 'risky', finding: riskyCheck };
  if (page.finding) {
    const note = unfinishedNote(asked) ?? { key: 'byAddress' };
    return { kind: 'risky', finding: page.finding, note };
  }

  const impostor = impostorAt(state, page);
  if (impostor) return { kind: 'impostor', brand: impostor.brand.name };
  if (asked && !asked.verdict && !asked.obstacle) return { kind: 'checking' };

  const check = mildCheckOf(state, page);
  if (!check) {
    return { kind: 'unchecked', note: unfinishedNote(asked) ?? elsewhereNote(state, page, asked) };
  }
  const note = check.isFromCache ? { key: 'fromCache' } : unfinishedNote(asked);
  return { kind: check.verdict, finding: check, note };
}
