import { randomUUID } from 'expo-crypto';

import { currentUserId } from '@/features/session/session.store';

import { runScan } from './run-scan';
import { insertPendingScan, reopenScan } from './scans.repository';

/**
 * The one way into a check, whatever the source. `input` is what the engine accepted:
 * `{ type, target, raw, opens?, evidence?, otherLinks? }`.
 * Gives the scan's id as soon as the scan is stored; the verdict follows through useScan.
 */
export async function startCheck({ type, target, opens, raw, evidence, otherLinks }, source) {
  const fragmentStart = type === 'url' ? opens.indexOf('#') : -1;
  const scan = {
    id: randomUUID(),
    userId: currentUserId(),
    type,
    source,
    rawInput: raw,
    normalizedTarget: target,
    fragment: fragmentStart < 0 ? '' : opens.slice(fragmentStart),
    evidence,
    otherLinks,
    createdAt: Date.now(),
  };
  await insertPendingScan(scan);
  runScan(scan.userId, scan.id);
  return scan.id;
}

/** The message is gone by now, so what was found in it goes along again. */
export function recheckScan(scan) {
  const { normalizedTarget: target, fragment, rawInput: raw } = scan;
  return startCheck({ ...scan, target, opens: target + fragment, raw }, 'recheck');
}

export async function retryScan({ id, userId }) {
  await reopenScan(id);
  await runScan(userId, id);
}
