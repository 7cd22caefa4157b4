// Stands in for NetInfo, and can take the phone offline for real.
const listeners = new Set();
// Nothing listens on this loopback port, so calls fail as they do with no connection.
const NOWHERE = 'http://127.0.0.1:1';
let serverWhenOnline;

export default {
  configure() {},
  addEventListener(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

export function goOffline() {
  serverWhenOnline ??= process.env.EXPO_PUBLIC_API_URL;
  process.env.EXPO_PUBLIC_API_URL = NOWHERE;
  listeners.forEach((listener) => listener({ isConnected: false }));
}

export function goOnline() {
  if (serverWhenOnline) process.env.EXPO_PUBLIC_API_URL = serverWhenOnline;
  serverWhenOnline = undefined;
  listeners.forEach((listener) => listener({ isConnected: true }));
}
