import { useEffect } from 'react';

import { runAccountSync } from '@/features/account/account-sync';
import { runSignOuts } from '@/features/account/leave-account';
import { runAlerts } from '@/features/alerts/run-alerts';
import { runPendingQueue } from '@/features/checks/run-scan';
import { useUserId } from '@/features/session/session.store';
import { serveShareExtension } from '@/features/share/app-handover';
import { reportError } from '@/lib/crash-reports';
import { afterWrites, scrubDeletedRows } from '@/lib/database';

const LOG_QUIET_MS = 5000;

/** So that deleted rows do not linger in the database's log, nor the next launch have to read it. */
const keepLogEmpty = () => afterWrites(() => scrubDeletedRows().catch(reportError), LOG_QUIET_MS);

/** Each starts work for one user, and gives the function that stops it. */
const JOBS = [runAlerts, runPendingQueue, runAccountSync];

export function BackgroundWork() {
  const userId = useUserId();

  useEffect(() => serveShareExtension(), []);
  useEffect(() => runSignOuts(), []);
  useEffect(() => keepLogEmpty(), []);

  useEffect(() => {
    if (!userId) return undefined;
    const stoppers = JOBS.map((start) => start(userId));
    return () => stoppers.forEach((stop) => stop());
  }, [userId]);

  return null;
}
