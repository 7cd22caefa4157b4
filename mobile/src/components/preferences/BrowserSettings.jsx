import { View } from 'react-native';

import { useTranslate } from '@/i18n';
import { useTheme } from '@/theme/useTheme';

import { DefaultBrowserSetup } from './DefaultBrowserSetup';
import { SettingsGroup } from './SettingsGroup';
import { SettingSwitch } from './SettingSwitch';

export function BrowserSettings({ settings }) {
  const { tw } = useTheme();
  const t = useTranslate();
  return (
    <SettingsGroup title={t('settings.groups.browser')}>
      <View style={tw('p-3.5')}>
        <DefaultBrowserSetup />
      </View>
      <SettingSwitch settings={settings} name="autoOpenSafe" icon="zap" />
    </SettingsGroup>
  );
}
