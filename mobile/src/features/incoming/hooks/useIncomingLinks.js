import { useSegments } from 'expo-router';
import { useEffect } from 'react';

import { useUserId } from '@/features/session/session.store';
import { translate } from '@/i18n';
import { reportError } from '@/lib/crash-reports';
import { showErrorToast } from '@/lib/toast';

import { takeArrival, useArrival } from '../arrival.store';
import { showArrival } from '../interception';

// These routes are about to redirect, and would replace whatever had been put on top of them.
const ON_THE_WAY_IN = [undefined, '(guest)', 'signed-in', '+not-found'];

/** Shows what was tapped or shared in another app, as soon as someone is signed in. */
export function useIncomingLinks() {
  const isSignedIn = Boolean(useUserId());
  const hasLanded = !ON_THE_WAY_IN.includes(useSegments()[0]);
  const waiting = useArrival((state) => state.arrival);

  useEffect(() => {
    const arrival = waiting && isSignedIn && hasLanded && takeArrival();
    if (!arrival) return;
    showArrival(arrival).catch((error) => {
      reportError(error);
      showErrorToast(translate('common.saveFailed'));
    });
  }, [waiting, isSignedIn, hasLanded]);
}
