import { useIsFocused } from 'expo-router';
import { useCallback } from 'react';

import { useUserId } from '@/features/session/session.store';
import { useStoredData } from '@/hooks/useStoredData';

import { listLatestScans } from '../scans.repository';
import { withCachedVerdicts } from '../verdict-cache';

const RECENT_COUNT = 3;

export function useRecentScans() {
  const userId = useUserId();
  const read = useCallback(
    () => listLatestScans(userId ?? null, RECENT_COUNT).then(withCachedVerdicts),
    [userId],
  );
  return useStoredData(read, { isActive: useIsFocused() });
}
