import { AccountSettings } from '@/components/preferences/AccountSettings';
import { AlertSettings } from '@/components/preferences/AlertSettings';
import { BrowserSettings } from '@/components/preferences/BrowserSettings';
import { DisplaySettings } from '@/components/preferences/DisplaySettings';
import { ConfirmDialog } from '@/components/shared/ConfirmDialog';
import { PageTitle } from '@/components/shared/PageTitle';
import { Screen } from '@/components/shared/Screen';
import { useSettings } from '@/features/account/hooks/useSettings';
import { useTranslate } from '@/i18n';

export default function PreferencesScreen() {
  const t = useTranslate();
  const settings = useSettings();
  if (!settings.user) return null;
  return (
    <Screen isInTabs>
      <PageTitle title={t('tabs.preferences')} subtitle={settings.user.email} />
      <DisplaySettings />
      <AlertSettings settings={settings} />
      <BrowserSettings settings={settings} />
      <AccountSettings settings={settings} />
      <ConfirmDialog question={settings.question} />
    </Screen>
  );
}
