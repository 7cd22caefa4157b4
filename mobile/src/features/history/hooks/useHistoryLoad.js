import { useIsFocused } from 'expo-router';
import { useCallback } from 'react';

import { useUserId, wantSync } from '@/features/session/session.store';
import { useStoredData } from '@/hooks/useStoredData';

import { hasWholeFeed } from '../feed';
import { useFailedSync } from '../history-sync';

/**
 * Whether the phone has the account's history: `whole`, or else `loading` or `failed`. Undefined
 * until that is read.
 */
export function useHistoryLoad() {
  const userId = useUserId() ?? null;
  const read = useCallback(() => hasWholeFeed(userId), [userId]);
  const isWhole = useStoredData(read, { isActive: useIsFocused() });
  const hasFailed = useFailedSync((failedFor) => failedFor !== null && failedFor === userId);
  if (isWhole === undefined) return undefined;
  if (isWhole) return 'whole';
  return hasFailed ? 'failed' : 'loading';
}

export function retryHistoryLoad() {
  useFailedSync.setState(null, true);
  wantSync();
}
