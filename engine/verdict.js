export const VERDICTS = ['safe', 'unknown', 'risky'];
export const UNKNOWN_FROM = 30;
export const RISKY_FROM = 70;

/** Only the score decides a verdict, so a gauge and a badge can never disagree. */
export function verdictFor(phishingScore) {
  if (phishingScore >= RISKY_FROM) return 'risky';
  // Written this way round so that a missing or broken score is never Safe.
  return Number.isFinite(phishingScore) && phishingScore < UNKNOWN_FROM ? 'safe' : 'unknown';
}
