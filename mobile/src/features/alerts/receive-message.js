import { parseAddress } from '@engine';
import { millisecondsInWeek } from 'date-fns/constants';
import { randomUUID } from 'expo-crypto';

import { useSession } from '@/features/session/session.store';
import { translate } from '@/i18n';
import { showNotification } from '@/lib/notifications';

import { addAlert } from './alerts.repository';

/** For each kind of alert, the user's setting that turns it on. */
export const ALERT_SETTINGS = {
  suspicious_link: 'notifySuspicious',
  security_update: 'notifyUpdates',
};

/** Puts a PushChannel's message in the Inbox and shows it, once, if the user wants its kind. */
export async function receiveMessage(userId, message) {
  const { kind, title, body, scanId = null, articleUrl, sentAt = Date.now() } = message;
  if (!useSession.getState().user?.[ALERT_SETTINGS[kind]]) return;

  const id = scanId ?? message.id ?? randomUUID();
  const isNew = await addAlert({
    userId,
    id,
    kind,
    title,
    body,
    scanId,
    articleUrl: articleUrl && parseAddress(articleUrl) ? articleUrl : null,
    receivedAt: sentAt,
  });
  // A new phone gets every update since the account was made, and must not ring for each.
  if (!isNew || Date.now() - sentAt > millisecondsInWeek) return;
  const channel = { id: kind, name: translate(`settings.${ALERT_SETTINGS[kind]}.title`) };
  await showNotification({ id, title, body, channel });
}
