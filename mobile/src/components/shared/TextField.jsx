import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { useLanguage } from '@/features/preferences/preferences.store';
import { textStyle } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** A label above, an error below, and `trailing` (a button) inside the box. */
export function TextField({ label, error, trailing, ...inputProps }) {
  const { tw, colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily } = textStyle('body', useLanguage());
  const restingBorder = isFocused ? 'border-brand' : 'border-line-strong';
  return (
    <View style={tw('gap-2')}>
      <AppText variant="strong">{label}</AppText>
      <View
        style={tw(
          'min-h-14 flex-row items-center rounded-control border bg-raised pr-1.5',
          error ? 'border-danger' : restingBorder,
        )}
      >
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          autoCapitalize="none"
          autoCorrect={false}
          placeholderTextColor={colors.muted}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            tw('min-w-0 flex-1 px-3.5 text-ink', inputProps.multiline ? 'py-3.5' : 'self-stretch'),
            { fontFamily, fontSize: 16, outlineWidth: 0, outlineStyle: 'solid' },
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
      {error && (
        <View role="alert" aria-live="assertive" style={tw('flex-row items-center gap-1.5')}>
          <Icon name="alert-circle" size={15} color="danger-ink" />
          <AppText variant="caption" color="danger-ink" style={tw('flex-1')}>
            {error}
          </AppText>
        </View>
      )}
    </View>
  );
}
