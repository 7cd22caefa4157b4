import { readInput } from '@engine';
import { useEffect, useMemo, useState } from 'react';

import { retryScan, startCheck } from '@/features/checks/checks.service';
import { useScan } from '@/features/checks/hooks/useScan';
import { currentUserId, useUserId } from '@/features/session/session.store';

/** Only the link goes further than this hook; the message around it is dropped here. */
export function useSharedCheck(text, host) {
  const input = useMemo(() => readInput(text, 'share'), [text]);
  const isSignedIn = Boolean(useUserId());
  const [started, setStarted] = useState({});
  const scan = useScan(started.scanId);

  useEffect(() => {
    if (input.error) return;
    if (!currentUserId()) {
      host.leaveForApp({ link: input.opens ?? input.target, source: 'share' });
      return;
    }
    startCheck(input, 'share').then(
      (scanId) => setStarted({ scanId }),
      (error) => setStarted({ error }),
    );
  }, [input, host]);

  useEffect(() => {
    if (scan) host.handOverScan?.(scan);
  }, [scan, host]);

  if (started.error) throw started.error;
  return {
    input,
    isSignedIn,
    scan,
    retry: () => retryScan(scan),
    openInApp() {
      if (started.scanId) host.leaveForApp({ scanId: started.scanId });
      host.openApp();
    },
  };
}
