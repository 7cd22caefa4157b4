import { DailyChart } from '@/components/dashboard/DailyChart';
import { SourceCounts } from '@/components/dashboard/SourceCounts';
import { TopDomains } from '@/components/dashboard/TopDomains';
import { Totals } from '@/components/dashboard/Totals';
import { HistoryLoad, NoChecksYet } from '@/components/history/EmptyHistory';
import { EmptyState } from '@/components/shared/EmptyState';
import { PageTitle } from '@/components/shared/PageTitle';
import { Screen } from '@/components/shared/Screen';
import { useInsights } from '@/features/insights/hooks/useInsights';
import { useTranslate } from '@/i18n';

function Figures({ insights, isWhole }) {
  const t = useTranslate();
  const hasVerdicts = Object.values(insights.totals).some(Boolean);
  if (!hasVerdicts && !isWhole) return null;
  const whenEmpty = insights.hasChecks ? (
    <EmptyState icon="clock" message={t('dashboard.noVerdictsYet')} />
  ) : (
    <NoChecksYet icon="bar-chart-2" />
  );
  return (
    <>
      <Totals totals={insights.totals} riskyThisMonth={insights.riskyThisMonth} />
      {hasVerdicts ? (
        <>
          <DailyChart days={insights.days} />
          {insights.topDomains && <TopDomains domains={insights.topDomains} />}
          <SourceCounts sources={insights.sources} />
        </>
      ) : (
        whenEmpty
      )}
    </>
  );
}

export default function DashboardScreen() {
  const t = useTranslate();
  const { insights, load } = useInsights();
  return (
    <Screen isInTabs>
      <PageTitle title={t('tabs.dashboard')} />
      <HistoryLoad load={load} />
      {insights && <Figures insights={insights} isWhole={load === 'whole'} />}
    </Screen>
  );
}
