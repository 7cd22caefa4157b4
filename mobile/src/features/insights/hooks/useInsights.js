import { useIsFocused } from 'expo-router';
import { useCallback } from 'react';

import { useSyncOnFocus } from '@/features/session/hooks/useSyncOnFocus';
import { useUserId } from '@/features/session/session.store';
import { useStoredData } from '@/hooks/useStoredData';

import { readInsights } from '../insights.repository';

/** Undefined until the figures are first read. */
export function useInsights() {
  const userId = useUserId() ?? null;
  useSyncOnFocus();
  const read = useCallback(() => readInsights(userId), [userId]);
  return useStoredData(read, { isActive: useIsFocused() });
}
