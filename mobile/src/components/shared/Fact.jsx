import { View } from 'react-native';

import { AppText } from './AppText';

/** A label above its value. With no value it draws nothing. */
export function Fact({ label, value, ...valueProps }) {
  if (!value) return null;
  return (
    <View>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText selectable {...valueProps}>
        {value}
      </AppText>
    </View>
  );
}
