import { isAlarm, warningText, warningTitle } from '@engine';
import { View } from 'react-native';

import { RecoveryOffer } from '@/components/recovery/Recovery';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { Fact } from '@/components/shared/Fact';
import { IconTile } from '@/components/shared/IconTile';
import { useLanguage } from '@/features/preferences/preferences.store';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

/** For a message or code with no link to check. It is judged on the phone, so it has no badge. */
export function Warning({ warning, code, recoveryActions }) {
  const { tw } = useTheme();
  const t = useTranslate();
  const language = useLanguage();
  const tone = isAlarm(warning) ? 'danger' : 'warning';
  return (
    <>
      <Card testID="warning" role="alert" stripe={tone}>
        <View style={tw('flex-row items-center gap-3')}>
          <IconTile icon="alert-triangle" tone={tone} />
          <AppText role="heading" variant="heading" aria-live="assertive" style={tw('flex-1')}>
            {warningTitle(warning, language)}
          </AppText>
        </View>
        <AppText>{warningText(warning, language)}</AppText>
        <Fact label={t('scanner.upi.name')} value={code?.name} numberOfLines={2} />
        <Fact label={t('scanner.upi.note')} value={code?.note} numberOfLines={3} />
      </Card>
      <RecoveryOffer actions={recoveryActions} />
    </>
  );
}
