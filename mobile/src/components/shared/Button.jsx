import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/theme/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

// Orange resembles Risky's red, so screens that show a verdict use `neutral` instead of `brand`.
const KINDS = {
  brand: { box: 'bg-brand border-brand', ink: 'on-brand' },
  neutral: { box: 'bg-ink border-ink', ink: 'page' },
  outline: { box: 'bg-card border-line-strong', ink: 'ink' },
  danger: { box: 'bg-alarm border-alarm', ink: 'white' },
  plain: { box: 'border-transparent', ink: 'ink' },
};

export function Button({ label, icon, kind = 'brand', isBusy = false, disabled, style, ...props }) {
  const { tw, colors } = useTheme();
  const { box, ink } = KINDS[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        tw('min-h-13 flex-row items-center justify-center gap-2 px-4 py-2', box),
        tw('rounded-control border'),
        style,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={ink} />}
      <AppText variant="strong" color={ink} style={tw('shrink text-center')}>
        {label}
      </AppText>
    </Touchable>
  );
}
