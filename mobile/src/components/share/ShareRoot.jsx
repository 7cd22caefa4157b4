import { AppRegistry, Platform, ScrollView, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { BottomSheet } from '@/components/shared/BottomSheet';
import { ErrorBoundary } from '@/components/shared/ErrorBoundary';
import { useShareHost } from '@/features/share/hooks/useShareHost';
import { useTheme } from '@/theme/useTheme';

import { SharedCheck } from './SharedCheck';

/** iOS sizes the sheet and dims the app behind it. Its lower edge may lie below the screen's. */
function ExtensionPanel({ footer, children }) {
  const { tw } = useTheme();
  return (
    <View style={tw('flex-1 rounded-t-sheet bg-card')}>
      <ScrollView contentContainerStyle={tw('gap-3 px-5 pb-3 pt-5')}>{children}</ScrollView>
      <View style={tw('border-t border-line px-5 pb-24 pt-3')}>{footer}</View>
    </View>
  );
}

function ShareRoot({ text, host }) {
  const Frame = Platform.OS === 'ios' ? ExtensionPanel : BottomSheet;
  if (!useShareHost(host)) return null;
  return (
    <SafeAreaProvider>
      <ErrorBoundary>
        <SharedCheck text={text} host={host} Frame={Frame} />
      </ErrorBoundary>
    </SafeAreaProvider>
  );
}

/**
 * Makes the share sheet a root view that native code can start by `name`, with `text` or `url`.
 * `host` is what differs between the platforms: see features/share.
 */
export function registerShareSheet(name, host) {
  const ShareSheet = ({ text, url }) => <ShareRoot text={url ?? text ?? ''} host={host} />;
  AppRegistry.registerComponent(name, () => ShareSheet);
}
