import { RISKY_FROM, UNKNOWN_FROM } from '../verdict.js';

/** Maps a margin to 0–100, so that the two thresholds fall on the edges of the verdict bands. */
export function scoreFor(margin, { unknownFrom, riskyFrom }) {
  const band = riskyFrom - unknownFrom;
  if (margin < unknownFrom) {
    return Math.max(0, UNKNOWN_FROM + Math.floor((UNKNOWN_FROM * (margin - unknownFrom)) / band));
  }
  const rise = Math.floor(((RISKY_FROM - UNKNOWN_FROM) * (margin - unknownFrom)) / band);
  return Math.min(100, UNKNOWN_FROM + rise);
}
