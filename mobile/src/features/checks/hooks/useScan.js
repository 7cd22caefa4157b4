import { useCallback } from 'react';

import { useUserId } from '@/features/session/session.store';
import { useStoredData } from '@/hooks/useStoredData';

import { findScan } from '../scans.repository';
import { withCachedVerdict } from '../verdict-cache';

/**
 * One of this user's scans, kept up to date: undefined while it is read, null if there is none.
 * `verdict` is set once it is complete, or while it waits with a cached one (`isFromCache`).
 */
export function useScan(id) {
  const userId = useUserId();
  const read = useCallback(async () => {
    const scan = userId && typeof id === 'string' ? await findScan(userId, id) : null;
    return { id, scan: scan && (await withCachedVerdict(scan)) };
  }, [userId, id]);

  // The last scan's verdict must never stand in for the next one's.
  const found = useStoredData(read);
  return found && found.id === id ? found.scan : undefined;
}
