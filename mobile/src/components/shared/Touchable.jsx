import { Pressable } from 'react-native';

import { useTheme } from '@/theme/useTheme';

/** Anything tappable: large enough for a thumb, and visibly pressed. */
export function Touchable({ role = 'button', disabled, style, ...props }) {
  const { tw } = useTheme();
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        tw('min-h-11 min-w-11', pressed && 'opacity-70', disabled && 'opacity-45'),
        style,
      ]}
      {...props}
    />
  );
}
