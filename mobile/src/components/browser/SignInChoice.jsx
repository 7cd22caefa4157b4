import { View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { IconTile } from '@/components/shared/IconTile';
import { Screen } from '@/components/shared/Screen';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

/** In front of a sign-in that is unlikely to finish in a web view. */
export function SignInChoice({ browser }) {
  const { tw } = useTheme();
  const t = useTranslate();
  return (
    <View testID="browser-sign-in" aria-modal style={tw('absolute inset-0 bg-page')}>
      <Screen>
        <View aria-live="polite" style={tw('grow items-center justify-center gap-2')}>
          <IconTile icon="log-in" tone="neutral" size={66} />
          <AppText role="heading" variant="title" style={tw('text-center')}>
            {t('browser.signIn.title')}
          </AppText>
          <AppText variant="strong" language="en" style={tw('text-center')}>
            {browser.prompt.place.name}
          </AppText>
          <AppText color="muted" style={tw('text-center')}>
            {t('browser.signIn.body')}
          </AppText>
        </View>
        <View style={tw('gap-2')}>
          <Button
            kind="neutral"
            icon="external-link"
            label={t('browser.signIn.leave')}
            onPress={browser.signInElsewhere}
          />
          <Button
            kind="outline"
            label={t('browser.signIn.stay')}
            onPress={() => browser.accept()}
          />
          <Button kind="plain" label={t('browser.goBack')} onPress={browser.decline} />
        </View>
      </Screen>
    </View>
  );
}
