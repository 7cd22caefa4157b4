import { defang, reasonText } from '@engine';

const DOTTED_WORD = /[^\s.]+(?:\.[^\s.]+)+/g;

/** In the current language; a reason from a newer server stays in the language it came in. */
export const reasonOf = (scan, language) =>
  reasonText(scan.reasonKey, scan.reasonValues, language) ?? scan.reason;

/** The verdict to act on. The phone's own warning counts as Risky, though it gives no badge. */
export const cautionOf = (scan) => (scan.phoneWarning ? 'risky' : scan.verdict);

export const mayHaveCheated = (scan) => ['risky', 'unknown'].includes(cautionOf(scan));

/** A link that redirects opens on the site that was judged. Older scans have no `openUrl`. */
export const addressToOpen = (scan) =>
  (scan.openUrl ?? scan.finalUrl ?? scan.normalizedTarget) + scan.fragment;

export const addressToCopy = (scan) => scan.normalizedTarget + scan.fragment;

/** A Risky address is broken up, so that nobody who gets the warning can tap it. */
export function verdictMessage(scan, t, language) {
  const disarm = (text) => (scan.verdict === 'risky' ? text.replace(DOTTED_WORD, defang) : text);
  return t('result.shareMessage', {
    verdict: t(`verdict.${scan.verdict}`),
    score: scan.phishingScore,
    address: disarm(scan.normalizedTarget),
    reason: disarm(reasonOf(scan, language)),
  });
}

/** What Result and History ask before they delete one scan. */
export const deletionQuestion = (t) => ({
  icon: 'trash-2',
  title: t('result.removeTitle'),
  body: t('result.removeBody'),
  confirmLabel: t('result.remove'),
});
