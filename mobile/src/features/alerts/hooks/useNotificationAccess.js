import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useSession } from '@/features/session/session.store';
import { whenBackInTouch } from '@/lib/connection';
import { reportError } from '@/lib/crash-reports';
import {
  askForNotifications,
  notificationAccess,
  openNotificationSettings,
} from '@/lib/notifications';

import { ALERT_SETTINGS } from '../receive-message';

/**
 * The phone's permission to notify. It is asked for only where the user is looking at alerts, never
 * on top of a verdict. `isMissing` while they want alerts that the phone would not show.
 */
export function useNotificationAccess() {
  const [access, setAccess] = useState();
  const isWanted = useSession(({ user }) =>
    Object.values(ALERT_SETTINGS).some((setting) => user?.[setting]),
  );

  useFocusEffect(
    useCallback(() => {
      const look = () => notificationAccess().then(setAccess, reportError);
      look();
      return whenBackInTouch(look);
    }, []),
  );

  const ask = () => access === 'askable' && askForNotifications().then(setAccess, reportError);

  return {
    isMissing: isWanted && (access === 'askable' || access === 'blocked'),
    ask,
    allow: access === 'blocked' ? openNotificationSettings : ask,
  };
}
