import { DailyChart } from '@/components/dashboard/DailyChart';
import { SourceCounts } from '@/components/dashboard/SourceCounts';
import { TopDomains } from '@/components/dashboard/TopDomains';
import { Totals } from '@/components/dashboard/Totals';
import { NoChecksYet } from '@/components/history/NoChecksYet';
import { PageTitle } from '@/components/shared/PageTitle';
import { Screen } from '@/components/shared/Screen';
import { useInsights } from '@/features/insights/hooks/useInsights';
import { useTranslate } from '@/i18n';

function Figures({ insights }) {
  const hasVerdicts = Object.values(insights.totals).some(Boolean);
  return (
    <>
      <Totals totals={insights.totals} riskyThisMonth={insights.riskyThisMonth} />
      {hasVerdicts ? (
        <>
          <DailyChart days={insights.days} />
          <TopDomains domains={insights.topDomains} />
          <SourceCounts sources={insights.sources} />
        </>
      ) : (
        <NoChecksYet icon="bar-chart-2" />
      )}
    </>
  );
}

export default function DashboardScreen() {
  const t = useTranslate();
  const insights = useInsights();
  return (
    <Screen isInTabs>
      <PageTitle title={t('tabs.dashboard')} />
      {insights && <Figures insights={insights} />}
    </Screen>
  );
}
