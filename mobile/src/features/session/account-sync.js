import { hasUnsentDeletions } from '@/features/history/deletions';
import { syncHistory } from '@/features/history/history-sync';
import { applyRetention } from '@/features/history/retention';
import { syncSettings, watchSettings } from '@/features/preferences/account-settings';
import { afterWrites } from '@/lib/database';
import { startRounds } from '@/lib/rounds';

const SYNC_EVERY_MS = 60_000;

let rounds = null;

export function syncNow() {
  rounds?.runNow();
}

/** Keeps this phone and the server in step for one user. Gives a way to stop. */
export function runAccountSync(userId) {
  // Settings come first, since another phone may have changed the retention.
  const steps = [syncSettings, applyRetention, syncHistory].map((step) => () => step(userId));
  const stoppers = [
    watchSettings(userId, syncNow),
    afterWrites(async () => (await hasUnsentDeletions(userId)) && syncNow()),
  ];
  rounds = startRounds(steps, SYNC_EVERY_MS);
  stoppers.push(rounds.stop);
  return () => stoppers.forEach((stop) => stop());
}
