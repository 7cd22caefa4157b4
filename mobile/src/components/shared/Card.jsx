import { View } from 'react-native';

import { useTheme } from '@/theme/useTheme';

/** `stripe` is a palette colour, for a screen's lead card. */
export function Card({ stripe, style, children, ...props }) {
  const { tw } = useTheme();
  return (
    <View
      style={[tw('gap-3 overflow-hidden rounded-card border border-line bg-card p-4'), style]}
      {...props}
    >
      {stripe && <View style={tw(`absolute inset-x-0 top-0 h-[3px] bg-${stripe}`)} />}
      {children}
    </View>
  );
}
