import { useCallback } from 'react';

import { useUserId } from '@/features/session/session.store';
import { useStoredData } from '@/hooks/useStoredData';

import { findDanger } from '../on-phone';
import { findScan, listLatestScans } from '../scans.repository';
import { withCachedVerdict, withCachedVerdicts } from '../verdict-cache';

const RECENT_COUNT = 3;

async function withWhatPhoneKnows(stored) {
  const scan = await withCachedVerdict(stored);
  if (scan.verdict || !scan.obstacle) return scan;
  // The web build may lack the models. "Not checked" then stands.
  return { ...scan, phoneWarning: await findDanger(scan).catch(() => null) };
}

/**
 * One of this user's scans, kept up to date: undefined while it is read, null if there is none.
 * `verdict` is set once it is complete, or while it waits with a cached one (`isFromCache`).
 * Without either, `phoneWarning` is the phone's own judgement if that is Risky.
 */
export function useScan(id) {
  const userId = useUserId();
  const read = useCallback(async () => {
    const scan = userId && typeof id === 'string' ? await findScan(userId, id) : null;
    return { id, scan: scan && (await withWhatPhoneKnows(scan)) };
  }, [userId, id]);

  // The last scan's verdict must never stand in for the next one's.
  const found = useStoredData(read);
  return found && found.id === id ? found.scan : undefined;
}

export function useRecentScans({ isActive }) {
  const userId = useUserId();
  const read = useCallback(
    async () => withCachedVerdicts(await listLatestScans(userId ?? null, RECENT_COUNT)),
    [userId],
  );
  return useStoredData(read, { isActive });
}
