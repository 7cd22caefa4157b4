import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { RootStack } from '@/components/navigation/RootStack';
import { ErrorBoundary } from '@/components/shared/ErrorBoundary';
import { ToastHost } from '@/components/shared/ToastHost';
import { wipeAtLaunch } from '@/features/browser/browsing-data';
import { useAppReady } from '@/hooks/useAppReady';
import { BackgroundWork } from '@/providers/BackgroundWork';
import { useTheme } from '@/theme/useTheme';

SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const { tw, scheme } = useTheme();
  const isReady = useAppReady();

  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hideAsync();
    // In case the app was killed with a page open.
    wipeAtLaunch();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={tw('flex-1 bg-page')}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ErrorBoundary>
        <RootStack />
        <BackgroundWork />
      </ErrorBoundary>
      <ToastHost />
    </GestureHandlerRootView>
  );
}
