import { NotificationsOff } from '@/components/inbox/NotificationsOff';
import { useNotificationAccess } from '@/features/alerts/hooks/useNotificationAccess';
import { useTranslate } from '@/i18n';

import { SettingsGroup } from './SettingsGroup';
import { SettingSwitch } from './SettingSwitch';

// Required under the flag, so that a release bundle leaves the local PushChannel out.
const TestMessageRow = __DEV__ ? require('./TestMessageRow').TestMessageRow : null;

export function AlertSettings({ settings }) {
  const t = useTranslate();
  const access = useNotificationAccess();
  const shared = { settings, onTurnOn: access.ask };
  return (
    <>
      <SettingsGroup title={t('settings.groups.alerts')}>
        <SettingSwitch {...shared} name="notifySuspicious" icon="alert-triangle" />
        <SettingSwitch {...shared} name="notifyUpdates" icon="bell" />
        {TestMessageRow && <TestMessageRow />}
      </SettingsGroup>
      <NotificationsOff access={access} />
    </>
  );
}
