import { useEffect } from 'react';

import { runAccountSync } from '@/features/account/account-sync';
import { runSignOuts } from '@/features/account/leave-account';
import { runAlerts } from '@/features/alerts/run-alerts';
import { runPendingQueue } from '@/features/checks/run-scan';
import { useUserId } from '@/features/session/session.store';
import { serveShareExtension } from '@/features/share/app-handover';

/** Each starts work for one user, and gives the function that stops it. */
const JOBS = [runAlerts, runPendingQueue, runAccountSync];

export function BackgroundWork() {
  const userId = useUserId();

  useEffect(() => serveShareExtension(), []);
  useEffect(() => runSignOuts(), []);

  useEffect(() => {
    if (!userId) return undefined;
    const stoppers = JOBS.map((start) => start(userId));
    return () => stoppers.forEach((stop) => stop());
  }, [userId]);

  return null;
}
