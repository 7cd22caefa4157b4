import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { Touchable } from '@/components/shared/Touchable';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

export function PasteButton({ onPress }) {
  const { tw } = useTheme();
  const label = useTranslate()('check.paste');
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={tw('flex-row items-center gap-1.5 rounded-tile bg-brand-tint px-3')}
    >
      <Icon name="clipboard" size={16} color="brand-ink" />
      <AppText variant="tag" color="brand-ink">
        {label}
      </AppText>
    </Touchable>
  );
}
