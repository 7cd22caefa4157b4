/** Every suffix that training seldom met, or never, is read as one of these two. */
export const RARE = { registry: '(rare)', host: '(rare host)' };

/** Finds `{ id, risk, sites }` for the suffix of an address, from `[suffix, risk, sites]` rows. */
export function createSuffixes(packed) {
  const known = new Map(packed.map(([suffix, risk, sites], id) => [suffix, { id, risk, sites }]));
  return ({ suffix, isTenant }) =>
    known.get(suffix) ?? known.get(isTenant ? RARE.host : RARE.registry);
}
