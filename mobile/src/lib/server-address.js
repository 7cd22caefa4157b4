import { Platform } from 'react-native';

const THIS_COMPUTER = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$)/;

/**
 * The backend's address, or null when this build has none that it may use. A release build speaks
 * only HTTPS, except that the web build may reach a server on the same computer.
 */
export function serverAddress() {
  const address = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '');
  if (!address) return null;
  const isPrivate =
    address.startsWith('https://') || (Platform.OS === 'web' && THIS_COMPUTER.test(address));
  return __DEV__ || isPrivate ? address : null;
}
