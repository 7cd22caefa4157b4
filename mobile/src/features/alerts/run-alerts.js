import { router } from 'expo-router';

import { currentUserId } from '@/features/session/session.store';
import { reportError } from '@/lib/crash-reports';
import { afterWrites } from '@/lib/database';
import { dismissNotification, listNotifications, onNotificationTap } from '@/lib/notifications';

import { findAlert } from './alerts.repository';
import { openAlert } from './open-alert';
import { createPollingChannel } from './push/polling-channel';
import { connectChannel } from './push/push-channel';
import { watchForRiskyScans } from './risky-alert';

async function openTapped(userId, id) {
  const alert = await findAlert(userId, id);
  if (!alert) return;
  openAlert(alert);
  if (!alert.scanId && !alert.articleUrl) router.navigate('/inbox');
}

/** Takes down the notifications whose alerts are read, deleted or someone else's. */
async function dismissStale() {
  for (const id of await listNotifications()) {
    const alert = await findAlert(currentUserId() ?? null, id);
    if (!alert || alert.read) await dismissNotification(id);
  }
}

/** Raises, receives and opens one user's alerts. Gives a way to stop. */
export function runAlerts(userId) {
  const tidy = () => dismissStale().catch(reportError);
  watchForRiskyScans();
  const stoppers = [
    connectChannel(createPollingChannel(userId), userId),
    onNotificationTap((id) => openTapped(userId, id).catch(reportError)),
    afterWrites(tidy),
  ];
  return () => {
    stoppers.forEach((stop) => stop());
    tidy();
  };
}
