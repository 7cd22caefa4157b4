import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback } from 'react';

import { useHistoryLoad } from '@/features/history/hooks/useHistoryLoad';
import { useUserId, wantSync } from '@/features/session/session.store';
import { useStoredData } from '@/hooks/useStoredData';

import { readInsights } from '../insights.repository';

/** `insights` is undefined until the figures are first read. `load` is useHistoryLoad's. */
export function useInsights() {
  const userId = useUserId() ?? null;
  const load = useHistoryLoad();
  useFocusEffect(wantSync);
  const read = useCallback(() => readInsights(userId), [userId]);
  const isSettled = load === 'whole' || load === 'failed';
  const insights = useStoredData(read, { isActive: useIsFocused() && isSettled });
  return { load, insights: isSettled ? insights : undefined };
}
