import { CheckForm } from '@/components/check/CheckForm';
import { RecentScans } from '@/components/check/RecentScans';
import { PageTitle } from '@/components/shared/PageTitle';
import { Reveal } from '@/components/shared/Reveal';
import { Screen } from '@/components/shared/Screen';
import { useTranslate } from '@/i18n';

export default function CheckScreen() {
  const t = useTranslate();
  return (
    <Screen isInTabs>
      <PageTitle title={t('check.title')} subtitle={t('check.subtitle')} />
      <Reveal>
        <CheckForm />
      </Reveal>
      <Reveal order={1}>
        <RecentScans />
      </Reveal>
    </Screen>
  );
}
