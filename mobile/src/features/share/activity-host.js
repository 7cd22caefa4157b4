import { createURL } from 'expo-linking';
import { BackHandler, Linking } from 'react-native';

import { watchForRiskyScans } from '@/features/alerts/risky-alert';
import { RECOVERY_ACTIONS } from '@/features/checks/recovery';
import { keepArrival } from '@/features/incoming/arrival.store';

/** Android: the sheet is an activity of the app's own process, so it uses the app's stores. */
export const activityHost = {
  prepare: watchForRiskyScans,
  leaveForApp: keepArrival,
  recoveryActions: RECOVERY_ACTIONS,
  // The address only brings the app forward. The system then ends the sheet's activity.
  openApp: () => Linking.openURL(createURL('/')),
  close: () => BackHandler.exitApp(),
};
