import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { reportError } from './crash-reports';

// Without a handler, nothing is shown while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function accessFrom({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

/** 'granted', 'askable', or 'blocked' when only the phone's settings can change it. */
export const notificationAccess = async () => accessFrom(await Notifications.getPermissionsAsync());

export const askForNotifications = async () =>
  accessFrom(await Notifications.requestPermissionsAsync());

export const openNotificationSettings = () => Linking.openSettings();

/** Shows nothing without permission. `channel` is `{ id, name }`, for Android's settings. */
export async function showNotification({ id, title, body, channel }) {
  if ((await notificationAccess()) !== 'granted') return;
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(channel.id, {
      name: channel.name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger: { channelId: channel.id },
  });
}

/** The ids of the notifications on show. */
export async function listNotifications() {
  const shown = await Notifications.getPresentedNotificationsAsync();
  return shown.map(({ request }) => request.identifier);
}

export const dismissNotification = (id) => Notifications.dismissNotificationAsync(id);

/** Gives `open` the id of each tapped notification, even one that started the app. */
export function onNotificationTap(open) {
  function take(response) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    open(response.notification.request.identifier);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(take);
  // A fault in reading an old tap must not keep the app from starting.
  Promise.resolve().then(Notifications.getLastNotificationResponse).then(take).catch(reportError);
  return () => subscription.remove();
}
