import { hasUnsentDeletions } from '@/features/history/deletions';
import { syncHistory } from '@/features/history/history-sync';
import { applyRetention } from '@/features/history/retention';
import { onSyncWanted } from '@/features/session/session.store';
import { afterWrites } from '@/lib/database';
import { repeatWhileOpen } from '@/lib/repeat-while-open';

import { syncSettings, watchSettings } from './account-settings';

const SYNC_EVERY_MS = 60_000;

/** Keeps this phone and the server in step for one user. Gives a way to stop. */
export function runAccountSync(userId) {
  // Settings come first, since another phone may have changed the retention.
  const steps = [syncSettings, applyRetention, syncHistory].map((step) => () => step(userId));
  const { runNow, stop: stopSyncing } = repeatWhileOpen(steps, SYNC_EVERY_MS);
  const stoppers = [
    stopSyncing,
    onSyncWanted(runNow),
    watchSettings(userId, runNow),
    afterWrites(async () => (await hasUnsentDeletions(userId)) && runNow()),
  ];
  return () => stoppers.forEach((stop) => stop());
}
