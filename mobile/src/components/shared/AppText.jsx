import { Text } from 'react-native';

import { useLanguage } from '@/features/preferences/preferences.store';
import { textStyle } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

/**
 * All of the app's text. `variant` is from typography.js and `color` from palette.js.
 * `language` picks the font where the text is not in the app's language, as an address is not.
 */
export function AppText({ variant = 'body', color = 'ink', language, style, ...props }) {
  const { colors } = useTheme();
  const appLanguage = useLanguage();
  return (
    <Text
      // Without a ramp, text has no size inside the iOS share extension.
      dynamicTypeRamp="body"
      style={[textStyle(variant, language ?? appLanguage), { color: colors[color] }, style]}
      {...props}
    />
  );
}
