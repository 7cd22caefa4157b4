import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { IconTile } from '@/components/shared/IconTile';
import { Screen } from '@/components/shared/Screen';
import { reasonOf } from '@/features/checks/scan-text';
import { useLanguage } from '@/features/preferences/preferences.store';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

export function RiskyWarning({ browser }) {
  const { tw } = useTheme();
  const t = useTranslate();
  const language = useLanguage();
  const { prompt, realSite, hasTyped } = browser;
  const { place, judgement, wasOpen } = prompt;
  return (
    <View testID="browser-warning" aria-modal style={tw('absolute inset-0 bg-page')}>
      <Screen>
        <View role="alert" style={tw('grow items-center justify-center gap-2 pt-2')}>
          <IconTile icon="alert-triangle" tone="danger" size={66} />
          <AppText role="heading" variant="title" color="danger-ink" style={tw('text-center')}>
            {t('browser.warning.title')}
          </AppText>
          <AppText color="muted" style={tw('text-center')}>
            {t(wasOpen ? 'browser.warning.caught' : 'browser.warning.body')}
          </AppText>
        </View>
        <Button
          kind="neutral"
          icon="arrow-left"
          label={t('browser.goBack')}
          onPress={browser.decline}
        />
        <Card stripe="alarm">
          <AppText variant="strong" language="en">
            {judgement.reasonValues.site ?? place.name}
          </AppText>
          <AppText>{reasonOf(judgement, language)}</AppText>
        </Card>
        <View style={tw('grow gap-2')}>
          {realSite && (
            <Button
              kind="outline"
              icon="globe"
              label={t('browser.warning.real', { real: realSite })}
              onPress={browser.goToRealSite}
            />
          )}
          {wasOpen && hasTyped && (
            <Button
              kind="outline"
              icon="life-buoy"
              label={t('recovery.open')}
              onPress={() => {
                browser.close();
                browser.openSheet('recovery');
              }}
            />
          )}
          <Button
            kind="outline"
            icon="eye"
            label={t('browser.warning.look')}
            onPress={() => browser.accept()}
          />
          <Button kind="plain" label={t('browser.close')} onPress={browser.close} />
        </View>
      </Screen>
    </View>
  );
}
