// Stands in for expo-notifications, with the shapes of its documented types.

const tapListeners = new Set();
let lastResponse;

export const centre = {
  reset({ granted = true, canAskAgain = true } = {}) {
    Object.assign(centre, { permission: { granted, canAskAgain }, shown: [], timesAsked: 0 });
    lastResponse = null;
  },
  tap(request) {
    lastResponse = { notification: { request } };
    tapListeners.forEach((listener) => listener(lastResponse));
  },
};

export function setNotificationHandler() {}

export const getPermissionsAsync = async () => centre.permission;

export async function requestPermissionsAsync() {
  centre.timesAsked += 1;
  centre.permission = { granted: true, canAskAgain: true };
  return centre.permission;
}

export const scheduleNotificationAsync = async (request) => centre.shown.push(request);

export const getPresentedNotificationsAsync = async () =>
  centre.shown.map((request) => ({ request }));

export async function dismissNotificationAsync(identifier) {
  centre.shown = centre.shown.filter((request) => request.identifier !== identifier);
}

export const getLastNotificationResponse = () => lastResponse;

export function clearLastNotificationResponse() {
  lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener) {
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
}
