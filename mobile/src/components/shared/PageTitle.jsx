import { View } from 'react-native';

import { useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';

/** A tab's large title. `children` is an action to show beside it. */
export function PageTitle({ title, subtitle, children }) {
  const { tw } = useTheme();
  return (
    <View style={tw('flex-row items-center gap-3 pt-2')}>
      <View style={tw('flex-1 gap-1')}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
