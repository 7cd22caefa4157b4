import { AppRegistry, Platform, ScrollView } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { BottomSheet } from '@/components/shared/BottomSheet';
import { ErrorBoundary } from '@/components/shared/ErrorBoundary';
import { useShareHost } from '@/features/share/hooks/useShareHost';
import { useTheme } from '@/theme/useTheme';

import { SharedCheck } from './SharedCheck';

/** iOS sizes the sheet and dims the app behind it. Its lower edge may lie below the screen's. */
function ExtensionPanel({ children }) {
  const { tw } = useTheme();
  return (
    <ScrollView
      style={tw('rounded-t-sheet bg-card')}
      contentContainerStyle={tw('gap-3 px-5 pb-24 pt-5')}
    >
      {children}
    </ScrollView>
  );
}

function ShareRoot({ text, host }) {
  const Frame = Platform.OS === 'ios' ? ExtensionPanel : BottomSheet;
  if (!useShareHost(host)) return null;
  return (
    <SafeAreaProvider>
      <Frame onClose={host.close}>
        <ErrorBoundary>
          <SharedCheck text={text} host={host} />
        </ErrorBoundary>
      </Frame>
    </SafeAreaProvider>
  );
}

/**
 * Makes the share sheet a root view that native code can start by `name`, with `text` or `url`.
 * `host` is what differs between the platforms: see features/share.
 */
export function registerShareSheet(name, host) {
  const ShareSheet = ({ text, url }) => <ShareRoot text={url ?? text} host={host} />;
  AppRegistry.registerComponent(name, () => ShareSheet);
}
