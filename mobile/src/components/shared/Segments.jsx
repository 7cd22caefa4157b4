import { View } from 'react-native';

import { useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `options` are `{ value, label, icon }`. Each takes the width that its label needs. */
export function Segments({ label, options, selected, onSelect }) {
  const { tw } = useTheme();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={tw('flex-row flex-wrap gap-1 rounded-2xl border border-line bg-card p-1')}
    >
      {options.map((option) => {
        const isSelected = option.value === selected;
        const color = isSelected ? 'ink' : 'muted';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onSelect(option.value)}
            style={tw(
              'grow flex-row items-center justify-center gap-1.5 rounded-tile border px-1.5',
              isSelected ? 'border-line-strong bg-chip' : 'border-transparent',
            )}
          >
            <Icon name={option.icon} size={15} color={isSelected ? 'brand-ink' : color} />
            <AppText variant="strong" color={color}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
