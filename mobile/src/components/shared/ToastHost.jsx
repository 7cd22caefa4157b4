import { usePathname } from 'expo-router';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

// The browser's address, Close and verdict must stay in sight.
const BROWSER_BARS_HEIGHT = 128;
// With the offline strip.
const TAB_BAR_HEIGHT = 104;

function Note({ message, tone, action }) {
  const { tw } = useTheme();
  const marginTop = usePathname() === '/browser' ? BROWSER_BARS_HEIGHT : 0;
  return (
    <View
      role="status"
      style={[
        tw(
          'w-11/12 max-w-130 flex-row overflow-hidden shadow-lg',
          'rounded-control border border-line-strong bg-raised',
        ),
        { marginTop },
      ]}
    >
      <View style={tw(`w-1 bg-${tone}`)} />
      <AppText variant="strong" style={tw('flex-1 px-4 py-3')}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={tw('max-w-1/2 justify-center px-4')}>
          <AppText variant="strong" color="brand-ink">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

// A closed toast only slides off the screen, where its button could still be reached.
const LAYOUTS = {
  note: ({ text1, props, isVisible }) =>
    (isVisible || !props.action) && <Note message={text1} {...props} />,
};

export function ToastHost() {
  const { top, bottom } = useSafeAreaInsets();
  return <Toast config={LAYOUTS} topOffset={top + 8} bottomOffset={bottom + TAB_BAR_HEIGHT} />;
}
