import { readableAddress } from '@engine';

import { useTranslate } from '@/i18n';

import { CountBars } from './CountBars';
import { FigureCard } from './FigureCard';

const readable = (site) => readableAddress(`https://${site}`).slice('https://'.length);

export function TopDomains({ domains }) {
  const t = useTranslate();
  const rows = domains.map(({ domain, count }) => ({
    icon: 'flag',
    label: readable(domain),
    count,
  }));
  return (
    <FigureCard
      title={t('dashboard.topDomains')}
      note={t(rows.length > 0 ? 'dashboard.topDomainsNote' : 'dashboard.noRiskyLinks')}
    >
      <CountBars rows={rows} tone="danger" language="en" />
    </FigureCard>
  );
}
