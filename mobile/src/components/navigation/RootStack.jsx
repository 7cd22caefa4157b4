import { Stack } from 'expo-router';

import { useIncomingLinks } from '@/features/incoming/hooks/useIncomingLinks';
import { useUserId } from '@/features/session/session.store';
import { useTheme } from '@/theme/useTheme';

export function RootStack() {
  const { tw } = useTheme();
  const isSignedIn = Boolean(useUserId());
  useIncomingLinks();

  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: tw('bg-page') }}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(guest)/sign-in" />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="scanner" />
        <Stack.Screen name="result/[id]" />
        <Stack.Screen name="browser" options={{ gestureEnabled: false }} />
        <Stack.Screen
          name="(sheets)/intercept"
          options={{
            presentation: 'containedTransparentModal',
            animation: 'fade',
            contentStyle: tw('bg-transparent'),
          }}
        />
      </Stack.Protected>
    </Stack>
  );
}
