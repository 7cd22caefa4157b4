import { useTranslate } from '@/i18n';

import { OnOffSetting } from './SettingRows';

/** The switch for the user's setting `name`. `onTurnOn` is for anything more that it needs. */
export function SettingSwitch({ settings, name, icon, onTurnOn }) {
  const t = useTranslate();

  function change(isOn) {
    settings.change({ [name]: isOn });
    if (isOn) onTurnOn?.();
  }

  return (
    <OnOffSetting
      icon={icon}
      title={t(`settings.${name}.title`)}
      detail={t(`settings.${name}.detail`)}
      isOn={settings.user[name]}
      onChange={change}
    />
  );
}
