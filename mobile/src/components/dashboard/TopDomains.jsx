import { useTranslate } from '@/i18n';

import { CountBars } from './CountBars';
import { FigureCard } from './FigureCard';

export function TopDomains({ domains }) {
  const t = useTranslate();
  const rows = domains.map(({ domain, count }) => ({ icon: 'flag', label: domain, count }));
  return (
    <FigureCard
      title={t('dashboard.topDomains')}
      note={t(rows.length > 0 ? 'dashboard.topDomainsNote' : 'dashboard.noRiskyLinks')}
    >
      <CountBars rows={rows} tone="danger" language="en" />
    </FigureCard>
  );
}
