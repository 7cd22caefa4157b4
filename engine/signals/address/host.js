import { isPrivateAddress } from '../../facts/private-address.js';
import { TENANCY } from '../../facts/shared-hosts.js';

/** A number in place of a name. A router's or an office's own address is beyond the model. */
export function ipHost({ address }) {
  if (isPrivateAddress(address)) {
    return { signal: 'private-address', floor: 45, modelCeiling: 45, unknown: 'private-address' };
  }
  if (!address.isIp) return null;
  return { signal: 'ip-address-host', floor: 60, unknown: 'ip-address', risky: 'risky-ip-address' };
}

/** A mistyped or cut-off link. Nobody can own it, so nothing can be known of it. */
export function noSuchEnding({ address }) {
  if (address.isIp || address.isKnownSuffix || isPrivateAddress(address)) return null;
  return { signal: 'no-such-ending', floor: 45, modelCeiling: 60, unknown: 'no-such-ending' };
}

const BOUNDS = {
  [TENANCY.named]: { floor: 0 },
  [TENANCY.file]: { floor: 40 },
  [TENANCY.everyday]: { floor: 40, modelCeiling: 60 },
  [TENANCY.chat]: { floor: 40, modelCeiling: 60, signal: 'opens-chat', unknown: 'opens-chat' },
};

/** A tenant does not inherit its host's good name. */
export function sharedHost({ site: { tenant, isShortener } }) {
  if (tenant === null || isShortener) return null;
  return { signal: 'shared-host', unknown: 'shared-host', ...BOUNDS[tenant.kind] };
}

/** The letters of a short link say nothing of where it leads, so they cannot make it Risky. */
export function shortened({ site }) {
  if (!site.isShortener) return null;
  return { signal: 'shortened-link', floor: 50, modelCeiling: 60, unknown: 'hidden-destination' };
}

export function unconfirmedOwner({ site }) {
  if (!site.isUnconfirmed || site.isShortener) return null;
  return { signal: 'unconfirmed-owner', floor: 45, modelCeiling: 60, unknown: 'unconfirmed-owner' };
}

/** The model never sees the scheme, which in its data only tells how a row was collected. */
export function noTls({ address }) {
  return address.scheme === 'http' ? { signal: 'no-tls', floor: 0, points: 3 } : null;
}
