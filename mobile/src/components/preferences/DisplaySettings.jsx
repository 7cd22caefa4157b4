import { ChoiceSheet } from '@/components/shared/ChoiceSheet';
import { LanguageSheet } from '@/components/shared/LanguageSheet';
import {
  APPEARANCES,
  chooseAppearance,
  usePreferences,
} from '@/features/preferences/preferences.store';
import { useTranslate } from '@/i18n';
import { aboutLanguage } from '@engine';

import { SheetRow } from './SettingRows';
import { SettingsGroup } from './SettingsGroup';

export function DisplaySettings() {
  const t = useTranslate();
  const { language, appearance } = usePreferences();
  const nameOf = (value) => t(`settings.appearance.${value}`);
  return (
    <SettingsGroup title={t('settings.groups.display')}>
      <SheetRow
        icon="globe"
        title={t('common.language')}
        detail={aboutLanguage(language).name}
        renderSheet={(close) => <LanguageSheet onClose={close} />}
      />
      <SheetRow
        icon="moon"
        title={t('settings.appearance.title')}
        detail={nameOf(appearance)}
        renderSheet={(close) => (
          <ChoiceSheet
            title={t('settings.appearance.title')}
            options={APPEARANCES.map((value) => ({ value, label: nameOf(value) }))}
            selected={appearance}
            onSelect={chooseAppearance}
            onClose={close}
          />
        )}
      />
    </SettingsGroup>
  );
}
