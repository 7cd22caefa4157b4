import { View } from 'react-native';

import { useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** A tinted note in the flow of a screen. A `danger` one is read out as it appears. */
export function Notice({ tone = 'info', icon = 'info', title, children }) {
  const { tw } = useTheme();
  const ink = `${tone}-ink`;
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={tw(`flex-row gap-2.5 rounded-control border p-3 bg-${tone}-tint border-${tone}-line`)}
    >
      <View style={tw('pt-0.5')}>
        <Icon name={icon} size={17} color={ink} />
      </View>
      <View style={tw('flex-1 gap-1')}>
        {title && (
          <AppText variant="strong" color={ink}>
            {title}
          </AppText>
        )}
        <AppText variant="caption" color={title ? 'ink' : ink}>
          {children}
        </AppText>
      </View>
    </View>
  );
}
