import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { Notice } from '@/components/shared/Notice';
import { PageTitle } from '@/components/shared/PageTitle';
import { Screen } from '@/components/shared/Screen';
import { SectionTitle } from '@/components/shared/SectionTitle';
import { useTranslate } from '@/i18n';
import { goBack } from '@/lib/navigation';
import { useTheme } from '@/theme/useTheme';

const WIPE_LOOKS = {
  wiping: { tone: 'info', icon: 'clock' },
  complete: { tone: 'neutral', icon: 'check' },
  partial: { tone: 'neutral', icon: 'info' },
  web: { tone: 'neutral', icon: 'info' },
  failed: { tone: 'danger', icon: 'alert-circle' },
};

function Line({ icon, text, caption }) {
  const { tw } = useTheme();
  return (
    <View style={tw('flex-row items-center gap-3')}>
      <Icon name={icon} size={18} color="danger-ink" />
      <View style={tw('flex-1')}>
        <AppText>{text}</AppText>
        {caption && (
          <AppText variant="caption" color="muted">
            {caption}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function Receipt({ warnings, blocked, wipe, onRecover }) {
  const { tw } = useTheme();
  const t = useTranslate();
  const attempts = Object.entries(blocked);
  return (
    <View testID="browser-receipt" style={tw('flex-1')}>
      <Screen>
        <PageTitle title={t('browser.receipt.title')} />
        <Notice {...WIPE_LOOKS[wipe]}>{t(`browser.receipt.${wipe}`)}</Notice>
        {warnings.length > 0 && (
          <Card>
            <SectionTitle>{t('browser.receipt.warned')}</SectionTitle>
            {warnings.map(({ what, site }) => (
              <Line
                key={`${what} ${site}`}
                icon="alert-triangle"
                text={t(`browser.receipt.warnings.${what}`, { site })}
              />
            ))}
          </Card>
        )}
        {attempts.length > 0 && (
          <Card>
            <SectionTitle>{t('browser.receipt.blocked')}</SectionTitle>
            {attempts.map(([what, times]) => (
              <Line
                key={what}
                icon="slash"
                text={t(`browser.blocked.${what}`)}
                caption={times > 1 && t('browser.receipt.times', { times })}
              />
            ))}
          </Card>
        )}
        <View style={tw('grow justify-end gap-2')}>
          <Button kind="outline" icon="life-buoy" label={t('recovery.open')} onPress={onRecover} />
          <Button kind="neutral" label={t('browser.done')} onPress={goBack} />
        </View>
      </Screen>
    </View>
  );
}
