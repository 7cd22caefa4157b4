import Constants from 'expo-constants';
import { openSettings as openAppSettings } from 'expo-linking';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { useDefaultBrowser } from '@/features/incoming/hooks/useDefaultBrowser';
import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

function SettingsSteps({ platform, onOpen }) {
  const t = useTranslate();
  return (
    <>
      <AppText color="muted">{t(`defaultBrowser.${platform}Steps`)}</AppText>
      <Button kind="outline" icon="settings" label={t('scanner.openSettings')} onPress={onOpen} />
    </>
  );
}

function AndroidSetup() {
  const t = useTranslate();
  const { isDefault, hasAsked, ask, openSettings } = useDefaultBrowser();
  if (isDefault) return <Notice icon="check">{t('defaultBrowser.isDefault')}</Notice>;
  if (hasAsked) return <SettingsSteps platform="android" onOpen={openSettings} />;
  return <Button icon="globe" label={t('defaultBrowser.makeDefault')} onPress={ask} />;
}

function PlatformSetup() {
  const t = useTranslate();
  if (Platform.OS === 'android') return <AndroidSetup />;
  if (Platform.OS === 'web') return <Notice>{t('defaultBrowser.phoneOnly')}</Notice>;
  if (!Constants.expoConfig?.extra?.iosDefaultBrowser) {
    return <Notice>{t('defaultBrowser.notOnIphone')}</Notice>;
  }
  return <SettingsSteps platform="ios" onOpen={openAppSettings} />;
}

export function DefaultBrowserSetup() {
  const { tw } = useTheme();
  const t = useTranslate();
  return (
    <View style={tw('gap-3')}>
      <AppText>{t('defaultBrowser.purpose')}</AppText>
      <PlatformSetup />
      <AppText variant="caption" color="muted">
        {t('defaultBrowser.limits')}
      </AppText>
    </View>
  );
}
