/** The letters of a short link say nothing of where it leads, so they cannot make it Risky. */
export function shortened({ site }) {
  if (!site.isShortener) return null;
  return { signal: 'shortened-link', floor: 50, modelCeiling: 60, unknown: 'hidden-destination' };
}
