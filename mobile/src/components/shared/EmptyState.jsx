import { View } from 'react-native';

import { useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** `children` are the buttons that say what to do next. */
export function EmptyState({ icon, title, message, children }) {
  const { tw } = useTheme();
  return (
    <View style={tw('items-center gap-3 px-4 py-6')}>
      <View
        style={tw(
          'h-24 w-24 items-center justify-center rounded-full',
          'border-2 border-dashed border-line-strong bg-raised',
        )}
      >
        <Icon name={icon} size={34} color="muted" />
      </View>
      {title && (
        <AppText role="heading" variant="heading" style={tw('text-center')}>
          {title}
        </AppText>
      )}
      <AppText color="muted" style={tw('text-center')}>
        {message}
      </AppText>
      {children && <View style={tw('gap-2 self-stretch pt-2')}>{children}</View>}
    </View>
  );
}
