import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { RECOVERY_STEPS } from '@/features/checks/recovery';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

export function RecoverySteps({ onDone }) {
  const { tw } = useTheme();
  const t = useTranslate();
  return (
    <View testID="recovery" style={tw('gap-4')}>
      <AppText role="heading" variant="heading">
        {t('recovery.title')}
      </AppText>
      {RECOVERY_STEPS.map(({ key, action }, index) => (
        <View key={key} style={tw('flex-row gap-3')}>
          <View
            style={tw(
              'min-h-7 min-w-7 items-center justify-center self-start rounded-full bg-chip',
            )}
          >
            <AppText variant="tag" language="en">
              {index + 1}
            </AppText>
          </View>
          <View style={tw('flex-1 gap-2')}>
            <AppText>{t(`recovery.${key}`)}</AppText>
            {action && (
              <Button
                kind="neutral"
                icon={action.icon}
                label={t(`recovery.${action.key}`)}
                onPress={action.onPress}
              />
            )}
          </View>
        </View>
      ))}
      <Notice tone="neutral" icon="alert-circle">
        {t('recovery.beware')}
      </Notice>
      <Button kind="outline" label={t('share.done')} onPress={onDone} />
    </View>
  );
}
