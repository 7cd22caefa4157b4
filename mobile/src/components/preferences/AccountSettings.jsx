import { RETENTION_CHOICES } from '@engine';

import { ChoiceSheet } from '@/components/shared/ChoiceSheet';
import { useTranslate } from '@/i18n';

import { ActionRow, SheetRow } from './SettingRows';
import { SettingsGroup } from './SettingsGroup';

export function AccountSettings({ settings }) {
  const t = useTranslate();
  const { retentionDays } = settings.user;
  const nameOf = (days) => t(`settings.retention.${days ? 'days' : 'forever'}`, { days });
  return (
    <SettingsGroup title={t('settings.groups.account')}>
      <SheetRow
        icon="clock"
        title={t('settings.retention.title')}
        detail={nameOf(retentionDays)}
        renderSheet={(close) => (
          <ChoiceSheet
            title={t('settings.retention.title')}
            options={RETENTION_CHOICES.map((value) => ({ value, label: nameOf(value) }))}
            selected={retentionDays}
            onSelect={settings.chooseRetention}
            onClose={close}
          />
        )}
      />
      <ActionRow icon="log-out" title={t('settings.signOut.confirm')} onPress={settings.signOut} />
      <ActionRow
        isDestructive
        icon="user-x"
        title={t('settings.deleteAccount.confirm')}
        isBusy={settings.isDeleting}
        onPress={settings.deleteAccount}
      />
    </SettingsGroup>
  );
}
