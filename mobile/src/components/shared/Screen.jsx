import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/useTheme';

/**
 * A page that stays clear of the status bar, the home bar and the keyboard. `header` stays put
 * while the rest scrolls. A screen with a list of its own passes `scrolls={false}`.
 */
export function Screen({ header, scrolls = true, isInTabs = false, children }) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const column = tw('w-full max-w-140 self-center');
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[tw('flex-1 bg-page'), { paddingTop: insets.top }]}
    >
      <View style={column}>{header}</View>
      {scrolls ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            column,
            tw('grow gap-4 px-4 pt-2'),
            { paddingBottom: 20 + (isInTabs ? 0 : insets.bottom) },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[column, tw('flex-1')]}>{children}</View>
      )}
    </KeyboardAvoidingView>
  );
}
