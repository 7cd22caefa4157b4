import { TENANCY } from '../../sites/shared-hosts.js';

const BOUNDS = {
  [TENANCY.named]: { floor: 0 },
  [TENANCY.file]: { floor: 40 },
  [TENANCY.everyday]: { floor: 40, modelCeiling: 60 },
};

/** A tenant does not inherit its host's good name. */
export function sharedHost({ site: { tenant, isShortener } }) {
  if (tenant === null || isShortener) return null;
  return { signal: 'shared-host', unknown: 'shared-host', ...BOUNDS[tenant.kind] };
}
