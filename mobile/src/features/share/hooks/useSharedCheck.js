import { useEffect, useState } from 'react';

import { retryScan, startCheck } from '@/features/checks/checks.service';
import { useScan } from '@/features/checks/hooks/useScan';
import { examineText } from '@/features/checks/on-phone';
import { currentUserId, useUserId } from '@/features/session/session.store';

async function checkShared(text, host) {
  const input = await examineText(text, 'share');
  if (input.error) return { input };
  if (currentUserId()) return { input, scanId: await startCheck(input, 'share') };
  host.leaveForApp({ input, source: 'share' });
  return { input };
}

/** Only the links and the findings go further than this hook; the message is dropped here. */
export function useSharedCheck(text, host) {
  const isSignedIn = Boolean(useUserId());
  const [{ input, scanId, fault }, setStarted] = useState({});
  const scan = useScan(scanId);

  useEffect(() => {
    checkShared(text, host).then(setStarted, (error) => setStarted({ fault: error }));
  }, [text, host]);

  useEffect(() => {
    if (scan) host.handOverScan?.(scan);
  }, [scan, host]);

  if (fault) throw fault;
  return {
    input,
    scan,
    mustSignIn: !isSignedIn && Boolean(input?.target),
    retry: () => retryScan(scan),
    openInApp() {
      if (scanId) host.leaveForApp({ scanId });
      host.openApp();
    },
  };
}
