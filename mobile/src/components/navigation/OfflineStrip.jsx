import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { useTranslate } from '@/i18n';
import { useIsOnline } from '@/lib/connection';
import { useTheme } from '@/theme/useTheme';

export function OfflineStrip() {
  const { tw } = useTheme();
  const t = useTranslate();
  if (useIsOnline()) return null;
  return (
    <View
      role="status"
      style={tw('flex-row items-center justify-center gap-2 bg-info-tint px-4 py-1.5')}
    >
      <Icon name="wifi-off" size={14} color="info-ink" />
      <AppText variant="caption" color="info-ink" style={tw('shrink')}>
        {t('common.offline')}
      </AppText>
    </View>
  );
}
