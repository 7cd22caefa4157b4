import { randomUUID } from 'expo-crypto';

import { currentUserId } from '@/features/session/session.store';

import { runScan } from './run-scan';
import { insertPendingScan, reopenScan } from './scans.repository';

/**
 * The one way into a check, whatever the source. `input` is what the engine's readInput accepted.
 * Gives the scan's id as soon as the scan is stored; the verdict follows through useScan.
 * `id` and `createdAt` are for a scan that began elsewhere, in the share extension.
 */
export async function startCheck(
  input,
  source,
  { id = randomUUID(), createdAt = Date.now() } = {},
) {
  const { type, target, opens, raw } = input;
  const fragmentStart = type === 'url' ? opens.indexOf('#') : -1;
  const scan = {
    id,
    userId: currentUserId(),
    type,
    source,
    rawInput: raw,
    normalizedTarget: target,
    fragment: fragmentStart < 0 ? '' : opens.slice(fragmentStart),
    createdAt,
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
