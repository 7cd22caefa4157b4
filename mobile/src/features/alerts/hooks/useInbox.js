import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback } from 'react';

import { useUserId, wantSync } from '@/features/session/session.store';
import { useStoredData } from '@/hooks/useStoredData';

import { hasUnreadAlerts, listAlerts } from '../alerts.repository';
import { openAlert } from '../open-alert';
import { useNotificationAccess } from './useNotificationAccess';

/** `alerts` is undefined until they are first read. */
export function useInbox() {
  const userId = useUserId() ?? null;
  useFocusEffect(wantSync);
  const read = useCallback(() => listAlerts(userId), [userId]);
  const alerts = useStoredData(read, { isActive: useIsFocused() });
  return { alerts, access: useNotificationAccess(), open: openAlert };
}

export function useHasUnreadAlerts() {
  const userId = useUserId() ?? null;
  const read = useCallback(() => hasUnreadAlerts(userId), [userId]);
  return useStoredData(read, { isActive: useIsFocused() }) ?? false;
}
