import { translate } from '@/i18n';

import { showToast } from './toast';

const ACCESS = { granted: 'granted', default: 'askable', denied: 'blocked' };

const shown = new Map();
const tapListeners = new Set();

/** Undefined in a browser that has no notifications; the Inbox still fills. */
export const notificationAccess = async () => ACCESS[window.Notification?.permission];

export const askForNotifications = async () => ACCESS[await Notification.requestPermission()];

/** A page cannot open the browser's settings, so it says where they are. */
export const openNotificationSettings = () => showToast(translate('alerts.browserSettings'));

export async function showNotification({ id, title, body }) {
  if ((await notificationAccess()) !== 'granted') return;
  const notification = new Notification(title, { body, tag: id });
  notification.onclick = () => {
    window.focus();
    tapListeners.forEach((open) => open(id));
  };
  shown.set(id, notification);
}

export const listNotifications = async () => [...shown.keys()];

export async function dismissNotification(id) {
  shown.get(id)?.close();
  shown.delete(id);
}

export function onNotificationTap(open) {
  tapListeners.add(open);
  return () => tapListeners.delete(open);
}
