import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useEffect } from 'react';

const FEEDBACK = {
  safe: NotificationFeedbackType.Success,
  unknown: NotificationFeedbackType.Warning,
  risky: NotificationFeedbackType.Error,
};
const FRESH_MS = 2000;

/** Each verdict has its own feel as it arrives. An old one opened from History stays still. */
export function useVerdictHaptics({ verdict, completedAt }) {
  useEffect(() => {
    if (verdict && Date.now() - completedAt < FRESH_MS) notificationAsync(FEEDBACK[verdict]);
  }, [verdict, completedAt]);
}
