import { useEffect, useEffectEvent, useState } from 'react';
import { AppState, BackHandler, Platform } from 'react-native';

import { keepOutOfRecents } from '../browsing-data';

export function useIsAway() {
  const [isAway, setIsAway] = useState(false);
  // Android draws nothing once the app is away, so a cover would come too late there.
  useEffect(keepOutOfRecents, []);
  useEffect(() => {
    // iOS shows the app switcher while the app is still only inactive.
    const subscription = AppState.addEventListener('change', (state) =>
      setIsAway(state !== 'active'),
    );
    return () => subscription.remove();
  }, []);
  return isAway;
}

export function useAndroidBack(onBack) {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
