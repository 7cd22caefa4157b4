import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { routeForUncheckedLink } from '@/features/browser/opening';
import { retryScan } from '@/features/checks/checks.service';
import { useScan } from '@/features/checks/hooks/useScan';
import { useSession } from '@/features/session/session.store';
import { translate } from '@/i18n';
import { browserRoute } from '@/lib/navigation';
import { showToast } from '@/lib/toast';

import { cancelAutoOpen, useInterception } from '../interception';
import { useReturnToSender } from './useReturnToSender';

/** A Safe link opens by itself only as the direct answer to the tap, with its user watching. */
function useAutoOpen(scan) {
  const isFocused = useIsFocused();
  const isWanted = useSession((session) => session.user?.autoOpenSafe);
  const until = useInterception((interception) => interception.autoOpenUntil);
  const isInterrupted = Boolean(scan?.obstacle) || !isFocused;
  const isSafeInTime =
    scan?.status === 'complete' && scan.verdict === 'safe' && scan.completedAt < until;
  const idToOpen = isWanted && isSafeInTime && !isInterrupted ? scan.id : null;

  useEffect(() => {
    if (isInterrupted) cancelAutoOpen();
  }, [isInterrupted]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') cancelAutoOpen();
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!idToOpen) return;
    router.replace(browserRoute(idToOpen));
    showToast(translate('intercept.openedSafe'), 'safe');
  }, [idToOpen]);

  return Boolean(idToOpen);
}

function stageOf(scan) {
  if (scan === null) return 'gone';
  if (scan?.status === 'complete') return 'judged';
  return scan?.obstacle ? 'unchecked' : 'checking';
}

/** `stage` is 'checking', 'judged', 'unchecked', or 'gone' when there is nothing to show. */
export function useInterceptor() {
  const { scanId, link, refused } = useInterception();
  const scan = useScan(scanId);
  const isOpening = useAutoOpen(scan);
  useReturnToSender(scanId);

  if (refused) {
    // A link that does not parse has no page to open.
    const openAnyway =
      refused.error === 'too-long' && (() => router.replace(routeForUncheckedLink(link)));
    return { stage: 'unchecked', refused, openAnyway };
  }
  return {
    stage: isOpening ? 'checking' : stageOf(scan),
    scan,
    retry: scan?.status === 'failed' && (() => retryScan(scan)),
    openAnyway: () => router.replace(browserRoute(scanId)),
  };
}
