/**
 * Something that the server saw. Its score is a floor. `isWarningSign` marks what points to a scam,
 * as against what only kept us from deciding: two warning signs together are Risky.
 */
export function finding(reasonKey, score, reasonValues, options = {}) {
  const { signal = reasonKey, isWarningSign = false } = options;
  return { reasonKey, score, reasonValues, signal, isWarningSign };
}
