import { useFocusEffect } from 'expo-router';

import { syncNow } from '../account-sync';

/** For a screen that shows what other phones can change. */
export const useSyncOnFocus = () => useFocusEffect(syncNow);
