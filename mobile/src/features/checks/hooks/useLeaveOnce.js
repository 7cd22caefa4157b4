import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { translate } from '@/i18n';
import { showErrorToast } from '@/lib/toast';

/**
 * Gives `leave(action)`, for an action that ends on another screen. Until this one is shown again
 * further taps do nothing, so that a double tap makes one check.
 */
export function useLeaveOnce() {
  const isLeaving = useRef(false);
  useFocusEffect(
    useCallback(() => {
      isLeaving.current = false;
    }, []),
  );

  return async function leave(action) {
    if (isLeaving.current) return;
    isLeaving.current = true;
    try {
      await action();
    } catch {
      isLeaving.current = false;
      showErrorToast(translate('common.saveFailed'));
    }
  };
}
