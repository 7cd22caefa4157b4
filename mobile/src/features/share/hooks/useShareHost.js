import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useAppReady } from '@/hooks/useAppReady';

/** True once the sheet can be drawn. It starts without the app's root layout. */
export function useShareHost(host) {
  const isLoaded = useAppReady();
  const [isPrepared, setIsPrepared] = useState(false);

  useEffect(() => {
    // If it fails the sheet is signed out, and sends its user to the app.
    if (isLoaded) Promise.allSettled([host.prepare?.()]).then(() => setIsPrepared(true));
  }, [isLoaded, host]);

  // Back presses go to every listener in the runtime, the hidden app's router among them.
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      host.close();
      return true;
    });
    return () => subscription.remove();
  }, [host]);

  return isPrepared;
}
