import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { create } from 'zustand';

// By default NetInfo would probe a Google host.
NetInfo.configure({ reachabilityShouldRun: () => false });

const useConnection = create(() => ({ isOnline: true }));
NetInfo.addEventListener(({ isConnected }) => {
  useConnection.setState({ isOnline: isConnected !== false });
});

export const useIsOnline = () => useConnection((connection) => connection.isOnline);

/** Calls `work` when the connection returns or the app comes forward. Gives a way to stop. */
export function whenBackInTouch(work) {
  const stopWatchingConnection = useConnection.subscribe((now, before) => {
    if (now.isOnline && !before.isOnline) work();
  });
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') work();
  });
  return () => {
    stopWatchingConnection();
    appState.remove();
  };
}
