/** A tenant does not inherit its host's good name. */
export function sharedHost({ site: { tenant, isShortener } }) {
  if (tenant === null || isShortener) return null;
  return { signal: 'shared-host', floor: tenant.isNameless ? 40 : 0, unknown: 'shared-host' };
}
