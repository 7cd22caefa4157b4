import { readableAddress } from '@engine';
import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { IconTile } from '@/components/shared/IconTile';
import { Touchable } from '@/components/shared/Touchable';
import { useLanguage } from '@/features/preferences/preferences.store';
import { useTranslate } from '@/i18n';
import { formatBriefly } from '@/i18n/dates';
import { useTheme } from '@/theme/useTheme';

const LOOKS = {
  suspicious_link: { icon: 'alert-triangle', tone: 'danger' },
  security_update: { icon: 'bell', tone: 'info' },
};

export function AlertRow({ alert, onPress }) {
  const { tw } = useTheme();
  const t = useTranslate();
  const time = formatBriefly(alert.receivedAt, useLanguage());
  const isAboutScan = Boolean(alert.target);
  const hasArticle = Boolean(alert.articleUrl);
  return (
    <Touchable
      testID="alert-row"
      role={hasArticle ? 'link' : 'button'}
      onPress={onPress}
      style={tw('flex-row gap-3 rounded-card border border-line bg-card p-3.5')}
    >
      <IconTile {...LOOKS[alert.kind]} size={38} />
      <View style={tw('flex-1 gap-1')}>
        <AppText variant="strong">
          {isAboutScan ? t(`alerts.${alert.type}.title`) : alert.title}
        </AppText>
        {isAboutScan ? (
          <AppText variant="caption" language="en" numberOfLines={1}>
            {readableAddress(alert.target).replace(/^https:\/\//, '')}
          </AppText>
        ) : (
          <AppText variant="caption">{alert.body}</AppText>
        )}
        <View style={tw('flex-row flex-wrap items-center gap-x-2')}>
          {!alert.read && (
            <View style={tw('rounded-full border border-info-line bg-info-tint px-2 py-0.5')}>
              <AppText variant="tag" color="info-ink">
                {t('inbox.unread')}
              </AppText>
            </View>
          )}
          <AppText variant="caption" color="muted">
            {time}
          </AppText>
        </View>
      </View>
      {(isAboutScan || hasArticle) && (
        <View style={tw('self-center')}>
          <Icon name={hasArticle ? 'external-link' : 'chevron-right'} size={18} color="faint" />
        </View>
      )}
    </Touchable>
  );
}
