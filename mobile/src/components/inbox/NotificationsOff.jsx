import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { IconTile } from '@/components/shared/IconTile';
import { Touchable } from '@/components/shared/Touchable';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

/** `access` comes from useNotificationAccess. Draws nothing unless the permission is missing. */
export function NotificationsOff({ access }) {
  const { tw } = useTheme();
  const t = useTranslate();
  if (!access.isMissing) return null;
  return (
    <Touchable
      onPress={access.allow}
      style={tw(
        'flex-row items-center gap-3 rounded-card border border-info-line bg-info-tint p-3.5',
      )}
    >
      <IconTile icon="bell-off" tone="info" size={38} />
      <View style={tw('flex-1')}>
        <AppText variant="strong" color="info-ink">
          {t('alerts.allow')}
        </AppText>
        <AppText variant="caption">{t('alerts.notAllowed')}</AppText>
      </View>
      <Icon name="chevron-right" size={18} color="info-ink" />
    </Touchable>
  );
}
