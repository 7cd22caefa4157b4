import { randomUUID } from 'expo-crypto';

import { currentUserId } from '@/features/session/session.store';

import { runScan } from './run-scan';
import { insertPendingScan, reopenScan } from './scans.repository';

/**
 * The one way into a check, whatever the source. `input` is what the engine's readInput accepted.
 * Gives the scan's id as soon as the scan is stored; the verdict follows through useScan.
 */
export async function startCheck({ type, target, opens, raw }, source) {
  const fragmentStart = type === 'url' ? opens.indexOf('#') : -1;
  const scan = {
    id: randomUUID(),
    userId: currentUserId(),
    type,
    source,
    rawInput: raw,
    normalizedTarget: target,
    fragment: fragmentStart < 0 ? '' : opens.slice(fragmentStart),
    createdAt: Date.now(),
  };
  await insertPendingScan(scan);
  runScan(scan.userId, scan.id);
  return scan.id;
}

export function recheckScan({ type, normalizedTarget, fragment, rawInput }) {
  const opens = normalizedTarget + fragment;
  return startCheck({ type, target: normalizedTarget, opens, raw: rawInput }, 'recheck');
}

export async function retryScan({ id, userId }) {
  await reopenScan(id);
  await runScan(userId, id);
}
